import { formatFor } from '@haulyard/core/company/format';
import type { Facility } from '@haulyard/core/facilities/api';
import { type Fate, fateOf, ruleFor } from '@haulyard/core/reports/diversion';
import { savingPerKg } from '@haulyard/core/reports/emissions';
import type { Range } from '@haulyard/core/reports/range';
import type { Basis } from '@haulyard/core/reports/sums';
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
