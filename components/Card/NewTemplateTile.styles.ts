import { CARD } from '@/constants/card';
import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: corner.md,
  },
  card: { aspectRatio: CARD.width / CARD.height, margin: space.sm },
  bar: {
    flexDirection: 'row',
    minHeight: size.control,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
  },
}));
