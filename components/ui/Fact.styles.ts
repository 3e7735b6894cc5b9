import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  fact: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
}));
