import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  frame: { minHeight: size.target, paddingHorizontal: space.sm, borderRadius: corner.md },
}));
