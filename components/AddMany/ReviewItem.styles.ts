import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.surface },
  box: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.md },
  words: { flex: 1, paddingVertical: space.md, paddingRight: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cause: { marginTop: space.xs },
  grows: { flex: 1 },
}));
