import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  finders: { gap: space.sm, paddingBottom: space.sm },
  inOneLine: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  atTop: { paddingTop: space.sm },
  search: { marginHorizontal: space.lg },
  searchInLine: { flex: 2, marginRight: 0 },
  chipsInLine: { flex: 3 },
}));
