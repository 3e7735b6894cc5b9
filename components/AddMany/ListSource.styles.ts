import { themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  input: { minHeight: 160, maxHeight: 256 },
}));
