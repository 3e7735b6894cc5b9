import { LIMITS } from '@/constants/limits';

import { isBalanced, unquote } from './marks';

/** In UTF-16 units, of which one character can take several. */
export const LONGEST_NAME = LIMITS.speakerCharacters * 4;

const HAS_SUBSTANCE = /[\p{L}\p{So}]|^\+\d/u;
const SENTENCE_MARK = /[\n\t]|[?!:]$|\s\p{Pd}\s|:\/\//u;
const PARTICLE = /^(?:&|and|al|bin|d[aeiou]s?|de[lnr]|l[ae]|of|the|v[ao]n)$/;

const wordsOf = (text: string): string[] =>
  text.split(/\s+/).filter((word, at) => at === 0 || !PARTICLE.test(word));
const isLowercase = (word: string): boolean => /^\p{Ll}/u.test(word);

/** Where the form already points at a name: "my mom" and "Sam, half asleep" pass, a sentence fails. */
export function couldBeName(text: string): boolean {
  if (text.length > LONGEST_NAME || !HAS_SUBSTANCE.test(text)) return false;
  if (SENTENCE_MARK.test(text) || !isBalanced(text) || unquote(text) !== text) return false;
  const words = wordsOf(text.replace(/[,(].*/, ''));
  return words.length <= 6 && words.filter(isLowercase).length <= 3;
}

/** Where only the words can tell: "sam" and "Jordan Lee" pass, "Hot take" fails. */
export function looksLikeName(text: string): boolean {
  if (!couldBeName(text) || !/^\p{L}[^,]*$/u.test(text)) return false;
  const words = wordsOf(text);
  return words.length === 1 || (words.length <= 4 && !words.some(isLowercase));
}
