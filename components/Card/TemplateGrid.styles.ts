import { column, space, themedStyles } from '@/design';

/** Around each tile and around them all, so that cards are two of these from each other and the edge. */
const PADDING = space.sm;
/** On a phone on its side, tiles are small enough for a whole card to show. */
const narrowestTile = (height: number) => (height < 400 ? 150 : 200);

export function gridFor({ width, height }: { width: number; height: number }) {
  const inner = width - 2 * PADDING;
  const columns = Math.max(2, Math.floor(inner / narrowestTile(height)));
  return { columns, cardWidth: Math.floor(inner / columns) - 2 * PADDING };
}

export const useStyles = themedStyles(({ colors }) => ({
  grid: { ...column, flex: 1 },
  content: { padding: PADDING, paddingBottom: space.xl },
  dock: { borderTopWidth: 1, borderTopColor: colors.border },
}));
