import type { Backup, BackupReason, backupsApi } from '@haulyard/core/backups/api';
import { addDays, dateIn, momentAt } from '@haulyard/core/calendar/dates';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { enqueue, type Job, type Schedule } from '../jobs/job';
import { messageOf } from '../runtime/operator-error';
import type { Services, Storage } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';
import { backupSettings, keepBackup, keptBackups, removeOldBackups } from './keep-backup';

const OVERDUE_MS = 30 * 3_600_000;

/** The folder may be on another machine than the process that shows Settings, so its list is kept in the database. */
async function publish(services: Services, companyId: string, failures: Backup[]): Promise<void> {
  const backups = [...failures, ...(await keptBackups(services.config))];
  await services.allCompanies.transaction().execute(async (db) => {
    await db.deleteFrom('backups').execute();
    await db.insertInto('backups').values(backups).execute();
  });
  services.hub.publish(companyId, [{ hint: { topic: 'operations' } }]);
}

export const backUp: Job<{ reason: BackupReason }> = {
  name: 'backUp',
  // The next hour's schedule tries again.
  attempts: 1,
  async run({ services, companyId }, { reason }) {
    try {
      await keepBackup(services, reason);
      await removeOldBackups(services);
    } catch (error) {
      const madeAt = services.clock.now().toISOString();
      await publish(services, companyId, [
        { name: 'failed', reason, madeAt, bytes: 0, error: messageOf(error) },
      ]);
      throw error;
    }
    await publish(services, companyId, []);
  },
};

export function startBackup(work: Work, reason: BackupReason): Promise<void> {
  return enqueue(work, backUp, { reason }, { queue: 'backups', key: 'next' });
}

export async function backupStatus({
  allCompanies,
  config,
  clock,
}: Storage): Promise<OutputOf<typeof backupsApi.list>> {
  const settings = backupSettings(config);
  const backups = await allCompanies.selectFrom('backups').selectAll().orderBy('madeAt', 'desc').execute();
  const first = await allCompanies
    .selectFrom('companies')
    .select('createdAt')
    .where('operatesServer', '=', true)
    .executeTakeFirst();
  const since = backups.find(({ error }) => !error)?.madeAt ?? first?.createdAt;
  return {
    ...settings,
    backups,
    overdue: settings.keptDays > 0 && !!since && +clock.now() - Date.parse(since) > OVERDUE_MS,
  };
}

/** From 02:00 in the operator's time zone, and at the first chance on a machine that was off then. */
export const backUpNightly: Schedule = {
  name: 'backUpNightly',
  cron: '5 * * * *',
  async run(services) {
    const { backups, keptDays } = await backupStatus(services);
    const operator = await services.allCompanies
      .selectFrom('companies')
      .select(['id', 'timezone'])
      .where('operatesServer', '=', true)
      .executeTakeFirst();
    if (!operator || keptDays === 0) return;
    const now = services.clock.now();
    const today = dateIn(operator.timezone, now);
    const due = [today, addDays(today, -1)]
      .map((date) => momentAt(operator.timezone, date, '02:00'))
      .find((moment) => moment <= now)!;
    if (backups.some(({ madeAt, error }) => !error && new Date(madeAt) >= due)) return;
    await inCompany(services, operator.id, (work) => startBackup(work, 'nightly'));
  },
};
