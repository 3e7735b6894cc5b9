import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  frame: { minHeight: size.target, paddingHorizontal: 0, borderRadius: corner.md },
  // On the input and not its frame, so that a tap anywhere in so small a field counts.
  input: { paddingHorizontal: space.sm },
}));
