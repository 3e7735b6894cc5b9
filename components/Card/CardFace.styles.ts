import { CARD } from '@/constants/card';
import { corner, elevation, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  face: {
    ...elevation.resting,
    aspectRatio: CARD.width / CARD.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    backgroundColor: colors.well,
  },
  image: { width: '100%', height: '100%', borderRadius: corner.md },
}));
