import type { PasteContext } from './context';
import { LONGEST_DATE, readDate, type WrittenDate } from './dates/writtenDate';
import { type Entry, recognizedEntry } from './entry';
import { isBalanced } from './marks';
import { LONGEST_NAME } from './names';

const STAMP = `[^\\t\\[\\]]{8,${LONGEST_DATE}}?`;
const NAME = `.{1,${LONGEST_NAME}}?`;
// [25/03/2024, 21:41] Sam: text
const BRACKETED = new RegExp(`^\\[(${STAMP})\\]\\s(.*)`);
// 25/03/2024, 21:41 - Sam: text
const DASHED = new RegExp(`^(${STAMP})\\s[-–]\\s(.*)`);
// Sam, [25/03/2024 21:41]
const NAME_FIRST = new RegExp(`^(${NAME}), \\[(${STAMP})\\]:?$`);
const SENDER = new RegExp(`^(?:~\\s)?(${NAME})(?::(?:\\s|$)|：)(.*)`);
// Day, month, year, hour and minute. With less, `3/5 7:30 - Dinner: tacos` is someone's plan.
const FULL_STAMP = /\p{Nd}{4}|(?:\p{Nd}+\P{Nd}+){4}\p{Nd}/u;

/** The line that begins a message in WhatsApp or Telegram. */
export interface MessageStart {
  date: WrittenDate;
  sender: string;
  body: string;
}

export function readMessageStart(line: string, context: PasteContext): MessageStart | null {
  const start = (stamp: string, sender: string, body: string): MessageStart | null => {
    const date = readDate(stamp, context);
    return date?.hasTime ? { date, sender, body } : null;
  };
  const bracketed = BRACKETED.exec(line);
  const [, stamp, rest = ''] = bracketed ?? DASHED.exec(line) ?? [];
  if (stamp && (bracketed || FULL_STAMP.test(stamp))) {
    const [, sender, body = ''] = SENDER.exec(rest) ?? [];
    // A notice can hold a colon too: Sam changed the subject to "Trip: day 2".
    return sender && isBalanced(sender) ? start(stamp, sender, body) : start(stamp, '', rest);
  }
  const [, sender, stampAfter] = NAME_FIRST.exec(line) ?? [];
  return sender && stampAfter ? start(stampAfter, sender, '') : null;
}

const REPLY_LABEL = /^\n\[In reply to [^\n]*\](?=\n)/;
// On an iPhone, WhatsApp puts a left-to-right mark before its own words, in every language.
const EDIT_LABEL = /(?!^)\u200e<[^<>\n]*>$|<This message was edited>$/;
const APP_WORDS =
  /^\u200e|^(?:<\p{L}[^<>\n]*>|null|This message was deleted|You deleted this message|\S+ \(file attached\)|\n\[ [^\n]* \])$/u;

export function messageEntry({ date, sender, body }: MessageStart, moreLines: string[]): Entry {
  const text = [body, ...moreLines].join('\n').trimEnd();
  const entry = recognizedEntry(
    text.replace(REPLY_LABEL, '').replace(EDIT_LABEL, ''),
    sender,
    date,
  );
  const isNotice = !sender || APP_WORDS.test(text);
  return isNotice ? { ...entry, aside: 'Looks like a notice from the chat app' } : entry;
}
