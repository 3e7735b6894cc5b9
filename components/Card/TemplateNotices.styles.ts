import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  notices: { ...column, paddingTop: space.lg, paddingHorizontal: space.lg },
}));
