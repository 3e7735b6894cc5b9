import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    minHeight: size.target,
  },
}));
