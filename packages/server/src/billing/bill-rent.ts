import { type Charge, charge } from '@haulyard/core/billing/charge';
import { lastDayOfRent, type PricedDays, priceDays, rentDays, type Stay } from '@haulyard/core/billing/rent';
import type { BillingSettings } from '@haulyard/core/billing/settings';
import type { Due } from '@haulyard/core/billing/work-charges';
import { dateIn } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import { sql } from 'kysely';
import type { OrderRow } from '../orders/tables';
import type { RentalRow } from '../rentals/tables';
import type { Work } from '../runtime/work';
import { siteAsPrinted } from './queries';
import { billedBefore, reconcile } from './reconcile';
import { billingSettings } from './settings';

export type RentTerms = Pick<BillingSettings, 'rentEnds' | 'swapRestartsDays'>;

/** Of a rental that has a daily rent, or had one. */
export const bearsRent = sql<boolean>`(daily_rent > 0 or exists (select from billed_work where subject_id = rentals.id offset 0))`;

/** The rent that a started rental has run up by `day`, given its orders and what was `charged` before. */
export function rentDue(
  { company }: Work,
  rental: RentalRow,
  orders: OrderRow[],
  terms: RentTerms,
  day: string,
  charged: Due['charges'] = {},
): Due {
  const { timezone } = company;
  const done = orders.filter(({ status }) => status === 'completed');
  const swaps = terms.swapRestartsDays ? done.filter(({ serviceType }) => serviceType === 'swap') : [];
  const stay: Stay = {
    startedOn: rental.startedOn!,
    includedDays: rental.includedDays,
    restartedOn: swaps.map(({ endedAt }) => dateIn(timezone, endedAt!)),
  };
  const pickup = pickupAmong(orders);
  const through = lastDayOfRent(day, pickup?.askedFor, terms.rentEnds);
  const due: Due = { charges: {}, reviews: {} };
  // Rent that is agreed late is owed from the start, so days are free only where a rent was lowered to nothing.
  if (rental.dailyRent === 0 && Object.keys(charged).length === 0) return due;

  const { date } = formatFor(company);
  const rent = ({ days, price }: PricedDays, until: string): Charge =>
    charge(
      'rent',
      `Daily rent through ${date(until)}: ${rental.size} yd out since ${date(stay.startedOn)}`,
      price,
      String(days),
    );
  // A container that was already out when it was entered may have had its rent billed by other means.
  const enteredOn = [dateIn(timezone, rental.createdAt), through].sort()[0]!;
  const earlier = orders.some(({ serviceType }) => serviceType === 'delivery')
    ? 0
    : rentDays(stay, enteredOn);
  const { earlierRent, ...since } = charged;
  if (earlier > 0) {
    due.charges.earlierRent = rent(
      { days: earlier, price: earlierRent?.unitPrice ?? rental.dailyRent },
      enteredOn,
    );
    const message = `Charge the rent through ${date(enteredOn)}? It is from before the rental was entered, so it may have been billed already.`;
    due.reviews.earlierRent = { kind: 'earlierRent', orderId: null, message };
  }
  const runs = Object.keys(since)
    .map((_, at) => since[`rent ${at}`]!)
    .map(({ qty, unitPrice }) => ({ days: Number(qty), price: unitPrice }));
  for (const [at, run] of priceDays(rentDays(stay, through) - earlier, rental.dailyRent, runs).entries())
    due.charges[`rent ${at}`] = rent(run, through);
  return due;
}

function pickupAmong(orders: OrderRow[]): OrderRow | undefined {
  const pickups = orders.filter(({ serviceType }) => serviceType === 'pickup');
  return (
    pickups.find(({ status }) => status === 'completed') ??
    pickups.find(({ status }) => status !== 'cancelled' && status !== 'failed')
  );
}

/** Charges the rent up to `day` that has not been charged yet, and gives the drafts that changed. */
export async function chargeRent(work: Work, rental: RentalRow, day: string): Promise<string[]> {
  const { id, customerId, siteId } = rental;
  const before = await billedBefore<RentTerms>(work, id);
  const { rentEnds, swapRestartsDays } = before?.terms ?? (await billingSettings(work));
  const terms = { rentEnds, swapRestartsDays };
  const orders = await work.db.selectFrom('orders').selectAll().where('rentalId', '=', id).execute();
  const pickup = rental.status === 'ended' ? pickupAmong(orders) : undefined;
  const origin = {
    serviceDate: day,
    orderId: pickup?.id,
    orderNumber: pickup?.number,
    rentalId: id,
    siteId,
    site: await siteAsPrinted(work, customerId, siteId),
    poNumber: (pickup ?? rental).poNumber,
  };
  return reconcile(
    work,
    { id, customerId, origin },
    { terms, due: rentDue(work, rental, orders, terms, day, before?.due.charges) },
    before?.due,
  );
}

export async function chargeFinalRent(work: Work, id: string): Promise<string[]> {
  const rental = await work.db
    .selectFrom('rentals')
    .selectAll()
    .where((eb) => eb.and({ id, status: 'ended' }))
    .where(bearsRent)
    .executeTakeFirst();
  return rental ? chargeRent(work, rental, rental.endedOn!) : [];
}
