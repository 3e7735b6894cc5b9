import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { largestPassing } from '@/rules/cards/bisect';

import type { TextBlock } from './text.block';

const ELLIPSIS = '…';
const ZERO_WIDTH_SPACE = '\u200b';
const NO_BREAK_SPACES = /[\u00a0\u2007\u202f]/g;
/** A line may end after a hyphen or a slash, unless a digit follows. */
const UNBROKEN_RUNS = /(?:[^\s/-]|[/-](?=\d))+[/-]*/g;
const LAST_WORD = /\s+\S*$/;
const LAST_TWO_WORDS = / (\S+ \S+)$/;
const LOOSE_END = /[\s\u200b.,;:]+$/;

export const breakAnywhere = (text: string): string =>
  [...splitGraphemes(text)].join(ZERO_WIDTH_SPACE);

/** Lets the runs that are too wide at a size, and no others, break between characters. */
export function loosenWideRuns(block: TextBlock, size: number): string {
  const isTooWide = (run: string) => block.measure(run, (trial) => trial.splitsWordAt(size));
  return block.slot.text
    .replace(NO_BREAK_SPACES, ' ')
    .replace(UNBROKEN_RUNS, (run) => (isTooWide(run) ? breakAnywhere(run) : run));
}

/** Ends a wrapped block on its last allowed line, after a whole word if there is one. */
export function cutWithEllipsis(block: TextBlock, lineLimit: number): string {
  const { paragraph, slot } = block;
  const { startIndex = 0, endIndex = 0 } = paragraph.getLineMetrics()[lineLimit - 1] ?? {};
  const characters = [...splitGraphemes(slot.text.slice(0, endIndex))];
  const firstFew = (count: number) => characters.slice(0, count).join('');
  const ended = (text: string) => text.replace(LOOSE_END, '') + ELLIPSIS;
  const kept = largestPassing(0, characters.length, (count) =>
    block.measure(ended(firstFew(count)), (trial) =>
      trial.wrapsWithin(paragraph.getMaxWidth(), lineLimit),
    ),
  );
  const wholeWords = firstFew(kept).replace(LAST_WORD, '');
  const endsMidWord = Boolean(characters[kept]?.trim());
  return ended(endsMidWord && wholeWords.length > startIndex ? wholeWords : firstFew(kept));
}

const lastTwoWidths = ({ paragraph }: TextBlock) =>
  paragraph
    .getLineMetrics()
    .slice(-2)
    .map(({ width }) => width);

/** Brings a word down to join one that hangs alone under a wrapped block, if that evens them. */
export function joinLoneWord(block: TextBlock): string {
  const { text } = block.slot;
  const [above = 0, last = Infinity] = lastTwoWidths(block);
  if (last >= above / 2) return text;

  const column = block.paragraph.getMaxWidth();
  const joined = text.replace(LAST_TWO_WORDS, '\n$1');
  const isEvener = block.measure(
    joined,
    (trial) =>
      trial.wrap(column) === block.wrap(column) && Math.min(...lastTwoWidths(trial)) > last,
  );
  return isEvener ? joined : text;
}
