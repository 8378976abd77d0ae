import { Readable } from 'node:stream';
import type { Page } from '@haulyard/core/contract/fields';
import { stringify } from 'csv-stringify/sync';
import type { Sendable } from '../http/route';

export type CsvCell = string | number | boolean | null | undefined;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;

/** Lines to follow `toCsv`, for a file written in parts. */
export function csvLines(rows: readonly (readonly CsvCell[])[]): string {
  return stringify(rows as CsvCell[][], {
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      // Exact amounts travel as text, and "-50.00" must still add up in a spreadsheet.
      string: (value) => (NEGATIVE_NUMBER.test(value) ? { value, escape_formulas: false } : value),
      boolean: (value) => (value ? 'Yes' : 'No'),
    },
  });
}

/** A file in which no text can run as a formula. The byte-order mark makes Excel read it as UTF-8. */
export function toCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `\uFEFF${csvLines(rows)}`;
}

/** The answer of a `Download` endpoint. The first row is the header. */
export function csvDownload(
  name: string,
  rows: readonly (readonly CsvCell[])[],
): { body: string; contentType: string; filename: string } {
  return { body: toCsv(rows), contentType: CSV_CONTENT_TYPE, filename: `${name}.csv` };
}

/** The same for a file of any length. The first page is read before the answer starts, so that a refusal is still one. */
export async function pagedCsv(
  name: string,
  header: string[],
  pageAt: (cursor?: string) => Promise<Page<CsvCell[]>>,
): Promise<Sendable> {
  const start = csvDownload(name, [header]);
  async function* lines(first: Page<CsvCell[]>): AsyncGenerator<string> {
    yield start.body;
    for (let page = first; ; page = await pageAt(page.nextCursor)) {
      yield csvLines(page.items);
      if (!page.nextCursor) return;
    }
  }
  return { ...start, body: Readable.from(lines(await pageAt()), { objectMode: false }) };
}
