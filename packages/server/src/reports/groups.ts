import type { SheetRow } from '@haulyard/core/reports/api';
import { type FigureName, figuresOf } from '@haulyard/core/reports/figures';
import type { Range } from '@haulyard/core/reports/range';
import { type Dimension, NO_KEY } from '@haulyard/core/reports/sheets';
import type { Sums } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import type { Reading } from './reading';
import { needs, stored, sumsIn } from './stored';
import type { ReportTables } from './tables';

interface Grouping {
  column: keyof ReportTables['reportWork'];
  /** The daily sums that have it. A customer has few jobs a day, so its work is summed as it is. */
  summedBy?: ReportTables['reportDays']['summedBy'];
  /** The work to which it applies. */
  among?: RawBuilder<boolean>;
  name: RawBuilder<string>;
}

export const SITE_NAME = sql<string>`concat_ws(', ', nullif(nullif(sites.label, ''), sites.address), sites.address)`;

const nameIn = (table: string, otherwise = ''): RawBuilder<string> =>
  sql`coalesce((select name from ${sql.table(table)} where id = key), ${otherwise})`;
const loads = { summedBy: 'load', among: sql<boolean>`loads > 0` } as const;

export const GROUPINGS: Record<Dimension, Grouping> = {
  customer: { column: 'customerId', name: nameIn('customers') },
  site: { column: 'siteId', name: sql`coalesce((select ${SITE_NAME} from sites where id = key), 'No site')` },
  size: { column: 'size', summedBy: 'size', name: sql`coalesce(key || ' yd', 'Other charges')` },
  truck: { column: 'truckId', summedBy: 'truck', name: nameIn('trucks', 'No truck') },
  driver: {
    column: 'driverId',
    summedBy: 'driver',
    among: sql`jobs + failures > 0`,
    name: nameIn('users', 'No driver'),
  },
  reason: { column: 'failReason', summedBy: 'reason', among: sql`failures > 0`, name: sql`key` },
  material: { column: 'material', ...loads, name: sql`key` },
  facility: { column: 'facilityId', ...loads, name: nameIn('facilities', 'No listed facility') },
};

/** A row of figures for each customer, truck and so on. `narrowing` is a condition on single pieces of work. */
export async function groupsOf(
  reading: Reading,
  { from, to }: Range,
  by: Dimension,
  names: readonly FigureName[],
  narrowing?: RawBuilder<boolean>,
): Promise<SheetRow[]> {
  const { column, summedBy, among = sql`true`, name } = GROUPINGS[by];
  const within = sql`date between ${from} and ${to}`;
  const daily = !narrowing && summedBy && sql`summed_by = ${summedBy}`;
  const work = stored(reading, daily ? 'reportDays' : 'reportWork', names);
  const driven =
    by === 'truck' && needs('distances', names)
      ? sql`full join (
          select truck_id as key, sum(meters) as meters from truck_distances where ${within} group by 1
        ) as driven using (key)`
      : sql``;
  const { rows } = await sql<
    Record<keyof Sums, number | null> & { key: string | number | null; name: string }
  >`
    select *, ${name} as name from (
      select ${sql.ref(column)} as key, ${work.sums} from ${work.rows} as work
      where ${daily || narrowing || sql`true`} and ${within} and ${among} group by 1
    ) as worked ${driven}`.execute(reading.db);
  return rows.map((row) => ({
    id: String(row.key ?? NO_KEY),
    cells: { name: row.name, ...figuresOf(names, sumsIn(row), reading.basis) },
  }));
}
