import type { PhotoCopy } from '@/rules/cards/photoCopies';
import { slotText } from '@/rules/cards/slotText';
import type { Services } from '@/services';
import type { QuoteContent } from '@/types/quote';
import type { ImageLayer, Layer, ShapeLayer } from '@/types/template';

import { loadFonts } from './font.registry';
import { loadPhoto, type Photo } from './photo.loader';
import type { Slot } from './text.shaper';

export type CardSources = Pick<Services, 'documents' | 'fallbackFonts'>;

/** A layer with all that it takes to record it. */
export type LoadedLayer =
  | { kind: 'shape'; layer: ShapeLayer }
  | ({ kind: 'text' } & Slot)
  | { kind: 'image'; layer: ImageLayer; photo: Photo | null };

/** The first stage of drawing, and the only one that waits. Pair it with `unloadLayer`. */
export async function loadLayer(
  layer: Layer,
  quote: QuoteContent,
  { documents, fallbackFonts }: CardSources,
  photoCopy: PhotoCopy,
): Promise<LoadedLayer> {
  switch (layer.kind) {
    case 'shape':
      return { kind: 'shape', layer };
    case 'text': {
      const text = slotText(layer, quote);
      return {
        kind: 'text',
        layer,
        text,
        fonts: await loadFonts(layer.fontId, fallbackFonts(text)),
      };
    }
    case 'image':
      return { kind: 'image', layer, photo: await loadPhoto(layer, documents, photoCopy) };
  }
}

/** A picture recorded from the layer keeps the photo's pixels until it is disposed too. */
export function unloadLayer(loaded: LoadedLayer): void {
  if (loaded.kind === 'image') loaded.photo?.image.dispose();
}
