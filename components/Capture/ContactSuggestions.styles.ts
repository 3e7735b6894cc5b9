import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.md,
  },
  name: { flex: 1 },
}));
