import { formatFor } from '@haulyard/core/company/format';
import { siteName } from '@haulyard/core/customers/site';
import { type OrderDetails, readOrders } from '@haulyard/core/imports/read-orders';
import type { Line } from '@haulyard/core/imports/report';
import { jobName } from '@haulyard/core/orders/service';
import { quoteFrom } from '@haulyard/core/prices/prices';
import { offeredPricesOfEach } from '../prices/offered-prices';
import type { Work } from '../runtime/work';
import { bookOrder, rentalOf } from './book-order';
import { KnownCustomers } from './known-customers';
import { KnownSites } from './known-sites';
import { Offer } from './offer';
import type { Planner, Step } from './plan';

const keyOf = (siteId: string, order: Pick<OrderDetails, 'serviceType' | 'size' | 'requestedDate'>): string =>
  [siteId, order.serviceType, order.size, order.requestedDate].join();

export const planOrders: Planner<'orders'> = async (work, sheet, progress, lookups) => {
  const format = formatFor(work.company);
  // A pickup joins the rental that an earlier delivery books.
  const listed = readOrders(sheet).sort(
    (a, b) =>
      a.requestedDate.localeCompare(b.requestedDate) ||
      Number(b.serviceType === 'delivery') - Number(a.serviceType === 'delivery'),
  );
  const customers = await KnownCustomers.of(work);
  const sites = await KnownSites.of(work, lookups);
  const offer = new Offer(work);
  const offeredTo = await offeredPricesOfEach(work);
  const booked = await countBooked(work, sites, listed[0]?.requestedDate ?? work.today);

  const lines: Line[] = [];
  const bookings: Step[] = [];
  for (const [at, { row, customer: name, site: listedSite, ...order }] of listed.entries()) {
    await progress(at / listed.length);
    const customer = customers.findOrAdd(row, name);
    const site = await sites.findOrAdd(row, customer.id, listedSite);
    // A busy site may have two alike on one day, so each order that is here accounts for one row.
    const alike = booked.get(keyOf(site.id, order)) ?? 0;
    if (alike > 0) booked.set(keyOf(site.id, order), alike - 1);
    else {
      offer.size(row, order.size);
      order.material = offer.material(row, order.material);
      if (!quoteFrom(offeredTo(customer.id), order))
        row.note(
          'service',
          `${jobName(order)} has no price, so its invoice will wait for one. Import prices first.`,
        );
      if (order.requestedDate < work.today)
        row.refuse('date', `${format.date(order.requestedDate)} is in the past.`);
      if (customer.archived || site.archived) row.refuse('customer', 'This customer or site is archived.');
      if (customer.requiresPo && !order.poNumber) row.refuse('po', `${customer.name} requires a PO number.`);
      if (order.container && !site.waits && !(await rentalOf(work, site.id, order)))
        row.note(
          'code',
          `${order.container} isn't a ${order.size} yd out at this site, so it goes into the order's notes.`,
        );
      if (site.waits) sites.heldAt(site).orders.push(order);
      else bookings.push(() => bookOrder(work, site.id, order));
    }
    if (!row.sound) continue;
    lines.push({
      row: row.number,
      verdict: alike > 0 ? 'unchanged' : site.waits ? 'waiting' : 'new',
      title: jobName(order),
      detail: `${customer.name} · ${siteName(listedSite)}`,
      figure: format.date(order.requestedDate),
    });
  }
  return {
    lines,
    totals: sites.totals(),
    steps: [...offer.steps(), ...customers.steps(work), ...sites.steps(), ...bookings],
  };
};

/** By the day that was asked for, so that an order which dispatch has since moved or cancelled is not made again. */
async function countBooked({ db }: Work, sites: KnownSites, from: string): Promise<Map<string, number>> {
  const orders = await db
    .selectFrom('orders')
    .select(['siteId', 'serviceType', 'size', 'askedFor as requestedDate'])
    .where('askedFor', '>=', from)
    .execute();
  const keys = [
    ...orders.map((order) => keyOf(order.siteId, order)),
    ...sites.waiting.flatMap((site) => site.orders.map((order) => keyOf(site.id, order))),
  ];
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}
