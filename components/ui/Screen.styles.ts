import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinned: { ...column, paddingTop: space.sm, paddingHorizontal: space.lg },
  body: { ...column, gap: space.lg, padding: space.lg },
}));
