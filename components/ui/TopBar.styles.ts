import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.bar,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginHorizontal: space.xs },
}));
