import { corner, elevation, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  dialog: {
    ...elevation.floating,
    width: '100%',
    maxWidth: 340,
    gap: space.lg,
    padding: space.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.xl,
    backgroundColor: colors.surface,
  },
  overKeyboard: { gap: space.md, padding: space.lg },
  words: { gap: space.sm },
  // The main action is at the far end, or on top where they don't fit side by side.
  actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
