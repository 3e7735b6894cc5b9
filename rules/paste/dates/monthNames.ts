import { plainForm } from './plainForm';

const LANGUAGES = (
  'af ar az bg bn ca cs da de el en es et fi fil fr fr-CA gu he hi hr hu id it kk kn lt lv mk ml mr ms ' +
  'nb nl pa pl pt ro ru sk sl sq sr sv sw ta te th tr uk ur uz'
).split(' ');

// Many languages inflect a month that follows a day.
const FORMS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
];

/** Thai abbreviates with periods inside the word. */
export const WORD = /[\p{L}\p{M}]+(?:\.[\p{L}\p{M}]+)*/gu;

/** Null marks a word that goes with several months. */
type MonthTable = Map<string, number | null>;

function buildTable(languages: string[]): MonthTable {
  const table: MonthTable = new Map();
  const formats = languages.flatMap((language) =>
    FORMS.map((form) => new Intl.DateTimeFormat(language, form)),
  );
  for (let month = 1; month <= 12; month += 1) {
    const written = formats.map((format) => format.format(new Date(2024, month - 1, 15)));
    for (const word of plainForm(written.join(' ')).match(WORD) ?? []) {
      table.set(word, table.has(word) && table.get(word) !== month ? null : month);
    }
  }
  return table;
}

const tables = new Map<string, MonthTable>();

function lookUp(word: string, language: string): number | null {
  const table = tables.get(language) ?? buildTable(language === 'any' ? LANGUAGES : [language]);
  tables.set(language, table);
  return table.get(word) ?? null;
}

/** The phone's language goes first: "listopad" is November in Polish and October in Croatian. */
export function monthNamed(foldedWord: string, language: string): number | null {
  return (
    lookUp(foldedWord, LANGUAGES.includes(language) ? language : 'en') ??
    lookUp(foldedWord, 'en') ??
    lookUp(foldedWord, 'any')
  );
}
