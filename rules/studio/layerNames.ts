import type { Layer } from '@/types/template';

import { tidyName } from '../text';
import { groundOf, photosIn, type Layers } from './layerEdits';

export const SHAPE_NAMES = { rect: 'Rectangle', ellipse: 'Ellipse', line: 'Line' } as const;

export const BINDING_NAMES = {
  quoteText: 'Quote',
  speaker: 'Speaker',
  date: 'Date',
  static: 'Custom',
} as const;

export function layerName(layer: Layer, layers: Layers): string {
  switch (layer.kind) {
    case 'shape':
      return layer === groundOf(layers) ? 'Background' : SHAPE_NAMES[layer.shapeType];
    case 'text': {
      const words = layer.binding === 'static' && tidyName(layer.staticText ?? '');
      return words || `${BINDING_NAMES[layer.binding]} text`;
    }
    case 'image': {
      const photos = photosIn(layers);
      return photos.length > 1 ? `Photo ${photos.indexOf(layer) + 1}` : 'Photo';
    }
  }
}
