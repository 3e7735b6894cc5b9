import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  done: { paddingHorizontal: space.xs, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
