import { type Cells, splitCells } from './cells';
import { type Columns, countRoles, inferColumns, labeledColumns } from './columns';
import type { PasteContext } from '../context';
import { mostly } from '../entry';
import { looksLikeName } from '../names';

const MOST_ROWS_ABOVE_HEADER = 10;

export interface Table {
  titles: Cells[];
  hasHeader: boolean;
  rows: Cells[];
  columns: Columns;
  /** How many cells a row should have. */
  width: number;
  /** It cannot be ordinary text that happens to hold the separator. */
  isCertain: boolean;
}

export const cellAt = (cells: Cells, at?: number): string => cells[at ?? -1] ?? '';

/** Null unless the separator parts the text into columns. */
export function findTable(text: string, separator: string, context: PasteContext): Table | null {
  const all = splitCells(text, separator);
  const headerAt = all
    .slice(0, MOST_ROWS_ABOVE_HEADER + 1)
    .findIndex((cells) => countRoles(labeledColumns(cells)) >= 2);
  const header = all[headerAt];
  const rows = all.slice(headerAt + 1);
  const wide = rows.filter((cells) => cells.filter(Boolean).length > 1);
  const columns = inferColumns(wide, labeledColumns(header ?? []), context);
  if (header) {
    const titles = all.slice(0, headerAt);
    return { titles, hasHeader: true, rows, columns, width: header.length, isCertain: true };
  }

  const isTabbed = separator === '\t';
  const roles = countRoles(columns);
  const hasNames =
    wide.length > 1 && mostly(wide, (cells) => looksLikeName(cellAt(cells, columns.speaker)));
  // "Well, no" has a comma too, but prose puts a space after it and has no column of dates.
  const mayBeProse = separator === ',' && roles < 3 && !/,\S/.test(text);
  if (wide.length * 2 <= rows.length || roles < 2 || mayBeProse || !(isTabbed || hasNames)) {
    return null;
  }
  const widths = wide.map((cells) => cells.length).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor((widths.length - 1) / 2)] ?? 0;
  return {
    titles: [],
    hasHeader: false,
    rows,
    columns,
    width: Math.max(usualWidth, (columns.date ?? 0) + 1),
    isCertain: roles === 3 || (isTabbed && hasNames),
  };
}
