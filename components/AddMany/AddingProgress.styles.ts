import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  bar: { width: 240, paddingTop: space.sm },
}));
