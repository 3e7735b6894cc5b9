import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  button: { alignSelf: 'center', margin: space.lg },
}));
