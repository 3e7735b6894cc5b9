import { type Entry, recognizedEntry } from './entry';
import { fitsOnePair } from './marks';

const EMOJI = '[#*\\d]?[^\\sA-Za-z]{1,16}';
const REMOVABLE = `(?:an? (?:heart|like|dislike|laugh|exclamation(?: mark| point)?|question mark|sticker)|${EMOJI})`;
const WORDINGS = [
  'Loved|Liked|Disliked|Laughed at|Emphasi[sz]ed|Questioned',
  `Reacted (?:with )?(?:a sticker|${EMOJI}) to|Removed ${REMOVABLE} from`,
  'Le encantó|Le gustó|No le gustó|Le dio risa|Se ri[oó] de|Exclamó por|Dudó sobre',
  'Dejó de (?:encantarle|(?:no )?gustarle|darle risa|exclamar por|dudar sobre)',
  `Reaccionó con ${EMOJI} a|A réagi avec ${EMOJI} à|A retiré ${EMOJI} de`,
];
const TAPBACK = new RegExp(`^(?:${WORDINGS.join('|')})\\s[“"«‘]([^]+)[”"»’]$`);

/** `Laughed at “We ride at dawn”`. It never says who wrote the message. */
export function readTapback(source: string): Entry | null {
  const text = TAPBACK.exec(source)?.[1];
  return text && fitsOnePair(text) ? recognizedEntry(text) : null;
}
