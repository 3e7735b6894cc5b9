import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
