import { createTaskQueue } from '@/storage/task.queue';

import { previewCard, type Card, type CardImage } from './card.renderer';
import type { CardSources } from './layer.loader';

/** They are kept encoded, at some 40 kB for a thumbnail. */
const KEPT_IMAGES = 48;

const recent: { key: string; width: number; image: CardImage }[] = [];
const enqueue = createTaskQueue();

/** The same for cards that look the same. */
export const cardKey = ({ layers, quote }: Card): string =>
  JSON.stringify([quote.text, quote.speakerName, quote.saidOn, layers]);

/** The card as last drawn, at any width. */
export const recentCardImage = (key: string): CardImage | undefined =>
  recent.find((kept) => kept.key === key)?.image;

/** Cards are drawn one at a time, in the order asked for. Null if no longer wanted by its turn. */
export async function requestCardImage(
  card: Card,
  sources: CardSources,
  width: number,
  isWanted: () => boolean,
): Promise<CardImage | null> {
  const key = cardKey(card);
  const kept = recent.find((other) => other.width === width && other.key === key);
  if (kept) return kept.image;

  return enqueue(async () => {
    if (!isWanted()) return null;
    // Lets touches and scrolling through between one card and the next.
    await new Promise((resolve) => setTimeout(resolve));
    const image = await previewCard(card, sources, width);
    // A missing photo can come back with a restore.
    if (!image.omissions.includes('photo')) recent.unshift({ key, width, image });
    recent.splice(KEPT_IMAGES);
    return image;
  });
}
