import type { Stroke } from '@/types/mask';
import type { Brush, Point, Size } from '@/types/studio';
import type { ImageLayer } from '@/types/template';

import { distance, gapTo, intoFrame, pinchOf, type Fingers } from './geometry';
import { onCard, viewportOf, zoomBy, type Zoom } from './viewport';
import { placePhoto } from '../cards/photoPlacement';

/** Screen points between the points of a stroke. */
const SPACING = 1.5;
/** A stroke of no more points, when a second finger lands, was only the start of a pinch. */
const STRAY_POINTS = 12;
/** A fifth of a pixel in the largest photo. */
const PRECISION = 10_000;

/** What the brush works on. `aspect` is the photo's width over its height. */
interface Easel {
  layer: ImageLayer;
  aspect: number;
  brush: Brush;
  room: Size;
  zoom: Zoom;
}

/** One gesture of the erase tool, in screen points: one finger paints, two zoom. */
export interface Brushing {
  stroke: Stroke | null;
  hasTouchedPhoto: boolean;
  /** Where the brush is. */
  tip: Point | null;
  /** The fingers and the zoom when their number last changed. Null while painting. */
  start: { fingers: Fingers; zoom: Zoom } | null;
  zoom: Zoom;
}

function paint(brushing: Brushing, easel: Easel, mode: Stroke['mode'], tip: Point): Brushing {
  'worklet';
  if (brushing.tip && distance(brushing.tip, tip) < SPACING) return brushing;
  const { layer, aspect, brush, room, zoom } = easel;
  const view = viewportOf(room, zoom);
  const place = placePhoto(layer, aspect);
  const inPhoto = (length: number) => Math.round((length / place.width) * PRECISION) / PRECISION;

  const point = onCard(view, tip);
  const { x, y } = intoFrame(layer, point);
  const added = [inPhoto(x + layer.w / 2 - place.x), inPhoto(y + layer.h / 2 - place.y)];
  const diameter = brush.size / view.scale;
  return {
    ...brushing,
    tip,
    stroke: {
      mode,
      diameter: inPhoto(diameter),
      points: [...(brushing.stroke?.points ?? []), ...added],
    },
    hasTouchedPhoto: brushing.hasTouchedPhoto || gapTo(layer, point) < diameter / 2,
  };
}

/** The gesture after a finger has come down, moved or lifted. */
export function followBrush(held: Brushing | null, easel: Easel, fingers: Fingers): Brushing {
  'worklet';
  const { brush, room, zoom } = easel;
  const brushing = held ?? { stroke: null, hasTouchedPhoto: false, tip: null, start: null, zoom };
  const { start, stroke } = brushing;
  if (!start && fingers.length === 1 && brush.mode !== 'pan') {
    return paint(brushing, easel, brush.mode, fingers[0]);
  }
  if (start?.fingers.length === fingers.length) {
    return { ...brushing, zoom: zoomBy(start.zoom, room, pinchOf(start.fingers, fingers)) };
  }
  const isMeant = stroke !== null && stroke.points.length > 2 * STRAY_POINTS;
  return { ...brushing, stroke: isMeant ? stroke : null, tip: null, start: { fingers, zoom } };
}
