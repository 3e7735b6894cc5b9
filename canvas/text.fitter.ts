import { FONTS } from '@/constants/fonts';
import { largestPassing } from '@/rules/cards/bisect';
import { scriptLineHeight } from '@/rules/cards/scripts';

import { roomIn, TextBlock } from './text.block';
import { breakAnywhere, cutWithEllipsis, joinLoneWord, loosenWideRuns } from './text.breaks';
import { measureInk } from './text.ink';
import type { Slot } from './text.shaper';

/** In ems: room for the widest letter or an ellipsis. */
const NARROWEST_LINE = 1.5;
/** In ems: accents this close to the line above open the lines by that much. */
const ACCENT_GAP = 0.05;
const ACCENT_LEADING = 0.16;

/** The owner disposes the block, which is left wrapped as it is to be drawn. */
export interface FittedText {
  block: TextBlock;
  size: number;
  isCut: boolean;
}

function rewrite(block: TextBlock, text: string): TextBlock {
  if (text === block.slot.text) return block;
  block.dispose();
  return block.withText(text);
}

/** Half the set size, or less in a box too small to hold even one line of that. */
function smallestSize({ slot, ink }: TextBlock): number {
  const { width, height } = roomIn(slot);
  const held = Math.min(
    height / (ink.above + ink.below),
    width / (ink.left + NARROWEST_LINE + ink.right),
  );
  return Math.max(1, Math.min(Math.ceil(slot.layer.fontSize / 2), Math.floor(held)));
}

/** Wraps in the narrowest column that adds no line, so the last line is about as full as the rest. */
function balance(block: TextBlock, column: number): TextBlock {
  const lineCount = block.wrap(column);
  if (lineCount < 2) return block;
  const slack = largestPassing(0, Math.floor(column / 2), (narrowing) =>
    block.wrapsWithin(column - narrowing, lineCount),
  );
  block.wrap(column - slack);
  const balanced = rewrite(block, joinLoneWord(block));
  balanced.wrap(column - slack);
  return balanced;
}

/** For a text with a run too wide at any size. Skia would space the breaks too, so spacing goes. */
function loosen(block: TextBlock): TextBlock {
  const slot = { ...block.slot, layer: { ...block.slot.layer, letterSpacing: 0 } };
  const ink = measureInk({ ...slot, text: breakAnywhere(slot.text) });
  block.dispose();
  const unspaced = new TextBlock(slot, block.lineHeight, ink);
  return rewrite(unspaced, loosenWideRuns(unspaced, smallestSize(unspaced)));
}

function fit(asWritten: TextBlock): FittedText {
  const { fontSize, grow } = asWritten.slot.layer;
  const whole = asWritten.splitsWordAt(smallestSize(asWritten)) ? loosen(asWritten) : asWritten;
  const largest = Math.floor(grow ? 2 * fontSize : fontSize);
  const size = largestPassing(smallestSize(whole), largest, (candidate) => whole.fitsAt(candidate));
  const column = whole.columnAt(size);
  const lineLimit = Math.max(1, whole.capacityAt(size));
  const isCut = whole.wrap(column) > lineLimit;
  const shown = isCut ? rewrite(whole, cutWithEllipsis(whole, lineLimit)) : whole;
  return { block: balance(shown, column), size, isCut };
}

/** The largest whole size at which the text fits its slot with no word split. */
export function fitText(slot: Slot): FittedText {
  const { lineHeight } = FONTS[slot.layer.fontId];
  const ink = measureInk(slot);
  const forAccents = ink.above + ACCENT_GAP > lineHeight ? lineHeight + ACCENT_LEADING : lineHeight;
  const roomy = fit(new TextBlock(slot, Math.max(forAccents, scriptLineHeight(slot.text)), ink));
  if (!roomy.isCut || roomy.block.lineHeight === lineHeight) return roomy;
  // Close lines are better than lost words.
  roomy.block.dispose();
  return fit(new TextBlock(slot, lineHeight, ink));
}
