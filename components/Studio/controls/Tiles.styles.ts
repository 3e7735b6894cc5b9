import { corner, dimming, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  tile: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.md,
    backgroundColor: colors.background,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: dimming.disabled },
}));
