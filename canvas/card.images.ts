import { giveWay, takeTurn } from './card.queue';
import { cardKey, previewCard, type Card, type CardImage } from './card.renderer';
import type { CardSources } from './layer.loader';

/** They are kept encoded, at some 40 kB for a thumbnail. */
const KEPT_IMAGES = 48;

const recent: { key: string; width: number; image: CardImage }[] = [];

/** The card as last drawn, at any width. */
export const recentCardImage = (key: string): CardImage | undefined =>
  recent.find((kept) => kept.key === key)?.image;

/** Null if no longer wanted by its turn. */
export async function requestCardImage(
  card: Card,
  sources: CardSources,
  width: number,
  isWanted: () => boolean,
): Promise<CardImage | null> {
  const key = cardKey(card);
  const kept = recent.find((other) => other.width === width && other.key === key);
  if (kept) return kept.image;

  return takeTurn(async () => {
    if (!isWanted()) return null;
    await giveWay();
    const image = await previewCard(card, sources, width);
    // A missing photo can come back with a restore.
    if (!image.omissions.includes('photo')) recent.unshift({ key, width, image });
    recent.splice(KEPT_IMAGES);
    return image;
  });
}
