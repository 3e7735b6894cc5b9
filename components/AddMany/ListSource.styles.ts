import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  input: { minHeight: 160, maxHeight: 256 },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
}));
