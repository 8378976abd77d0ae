import type { invoicesApi } from '@haulyard/core/billing/api';
import { dueFor, type RecordedWork, type Terms } from '@haulyard/core/billing/work-charges';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { SERVICE_NAMES, SERVICE_STEPS } from '@haulyard/core/orders/service';
import { quoteFrom } from '@haulyard/core/prices/prices';
import { audit } from '../audit/audit';
import { orderChanged } from '../orders/order-changed';
import { lockOrder } from '../orders/queries';
import type { OrderRow } from '../orders/tables';
import { offeredPrices } from '../prices/offered-prices';
import type { Work } from '../runtime/work';
import { chargeFinalRent } from './bill-rent';
import { advanceDraft } from './issue';
import { lockAccounts } from './ledger';
import { originOfOrder } from './origin';
import { billedBefore, reconcile } from './reconcile';
import { billingSettings, preferencesOf } from './settings';

const jobOf = ({ size, serviceType }: OrderRow): string =>
  `${size} yd ${SERVICE_NAMES[serviceType].toLowerCase()}`;

/** Brings an order's charges in line with what is recorded of it. `order` comes from `lockOrder`. */
export async function billOrder(work: Work, order: OrderRow): Promise<void> {
  const { customerId, rentalId } = order;
  await lockAccounts(work, customerId);
  const drafts = [
    ...(await chargeOrder(work, order)),
    ...(rentalId ? await chargeFinalRent(work, rentalId) : []),
  ];
  for (const id of new Set(drafts)) await advanceDraft(work, { id, customerId });
}

async function chargeOrder(work: Work, order: OrderRow): Promise<string[]> {
  const { id, customerId } = order;
  const before = await billedBefore<Terms>(work, id);
  const terms = before?.terms ?? (await termsToday(work, order));
  const recorded = await recordedWork(work, order);
  if (recorded.extras.length > 0) {
    const itemIds = recorded.extras.map(({ itemId }) => itemId);
    const items = await work.db.selectFrom('extraItems').selectAll().where('id', 'in', itemIds).execute();
    for (const { id: itemId, name, price } of items) terms.extraItems[itemId] ??= { name, price };
  }
  const origin = await originOfOrder(work, order);
  return reconcile(work, { id, customerId, origin }, { terms, due: dueFor(recorded, terms) }, before?.due);
}

async function termsToday(work: Work, order: OrderRow): Promise<Terms> {
  const { fuelPercent, dryRunFee } = await billingSettings(work);
  const { discountPercent } = await preferencesOf(work, order.customerId);
  return {
    fuelPercent: (await fuelQuoted(work, order)) ?? fuelPercent,
    dryRunFee,
    discountPercent,
    extraItems: {},
  };
}

/** An online booking's total is a promise, for its delivery and its pickup. */
async function fuelQuoted({ db }: Work, { serviceType, rentalId }: OrderRow): Promise<string | undefined> {
  if (serviceType !== 'delivery' && serviceType !== 'pickup') return undefined;
  const booking = await db
    .selectFrom('bookings')
    .select('fuelPercent')
    .where('orderId', 'in', db.selectFrom('orders').select('id').where('rentalId', '=', rentalId))
    .executeTakeFirst();
  return booking?.fuelPercent;
}

async function recordedWork({ db }: Work, order: OrderRow): Promise<RecordedWork> {
  const reports = await db
    .selectFrom('stopResults')
    .select(['id', 'outcome', 'extras', 'failReason'])
    .select((eb) =>
      eb.selectFrom('tickets').select('netKg').where('tickets.orderId', '=', order.id).as('netKg'),
    )
    .where((eb) => eb.and({ orderId: order.id, standing: 'accepted' }))
    .execute();
  const completion = reports.find(({ outcome }) => outcome === 'completed');
  return {
    orderId: order.id,
    job: jobOf(order),
    material: order.material,
    quote: order.quote,
    completed: Boolean(completion),
    weighed: SERVICE_STEPS[order.serviceType].collects,
    netKg: completion?.netKg ?? null,
    extras: completion?.extras ?? [],
    failures: reports
      .filter(({ outcome }) => outcome === 'failed')
      .map(({ id, failReason }) => ({ id, reason: failReason ?? '' })),
  };
}

export async function priceOrder(
  work: Work,
  { orderId, price }: ParsedInputOf<typeof invoicesApi.priceOrder>,
): Promise<void> {
  const order = await lockOrder(work, orderId);
  if (order.quote) throw conflict(`Order ${order.number} already has a price.`);
  const quote = price
    ? { ...price, includedDays: 0, dailyRent: 0, tonUnit: work.company.tonUnit }
    : quoteFrom(await offeredPrices(work, order.customerId), order);
  if (!quote) throw conflict(`The price list still has no price for a ${jobOf(order)}.`);
  await work.db
    .updateTable('orders')
    .set({ quote: JSON.stringify(quote) })
    .where('id', '=', orderId)
    .execute();
  if (order.serviceType === 'delivery' && quote.dailyRent > 0) {
    const { includedDays, dailyRent } = quote;
    await work.db
      .updateTable('rentals')
      .set({ includedDays, dailyRent })
      .where('id', '=', order.rentalId)
      .execute();
    work.changed('rentals');
  }
  await audit(work, 'orders', orderId, `Priced order ${order.number}`);
  await orderChanged(work, order);
  if (order.status === 'completed') await billOrder(work, { ...order, quote });
}
