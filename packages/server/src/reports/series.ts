import type { Series } from '@haulyard/core/reports/api';
import { type FigureName, figuresOf } from '@haulyard/core/reports/figures';
import { type Range, split, type Step } from '@haulyard/core/reports/range';
import { NO_SUMS, type Sums } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import { containerDays, USE_SUMS } from './container-use';
import type { Reading } from './reading';
import { needs, stored } from './stored';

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
  const work = stored(reading, 'reportDays', names);
  await add(work.sums, work.rows, sql`summed_by = 'load'`);
  if (needs('distances', names)) await add(sql`sum(meters) as meters`, sql`truck_distances`);
  if (needs('rentals', names)) await add(USE_SUMS, containerDays(reading, range));

  const [whole, ...parts] = sums.map((one) => figuresOf(names, one, reading.basis));
  return {
    from,
    to,
    figures: whole!,
    steps: steps.map((one, index) => ({ ...one, figures: parts[index]! })),
  };
}
