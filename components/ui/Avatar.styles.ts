import { corner, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.full,
  },
}));
