import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  // The last row can scroll clear of the floating button.
  content: { paddingBottom: size.bar + space.xxl },
}));
