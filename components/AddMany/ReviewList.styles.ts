import { column, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  column: { ...column, flex: 1 },
}));
