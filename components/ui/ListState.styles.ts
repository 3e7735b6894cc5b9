import { corner, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  bubble: {
    width: 76,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.bubbleBorder,
    borderRadius: corner.xl,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.bubble,
  },
  mark: { width: 36, height: 36 },
  words: { gap: space.xs, width: '100%', maxWidth: 420, paddingHorizontal: space.sm },
  actions: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
}));
