import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.lg,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.accent },
  summary: { gap: space.md, padding: space.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingRight: space.xxl,
  },
  words: { flex: 1 },
  name: { textAlign: 'left' },
  more: { position: 'absolute', top: space.md, right: 0 },
}));
