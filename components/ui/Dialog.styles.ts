import { corner, elevation, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    ...elevation.floating,
    width: '100%',
    maxWidth: 340,
    gap: space.lg,
    padding: space.xl,
    borderRadius: corner.xl,
    backgroundColor: colors.surface,
  },
  stack: { gap: space.sm },
}));
