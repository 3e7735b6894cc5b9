import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  input: { minHeight: 128, maxHeight: 256 },
  footer: { flexDirection: 'row', gap: space.md },
  note: { flex: 1 },
}));
