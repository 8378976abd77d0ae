import type { FigureName } from '@haulyard/core/reports/figures';
import { MEASURES, NO_SUMS, type Sums } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import type { Reading } from './reading';

/** The figures that need more than the stored measures. Each source is read only when one of its figures is asked for. */
const NEEDING = {
  distances: ['distance', 'emitted', 'netSaving'],
  rentals: ['containerUse', 'daysOut', 'idleDays'],
  treatments: ['diversion', 'byDestination', 'diverted', 'leftOut', 'avoided', 'netSaving', 'unestimated'],
} satisfies Record<string, FigureName[]>;

export const needs = (source: keyof typeof NEEDING, names: readonly FigureName[]): boolean =>
  NEEDING[source].some((name) => names.includes(name));

const WEIGHTED = {
  materialKg: sql`case when counts then kg end`,
  countedKg: sql`case when share is not null then kg end`,
  divertedKg: sql`kg * share`,
  unestimatedKg: sql`case when saving is null then kg * share end`,
  avoided: sql`kg * share * saving`,
};

// Null joins nothing, so loads with no facility go by this id.
const NOWHERE = '00000000-0000-0000-0000-000000000000';

const summed = (columns: readonly string[]): RawBuilder<unknown> =>
  sql.join(columns.map((name) => sql`coalesce(sum(${sql.ref(name)}), 0)::float8 as ${sql.ref(name)}`));

/** A table's `rows`, with what these figures need of today's settings, and the `sums` of their columns. */
export function stored(
  { treatments }: Reading,
  table: 'reportWork' | 'reportDays',
  names: readonly FigureName[],
): Record<'rows' | 'sums', RawBuilder<unknown>> {
  if (!needs('treatments', names)) return { rows: sql.table(table), sums: summed(MEASURES) };
  const rules = treatments.map(({ material, facility, isDiversionMaterial, name, share, saving }) => ({
    material,
    place: facility?.id ?? NOWHERE,
    counts: isDiversionMaterial,
    fate: name,
    share,
    saving,
  }));
  const weights = Object.entries(WEIGHTED).map(([name, weight]) => sql`${weight} as ${sql.ref(name)}`);
  const rows = sql`(
    select stored.*, fate, ${sql.join(weights)} from ${sql.table(table)} as stored
    left join jsonb_to_recordset(${JSON.stringify(rules)})
      as rule (material text, place uuid, counts boolean, fate text, share numeric, saving numeric)
      on rule.material = stored.material and place = coalesce(facility_id, ${NOWHERE})
  )`;
  return { rows, sums: summed([...MEASURES, ...Object.keys(WEIGHTED)]) };
}

/** A row's sums as numbers, with zero for those that it lacks. */
export function sumsIn(row: Partial<Record<keyof Sums, unknown>>): Sums {
  const sums = { ...NO_SUMS };
  for (const name of Object.keys(sums) as (keyof Sums)[]) sums[name] = Number(row[name] ?? 0);
  return sums;
}
