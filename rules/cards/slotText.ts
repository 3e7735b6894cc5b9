import type { QuoteContent } from '@/types/quote';
import type { TextLayer } from '@/types/template';

import { formatDay } from '../days';
import { bindKoreanWords, isRightToLeft } from './scripts';

const APOSTROPHE = /(\p{L})'/gu;
const SINGLE_QUOTED = /(^|[\s(“])'(\S.*?)'(?!\p{L})/gu;
const DOUBLE_QUOTED = /(^|[\s(])"(\S[^"]*)"/g;
const GREEK_STRESS = /([Α-Ω]\u0308?)\u0301/g;
// No language piles up more than this, and a taller pile would leave no room for the words.
const EXCESS_MARKS = /(\p{M}{4})\p{M}+/gu;

function boundText({ binding, staticText }: TextLayer, quote: QuoteContent): string {
  switch (binding) {
    case 'quoteText':
      return quote.text;
    case 'speaker':
      return quote.speakerName;
    case 'date':
      return formatDay(quote.saidOn);
    case 'static':
      return staticText ?? '';
  }
}

function curlMarks(text: string): string {
  // Curled marks do not mirror, so they would face the wrong way.
  if (isRightToLeft(text)) return text;
  return text
    .replace(DOUBLE_QUOTED, '$1“$2”')
    .replace(SINGLE_QUOTED, '$1‘$2’')
    .replace(APOSTROPHE, '$1’');
}

/** Greek drops its stress marks in capitals. */
const toCapitals = (text: string) =>
  text.toUpperCase().normalize('NFD').replace(GREEK_STRESS, '$1');

/** What a text slot shows of a quote. */
export function slotText(layer: TextLayer, quote: QuoteContent): string {
  const text = curlMarks(boundText(layer, quote)).replace(/\t/g, ' ').trimEnd();
  const cased = layer.capitals ? toCapitals(text) : text;
  return bindKoreanWords(cased.normalize('NFC').replace(EXCESS_MARKS, '$1'));
}
