import { themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  expanded: { position: 'absolute', inset: 0 },
  // With `display: 'none'` a phone would drop the native views, and their scroll positions with them.
  unseen: { opacity: 0 },
}));
