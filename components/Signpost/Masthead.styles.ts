import { corner, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  masthead: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  icon: { width: 96, height: 96, marginBottom: space.sm, borderRadius: corner.xl },
}));
