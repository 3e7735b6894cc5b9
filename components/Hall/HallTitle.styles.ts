import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.bar,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
}));
