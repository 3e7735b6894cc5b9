import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  section: { gap: space.sm },
}));
