import { size, space, themedStyles } from '@/design';

export const useStyles = themedStyles(({ colors }) => ({
  row: {
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: {
    backgroundColor: colors.bubble,
    boxShadow: `inset ${space.xs}px 0 0 ${colors.accent}`,
  },
  summary: {
    flexDirection: 'row',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  // A right-to-left name stays beside its avatar too.
  speaker: { flex: 1, textAlign: 'left' },
  justSaved: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  underWords: { paddingLeft: space.lg + size.avatar.md + space.md, paddingRight: space.lg },
}));
