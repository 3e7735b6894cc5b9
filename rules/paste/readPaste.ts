import { LIMITS } from '@/constants/limits';
import type { PastedList } from '@/types/paste';

import { Refusal } from '../failure';
import { counted, tidyText, utf8Length } from '../text';
import type { PasteContext } from './context';
import { settleDates } from './dates/settleDates';
import { type Entry, mostly } from './entry';
import { readLines } from './lines';
import { withoutListMarker } from './listMarker';
import { readLooseLines } from './looseLines';
import { isBalanced } from './marks';
import { LONGEST_CITATION, readOwnCitation } from './ownCitation';
import { readQuoted } from './quoted';
import { readTable } from './table/readTable';

interface Paste extends PastedList {
  /** `text` is anything that Capture leaves whole; its quotes are how Add many would part it. */
  kind: 'message' | 'several' | 'text';
}

export function sizeProblem(text: string): string | null {
  const { pastedBytes, pastedLines } = LIMITS;
  const over = (limit: string) => `That's over the limit of ${limit}. Paste it in parts.`;
  if (text.length > pastedBytes || utf8Length(text) > pastedBytes) {
    return over(`${pastedBytes / 1e6} MB`);
  }
  const lines = tidyText(text).split('\n', pastedLines + 1);
  return lines.length > pastedLines ? over(counted(pastedLines, 'line')) : null;
}

/** Too long for one quote, which can be told without reading it. */
export const isLongList = (text: string): boolean =>
  text.length > LONGEST_CITATION && tidyText(text).includes('\n');

/** A list of citations also reads as one, whose text runs from the first mark to the last. */
function isListOfCitations(text: string, context: PasteContext): boolean {
  const lines = text.split('\n').map((line) => withoutListMarker(tidyText(line)));
  const last = readOwnCitation(lines.pop() ?? '', context);
  if (!last) return false;
  const first = readQuoted(lines[0] ?? '', context);
  const endsStandAlone = !!first && isBalanced(first.text) && isBalanced(last.text);
  return endsStandAlone || lines.some((line) => readOwnCitation(line, context));
}

function readEntries(pasted: string, context: PasteContext): Entry[] {
  const text = tidyText(pasted);
  const whole = readQuoted(text, context);
  if (whole && !isListOfCitations(text, context)) return [whole];
  const lines = readLines(text, context);
  // From the text as pasted: a leading tab is an empty first cell.
  const table = mostly(lines, (entry) => entry.recognized) ? null : readTable(pasted, context);
  return table ?? readLooseLines(lines, context);
}

/** Reads whatever was pasted or shared. Refuses only text that is over a limit. */
export function readPaste(pasted: string, context: PasteContext): Paste {
  const problem = sizeProblem(pasted);
  if (problem) throw new Refusal(problem);
  const entries = readEntries(pasted, context);
  const recognized = entries.filter((entry) => entry.recognized);
  const isMessage = entries.length === 1 && recognized.some(({ text, aside }) => text && !aside);
  const kind = recognized.length > 1 ? 'several' : isMessage ? 'message' : 'text';
  return { kind, ...settleDates(entries, context) };
}
