import { isDeepStrictEqual } from 'node:util';
import { CUSTOMER } from '@haulyard/core/accounts/roles';
import { ruleFor } from '@haulyard/core/reports/diversion';
import { DEFAULT_FUEL } from '@haulyard/core/reports/emissions';
import { DEFAULT_UNTIMED_MINUTES, type ReportSettings, STREAM_NAMES } from '@haulyard/core/reports/settings';
import { auditEdit } from '../audit/audit';
import { getSettings as planning, saveSettings as savePlanning } from '../planner/settings';
import type { Work } from '../runtime/work';

/** With a rule for each of the company's materials, and for any other that was given one. */
export async function reportSettings(work: Work): Promise<ReportSettings> {
  const { country, materials } = work.company;
  const saved = (await work.db.selectFrom('reportSettings').select('settings').executeTakeFirst())?.settings;
  const own = saved?.materials ?? [];
  const named = new Set([...materials, ...own.map(({ material }) => material)]);
  return {
    untimedMinutes: DEFAULT_UNTIMED_MINUTES,
    fuel: DEFAULT_FUEL[country === 'US' ? 'us' : 'metric'],
    ...saved,
    hourlyCost: (await planning(work)).hourlyCost,
    materials: [...named].map((material) => ruleFor(material, own)),
  };
}

export async function saveReportSettings(work: Work, wanted: ReportSettings): Promise<ReportSettings> {
  const { hourlyCost, ...rest } = wanted;
  const before = await reportSettings(work);
  if (hourlyCost !== before.hourlyCost) await savePlanning(work, { ...(await planning(work)), hourlyCost });
  const settings = JSON.stringify({ ...rest, materials: ownRules(wanted) });
  await work.db
    .insertInto('reportSettings')
    .values({ settings })
    .onConflict((clash) => clash.column('companyId').doUpdateSet({ settings }))
    .execute();
  await auditEdit(
    work,
    'companies',
    work.company.id,
    'Changed the report settings',
    inWords(before),
    inWords(wanted),
  );
  work.changed('company', undefined, { roles: CUSTOMER });
  return reportSettings(work);
}

function ownRules({ materials }: ReportSettings): ReportSettings['materials'] {
  return materials.filter((rule) => !isDeepStrictEqual({ ...rule }, ruleFor(rule.material)));
}

function inWords(settings: ReportSettings): object {
  return {
    untimedMinutes: settings.untimedMinutes,
    fuelEconomy: settings.fuel.economy,
    fuelFactor: settings.fuel.kgCo2,
    materialRules: ownRules(settings)
      .map(({ material, stream, recycled, landfilled }) => {
        const factors = recycled === null ? 'no factors' : `${recycled} recycled, ${landfilled} landfilled`;
        return `${material}: ${STREAM_NAMES[stream].toLowerCase()}, ${factors}`;
      })
      .join('; '),
  };
}
