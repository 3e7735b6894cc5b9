import { QUOTATION_MARK } from './marks';

const BULLET = '[•◦▪▫‣⁃·●○■□◆☐☑✓✔✅➤→・]\\ufe0f?\\s*';
const TYPED_BULLET = '[-*+>–—]\\s+(?:\\[[ xX]\\]\\s+)?';
const NUMBERING = `\\(?\\p{Nd}{1,5}(?:[.)、．）]{1,2}|\\s-(?=\\s${QUOTATION_MARK}))|#\\d{1,5}[.:]?|[a-z]\\)`;
const LIST_MARKER = new RegExp(
  `^(?:${BULLET}|${TYPED_BULLET}|(?:${NUMBERING}|[-*])(?:\\s+|$|(?=${QUOTATION_MARK}))|\\d{1,5}\\t)`,
  'u',
);

export const withoutListMarker = (line: string): string => line.replace(LIST_MARKER, '');

/** A ruled line, a code fence, or a spreadsheet's note of its separator. */
export const isFurniture = (line: string): boolean =>
  /^(?:[-=_*~—:]{3,}|```\w*|sep=.?)$/.test(line);
