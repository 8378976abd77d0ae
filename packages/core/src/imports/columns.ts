import { fieldsOf } from './fields';
import type { ImportKind } from './kinds';

/** A workbook's numbers stay numbers, so that nobody need ask how they are written. */
export type Cell = string | number;

/** For each field, the index of its column. */
export type Columns = Map<string, number>;

const HEADING_SEARCH_ROWS = 30;

/** Lower-case letters and digits alone, so that "Pick-Up" and "pickup" are one word. */
export function squash(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const headingKey = (heading: Cell): string =>
  squash(String(heading).slice(0, 100).replaceAll('#', 'no')).replace(/(number|num|nbr|nr)$/, 'no');

/** As it stands, then without a remark such as "($)", then as the first of "Bill to 1", "Bill to 2". */
function readingsOf(heading: Cell): string[] {
  const bare = headingKey(String(heading).split(/[([]/)[0]!);
  return [headingKey(heading), bare, bare.replace(/(line)?1$/, '')];
}

export function recogniseColumns(kind: ImportKind, headings: readonly Cell[]): Columns {
  const free = headings.map(readingsOf);
  const columns: Columns = new Map();
  for (const { name, label, also } of fieldsOf(kind)) {
    const found = [label, ...also.split(',')]
      .map(headingKey)
      .map((key) => free.findIndex((readings) => readings.includes(key)))
      .find((column) => column >= 0);
    if (found === undefined) continue;
    columns.set(name, found);
    free[found] = [];
  }
  return columns;
}

/** "Bill to 1" with the "Bill to 2" and "Bill to 3" that continue it. */
export function withContinuations(headings: readonly Cell[], first: number): number[] {
  const stem = readingsOf(headings[first] ?? '')[2]!;
  const continues = (heading: Cell): boolean =>
    /^(.+?)(?:line)?[2-9]$/.exec(headingKey(heading))?.[1] === stem;
  const rest = headings.flatMap((heading, column) => (continues(heading) ? [column] : []));
  return [first, ...rest.sort((a, b) => headingKey(headings[a]!).localeCompare(headingKey(headings[b]!)))];
}

export function filledCells(row: readonly Cell[]): Cell[] {
  return row.filter((cell) => cell !== '');
}

/** Titles and empty rows may come first, so the headings are the row that names the most fields, or else the widest. */
export function findHeadings(kind: ImportKind, rows: readonly Cell[][]): { index: number; score: number } {
  let best = { index: -1, score: 0 };
  for (let index = 0, seen = 0; index < rows.length && seen < HEADING_SEARCH_ROWS; index++) {
    const width = filledCells(rows[index]!).length;
    if (width === 0) continue;
    seen++;
    const named = recogniseColumns(kind, rows[index]!).size;
    const score = named > 0 ? named + (width > 1 ? 0.5 : 0) : width / (width + 1);
    if (score > best.score) best = { index, score };
  }
  return best;
}

/** "A", "B", … "AA", as a spreadsheet names its columns. */
export function columnLetter(index: number): string {
  return (
    (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}
