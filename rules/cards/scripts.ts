import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{1e800}-\u{1efff}]/u;
const LATIN_ONLY = /^[\0-\u036f\u1e00-\u1eff\u2000-\u2038]*$/;
const EMOJI = /[\p{Emoji_Presentation}\u{1f000}-\u{1faff}]|\ufe0f|\u20e3/u;
// Arabic to Myanmar, Khmer, and Vietnamese with its stacked accents.
const TALL = /[\u0600-\u109f\u1780-\u17ff\u1ea0-\u1ef9\ufb50-\ufdff\ufe70-\ufefc]/;
const SQUARE = /[\u3040-\u9fff\uac00-\ud7af]/;
const INSIDE_KOREAN_WORD = /[가-힣](?=[가-힣])/g;
const WORD_JOINER = '\u2060';

export interface Run {
  /** Spaces, digits and punctuation count as Latin. */
  script: 'latin' | 'emoji' | 'other';
  text: string;
}

function scriptOf(character: string): Run['script'] {
  if (EMOJI.test(character)) return 'emoji';
  if (character === WORD_JOINER) return 'other';
  return LETTER.test(character) && !LATIN_ONLY.test(character) ? 'other' : 'latin';
}

export function splitRuns(text: string): Run[] {
  if (LATIN_ONLY.test(text)) return [{ script: 'latin', text }];
  const runs: Run[] = [];
  for (const character of splitGraphemes(text)) {
    const script = scriptOf(character);
    const last = runs.at(-1);
    if (last?.script === script) last.text += character;
    else runs.push({ script, text: character });
  }
  return runs;
}

/** By the first letter, whatever marks, digits or emoji come before it. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '');

export const hasTallScript = (text: string): boolean => TALL.test(text);

/** The least line height, in ems, at which a text's lines stay apart. Latin needs none of its own. */
export function scriptLineHeight(text: string): number {
  if (hasTallScript(text)) return 1.5;
  return SQUARE.test(text) ? 1.3 : 0;
}

/** Korean has spaces, yet a line may by default end between any two of its syllables. */
export const bindKoreanWords = (text: string): string =>
  text.replace(INSIDE_KOREAN_WORD, `$&${WORD_JOINER}`);
