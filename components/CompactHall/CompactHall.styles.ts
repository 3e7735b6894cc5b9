import { column, space, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  drawer: { ...column, flex: 1, gap: space.sm, paddingBottom: space.md },
  content: { flexGrow: 1 },
  margins: { marginHorizontal: space.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
}));
