import { themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  value: { flex: 1 },
}));
