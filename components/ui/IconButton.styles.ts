import { dimming, size, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: dimming.disabled },
}));
