import { tidyName, tidyText } from '@/rules/text';
import { firstProblem, nameProblem, quoteLength, quoteProblems } from '@/rules/validation';

const FAMILY = '👨‍👩‍👧‍👦';
const problemWith = (change) =>
  firstProblem(
    quoteProblems(
      { text: 'Hi', speakerName: 'Ana', saidOn: '2024-03-05', ...change },
      '2024-03-05',
    ),
  );

it.each([FAMILY, '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🇧🇷', '👍🏽', '❤️', 'e\u0301', '한'])(
  'counts %s as one character, and keeps it whole',
  (character) => {
    expect(quoteLength(` ${character} `)).toBe(1);
    expect(tidyText(` ${character} `)).toBe(character);
  },
);

it.each(['', ' \n\t', '\u200b\u200d\ufeff', '\u3164', '\u2800', '\ufffc', '\u00a0\u00ad\ufe0f'])(
  'takes %j as empty',
  (text) => {
    expect(problemWith({ text })).toBe('Add what was said');
    expect(problemWith({ speakerName: text })).toBe('Add who said it');
    expect(nameProblem(text)).toBe('Add a name');
  },
);

it.each([
  [{ text: `  ${'a'.repeat(500)}  ` }, null],
  [{ text: FAMILY.repeat(500) }, null],
  [{ text: 'a'.repeat(501) }, 'The quote is 1 character over the limit of 500'],
  [{ speakerName: 'é'.repeat(60) }, null],
  [{ speakerName: 'é'.repeat(62) }, 'The name is 2 characters over the limit of 60'],
  [{ text: `a${'\u0301'.repeat(7999)}` }, null],
  [{ text: `a${'\u0301'.repeat(8000)}` }, expect.stringContaining('8,000')],
  [{ saidOn: '2024-03-06' }, "The date can't be in the future"],
])('holds limit %# at its edge', (change, problem) => {
  expect(problemWith(change)).toEqual(problem);
});

it('gives text as people paste it the same form as clean text', () => {
  expect(tidyText('\ufeff\u200e One\r\nTwo\u2028Three\ufffc\u0000 \u202c')).toBe('One\nTwo\nThree');
  expect(tidyText('می\u200cخواهم')).toBe('می\u200cخواهم');
  expect(tidyName(' Jordan\u00a0\n Lee ')).toBe('Jordan Lee');
});
