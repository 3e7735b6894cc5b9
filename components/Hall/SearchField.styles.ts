import { corner, size, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  pill: {
    minHeight: size.target,
    paddingRight: 0,
    borderColor: colors.well,
    borderRadius: corner.full,
    backgroundColor: colors.well,
  },
}));
