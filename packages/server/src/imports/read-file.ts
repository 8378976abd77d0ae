import { type Cell, findHeadings } from '@haulyard/core/imports/columns';
import {
  type ImportKind,
  MAX_COLUMNS,
  MAX_IMPORT_BYTES,
  TOO_LARGE,
  UnreadableFile,
} from '@haulyard/core/imports/kinds';
import { detect } from 'chardet';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';

export interface FileTable {
  /** A workbook's sheets, and the one that was read. */
  sheets: string[];
  sheet: string;
  grid: Cell[][];
}

const SEPARATORS = [',', ';', '\t', '|'];
/** A sheet's XML is about ten times its zipped size. */
const MAX_UNZIPPED_BYTES = 10 * MAX_IMPORT_BYTES;
/** A spreadsheet's own limit, since one may save all of its empty rows. */
const MAX_LINES = 2 ** 20;
const MAX_LINE_LENGTH = 100_000;
const SAVE_AGAIN = 'Save it as CSV or XLSX, with no password, and try again.';

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

export async function readTable(kind: ImportKind, bytes: Buffer, wantedSheet?: string): Promise<FileTable> {
  if (!isWorkbook(bytes)) return { sheets: [], sheet: '', grid: readCsv(kind, bytes) };
  const all = await readWorkbook(bytes);
  const sheets = all.map(({ sheet }) => sheet);
  const chosen = wantedSheet ? all.find(({ sheet }) => sheet === wantedSheet) : likeliest(kind, all);
  if (!chosen) throw new UnreadableFile(`The workbook has no such sheet. It has: ${sheets.join(', ')}.`);
  return { sheets, ...chosen };
}

/** The reading whose headings name the most fields, and among equals the one that is most like a table. */
function likeliest<Reading extends { grid: Cell[][] }>(
  kind: ImportKind,
  readings: Reading[],
): Reading | undefined {
  const scores = readings.map(({ grid }) => {
    const divided = grid.filter((cells) => cells.length > 1).length;
    return Math.floor(findHeadings(kind, grid).score) + divided / (grid.length + 1);
  });
  return readings[scores.indexOf(Math.max(...scores))];
}

async function readWorkbook(bytes: Buffer): Promise<Omit<FileTable, 'sheets'>[]> {
  const { default: readXlsx } = await import('read-excel-file/node');
  try {
    let unzipped = 0;
    unzipSync(bytes, {
      filter({ originalSize }) {
        if ((unzipped += originalSize) > MAX_UNZIPPED_BYTES) throw new UnreadableFile(TOO_LARGE);
        return false;
      },
    });
    return (await readXlsx(bytes)).map(({ sheet, data }) => ({ sheet, grid: data.map(cleanRow) }));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile(`The file is damaged, or isn't an Excel workbook. ${SAVE_AGAIN}`);
  }
}

function readCsv(kind: ImportKind, bytes: Buffer): Cell[][] {
  try {
    const text = iconv.decode(bytes, detect(bytes)!);
    if (text.includes('\0')) throw new Error('Not text');
    const read = (options: Options): Cell[][] =>
      parse(text, {
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ltrim: true,
        max_record_size: MAX_LINE_LENGTH,
        ...options,
      }).map(cleanRow);
    const starts = SEPARATORS.map((delimiter) => ({
      delimiter,
      grid: read({ delimiter, to: 50, skip_records_with_error: true }),
    }));
    const grid = read({ delimiter: likeliest(kind, starts)!.delimiter, to: MAX_LINES + 1 });
    if (grid.length > MAX_LINES)
      throw new UnreadableFile('The file has more lines than a spreadsheet can hold.');
    return grid;
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile(causeOf(error));
  }
}

function causeOf(error: unknown): string {
  if (!(error instanceof CsvError)) return `This kind of file can't be read. ${SAVE_AGAIN}`;
  return `Row ${Number(error.records) + 1} has a quotation mark that is never closed, or is far too long.`;
}

function cleanRow(cells: unknown[]): Cell[] {
  const width = cells.findLastIndex((cell) => cell !== null && cell !== '') + 1;
  if (width > MAX_COLUMNS)
    throw new UnreadableFile(`The file has more than the limit of ${MAX_COLUMNS} columns.`);
  return cells.slice(0, MAX_COLUMNS).map(cleanCell);
}

function cleanCell(cell: unknown): Cell {
  if (typeof cell === 'number') return cell;
  // A workbook keeps a time of day as a moment on its day zero.
  if (cell instanceof Date)
    return cell.getUTCFullYear() < 1905 ? cell.toISOString().slice(11, 16) : cell.toISOString().slice(0, 10);
  return String(cell ?? '')
    .normalize()
    .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .replace(/(?!\n)[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/gu, '')
    .trim()
    // The two ways in which a CSV tells a spreadsheet that a cell is text.
    .replace(/^="(.*)"$|^'(?=[=+\-@\d])/, '$1');
}
