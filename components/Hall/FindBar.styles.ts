import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  bar: { gap: space.sm, paddingBottom: space.sm },
  search: {
    minHeight: size.target + 2,
    marginHorizontal: space.lg,
    paddingRight: 0,
    borderColor: colors.well,
    borderRadius: corner.full,
    backgroundColor: colors.well,
  },
}));
