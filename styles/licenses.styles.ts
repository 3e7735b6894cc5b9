import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  credit: { gap: space.xs, padding: space.lg },
}));
