import { readFile, stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { MapInputError } from '../map-input-error';
import type { Address } from './gazetteer';

export const MAX_ADDRESS_FILE_BYTES = 400 * 1024 * 1024;
const HEADER_SEARCH_LINES = 20;

/** The headings of OpenAddresses, the US National Address Database and county exports, as letters and digits only. */
const HEADINGS = {
  lon: ['lon', 'lng', 'long', 'longitude', 'x', 'pointx', 'xcoord'],
  lat: ['lat', 'latitude', 'y', 'pointy', 'ycoord'],
  number: [
    'number',
    'housenumber',
    'addrhousenumber',
    'addnofull',
    'addnumber',
    'addressnumber',
    'addrnum',
    'streetnumber',
    'housenum',
    'houseno',
    'stnum',
  ],
  street: [
    'street',
    'addrstreet',
    'stnamfull',
    'fullstreetname',
    'fullstreet',
    'fullname',
    'streetname',
    'stname',
    'road',
    'roadname',
  ],
  before: ['stpredir', 'predir', 'predirection', 'prefix'],
  type: ['stpostyp', 'streettype', 'sttype', 'posttype', 'suffix'],
  after: ['stposdir', 'postdir', 'postdirection'],
  address: ['address', 'fulladdress', 'fulladdr', 'siteaddress', 'streetaddress'],
  town: ['city', 'addrcity', 'postcity', 'postcomm', 'town', 'municipality', 'incmuni', 'locality'],
  postcode: ['postcode', 'addrpostcode', 'zip', 'zipcode', 'postalcode'],
};
type Columns = Record<keyof typeof HEADINGS, number>;

/** Reads a CSV of address points. Rows without a number, a street or a position are counted and left out. */
export async function readAddressPoints(
  path: string,
  add: (address: Address) => void,
): Promise<{ skipped: number }> {
  if ((await stat(path)).size > MAX_ADDRESS_FILE_BYTES) {
    throw new MapInputError('The address file is larger than 400 MB. Use the file for your county or city.');
  }
  const bytes = await readFile(path);
  const text = iconv.decode(bytes, chardet.detect(bytes.subarray(0, 1 << 20)) ?? 'utf8');
  const { columns, delimiter, line } = findHeader(text);
  const rows: AsyncIterable<string[]> = Readable.from(chunksOf(Buffer.from(text))).pipe(
    parse({
      delimiter,
      from_line: line + 1,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    }),
  );
  let [read, skipped] = [0, 0];
  try {
    for await (const row of rows) {
      if (row.every((cell) => !cell.trim())) continue;
      const address = addressIn(row, columns);
      if (address) add(address);
      if (address) read++;
      else skipped++;
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new MapInputError(`The address file cannot be read: ${error.message}`)
      : error;
  }
  if (read === 0) {
    throw new MapInputError(
      'No row of the address file has a number, a street, and a longitude and latitude in degrees.',
    );
  }
  return { skipped };
}

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += 1 << 16) yield bytes.subarray(at, at + (1 << 16));
}

function findHeader(text: string): { columns: Columns; delimiter: string; line: number } {
  for (const [i, line] of text.split(/\r\n|\n|\r/, HEADER_SEARCH_LINES).entries()) {
    for (const delimiter of [',', ';', '\t', '|']) {
      const cells = line
        .slice(0, 10_000)
        .split(delimiter)
        .map((cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, ''));
      const columns = Object.fromEntries(
        Object.entries(HEADINGS).map(([field, names]) => [
          field,
          cells.indexOf(names.find((name) => cells.includes(name)) ?? '?'),
        ]),
      ) as Columns;
      const hasAddress = (columns.number >= 0 && columns.street >= 0) || columns.address >= 0;
      if (columns.lon >= 0 && columns.lat >= 0 && hasAddress) return { columns, delimiter, line: i + 1 };
    }
  }
  throw new MapInputError(
    'The address file needs a heading row with the columns LON, LAT, NUMBER and STREET.',
  );
}

function addressIn(row: string[], columns: Columns): Address | undefined {
  const cell = (field: keyof Columns): string =>
    row[columns[field]]?.normalize('NFKC').replace(/\s+/g, ' ').trim() ?? '';
  const degrees = (field: 'lon' | 'lat'): number =>
    Number(cell(field).replace(',', '.').replace('−', '-') || NaN);
  const [lon, lat] = [degrees('lon'), degrees('lat')];
  let [number, street] = [plainDigits(cell('number')), cell('street')];
  if (number && street) {
    // The parts of a name may have columns of their own, beside the whole name or in place of it.
    const extra = (field: keyof Columns): string =>
      street.split(' ').includes(cell(field)) ? '' : cell(field);
    street = [extra('before'), street, extra('type'), extra('after')].filter(Boolean).join(' ');
  } else {
    const whole = cell('address').split(',')[0]!;
    [number = '', street = ''] =
      /^(\d\S*) (.+)/.exec(whole)?.slice(1) ?? /^(.+) (\d\S*)$/.exec(whole)?.slice(1).reverse() ?? [];
  }
  if (!number || !street || !(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) return undefined;
  return {
    number,
    street: properCase(street),
    town: properCase(cell('town')),
    postcode: plainDigits(cell('postcode')),
    point: [lon, lat],
  };
}

/** A spreadsheet may write the house number 1450 as 1,450 or 1450.0. */
function plainDigits(text: string): string {
  return text.replace(/[.,]0{1,2}$/, '').replace(/^(\d{1,3})[,.](\d{3})$/, '$1$2');
}

/** Official lists are often in capitals. */
function properCase(text: string): string {
  if (text !== text.toUpperCase() && text !== text.toLowerCase()) return text;
  return text
    .toLowerCase()
    .replace(/(?<![\p{L}\p{N}'])(?:[ns][ew]\b|\p{L})/gu, (start) => start.toUpperCase());
}
