import { column, size, space, themedStyles } from '@/design';

/** The narrowest phone, which every panel is laid out to fit. */
const SIDE_WIDTH = 320;

export const useStyles = themedStyles(({ colors }) => ({
  dock: { borderColor: colors.border, backgroundColor: colors.surface },
  below: { maxHeight: '62%', borderTopWidth: 1 },
  beside: { width: SIDE_WIDTH, justifyContent: 'flex-end', borderLeftWidth: 1 },
  listing: { maxHeight: '50%' },
  cramped: { maxHeight: '100%' },
  column: { ...column, flexShrink: 1, paddingBottom: space.xs },
  // As high as a layer's bar and chips, so that the card stays put as the selection changes.
  shelf: { flexShrink: 1, justifyContent: 'center', minHeight: 2 * size.target },
  scroller: { flexGrow: 0, flexShrink: 1 },
  sunken: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  panel: { paddingVertical: space.xs, paddingHorizontal: space.md },
  hint: { paddingHorizontal: space.lg },
  chips: { flex: 0, flexBasis: 'auto', flexShrink: 0 },
  folded: { height: 0, overflow: 'hidden' },
  tools: { paddingHorizontal: space.md },
}));
