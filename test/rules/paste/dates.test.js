import { messageOf, read, rowsOf } from './reading';

const LOCALES = (
  'en-US en-GB en-CA en-IN en-AU es es-MX pt-BR pt-PT fr fr-CA de it nl sv da nb fi pl cs sk hu ro ' +
  'bg hr sr sl lt lv et el tr ru uk he ar-EG ur hi bn mr gu kn ml pa ta te th vi id ms fil ja ko ' +
  'zh-CN zh-TW zh-HK sw ca af sq kk uz mk'
).split(' ');

const dayOf = (stamp, ...phone) => messageOf(`[${stamp}] Sam: hi`, ...phone)?.[2];
const chat = (...dates) => dates.map((date) => `[${date}, 21:41] Sam: hi`).join('\n');
const daysOf = (...args) => rowsOf(...args).map(([, , day]) => day);

test.each(LOCALES)('reads every month as %s writes it', (locale) => {
  for (const dateStyle of ['short', 'medium', 'long']) {
    for (const [timeStyle, hour12] of [
      ['short', true],
      ['medium', false],
    ]) {
      const format = new Intl.DateTimeFormat(locale, { dateStyle, timeStyle, hour12 });
      for (let month = 1; month <= 12; month += 1) {
        const stamp = format.format(new Date(2023, month - 1, 5, 2 * month - 1, 11, 9));
        const filled = ['hi', 'Sam', `2023-${String(month).padStart(2, '0')}-05`];
        const line = month % 2 ? `[${stamp}] Sam: hi` : `${stamp} - Sam: hi`;
        expect([line, ...rowsOf(line, locale)]).toEqual([line, filled]);
      }
    }
  }
});

test.each([
  '2024/3/25 下午9:41',
  '24. 3. 25. 오후 9:41',
  '2024년 3월 25일 오후 9:41',
  '下午9:41, 2024/3/25',
  '9:41 p. m., 25/3/2024',
  '21.41, 25.3.2024',
  '25.3. klo 21.41',
  '25.03., 21:41',
  '25.03.24, 9:41 abends',
  '25/03/2024, 9:41 in the evening',
  '٢٥\u200f/٣\u200f/٢٠٢٤، ٩:٤١ م',
  '۱۴۰۳/۱/۶, ۲۱:۴۱',
  '25/3/67 21:41',
  '25 марта 2024 г., 21:41',
  'Monday, March 25, 2024 at 9:41 PM',
  '25 Mar, 21:41',
  '2024-03-25T21:41:09.000Z',
])('reads %s on an American phone', (stamp) => {
  expect(dayOf(stamp)).toBe('2024-03-25');
});

test('converts Persian dates as Intl does', () => {
  const format = new Intl.DateTimeFormat('fa', { dateStyle: 'short', timeZone: 'UTC' });
  for (let days = 0; days < 9000; days += 17) {
    const date = new Date(Date.UTC(2010, 0, days));
    expect(dayOf(`${format.format(date)} 21:41`, 'fa', '2040-01-01')).toBe(
      date.toISOString().slice(0, 10),
    );
  }
});

describe('a date like 3/5', () => {
  test('follows the locale, is never in the future, and is reported as a guess', () => {
    expect(dayOf('3/5, 21:41', 'en-US')).toBe('2024-03-05');
    expect(dayOf('3/5, 21:41', 'en-GB')).toBe('2023-05-03');
    expect(read('"hi" - Sam, 3/5/23', 'en-GB')).toMatchObject({
      guess: { example: '3/5/23', taken: 'day', other: 'month' },
      quotes: [{ saidOn: '2023-05-03', otherDay: '2023-03-05' }],
    });
  });

  test('takes the only order that is in the past', () => {
    expect(dayOf('3/5/2024, 21:41', 'en-GB')).toBe('2024-03-05');
  });

  test('is settled by one other date in the list', () => {
    const pasted = chat('3/5/23', '4/5/23', '25/5/23');
    expect(daysOf(pasted)).toEqual(['2023-05-03', '2023-05-04', '2023-05-25']);
    expect(read(pasted).guess).toBeNull();
  });

  test('stays a guess when the other dates disagree', () => {
    const pasted = chat('25/5/23', '5/26/23', '3/5/23');
    expect(daysOf(pasted)).toEqual(['2023-05-25', '2023-05-26', '2023-03-05']);
    expect(read(pasted).guess).toMatchObject({ taken: 'month' });
  });

  test('is not turned around to escape the future once the order is settled', () => {
    expect(daysOf(chat('25/2/24', '3/12/24'))).toEqual(['2024-02-25', null]);
  });

  test('is no guess when both orders agree', () => {
    expect(read(chat('3/3/23')).guess).toBeNull();
  });
});

test('February 29 with no year is the last one there was', () => {
  expect(dayOf('29/02, 21:41', 'en-GB', '2027-01-08')).toBe('2024-02-29');
});

test.each([
  ['27/03/2024', '“27/03/2024” is in the future'],
  ['31/02/2023', "“31/02/2023” can't be read as a day"],
  ['March 2019', "“March 2019” can't be read as a day"],
  ['2019', "“2019” can't be read as a day"],
])('%s gives no day, and says why', (date, cause) => {
  expect(messageOf(`"hi" - Sam, ${date}`)).toEqual(['hi', 'Sam', null, cause]);
});
