import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingHorizontal: space.xs,
  },
  start: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: space.md },
}));
