import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  save: { marginLeft: space.xs },
}));
