import { parse } from 'papaparse';

import { tidyText } from '../../text';
import { isFurniture } from '../listMarker';

export type Cells = string[];

/** Spreadsheets copy the cell `"Soup" is a drink` as it is, which CSV takes for an unclosed field. */
function escapeLooseMarks(text: string, separator: string): string {
  const cell = new RegExp(
    ` *("[^"]*(?:""[^"]*)*") *(?=[${separator}\\n]|$)|[^${separator}\\n]+`,
    'g',
  );
  return text.replace(cell, (whole: string, wellQuoted?: string) => {
    return wellQuoted ?? (whole.includes('"') ? `"${whole.replaceAll('"', '""')}"` : whole);
  });
}

/** The rows that hold anything, each without the empty cells at its end. */
export function splitCells(text: string, separator: string): Cells[] {
  const escaped = escapeLooseMarks(text.replace(/\r\n?/g, '\n'), separator);
  return parse<Cells>(escaped, { delimiter: separator, newline: '\n' })
    .data.map((row) => {
      const cells = row.map(tidyText);
      return cells.slice(0, cells.findLastIndex(Boolean) + 1);
    })
    .filter((cells) => cells.some((cell) => cell && !isFurniture(cell)));
}
