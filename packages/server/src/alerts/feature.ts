import { alertsApi } from '@haulyard/core/alerts/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { listAlerts } from './list-alerts';

export const alerts: Feature = {
  routes: [
    route(alertsApi.list, listAlerts),
    route(alertsApi.summary, ({ db }) =>
      db
        .selectFrom('alerts')
        .select(db.fn.countAll<number>().as('open'))
        .where('resolvedAt', 'is', null)
        .executeTakeFirstOrThrow(),
    ),
    route(alertsApi.dismiss, async (work, { ids }) => {
      await work.db
        .updateTable('alerts')
        .set({ resolvedAt: work.now })
        .where('id', 'in', ids)
        .where('resolvedAt', 'is', null)
        .execute();
      work.changed('alerts');
    }),
  ],
};
