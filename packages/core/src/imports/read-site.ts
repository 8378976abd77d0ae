import { Latitude, Longitude, type Point } from '../contract/fields';
import { CustomerFields, SiteFields } from '../customers/api';
import type { Row } from './row';
import { nameKey } from './words';

export type SiteField =
  | 'customer'
  | 'siteName'
  | 'siteAddress'
  | 'siteCity'
  | 'siteState'
  | 'siteZip'
  | 'lat'
  | 'lon';

const STREET = /^\d\S* \S+ \S/;

/** A site as a file names it. With no address, it is known by its label. */
export interface ListedSite {
  label: string;
  address: string;
  pin: Point | null;
}

/** QuickBooks writes a job as "Customer:Job". A colon with a space after it is only punctuation. */
export function readName<Name extends string>(
  row: Row<Name | 'customer'>,
  otherwise = '',
): { name: string; job: string } {
  const [name = '', ...jobs] = (row.text('customer') || otherwise).split(/(?<=.):(?=\S)/);
  return {
    name: name && (row.check('customer', CustomerFields.shape.name, name) ?? ''),
    job: jobs.join(', '),
  };
}

/** One line from a street, city, state and ZIP. Lines that only repeat one of `names` are left out. */
export function readAddress<Name extends string>(
  row: Row<Name>,
  [street, ...rest]: [Name, Name, Name, Name],
  names: string[],
): string {
  const [city, state, code] = rest.map((field) => row.text(field)) as [string, string, string];
  const repeats = names.map(nameKey);
  const lines = [...new Set(row.lines(street))].filter((line) => !repeats.includes(nameKey(line)));
  // A spreadsheet takes a New England ZIP for a number, and drops its zero.
  const zip = /^(CT|MA|ME|NH|NJ|PR|RI|VI|VT) \d{3,4}$/i.test(`${state} ${code}`)
    ? code.padStart(5, '0')
    : code;
  const whole = lines.length > 1 && city && nameKey(lines.at(-1)!).startsWith(`${nameKey(city)},`);
  return (whole ? lines : [...lines, city, `${state} ${zip}`.trim()]).filter(Boolean).join(', ');
}

function readPin<Name extends string>(row: Row<Name | SiteField>): Point | null {
  if (!row.text('lat') && !row.text('lon')) return null;
  const [lat, lon] = (['lat', 'lon'] as const).map((field) => {
    const degrees = Number(row.text(field).replace(',', '.').replace('−', '-') || NaN);
    const { success } = (field === 'lat' ? Latitude : Longitude).safeParse(degrees);
    return success
      ? degrees
      : row.refuse(field, 'Give the latitude and the longitude in degrees, like 39.80 and -89.64.');
  });
  // Other programs write 0, 0 for "unknown".
  return lat == null || lon == null || (lat === 0 && lon === 0) ? null : { lat, lon };
}

export function readSite<Name extends string>(
  row: Row<Name | SiteField>,
  { name, job }: { name: string; job: string },
): ListedSite | null {
  const label = row.text('siteName', SiteFields.shape.label) || job.slice(0, 100);
  const titles = [name, label, row.text('customer'), ...row.text('customer').split(':')].map(nameKey);
  // A job is often named after its street address, which must stay unless another line has one.
  const hasStreet = row
    .lines('siteAddress')
    .some((line) => STREET.test(line) && !titles.includes(nameKey(line)));
  const names = titles.filter((title) => hasStreet || title === nameKey(name) || !/\d/.test(title));
  const address =
    row.text('siteAddress') && readAddress(row, ['siteAddress', 'siteCity', 'siteState', 'siteZip'], names);
  if (address) row.check('siteAddress', SiteFields.shape.address, address);
  return label || address ? { label, address, pin: readPin(row) } : null;
}
