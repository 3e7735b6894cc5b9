import { themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
}));
