import { pasteContext } from '@/rules/paste/context';
import { readPaste } from '@/rules/paste/readPaste';

export const TODAY = '2024-03-26';

export const read = (text, locale = 'en-US', today = TODAY) =>
  readPaste(text, pasteContext(locale, today));

/** Each row as `[text, speaker, day]`, with the cause after them if it is in doubt. */
export const rowsOf = (...args) =>
  read(...args).quotes.map(({ text, speakerName, saidOn, doubt }) =>
    [text, speakerName, saidOn].concat(doubt?.cause ?? []),
  );

/** What Capture fills in, or null where it leaves the text whole. */
export const messageOf = (...args) =>
  read(...args).kind === 'message' ? rowsOf(...args)[0] : null;
