import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  entry: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
}));
