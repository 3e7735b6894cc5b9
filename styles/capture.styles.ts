import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  // Outside the scrolling form, so that it is in sight whenever Save is.
  pinned: { ...column, paddingTop: space.sm, paddingHorizontal: space.lg },
}));
