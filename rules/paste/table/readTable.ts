import type { Cells } from './cells';
import { countRoles, labeledColumns, readDateCell } from './columns';
import type { PasteContext } from '../context';
import { unreadableDate } from '../dates/writtenDate';
import { type Entry, plainEntry, recognizedEntry, titleEntry } from '../entry';
import { unquote } from '../marks';
import { cellAt, findTable, type Table } from './findTable';

const SEPARATORS = ['\t', '|', ';', ','];

function entriesOf(table: Table, separator: string, context: PasteContext): Entry[] {
  const { columns } = table;
  const isTabbed = separator === '\t';
  const asText = (cells: Cells) => cells.filter(Boolean).join(isTabbed ? ' ' : `${separator} `);

  const readRow = (cells: Cells, at: number): Entry => {
    const isAlone = cells.filter(Boolean).length === 1;
    const isFirst = at === 0 && !table.hasHeader;
    if (isFirst && isAlone) return titleEntry(asText(cells));
    if (isAlone && !cellAt(cells, columns.text)) return plainEntry(asText(cells));
    if (!isTabbed && cells.length > table.width) {
      return plainEntry(asText(cells), 'Has more cells than the other rows');
    }
    const written = cellAt(cells, columns.date);
    const entry = recognizedEntry(
      unquote(cellAt(cells, columns.text)),
      cellAt(cells, columns.speaker),
      written ? (readDateCell(written, context) ?? unreadableDate(written)) : null,
    );
    const aside = isFirst && countRoles(labeledColumns(cells)) ? 'Looks like column names' : null;
    return { ...entry, recognized: table.isCertain, aside };
  };
  return [...table.titles.map(asText).map(titleEntry), ...table.rows.map(readRow)];
}

/** Rows copied from a spreadsheet, a CSV file or a Markdown table. Null if the text is no table. */
export function readTable(text: string, context: PasteContext): Entry[] | null {
  for (const separator of SEPARATORS) {
    const table = text.includes(separator) && findTable(text, separator, context);
    if (table) return entriesOf(table, separator, context);
  }
  return null;
}
