import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  centered: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
}));
