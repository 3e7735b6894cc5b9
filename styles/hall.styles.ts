import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  column: { ...column, flex: 1 },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
  docked: { margin: space.lg },
}));
