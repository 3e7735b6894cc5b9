import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...column, gap: space.lg, padding: space.lg },
}));
