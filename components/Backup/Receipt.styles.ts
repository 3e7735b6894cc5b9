import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  line: { width: '100%', marginBottom: space.sm },
}));
