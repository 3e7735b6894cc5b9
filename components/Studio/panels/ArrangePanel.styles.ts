import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  // Two rows of numbers, whatever is shown, so that the card does not jump from tab to tab.
  controls: { minHeight: 2 * (size.target + space.sm), justifyContent: 'center' },
}));
