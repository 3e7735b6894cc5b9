import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  column: { ...column, flex: 1 },
  docked: { marginHorizontal: space.lg, marginVertical: space.sm },
}));
