import { Skia, type SkFont } from '@shopify/react-native-skia';

import { TEXT_SHADOW } from '@/constants/card';
import { largestPassing } from '@/rules/cards/bisect';
import { hasTallScript, splitRuns } from '@/rules/cards/scripts';

import { EM, emojiScale, type Slot } from './text.shaper';

/** How far a line's ink can reach from its baseline, and past either of its ends, in ems. */
interface Reach {
  above: number;
  below: number;
  left: number;
  right: number;
}

export interface Ink extends Reach {
  capHeight: number;
}

// The outlines of a phone's own fonts cannot be read, so these are allowances.
const FALLBACK_REACH = { above: 0.98, below: 0.26, left: 0.03, right: 0.03 };
const TALL_REACH = { above: 1.2, below: 0.6, left: 0.12, right: 0.12 };
const EMOJI_REACH = { above: 0.96, below: 0.26 };
const MARK_HEIGHT = 0.28;
/** For the alternate letters a font swaps in, and a last letter kerned into the space after it. */
const MARGIN: Reach = { above: 0.04, below: 0.05, left: 0.02, right: 0.06 };

const STEPS_PER_EM = 50;
const WORD_STARTS = /(?<!\p{L})\S/gu;
const WORD_ENDS = /\p{L}(?!\p{L})|[^\p{L}\s]/gu;
const LOOSE_MARKS = /[\u0300-\u036f]+/g;

const glyphsOf = (font: SkFont, characters: Iterable<string>) =>
  font.getGlyphIDs([...new Set(characters)].join('')).filter((glyph) => glyph !== 0);

/** Skia gives no glyph bounds, but it does say where glyphs cross a horizontal band. */
function crossings(font: SkFont, glyphs: number[], from: number, to: number): number[] {
  const origins = glyphs.map(() => ({ x: 0, y: 0 }));
  return font.getGlyphIntercepts(glyphs, origins, Math.min(from, to) * EM, Math.max(from, to) * EM);
}

function verticalReach(font: SkFont, glyphs: number[], direction: 1 | -1): number {
  const inkedSteps = largestPassing(
    0,
    2 * STEPS_PER_EM,
    (step) => crossings(font, glyphs, (direction * step) / STEPS_PER_EM, direction * 3).length > 0,
  );
  return (inkedSteps + 1) / STEPS_PER_EM;
}

function measureOutlines(font: SkFont, text: string): Reach {
  const glyphs = glyphsOf(font, `H${text}`);
  const edgesOf = (glyph: number) => crossings(font, [glyph], -3, 3);
  const pastStart = glyphsOf(font, ['H', ...(text.match(WORD_STARTS) ?? [])]).flatMap((glyph) =>
    edgesOf(glyph).map((x) => -x),
  );
  const pastEnd = glyphsOf(font, ['H', ...(text.match(WORD_ENDS) ?? [])]).flatMap((glyph) => {
    const [advance = 0] = font.getGlyphWidths([glyph]);
    return edgesOf(glyph).map((x) => x - advance);
  });
  return {
    above: verticalReach(font, glyphs, -1),
    below: verticalReach(font, glyphs, 1),
    left: Math.max(0, ...pastStart) / EM,
    right: Math.max(0, ...pastEnd) / EM,
  };
}

function allowances(font: SkFont, { layer, text }: Slot): Partial<Reach>[] {
  const scale = emojiScale(layer);
  return splitRuns(text.replace(/[\n\u200b]/g, '')).map((run) => {
    if (run.script === 'emoji') {
      return { above: EMOJI_REACH.above * scale, below: EMOJI_REACH.below * scale };
    }
    const isOwn = run.script === 'latin' && !font.getGlyphIDs(`H${run.text}`).includes(0);
    if (isOwn) return {};
    return hasTallScript(run.text) ? TALL_REACH : FALLBACK_REACH;
  });
}

export function measureInk(slot: Slot): Ink {
  const { layer, text, fonts } = slot;
  const font = Skia.Font(fonts.typeface, EM);
  const reaches = [measureOutlines(font, text), ...allowances(font, slot)];
  const capHeight = verticalReach(font, glyphsOf(font, 'H'), -1);
  font.dispose();

  const halo = layer.shadow ? TEXT_SHADOW.drop + 3 * TEXT_SHADOW.blur : 0;
  const furthest = (side: keyof Reach) =>
    Math.max(...reaches.map((reach) => reach[side] ?? 0)) + halo + MARGIN[side];
  const piles = (text.match(LOOSE_MARKS) ?? []).map((marks) => marks.length * MARK_HEIGHT);
  const pile = Math.max(0, ...piles);
  const sideways = Math.min(pile, MARK_HEIGHT) + Math.max(0, -layer.letterSpacing / layer.fontSize);
  return {
    above: furthest('above') + pile,
    below: furthest('below') + pile,
    left: furthest('left') + sideways,
    right: furthest('right') + sideways,
    capHeight,
  };
}
