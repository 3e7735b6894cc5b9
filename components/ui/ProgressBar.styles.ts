import { corner, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 240,
    height: space.sm,
    overflow: 'hidden',
    borderRadius: corner.full,
    backgroundColor: colors.well,
  },
  fill: { height: '100%', borderRadius: corner.full, backgroundColor: colors.accent },
}));
