import { tidyText } from '@/rules/text';

import { cases, today } from './cases.json';
import { messageOf, read } from './reading';

const RIDE = 'We ride at dawn';

describe.each(['en-US', 'en-GB', 'de-DE', 'ja-JP'])('on a phone set to %s', (locale) => {
  test.each(cases)('$app', ({ input, expect: { text, speaker, saidOn } }) => {
    const filled = messageOf(input, locale, today) ?? [tidyText(input), '', null];
    expect(filled).toEqual([text, speaker ?? '', saidOn]);
  });
});

describe('a time-stamped message', () => {
  test.each([
    ['\u202a+1 (555) 010‑0199\u202c: hi', 'hi', '+1 (555) 010‑0199'],
    ['~\u202fSam: hi', 'hi', 'Sam'],
    ['Sam "The Man" Lee: hi', 'hi', 'Sam "The Man" Lee'],
    ['Sam - work: Hot take: soup - a drink', 'Hot take: soup - a drink', 'Sam - work'],
    ['Sam: one\r\n\r\n- two\r\n3. three', 'one\n\n- two\n3. three', 'Sam'],
    ['Sam: "Be yourself" - Oscar', '"Be yourself" - Oscar', 'Sam'],
    ['Sam: as they say\n"Be yourself" - Oscar', 'as they say\n"Be yourself" - Oscar', 'Sam'],
    ['Sam: typo <This message was edited>', 'typo', 'Sam'],
    ['Sam: Tippfehler \u200e<Diese Nachricht wurde bearbeitet.>', 'Tippfehler', 'Sam'],
    ['سارا: نمی\u200cخواهم 👨‍👩‍👧', 'نمی\u200cخواهم 👨‍👩‍👧', 'سارا'],
  ])('%j', (rest, text, speaker) => {
    expect(messageOf(`[25/03/2024, 21:41:09] ${rest}`)).toEqual([text, speaker, '2024-03-25']);
    expect(messageOf(`25/03/2024, 21:41 - ${rest}`)).toEqual([text, speaker, '2024-03-25']);
  });

  test.each([
    `Lee, Sam, [25 Mar 2024 at 21:41:09]:\n${RIDE}`,
    `Lee, Sam, [25.03.24 21:41]\n[In reply to Ana]\n${RIDE}\n\n`,
  ])('with the name first: %j', (input) => {
    expect(messageOf(input)).toEqual([RIDE, 'Lee, Sam', '2024-03-25']);
  });
});

test.each([
  'Loved',
  'Liked',
  'Disliked',
  'Laughed at',
  'Emphasized',
  'Emphasised',
  'Questioned',
  'Reacted 👍🏽 to',
  'Reacted 1️⃣ to',
  'Reacted with a sticker to',
  'Removed a heart from',
  'Removed an exclamation from',
  'Removed a question mark from',
  'Removed 🔥 from',
  'Le dio risa',
])('the tapback "%s"', (wording) => {
  expect(messageOf(`${wording} “He said “no”\ntwice”`)).toEqual(['He said “no”\ntwice', '', null]);
});

describe('a typed quote', () => {
  const PAIRS = ['""', '“”', '„“', '„”', '””', '“"', '«»', '»«', '‹›', "''", '‘’', '「」', '『』'];
  const DASHES = [
    ' - ',
    '-',
    ' -',
    ' -- ',
    ' – ',
    '—',
    ' ― ',
    '——',
    ' − ',
    ' ~ ',
    '\n— ',
    '\u00a0-\u00a0',
  ];

  test.each(PAIRS)('between %s, with any dash', (pair) => {
    for (const dash of DASHES) {
      expect(messageOf(`${pair[0]}It's late - go${pair[1]}${dash}Sam`)).toEqual([
        "It's late - go",
        'Sam',
        null,
      ]);
    }
  });

  test.each([
    ['Mary-Jane O’Neil', 'Mary-Jane O’Neil', null],
    ['my mom', 'my mom', null],
    ['Sam, after three hours of sleep', 'Sam, after three hours of sleep', null],
    ['Sam 2.0', 'Sam 2.0', null],
    ['April, March 5', 'April', '2024-03-05'],
    ['Sam (3/25/24)', 'Sam', '2024-03-25'],
    ['Sam - 25 March 2024', 'Sam', '2024-03-25'],
    ['Sam on March 5th, 2023', 'Sam', '2023-03-05'],
    ['Sam 3/5', 'Sam', '2024-03-05'],
  ])('signed %s', (signature, speaker, day) => {
    expect(messageOf(`"${RIDE}" - ${signature}`)).toEqual([RIDE, speaker, day]);
  });

  test.each(['3/25/24', '3/25/24:', '[25.03.2024]', 'March 25, 2024 -'])(
    'after the date %s',
    (lead) => {
      expect(messageOf(`${lead} "${RIDE}" - Sam`)).toEqual([RIDE, 'Sam', '2024-03-25']);
    },
  );

  test.each(['He said "no" - twice', 'A 12" pizza', 'One\n\ntwo', '"Yes" or "no"'])(
    'of %j',
    (text) => {
      expect(messageOf(`"${text}" - Sam`)).toEqual([text, 'Sam', null]);
    },
  );
});

test.each([
  'Sam: we ride at dawn',
  'Hot take: "soup is a drink"',
  'Soup is a drink - Sam',
  '"We ride at dawn"',
  '"Yes" or "no" - pick one',
  '"Dune" - what a great movie that was',
  '"Fine" - really?',
  '"cool"-ish',
  '"Dune" - 10/10',
  'I loved “Dune”',
  'Loved “Dune” and “Arrival”',
  'Liked the soup',
  'Dinner 3/5/24, 7:30 PM - Reminder: bring wine',
  '3/5 7:30 - Dinner: tacos',
  '[citation needed] Sam: no',
  '[10:30] Standup: canceled',
  '25/03/2024, 21:41 - the moment it all went wrong',
  'See you there, Sam, 3/5',
  'Hey, Sam\nBye, Ana',
  'Sam: knock knock\nAna: no',
  '1. wake up\n2. regret it',
  'before\tafter',
])('ordinary text stays whole: %j', (text) => {
  expect(read(text).kind).toBe('text');
});
