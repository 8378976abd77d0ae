import { ENDED } from '@haulyard/core/orders/lifecycle';
import type { TrackingLink } from '@haulyard/core/tracking/api';
import { isActive, LINK_OUTLIVES_MS, trackingPath } from '@haulyard/core/tracking/link';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { audit } from '../audit/audit';
import { lockOrder } from '../orders/queries';
import type { OrderRow } from '../orders/tables';
import { fingerprint, randomToken } from '../runtime/secrets';
import type { Work } from '../runtime/work';

export async function latestLink({ db, services, now }: Work, orderId: string): Promise<TrackingLink | null> {
  const link = await db
    .selectFrom('trackingLinks')
    .selectAll()
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('mails')
          .select(['recipients', 'status', 'createdAt'])
          .whereRef('mails.id', '=', 'trackingLinks.mailId'),
      ).as('mail'),
    )
    .where('orderId', '=', orderId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!link) return null;
  const slug = isActive(link, now) ? services.secrets.unseal(link.sealedSlug) : null;
  return { ...link, slug, url: slug && services.publicUrl + trackingPath(slug) };
}

/** Null unless the order has a link that can be opened. */
export async function trackingUrl(work: Work, orderId: string): Promise<string | null> {
  return (await latestLink(work, orderId))?.url ?? null;
}

/** A second attempt keeps the link that the customer already has. `order` comes from `lockOrder`. */
export async function ensureLink(work: Work, order: OrderRow): Promise<void> {
  if (await trackingUrl(work, order.id)) return;
  const slug = randomToken();
  await work.db
    .insertInto('trackingLinks')
    .values({ orderId: order.id, slugHash: fingerprint(slug), sealedSlug: work.services.secrets.seal(slug) })
    .execute();
}

/** Brings an order's link in line with its new status. One that has expired stays expired. */
export async function keepTrackingLink(
  work: Work,
  from: OrderRow['status'] | null,
  order: OrderRow,
): Promise<void> {
  if (order.endedAt || (from && ENDED.includes(from))) {
    await work.db
      .updateTable('trackingLinks')
      .set({ expiresAt: order.endedAt && new Date(Date.parse(order.endedAt) + LINK_OUTLIVES_MS) })
      .where('orderId', '=', order.id)
      .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', work.now.toISOString()))
      .execute();
  }
  if (order.status === 'enRoute') await ensureLink(work, order);
}

/** Lets the order's screen say who got the link, and whether it arrived. */
export async function noteLinkMailed({ db }: Work, orderId: string, mailId: string): Promise<void> {
  await db.updateTable('trackingLinks').set({ mailId }).where('orderId', '=', orderId).execute();
}

export async function revokeLink(work: Work, { id }: { id: string }): Promise<void> {
  await lockOrder(work, id);
  const { numUpdatedRows } = await work.db
    .updateTable('trackingLinks')
    .set({ revoked: true })
    .where((eb) => eb.and({ orderId: id, revoked: false }))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;
  await audit(work, 'orders', id, 'Revoked the tracking link');
  work.changed('orders', id);
}
