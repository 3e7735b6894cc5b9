import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkPaint,
  type SkParagraph,
  type SkParagraphBuilder,
  type SkTextStyle,
} from '@shopify/react-native-skia';

import { FONTS } from '@/constants/fonts';
import { isRightToLeft, splitRuns, type Run } from '@/rules/cards/scripts';
import type { TextLayer } from '@/types/template';

import { fontProvider, type LoadedFonts } from './font.registry';

/** Text is shaped once, at this size. Any other size is a narrower or wider column, drawn scaled. */
export const EM = 200;

/** In ems of the emoji's own size. */
const EMOJI_HEIGHT = 1.25;
const ALIGNMENTS = { left: TextAlign.Start, center: TextAlign.Center, right: TextAlign.End };

export interface Slot {
  layer: TextLayer;
  text: string;
  fonts: LoadedFonts;
}

// A builder cannot be disposed on a phone, so each of the few kinds is made once and reset.
const builders = new Map<string, SkParagraphBuilder>();

function builderFor({ layer, text }: Slot, lineHeight: number): SkParagraphBuilder {
  const textDirection = isRightToLeft(text) ? TextDirection.RTL : TextDirection.LTR;
  const key = `${textDirection} ${layer.align} ${lineHeight}`;
  const strutStyle = {
    strutEnabled: true,
    forceStrutHeight: true,
    fontFamilies: [FONTS[layer.fontId].family],
    fontSize: EM,
    heightMultiplier: lineHeight,
  };
  const builder =
    builders.get(key) ??
    Skia.ParagraphBuilder.Make(
      { textDirection, textAlign: ALIGNMENTS[layer.align], strutStyle },
      fontProvider(),
    );
  builders.set(key, builder);
  builder.reset();
  return builder;
}

/** Emoji are set small enough to clear those on the next line. */
export const emojiScale = ({ fontId }: TextLayer): number =>
  Math.min(1, FONTS[fontId].lineHeight / EMOJI_HEIGHT);

function runStyles({ layer, fonts }: Slot, runs: Run[]): Record<Run['script'], SkTextStyle> {
  const display = {
    color: Skia.Color(layer.color),
    fontFamilies: [FONTS[layer.fontId].family, ...fonts.fallbackFamilies],
    fontSize: EM,
  };
  const fallback = { ...display, fontFamilies: fonts.fallbackFamilies };
  // A font with a few letters of a script, such as π, would mix two faces inside a word.
  const isCovered = runs.every(
    (run) => run.script !== 'other' || !fonts.typeface.getGlyphIDs(run.text).includes(0),
  );
  return {
    latin: { ...display, letterSpacing: (layer.letterSpacing / layer.fontSize) * EM },
    emoji: { ...fallback, fontSize: EM * emojiScale(layer) },
    other: isCovered ? display : { ...fallback, fontStyle: { weight: FontWeight.Bold } },
  };
}

/** The caller disposes the paragraph. */
export function shapeText(
  slot: Slot,
  lineHeight: number,
  paints: [] | [foreground: SkPaint, background: SkPaint] = [],
): SkParagraph {
  const builder = builderFor(slot, lineHeight);
  const runs = splitRuns(slot.text);
  const styles = runStyles(slot, runs);
  for (const { script, text } of runs)
    builder
      .pushStyle(styles[script], ...paints)
      .addText(text)
      .pop();
  // Skia takes a lone run without spaces for one word, even in Chinese. A second run stops that.
  return builder
    .pushStyle({ ...styles.latin, fontSize: 1 })
    .addText(' ')
    .build();
}
