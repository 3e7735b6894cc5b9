import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.target, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    maxWidth: 240,
    minHeight: size.pill,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.full,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  count: { flexShrink: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
