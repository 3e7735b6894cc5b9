import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { CARD, CARD_JPEG_QUALITY } from '@/constants/card';

import { giveWay, takeTurn } from './card.queue';
import { cardKey, drawCard, encodeAndDispose, type Card } from './card.renderer';
import type { CardSources } from './layer.loader';

/** The one card whose full-scale pixels are in memory. */
let held: { key: string; image: SkImage } | undefined;

function release(): void {
  held?.image.dispose();
  held = undefined;
}

async function hold(card: Card, sources: CardSources): Promise<SkImage> {
  const key = cardKey(card);
  if (held?.key !== key) {
    release();
    await giveWay();
    held = { key, image: (await drawCard(card, sources, CARD.width)).image };
  }
  return held.image;
}

/** Draws a card at full scale, so that its export only has to encode. Call the result to free it. */
export function drawAhead(card: Card, sources: CardSources): () => void {
  let isWanted = true;
  void takeTurn(async () => {
    // After a failure the export draws again, and reports its own.
    if (isWanted) await hold(card, sources).catch(() => {});
  });
  return () => {
    isWanted = false;
    void takeTurn(async () => release());
  };
}

/** The full-scale JPEG. */
export function exportCard(card: Card, sources: CardSources): Promise<Uint8Array> {
  return takeTurn(async () => {
    const image = await hold(card, sources);
    held = undefined;
    return encodeAndDispose(image, () => image.encodeToBytes(ImageFormat.JPEG, CARD_JPEG_QUALITY));
  });
}
