import { corner, size, space, themedStyles } from '@/design';

export const ROW_HEIGHT = size.target;

export const useStyles = themedStyles(({ colors }) => ({
  list: { flexGrow: 0, flexShrink: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingTop: space.xs, paddingHorizontal: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    height: ROW_HEIGHT,
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
  },
  selected: { backgroundColor: colors.accentTint },
  name: { flex: 1 },
}));
