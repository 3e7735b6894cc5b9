import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  speaker: { textAlign: 'left' },
  rank: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
