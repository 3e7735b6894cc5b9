const PLAIN_ASCII = /^[ -~]*$/;
// Latin, Greek and Cyrillic accents and Hebrew and Arabic vowel points. Other scripts' marks spell.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]|\ufe0f/g;
const PLAIN_FORMS: Record<string, string> = {
  ...Object.fromEntries([...'‘’‚‛ʼ′'].map((mark) => [mark, "'"])),
  ...Object.fromEntries([...'“”„‟«»'].map((mark) => [mark, '"'])),
  ...Object.fromEntries([...'‐‒–—―'].map((mark) => [mark, '-'])),
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ς: 'σ' },
  ...{ '\n': ' ', '\t': ' ' },
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which texts are compared: no case, no accents, straight quotation marks. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character);
}
