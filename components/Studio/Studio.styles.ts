import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  studio: { flex: 1, backgroundColor: colors.workbench },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  save: { marginLeft: space.xs },
}));
