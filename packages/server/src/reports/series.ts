import type { Series } from '@haulyard/core/reports/api';
import { type FigureName, figuresOf } from '@haulyard/core/reports/figures';
import { type Range, split, type Step } from '@haulyard/core/reports/range';
import { NO_SUMS, type Sums } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import { containerDays, USE_SUMS } from './container-use';
import { ADDENDS, type Reading, treated } from './reading';

export const WORK_SUMS = sql.join(
  ADDENDS.map((name) => sql`coalesce(sum(${sql.ref(name)}), 0)::float8 as ${sql.ref(name)}`),
);

export const OF_DISTANCE: FigureName[] = ['distance', 'emitted', 'netSaving'];
const OF_CONTAINERS: FigureName[] = ['containerUse', 'daysOut', 'idleDays'];

/** The named figures for the whole range, and for each of its steps. */
export async function seriesOf(
  reading: Reading,
  range: Range,
  step: Step,
  names: FigureName[],
): Promise<Series> {
  const { from, to } = range;
  const steps = split(range, step);
  // The whole comes first.
  const sums = [range, ...steps].map(() => ({ ...NO_SUMS }));

  async function add(
    columns: RawBuilder<unknown>,
    days: RawBuilder<unknown>,
    only = sql`true`,
  ): Promise<void> {
    const { rows } = await sql<Partial<Sums> & { step: number | null }>`
      select width_bucket(date, ${steps.map((one) => one.from)}::date[]) as step, ${columns}
      from ${days} as days where date between ${from} and ${to} and ${only}
      group by rollup (1) having count(*) > 0`.execute(reading.db);
    for (const row of rows) Object.assign(sums[row.step ?? 0]!, row);
  }
  const asksFor = (some: FigureName[]): boolean => some.some((name) => names.includes(name));
  await add(WORK_SUMS, treated(reading, 'reportDays'), sql`summed_by = 'load'`);
  if (asksFor(OF_DISTANCE)) await add(sql`sum(meters) as meters`, sql`truck_distances`);
  if (asksFor(OF_CONTAINERS)) await add(USE_SUMS, containerDays(reading, range));

  const [whole, ...parts] = sums.map((one) => figuresOf(names, one, reading.basis));
  return {
    from,
    to,
    figures: whole!,
    steps: steps.map((one, index) => ({ ...one, figures: parts[index]! })),
  };
}
