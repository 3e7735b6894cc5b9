import { corner, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    padding: space.xl,
    borderWidth: 1,
    borderColor: colors.bubbleBorder,
    borderRadius: corner.xl,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.bubble,
  },
  excerpt: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corner.md },
}));
