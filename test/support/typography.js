import { ClipOp, Skia } from '@shopify/react-native-skia';
import { Buffer } from 'node:buffer';

import { loadLayer } from '@/canvas/layer.loader';
import { makeSurface } from '@/canvas/raster.surface';
import { fitText } from '@/canvas/text.fitter';
import { paintText } from '@/canvas/text.painter';

import { cardSources, pixelsOf } from './skia';

const SURROUND = 24;
/** Scripts written without spaces, where a line may end between any two syllables. */
const UNSPACED = /[\u0e00-\u109f\u1780-\u17ff\u3040-\u9fff]/;
const INSIDE_WORD = /^[\p{L}\p{M}\p{N}’\u2060]{2}$/u;
const graphemes = new Intl.Segmenter();

export const loadSlot = (layer, quote) => loadLayer(layer, quote, cardSources(), 'full');

function hasInkOutside(fitted) {
  const { w, h } = fitted.block.slot.layer;
  const surface = makeSurface(w + 2 * SURROUND, h + 2 * SURROUND);
  const canvas = surface.getCanvas();
  canvas.translate(SURROUND, SURROUND);
  canvas.clipRect(Skia.XYWHRect(0, 0, w, h), ClipOp.Difference, false);
  paintText(canvas, fitted);
  const { bytes } = pixelsOf(surface.makeImageSnapshot());
  surface.dispose();
  return !Buffer.alloc(bytes.length).equals(bytes);
}

/** Sets a quote in a slot and judges the result by its lines and pixels, not by the fitter's word. */
export async function inspectSlot(layer, quote) {
  const fitted = fitText(await loadSlot(layer, quote));
  const { paragraph, slot } = fitted.block;
  const starts = paragraph.getLineMetrics().map(({ startIndex }) => startIndex);
  const breaks = starts.slice(1);
  const characters = graphemes.segment(slot.text);
  const report = {
    size: fitted.size,
    lines: starts.map((start, line) =>
      slot.text
        .slice(start, starts[line + 1])
        .replaceAll('\u200b', '')
        .trim(),
    ),
    isCut: fitted.isCut,
    splitsWord: breaks.some((at) => {
      const around = slot.text.slice(at - 1, at + 1);
      return INSIDE_WORD.test(around) && !UNSPACED.test(around);
    }),
    splitsCharacter: breaks.some((at) => characters.containing(at).index !== at),
    overflows: hasInkOutside(fitted),
    missingGlyphs: paragraph.ref.unresolvedCodepoints().length,
  };
  fitted.block.dispose();
  return report;
}
