import { notFound } from '@haulyard/core/contract/errors';
import { isStale } from '@haulyard/core/fleet/staleness';
import { UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import type { ActiveTracking, PublicTracking } from '@haulyard/core/tracking/api';
import { isActive, LINK_INACTIVE } from '@haulyard/core/tracking/link';
import { fingerprint } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { inCompany, type UserWork, type Work } from '../runtime/work';

async function viewsOf(
  { db, now }: Work,
  which: { orderId: string } | { customerId: string | null },
): Promise<ActiveTracking[]> {
  const all = db
    .selectFrom('orders')
    .innerJoin('sites', 'sites.id', 'orders.siteId')
    .leftJoin('truckPositions as truck', 'truck.truckId', 'orders.truckId')
    .selectAll('orders')
    .select(['address', 'sites.lat as siteLat', 'sites.lon as siteLon'])
    .select(['truck.lat', 'truck.lon', 'heading', 'recordedAt'])
    .orderBy('startedAt');
  const chosen =
    'orderId' in which
      ? all.where('orders.id', '=', which.orderId)
      : all.where('orders.customerId', '=', which.customerId).where('status', 'in', UNDER_WAY);

  return (await chosen.execute()).map(({ lat, lon, heading, recordedAt, etaAt, etaSource, ...order }) => {
    const underWay = UNDER_WAY.includes(order.status);
    // A fix that was already stale when the stop began shows another customer's site, or a driver's home.
    const placed =
      underWay && recordedAt && !isStale(recordedAt, new Date(order.startedAt ?? order.arrivedAt!));
    const confident = order.status === 'enRoute' && recordedAt && !isStale(recordedAt, now);
    return {
      ...order,
      orderId: order.id,
      truckId: order.truckId!,
      job: jobName(order),
      site: underWay ? { lat: order.siteLat, lon: order.siteLon } : null,
      truck: placed ? { lat: lat!, lon: lon!, heading, recordedAt } : null,
      eta: confident && etaAt && etaSource ? { at: etaAt, source: etaSource } : null,
    };
  });
}

export function activeTracking(work: UserWork): Promise<ActiveTracking[]> {
  return viewsOf(work, { customerId: work.actor.customerId });
}

export async function openLink(services: Services, slug: string): Promise<PublicTracking> {
  const link = await services.allCompanies
    .selectFrom('trackingLinks')
    .select(['companyId', 'orderId', 'revoked', 'expiresAt'])
    .where('slugHash', '=', fingerprint(slug))
    .executeTakeFirst();
  if (!link || !isActive(link, services.clock.now())) throw notFound(LINK_INACTIVE);
  return inCompany(services, link.companyId, async (work) => {
    const [view] = await viewsOf(work, link);
    return { ...view!, company: work.company, now: work.now.toISOString() };
  });
}
