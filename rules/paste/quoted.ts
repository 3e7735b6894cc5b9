import type { PasteContext } from './context';
import type { Entry } from './entry';
import { readOwnCitation } from './ownCitation';
import { readTapback } from './tapback';
import { readDatedQuote, readTypedQuote } from './typedQuote';

/** Any of the forms that put the words between quotation marks. */
export const readQuoted = (source: string, context: PasteContext): Entry | null =>
  readOwnCitation(source, context) ??
  readTypedQuote(source, context) ??
  readDatedQuote(source, context) ??
  readTapback(source);
