import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  tile: { gap: space.sm, padding: space.sm },
  caption: { flexDirection: 'row', gap: space.xs },
  words: { flex: 1 },
}));
