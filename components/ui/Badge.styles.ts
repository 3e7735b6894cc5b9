import { corner, size, themedStyles } from '@/design';

export const disc = { width: size.avatar.md, height: size.avatar.md, borderRadius: corner.full };

export const useStyles = themedStyles(({ colors }) => ({
  badge: {
    ...disc,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  filled: { backgroundColor: colors.accent },
}));
