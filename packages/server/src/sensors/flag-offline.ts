import { formatFor } from '@haulyard/core/company/format';
import { OFFLINE_AFTER_MS } from '@haulyard/core/sensors/fill';
import { raiseAlert } from '../alerts/alerts';
import { forEachCompany, type Schedule } from '../jobs/job';
import { inCompany, type Work } from '../runtime/work';

/** Alerts once for each silence. */
export async function flagOffline(work: Work): Promise<void> {
  const since = new Date(+work.now - OFFLINE_AFTER_MS).toISOString();
  const silent = await work.db
    .updateTable('sensors')
    .from('containers')
    .set({ flaggedOffline: true })
    .whereRef('containers.sensorId', '=', 'sensors.id')
    .where('containers.archived', '=', false)
    .where('flaggedOffline', '=', false)
    .where((eb) => eb(eb.fn.coalesce('lastSeenAt', 'linkedAt'), '<=', since))
    .returning(['containers.id', 'code', 'lastSeenAt'])
    .execute();
  for (const { id, code, lastSeenAt } of silent) {
    await raiseAlert(work, {
      kind: 'sensorOffline',
      subjectId: id,
      title: `Sensor offline: container ${code}`,
      detail: lastSeenAt
        ? `Last heard ${formatFor(work.company).dateTime(lastSeenAt)}`
        : 'Nothing heard since it was linked. Check its device ID.',
      link: `/containers/${id}`,
    });
    work.changed('sensors');
  }
}

export const flagOfflineSensors: Schedule = {
  name: 'flagOfflineSensors',
  cron: '*/15 * * * *',
  run: (services) => forEachCompany(services, (companyId) => inCompany(services, companyId, flagOffline)),
};
