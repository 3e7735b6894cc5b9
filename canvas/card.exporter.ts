import { ImageFormat } from '@shopify/react-native-skia';

import { CARD, CARD_JPEG_QUALITY } from '@/constants/card';

import { giveWay, takeTurn } from './card.queue';
import { drawCard, encodeAndDispose, type Card } from './card.renderer';
import type { CardSources } from './layer.loader';

/** The full-scale JPEG. */
export function exportCard(card: Card, sources: CardSources): Promise<Uint8Array> {
  return takeTurn(async () => {
    await giveWay();
    const { image } = await drawCard(card, sources, CARD.width);
    return encodeAndDispose(image, () => image.encodeToBytes(ImageFormat.JPEG, CARD_JPEG_QUALITY));
  });
}
