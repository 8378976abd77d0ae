import type { PlannerSettings } from '@haulyard/core/planner/api';
import { auditEdit } from '../audit/audit';
import type { Work } from '../runtime/work';

const DEFAULTS: PlannerSettings = { dayStarts: '07:00', dayEnds: '17:00', hourlyCost: 12_000 };

export async function getSettings({ db }: Work): Promise<PlannerSettings> {
  return (await db.selectFrom('plannerSettings').selectAll().executeTakeFirst()) ?? DEFAULTS;
}

export async function saveSettings(work: Work, settings: PlannerSettings): Promise<PlannerSettings> {
  await auditEdit(
    work,
    'companies',
    work.company.id,
    'Changed the planning settings',
    await getSettings(work),
    settings,
  );
  await work.db
    .insertInto('plannerSettings')
    .values(settings)
    .onConflict((clash) => clash.column('companyId').doUpdateSet(settings))
    .execute();
  work.changed('company');
  return settings;
}
