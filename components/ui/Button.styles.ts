import { corner, elevation, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.target, justifyContent: 'center' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  block: {
    flexGrow: 1,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
  },
  pill: {
    gap: space.xs,
    minHeight: size.pill,
    paddingHorizontal: space.lg,
    borderRadius: corner.full,
  },
  floating: {
    ...elevation.floating,
    minHeight: size.bar,
    paddingHorizontal: space.xl,
    borderRadius: corner.full,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  inviting: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.surface },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.well },
  label: { flexShrink: 1 },
}));
