import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  margins: { paddingTop: space.sm, paddingHorizontal: space.sm, backgroundColor: colors.workbench },
}));
