import { corner, size, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
  },
  chosen: { borderWidth: 3, borderColor: colors.accent },
}));
