import { formatFor } from '@haulyard/core/company/format';
import type { Facility } from '@haulyard/core/facilities/api';
import { type Fate, fateOf, ruleFor } from '@haulyard/core/reports/diversion';
import { savingPerKg } from '@haulyard/core/reports/emissions';
import type { Range } from '@haulyard/core/reports/range';
import { type Basis, MEASURES } from '@haulyard/core/reports/sums';
import { type RawBuilder, sql } from 'kysely';
import type { Exchange } from '../http/route';
import type { Work } from '../runtime/work';
import { catchUp } from './catch-up';
import { reportSettings } from './settings';

/** How today's settings treat one material at one facility. */
export interface Treatment extends Fate {
  material: string;
  facility?: Pick<Facility, 'id' | 'name' | 'diversionPct' | 'coverPct'>;
  isDiversionMaterial: boolean;
  saving: number | null;
}

/** A transaction, with the settings that turn stored sums into figures. */
export interface Reading extends Work {
  basis: Basis;
  treatments: Treatment[];
}

/** Reads a range once all the work recorded in it has been counted. */
export async function read<Result>(
  { asCaller }: Exchange,
  range: Range,
  report: (reading: Reading) => Promise<Result>,
): Promise<Result> {
  await catchUp(asCaller, range);
  return asCaller(async (work) => report(await readingOf(work, range)));
}

async function readingOf(work: Work, { from, to }: Range): Promise<Reading> {
  const { db, company } = work;
  const settings = await reportSettings(work);
  const facilities = await db
    .selectFrom('facilities')
    .select(['id', 'name', 'kind', 'diversionPct', 'coverPct'])
    .execute();
  const tipped = await db
    .selectFrom('reportDays')
    .select(['material', 'facilityId'])
    .distinct()
    .where('summedBy', '=', 'load')
    .where((eb) => eb.between('date', from, to))
    .where('material', 'is not', null)
    .$narrowType<{ material: string }>()
    .execute();
  const treatments = tipped.map(({ material, facilityId }) => {
    const rule = ruleFor(material, settings.materials);
    const facility = facilities.find(({ id }) => id === facilityId);
    const isDiversionMaterial = company.diversionMaterials.includes(material);
    const fate = fateOf({ ...rule, isDiversionMaterial }, facility);
    return { ...fate, material, facility, isDiversionMaterial, saving: savingPerKg(rule) };
  });
  return { ...work, treatments, basis: { ...company, ...settings, usesMiles: formatFor(company).usesMiles } };
}

const WEIGHTED = {
  materialKg: sql`case when counts then kg end`,
  countedKg: sql`case when share is not null then kg end`,
  divertedKg: sql`kg * share`,
  unestimatedKg: sql`case when saving is null then kg * share end`,
  avoided: sql`kg * share * saving`,
};

/** The columns of `treated` that add up. */
export const ADDENDS = [...MEASURES, ...(Object.keys(WEIGHTED) as (keyof typeof WEIGHTED)[])];

/** A stored table, each row with the weights that follow from its treatment. */
export function treated({ treatments }: Reading, table: 'reportWork' | 'reportDays'): RawBuilder<unknown> {
  const rules = treatments.map(({ material, facility, isDiversionMaterial, name, share, saving }) => ({
    material,
    place: facility?.id ?? NOWHERE,
    counts: isDiversionMaterial,
    fate: name,
    share,
    saving,
  }));
  const weights = Object.entries(WEIGHTED).map(([name, weight]) => sql`${weight} as ${sql.ref(name)}`);
  return sql`(
    select stored.*, fate, ${sql.join(weights)} from ${sql.table(table)} as stored
    left join jsonb_to_recordset(${JSON.stringify(rules)})
      as rule (material text, place uuid, counts boolean, fate text, share numeric, saving numeric)
      on rule.material = stored.material and place = coalesce(facility_id, ${NOWHERE})
  )`;
}

// Null joins nothing, so loads with no facility go by this id.
const NOWHERE = '00000000-0000-0000-0000-000000000000';
