import type { Alert, alertsApi, ListedAlert } from '@haulyard/core/alerts/api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { paged } from '../database/paging';
import type { Work } from '../runtime/work';
import { openHaulOf } from '../sensors/order-haul';

export async function listAlerts(
  work: Work,
  { closed, ...wanted }: ParsedInputOf<typeof alertsApi.list>,
): Promise<Page<ListedAlert>> {
  const page = await paged(
    work.db
      .selectFrom('alerts')
      .selectAll()
      .where('resolvedAt', closed ? 'is not' : 'is', null),
    { by: ['raisedAt', 'id'], direction: 'desc' },
    wanted,
  );
  const items: ListedAlert[] = [];
  for (const alert of page.items) items.push(await withHaul(work, alert));
  return { ...page, items };
}

async function withHaul(work: Work, alert: Alert): Promise<ListedAlert> {
  const container =
    alert.kind === 'readyForPickup' && !alert.resolvedAt
      ? await work.db
          .selectFrom('containers')
          .selectAll()
          .where('id', '=', alert.subjectId)
          .executeTakeFirst()
      : undefined;
  if (!container?.siteId) return { ...alert, canOrder: false, haul: null };
  const haul = (await openHaulOf(work, container)) ?? null;
  return { ...alert, canOrder: !haul, haul };
}
