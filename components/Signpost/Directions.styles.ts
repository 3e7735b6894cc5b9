import { corner, size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  picture: {
    width: size.avatar.md,
    height: size.avatar.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
}));
