import { corner, dimming, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  face: {
    minWidth: size.target - space.xs,
    height: size.target - space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '14%',
    borderRadius: corner.full,
  },
  current: { borderWidth: 1, borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
  disabled: { opacity: dimming.disabled },
}));
