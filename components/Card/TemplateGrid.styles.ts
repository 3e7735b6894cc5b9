import { column, space, themedStyles } from '@/design';

/** Around each tile and around them all, so that cards are two of these from each other and the edge. */
const PADDING = space.sm;
const WIDEST_TILE = 220;

export function gridFor(width: number) {
  const inner = width - 2 * PADDING;
  const columns = Math.max(2, Math.ceil(inner / WIDEST_TILE));
  return { columns, cardWidth: Math.floor(inner / columns) - 2 * PADDING };
}

export const useStyles = themedStyles(() => ({
  grid: { ...column, flex: 1 },
  content: { padding: PADDING, paddingBottom: space.xl },
  tile: { gap: space.sm, padding: PADDING },
  caption: { flexDirection: 'row', gap: space.xs },
  words: { flex: 1 },
}));
