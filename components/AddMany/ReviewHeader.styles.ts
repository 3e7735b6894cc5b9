import { space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  summary: { flexGrow: 1 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  notice: { paddingTop: space.xs, paddingBottom: space.sm },
}));
