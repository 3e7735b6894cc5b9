import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
}));
