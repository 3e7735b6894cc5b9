import { themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.highlight },
  bold: { fontWeight: '700' },
}));
