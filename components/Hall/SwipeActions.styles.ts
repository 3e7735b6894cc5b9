import { space, themedStyles } from '@/design';

export const ACTION_WIDTH = 80;

export const useStyles = themedStyles(({ colors }) => ({
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.well,
  },
  destructive: { backgroundColor: colors.danger },
}));
