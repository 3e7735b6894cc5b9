import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { FONTS } from '@/constants/fonts';
import { largestPassing } from '@/rules/bisect';
import { scriptLineHeight } from '@/rules/scripts';

import { TextBlock } from './text.block';
import type { Slot } from './text.shaper';

const ELLIPSIS = '…';
const ZERO_WIDTH_SPACE = '\u200b';
const NO_BREAK_SPACES = /[\u00a0\u2007\u202f]/g;
/** A line may end after a hyphen or a slash, unless a digit follows. */
const UNBROKEN_RUNS = /(?:[^\s/-]|[/-](?=\d))+[/-]*/g;
const LAST_WORD = /\s+\S*$/;
const LOOSE_END = /[\s\u200b.,;:]+$/;
/** In ems: room for the widest letter or an ellipsis. */
const NARROWEST_LINE = 1.6;

/** The owner disposes the block, which is left wrapped as it is to be drawn. */
export interface FittedText {
  block: TextBlock;
  size: number;
  isCut: boolean;
}

function rewrite(block: TextBlock, text: string): TextBlock {
  block.dispose();
  return block.withText(text);
}

function tryText(block: TextBlock, text: string, size: number) {
  const trial = block.withText(text);
  const wrapped = trial.wrap(Math.min(block.columnAt(size), trial.columnAt(size)));
  trial.dispose();
  return wrapped;
}

/** Half the set size, or less in a box too small to hold even one line of that. */
function smallestSize({ slot: { layer }, ink }: TextBlock): number {
  const held = Math.min(layer.h / (ink.above + ink.below), layer.w / NARROWEST_LINE);
  return Math.max(1, Math.min(Math.ceil(layer.fontSize / 2), Math.floor(held)));
}

/** Lets runs that are too wide at any size, and no others, break between characters. */
function loosen(block: TextBlock, size: number): string {
  return block.slot.text
    .replace(NO_BREAK_SPACES, ' ')
    .replace(UNBROKEN_RUNS, (run) =>
      tryText(block, run, size).splitsWord ? [...splitGraphemes(run)].join(ZERO_WIDTH_SPACE) : run,
    );
}

/** Ends the text with an ellipsis on its last allowed line, after a whole word if there is one. */
function shorten(block: TextBlock, size: number, lineLimit: number): string {
  const { text } = block.slot;
  const { startIndex = 0, endIndex = 0 } = block.paragraph.getLineMetrics()[lineLimit - 1] ?? {};
  const characters = [...splitGraphemes(text.slice(startIndex, endIndex))];
  const ended = (line: string) => line.replace(LOOSE_END, '') + ELLIPSIS;
  const firstFew = (count: number) => characters.slice(0, count).join('');
  const kept = largestPassing(
    0,
    characters.length,
    (count) => tryText(block, ended(firstFew(count)), size).lineCount === 1,
  );
  const line = kept < characters.length ? firstFew(kept).replace(LAST_WORD, '') : firstFew(kept);
  return text.slice(0, startIndex) + ended(line);
}

/** Wraps in the narrowest column that adds no line, so the last line is about as full as the rest. */
function balance(block: TextBlock, size: number): void {
  const column = block.columnAt(size);
  const { lineCount } = block.wrap(column);
  if (lineCount < 2) return;
  const slack = largestPassing(0, Math.floor(column / 2), (narrowing) =>
    block.wrapsWithin(column - narrowing, lineCount),
  );
  block.wrap(column - slack);
}

function fitAtLineHeight(slot: Slot, lineHeight: number): FittedText {
  let block = new TextBlock(slot, lineHeight);
  const smallest = smallestSize(block);
  const largest = Math.floor(slot.layer.fontSize * (slot.layer.grow ? 2 : 1));
  if (block.wrap(block.columnAt(smallest)).splitsWord) {
    block = rewrite(block, loosen(block, smallest));
  }

  const size = largestPassing(smallest, largest, (candidate) => block.fitsAt(candidate));
  const lineLimit = Math.max(1, block.capacityAt(size));
  const isCut = block.wrap(block.columnAt(size)).lineCount > lineLimit;
  if (isCut) block = rewrite(block, shorten(block, size, lineLimit));
  balance(block, size);
  return { block, size, isCut };
}

/** The largest whole size at which the text fits its slot with no word split. */
export function fitText(slot: Slot): FittedText {
  const { lineHeight } = FONTS[slot.layer.fontId];
  const roomy = fitAtLineHeight(slot, Math.max(lineHeight, scriptLineHeight(slot.text)));
  if (!roomy.isCut || roomy.block.lineHeight === lineHeight) return roomy;
  // Close lines are better than lost words.
  roomy.block.dispose();
  return fitAtLineHeight(slot, lineHeight);
}
