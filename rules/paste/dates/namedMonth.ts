import { fold } from '../../folding';
import type { PasteContext } from '../context';
import { gregorianDay, gregorianYear, latestDay } from './calendars';
import { inAnyOrder, type Readings } from './figures';
import { monthNamed, WORD } from './monthNames';
import type { DatePart } from './timeOfDay';

// Chinese, Japanese, Korean and Vietnamese name a month by its number.
const NUMBERED_MONTH = `\\d\\d?(?:月|${fold('월')})|th(?:an)?g \\d\\d?`;
const TOKEN = new RegExp(`${NUMBERED_MONTH}|\\d+|${WORD.source}`, 'gu');
const FILLERS = new Set(
  fold('of st nd rd th er de del d m g gada г р ж ы năm 年 日 년 일').split(' '),
);
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b/;

const isNumber = (token: string): boolean => /^\d+$/.test(token);

/** `25 March 2024`, `Mar 25th`, `2024. márc. 25.`, `2024年3月25日` */
export function readNamedMonth({ text, timeAt }: DatePart, context: PasteContext): Readings | null {
  const tokens = (text.replace(WEEKDAY, '').match(TOKEN) ?? []).filter((t) => !FILLERS.has(t));
  const numbers = tokens.filter(isNumber);
  const [day, shortYear] = numbers.filter((number) => number.length <= 2);
  const year = numbers.find((number) => number.length === 4) ?? shortYear;
  if (!numbers.length || numbers.length !== [day, year].filter(Boolean).length) return null;

  const monthOf = (word: string): number | null =>
    /\d/.test(word) ? Number(word.replace(/\D/g, '')) : monthNamed(word, context.language);
  // Counted from the end away from the time, the date is its numbers and one word.
  if (timeAt === 'start') tokens.reverse();
  const [name, ...others] = tokens.slice(0, numbers.length + 1).filter((t) => !isNumber(t));
  if (!name || others.length || (!timeAt && tokens.length > numbers.length + 1)) return null;

  const month = monthOf(name);
  if (!month) return timeAt && day && year?.length === 4 ? {} : null;
  if (!day || year?.length === 1) return {};
  return inAnyOrder(
    year
      ? gregorianDay(gregorianYear(year, context.language === 'th'), month, Number(day))
      : latestDay(month, Number(day), context.today),
  );
}
