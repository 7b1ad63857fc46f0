import {parse} from 'papaparse';

import {checkLimit, Unreadable} from '../../transfer/unreadable';

/** Cells by their columns' keys, such as `note_title` for "Note Title". */
export type TableRow = Record<string, string>;

const DELIMITERS = [',', ';', '\t', '|'];

/** A spreadsheet may have put a title or notes above the header. */
const LINES_ABOVE = 20;
const HEADER_WITHIN = 16 * 1024;

const keyOf = (name: string) =>
  name
    .trim()
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .replace(/[\s-]+/g, '_')
    .toLowerCase();

/** The first line that names all these columns, and what stands between them. */
export function findHeader(text: string, columns: string[]) {
  const lines = text.slice(0, HEADER_WITHIN).matchAll(/[^\r\n]+/g);
  for (const {0: line, index} of [...lines].slice(0, LINES_ABOVE)) {
    if (!keyOf(line).includes(columns[0])) continue;
    for (const delimiter of DELIMITERS) {
      const keys = parse<string[]>(line, {delimiter}).data[0].map(keyOf);
      if (columns.every(column => keys.includes(column)))
        return {keys, delimiter, end: index + line.length};
    }
  }
}

/** The rows under the header that `findHeader` finds, without the empty ones. */
export function* readTable(text: string, columns: string[]) {
  const {keys, delimiter, end} = findHeader(text, columns)!;
  const {data, errors} = parse<string[]>(
    text.slice(end).replace(/\r\n?/g, '\n'),
    {delimiter, newline: '\n', skipEmptyLines: 'greedy'},
  );
  checkLimit('entries', data.length);
  // Such a mark swallows the rows that follow it.
  if (errors.length)
    throw new Unreadable(
      `A quotation mark in row ${errors[0].row} of the CSV is not closed, or the file is cut off. Export it again.`,
    );

  for (const cells of data) {
    // A comma that was typed into the last cell without quotes.
    cells.push(
      cells
        .splice(keys.length - 1)
        .filter(Boolean)
        .join(delimiter),
    );
    const row: TableRow = Object.create(null);
    keys.forEach((key, at) => (row[key] ||= cells[at]?.trim() ?? ''));
    if (!columns.every(column => keyOf(row[column]) === column)) yield row;
  }
}
