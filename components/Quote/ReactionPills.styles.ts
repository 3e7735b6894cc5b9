import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  smallRow: { flexDirection: 'row', gap: space.xs, maxWidth: 276 },
  largeRow: { flexDirection: 'row', gap: space.sm },
  // Equal widths, so that a count appearing never shifts the next pill from under a finger.
  target: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.full,
    backgroundColor: colors.surface,
  },
  small: { height: space.xxl },
  large: { height: size.control - space.xs },
  on: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
