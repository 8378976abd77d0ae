import type { SiteAccess } from '@haulyard/core/orders/api';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { auditEdit } from '../audit/audit';
import { nextVersion } from '../database/versions';
import type { Work } from '../runtime/work';
import { orderChanged } from './order-changed';

/** Saves the contact and notes that were typed on an order to its site. */
export async function saveSiteAccess(work: Work, siteId: string, access: SiteAccess): Promise<void> {
  const { db } = work;
  const site = await db.selectFrom('sites').selectAll().where('id', '=', siteId).executeTakeFirstOrThrow();
  if (Object.entries(access).every(([field, value]) => site[field as keyof SiteAccess] === value)) return;
  await db
    .updateTable('sites')
    .set({ ...access, version: nextVersion })
    .where('id', '=', siteId)
    .execute();
  await auditEdit(
    work,
    'customers',
    site.customerId,
    `Edited the site ${site.label || site.address}`,
    site,
    access,
  );
  work.changed('customers', site.customerId, { customerId: site.customerId });
  const stops = await db
    .selectFrom('orders')
    .select(['id', 'customerId'])
    .where('siteId', '=', siteId)
    .where('status', 'in', ON_A_TRUCK)
    .execute();
  for (const stop of stops) await orderChanged(work, stop);
}
