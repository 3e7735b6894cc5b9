import type { Draft } from '@/types/draft';
import type { Fill, OrderGuess, PastedList } from '@/types/paste';
import type { Day } from '@/types/quote';

import { formatDay } from '../days';
import { isBlank, tidyText } from '../text';

const EMPTY_FORM: Pick<Draft, 'text' | 'speakerName' | 'saidOn'> = {
  text: '',
  speakerName: '',
  saidOn: null,
};
const NOTHING_READ = { speakerName: '', saidOn: null, note: null };

function describe(speakerName: string, saidOn: Day | null, guess: OrderGuess | null): string {
  const by = speakerName && ` by ${speakerName}`;
  const on = saidOn ? ` from ${formatDay(saidOn)}` : '';
  const order = saidOn && guess ? `, read ${guess.taken} first as on this phone` : '';
  return `Filled in the quote${by}${on}${order}.`;
}

export function fillFrom(pasted: string, message: PastedList | null, draft = EMPTY_FORM): Fill {
  const quote = message?.quotes[0];
  // A second tap on Paste does not double the text.
  const typed = draft.text === tidyText(pasted) ? '' : draft.text;
  const underTyped = (text: string): string => tidyText(`${tidyText(typed)}\n${text}`);
  const asPasted = underTyped(pasted);
  if (!quote) return { typed, asPasted, text: asPasted, ...NOTHING_READ };

  const speakerName = isBlank(draft.speakerName) ? quote.speakerName : '';
  const saidOn = draft.saidOn ? null : quote.saidOn;
  const warning = quote.doubt && !draft.saidOn ? ` ${quote.doubt.cause}, so check the date.` : '';
  const note = describe(speakerName, saidOn, message.guess) + warning;
  return { typed, asPasted, text: underTyped(quote.text), speakerName, saidOn, note };
}

export const restored = (fill: Fill): Fill => ({ ...fill, text: fill.asPasted, ...NOTHING_READ });

export const withFill = (draft: Draft, fill: Fill): Draft => ({
  ...draft,
  text: fill.text,
  speakerName: fill.speakerName || draft.speakerName,
  saidOn: fill.saidOn ?? draft.saidOn,
});

/** Takes out what a paste filled in, and leaves whatever the user has set since. */
export const withoutFill = (draft: Draft, fill: Fill | null): Draft => ({
  ...draft,
  ...(draft.text === fill?.text && fill.note !== null && { text: fill.typed }),
  ...(draft.speakerName === fill?.speakerName && !draft.speakerContactId && { speakerName: '' }),
  ...(draft.saidOn === fill?.saidOn && { saidOn: null }),
});
