import { LIMITS } from '@/constants/limits';

import { tidyName, tidyText } from '../text';
import { firstProblem, quoteProblems } from '../validation';
import type { PasteContext } from './context';
import { readDate } from './dates/writtenDate';
import { type Entry, recognizedEntry } from './entry';
import { isBalanced } from './marks';

/** More than a text and a name can take up together. */
export const LONGEST_CITATION = 3 * LIMITS.storedUnits;

const DASH_ENDING = /, ([A-Z][a-z]{2} \d\d?, \d{4})$/;
const QUOTES_ENDING = /" \(([A-Z][a-z]{2} \d\d?, \d{4})\)$/;
const DASH_JOINT = '" — ';
const QUOTES_JOINT = ': "';
const NICKNAMED = /^\p{L}[^"]* "\p{L}[^"]*" — /u;

interface Cut {
  text: string;
  speakerName: string;
}

/** At the last joint, unless that is inside a name such as `Sam "The Man" — from work`. */
function cutDashStyle(body: string): Cut[] {
  if (!body.startsWith('"')) return [];
  const parts = body.slice(1).split(DASH_JOINT);
  const cutAt = (at: number): Cut => ({
    text: parts.slice(0, at).join(DASH_JOINT),
    speakerName: parts.slice(at).join(DASH_JOINT),
  });
  const [last, earlier] = [cutAt(-1), cutAt(-2)];
  const isInName = NICKNAMED.test(earlier.speakerName) && isBalanced(earlier.text);
  return isInName ? [earlier, last] : [last, earlier];
}

function cutQuotesStyle(body: string): Cut[] {
  const parts = body.split(QUOTES_JOINT);
  return [1, 2].map((at) => ({
    text: parts.slice(at).join(QUOTES_JOINT),
    speakerName: parts.slice(0, at).join(QUOTES_JOINT),
  }));
}

/** The reverse of `cite`. */
export function readOwnCitation(source: string, context: PasteContext): Entry | null {
  if (source.length > LONGEST_CITATION) return null;
  const dashEnding = DASH_ENDING.exec(source);
  const ending = dashEnding ?? QUOTES_ENDING.exec(source);
  const date = readDate(ending?.[1] ?? '', context);
  if (!ending || !date) return null;

  const couldBeStored = (cut: Cut): boolean =>
    cut.text === tidyText(cut.text) &&
    cut.speakerName === tidyName(cut.speakerName) &&
    !firstProblem(quoteProblems({ ...cut, saidOn: context.today }, context.today));
  const cuts = (dashEnding ? cutDashStyle : cutQuotesStyle)(source.slice(0, ending.index));
  const cut = cuts.find(couldBeStored);
  return cut ? recognizedEntry(cut.text, cut.speakerName, date) : null;
}
