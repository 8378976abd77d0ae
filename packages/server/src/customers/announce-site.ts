import { formatFor } from '@haulyard/core/company/format';
import type { Site } from '@haulyard/core/customers/api';
import { getDistance } from 'geolib';
import { raiseAlert, resolveAlert } from '../alerts/alerts';
import type { Work } from '../runtime/work';

/** Tells the office of a place that a customer has added or moved, before it confirms an order there. */
export async function announceSite(work: Work, { id, customerId, address, lat, lon }: Site): Promise<void> {
  if (work.actor?.role !== 'customer') return;
  const { name } = await work.db
    .selectFrom('customers')
    .select('name')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  const { yard } = work.company;
  const away = yard && formatFor(work.company).distance(getDistance(yard, { lat, lon }));
  await resolveAlert(work, 'newSite', id);
  await raiseAlert(work, {
    kind: 'newSite',
    subjectId: id,
    title: `${name} asks for a new site`,
    detail: away ? `${address}, ${away} from the yard` : address,
    link: `/customers/${customerId}?tab=sites`,
  });
}
