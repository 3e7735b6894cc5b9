import type { Draft } from '@/types/draft';
import type { Day, Quote, QuoteFields } from '@/types/quote';

import { tidyName, tidyText } from './text';

export const blankDraft = (quoteId: string): Draft => ({
  quoteId,
  isEdit: false,
  text: '',
  speakerName: '',
  speakerContactId: null,
  saidOn: null,
});

export function draftOf({ id, text, speakerName, speakerContactId, saidOn }: Quote): Draft {
  return { quoteId: id, isEdit: true, text, speakerName, speakerContactId, saidOn };
}

export const fieldsOf = (draft: Pick<Draft, keyof QuoteFields>, currentDay: Day): QuoteFields => ({
  text: tidyText(draft.text),
  speakerName: tidyName(draft.speakerName),
  speakerContactId: draft.speakerContactId,
  saidOn: draft.saidOn ?? currentDay,
});

type Wording = Pick<Draft, 'text' | 'speakerName' | 'saidOn'>;

export const readsTheSame = (a: Wording, b: Wording): boolean =>
  tidyText(a.text) === tidyText(b.text) &&
  tidyName(a.speakerName) === tidyName(b.speakerName) &&
  a.saidOn === b.saidOn;
