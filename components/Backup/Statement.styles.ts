import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  words: { gap: space.xs },
  footer: { ...column, padding: space.lg, paddingTop: space.sm },
}));
