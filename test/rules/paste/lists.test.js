import { read, rowsOf } from './reading';

const BOOK = [
  ['We ride at dawn', 'Sam', '2024-03-25'],
  ['Hot take: soup, in the end, is a drink', 'Ana Pérez', '2024-01-02'],
  ['"No" is a sentence', 'Sam', '2023-12-19'],
];
const TITLE = ['Our quote book', '', null, 'Looks like a title'];

const csv = (cell) => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const LINES = {
  typed: ([text, name, day]) => `“${text}” - ${name}, ${day}`,
  'name first': ([text, name, day]) => `${name}: ${text} (${day})`,
  'name last': ([text, name, day]) => `${text} - ${name} - ${day}`,
  'name in brackets': ([text, name, day]) => `“${text}” (${name}, ${day})`,
  WhatsApp: ([text, name, day]) => `${day}, 21:41 - ${name}: ${text}`,
};
const CELLS = {
  tabs: (cells) => cells.join('\t'),
  commas: (cells) => cells.map(csv).join(','),
  'commas and spaces': (cells) => cells.map(csv).join(', '),
  semicolons: (cells) => `${cells.map(csv).join(';')};`,
  Markdown: (cells) => `| ${cells.join(' | ')} |`,
  'reversed columns': (cells) => [...cells].reverse().join('\t'),
  'an empty first column': (cells) => ['', ...cells].join('\t'),
};

describe.each(Object.entries(LINES))('a list written %s', (_, write) => {
  const lines = BOOK.map(write);

  test.each(['', '- ', '* ', '•', '\t•\t', '- [x] ', '> ', 'N. ', 'N) ', '(N) ', '#N ', 'N.\t'])(
    'reads the same with the marker %j',
    (marker) => {
      const marked = lines.map((line, at) => marker.replace('N', at + 1) + line);
      expect(rowsOf(marked.join('\n'))).toEqual(BOOK);
    },
  );

  test.each(['\r\n', '\r', '\n\n', ' \n \n', '\u2028'])('reads the same parted by %j', (gap) => {
    expect(rowsOf(`\ufeff${gap}${lines.join(gap)}${gap}`)).toEqual(BOOK);
  });

  test('sets its title aside', () => {
    expect(rowsOf(['Our quote book', '=====', '', ...lines].join('\n'))).toEqual([TITLE, ...BOOK]);
  });
});

describe.each(Object.entries(CELLS))('spreadsheet rows with %s', (_, write) => {
  const rows = BOOK.map(write);
  const header = write(['Quote', 'Who said it?', 'DATE ']);

  test('read the same with or without a header and a title', () => {
    expect(rowsOf(rows.join('\n'))).toEqual(BOOK);
    expect(rowsOf([header, ...rows, ''].join('\r\n'))).toEqual(BOOK);
    expect(rowsOf(['Our quote book', ...rows].join('\n'))).toEqual([TITLE, ...BOOK]);
    expect(rowsOf(['Our quote book', '', header, ...rows].join('\n'))).toEqual([TITLE, ...BOOK]);
    expect(read(rows.join('\n')).kind).toBe('several');
  });
});

test.each([
  [
    'a cell of two lines, beside one that opens a mark and never closes it',
    '"so anyway\tSam\n"One\ntwo"\tAna',
    [
      ['"so anyway', 'Sam', null],
      ['One\ntwo', 'Ana', null],
    ],
  ],
  [
    'short quotes by a long name, with row numbers and unformatted dates',
    '1\tJordan Lee\tHi\t45376\n2\tJordan Lee\tNo\t45293',
    [
      ['Hi', 'Jordan Lee', '2024-03-25'],
      ['No', 'Jordan Lee', '2024-01-02'],
    ],
  ],
  [
    'the answers to a form',
    'Timestamp\tName\tQuote\tSaid by\tDate said\n3/26/2024 9:00:00\tAna\tHi\tSam\t3/25/2024',
    [['Hi', 'Sam', '2024-03-25']],
  ],
  [
    'rows that cannot be read',
    'Quote,Speaker,Date\nWell, no,Sam,2024-03-25\nHi,Ana,last summer\n,Sam,2024-03-25\nWho knows',
    [
      ['Well, no, Sam, 2024-03-25', '', null, 'Has more cells than the other rows'],
      ['Hi', 'Ana', null, "“last summer” can't be read as a day"],
      ['', 'Sam', '2024-03-25'],
      ['Who knows', '', null],
    ],
  ],
  [
    'a header of unknown words',
    'Quote\tCulprit\nWe ride at dawn\tSam',
    [
      ['Quote', 'Culprit', null, 'Looks like column names'],
      ['We ride at dawn', 'Sam', null],
    ],
  ],
  [
    'names on their own lines, and a quote of two',
    '"One\ntwo"\n- Sam\n\n“Three”\n— Ana\n"Four"\n"Five\nsix" - Sam',
    [
      ['One\ntwo', 'Sam', null],
      ['Three', 'Ana', null],
      ['Four', '', null],
      ['Five\nsix', 'Sam', null],
    ],
  ],
  [
    'bullets that are not names',
    '- "One"\n- Two',
    [
      ['One', '', null],
      ['Two', '', null],
    ],
  ],
  [
    'ordinary text among quotes',
    '"One" - Sam\n"Two" - Ana\nUpdate: it was not fine\nsam: three\nLoved “Four”',
    [
      ['One', 'Sam', null],
      ['Two', 'Ana', null],
      ['Update: it was not fine', '', null],
      ['three', 'sam', null],
      ['Four', '', null],
    ],
  ],
  [
    'a message among typed quotes',
    '[25/03/2024, 21:41] Sam: One\n"Two" - Ana\n"Three" - Sam',
    [
      ['One', 'Sam', '2024-03-25'],
      ['Two', 'Ana', null],
      ['Three', 'Sam', null],
    ],
  ],
  [
    'names before a dash',
    'Sam - Yes\nAna - No\nSam - Maybe',
    [
      ['Yes', 'Sam', null],
      ['No', 'Ana', null],
      ['Maybe', 'Sam', null],
    ],
  ],
  [
    'a sum that is not numbering',
    '2 - 1 is 3 - Sam\nNo - Ana',
    [
      ['2 - 1 is 3', 'Sam', null],
      ['No', 'Ana', null],
    ],
  ],
  [
    'Telegram messages',
    'Sam, [25/03/2024 21:41]\nOne\ntwo\n\nAna, [26/03/2024 08:00]\n"Three" - Oscar',
    [
      ['One\ntwo', 'Sam', '2024-03-25'],
      ['"Three" - Oscar', 'Ana', '2024-03-26'],
    ],
  ],
])('%s', (_, pasted, rows) => {
  expect(rowsOf(pasted)).toEqual(rows);
});

test('sets aside what the chat app wrote, and keeps it out of the message above', () => {
  const { kind, quotes } = read(
    [
      '25/03/2024, 21:40 - Sam: We ride',
      'at dawn',
      '25/03/2024, 21:41 - Sam added Ana',
      '25/03/2024, 21:42 - Ana changed the subject to "Trip: day 2"',
      '25/03/2024, 21:43 - Ana: <Media omitted>',
      '25/03/2024, 21:44 - Ana: This message was deleted',
      '\u200e[25/03/2024, 21:45:00] Ana: \u200eBild weggelassen',
      '25/03/2024, 21:46 - Ana: <3',
    ].join('\n'),
  );
  expect(kind).toBe('several');
  expect(quotes).toHaveLength(7);
  expect(quotes.filter(({ doubt }) => !doubt).map(({ text }) => text)).toEqual([
    'We ride\nat dawn',
    '<3',
  ]);
});
