import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  recent: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
