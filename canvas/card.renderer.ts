import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { CARD, CARD_JPEG_QUALITY } from '@/constants/card';
import type { QuoteContent } from '@/types/quote';
import type { Layer } from '@/types/template';

import { beginCard, composeLayer } from './layer.composer';
import { loadLayer, unloadLayer, type CardSources } from './layer.loader';
import type { Omission } from './layer.recorder';
import { withRecording } from './layer.recordings';
import { makeSurface } from './raster.surface';

export interface Card {
  layers: readonly Layer[];
  quote: QuoteContent;
}

export interface CardImage {
  uri: string;
  omissions: Omission[];
}

/** The same for cards that look the same. */
export const cardKey = ({ layers, quote }: Card): string =>
  JSON.stringify([quote.text, quote.speakerName, quote.saidOn, layers]);

/** Layer by layer, so that one photo at most is decoded at a time. The caller disposes the image. */
export async function drawCard({ layers, quote }: Card, sources: CardSources, width: number) {
  const surface = makeSurface(width, Math.floor((width * CARD.height) / CARD.width));
  try {
    const canvas = surface.getCanvas();
    const omissions: Omission[] = [];
    beginCard(canvas, width);
    for (const layer of layers) {
      const loaded = await loadLayer(
        layer,
        quote,
        sources,
        width < CARD.width ? 'preview' : 'full',
      );
      withRecording(loaded, (recorded) => {
        composeLayer(canvas, recorded, layer);
        if (recorded.omission) omissions.push(recorded.omission);
      });
      unloadLayer(loaded);
    }
    return { image: surface.makeImageSnapshot(), omissions };
  } finally {
    surface.dispose();
  }
}

export function encodeAndDispose<Encoded>(image: SkImage, encode: () => Encoded | null): Encoded {
  try {
    const encoded = encode();
    if (!encoded) throw new Error('The card could not be encoded');
    return encoded;
  } finally {
    image.dispose();
  }
}

/** A card for a screen, `width` pixels wide. */
export async function previewCard(
  card: Card,
  sources: CardSources,
  width: number,
): Promise<CardImage> {
  const { image, omissions } = await drawCard(card, sources, width);
  const jpeg = encodeAndDispose(image, () =>
    image.encodeToBase64(ImageFormat.JPEG, CARD_JPEG_QUALITY),
  );
  return { uri: `data:image/jpeg;base64,${jpeg}`, omissions };
}
