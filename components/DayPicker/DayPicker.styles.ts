import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  // One height for days, months and years, so that the sheet stays still.
  grid: { height: 6 * size.target + space.xl, paddingHorizontal: space.xs },
  row: { flexDirection: 'row' },
  slot: { flex: 1 },
}));
