import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.bar + space.xs,
    paddingHorizontal: space.md,
  },
  tight: { minHeight: size.target },
  medal: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
    backgroundColor: colors.accentTint,
  },
  gold: { backgroundColor: colors.accent },
  unclaimed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
  line: { textAlign: 'left' },
}));
