import { themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.background },
  clear: { flex: 1, overflow: 'hidden' },
}));
