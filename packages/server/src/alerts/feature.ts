import { alertsApi } from '@haulyard/core/alerts/api';
import { sql } from 'kysely';
import { paged } from '../database/paging';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';

const canOrder = sql<boolean>`kind = 'readyForPickup' and resolved_at is null
  and exists (select from containers where containers.id = subject_id and site_id is not null)`;

export const alerts: Feature = {
  routes: [
    route(alertsApi.list, ({ db }, { closed, ...page }) =>
      paged(
        db
          .selectFrom('alerts')
          .selectAll()
          .select(canOrder.as('canOrder'))
          .where('resolvedAt', closed ? 'is not' : 'is', null),
        { by: ['raisedAt', 'id'], direction: 'desc' },
        page,
      ),
    ),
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
