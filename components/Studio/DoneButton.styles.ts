import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  done: { paddingHorizontal: space.xs, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
