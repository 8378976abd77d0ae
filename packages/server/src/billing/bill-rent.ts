import { charge } from '@haulyard/core/billing/charge';
import { lastDayOfRent, rentDays, type Stay } from '@haulyard/core/billing/rent';
import type { BillingSettings } from '@haulyard/core/billing/settings';
import type { Due } from '@haulyard/core/billing/work-charges';
import { dateIn } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import type { OrderRow } from '../orders/tables';
import type { RentalRow } from '../rentals/tables';
import type { Work } from '../runtime/work';
import { siteAsPrinted } from './queries';
import { billedBefore, reconcile } from './reconcile';
import { billingSettings } from './settings';

export type RentTerms = Pick<BillingSettings, 'rentEnds' | 'swapRestartsDays'>;

/** The rent that a started rental has run up by `day`, given its orders. */
export function rentDue(
  { company }: Work,
  rental: RentalRow,
  orders: OrderRow[],
  terms: RentTerms,
  day: string,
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
  const days = rentDays(stay, through);
  if (days === 0 || rental.dailyRent === 0) return { charges: {}, reviews: {} };

  const { date } = formatFor(company);
  const desc = `Daily rent through ${date(through)}: ${rental.size} yd out since ${date(stay.startedOn)}`;
  const due: Due = { charges: { rent: charge('rent', desc, rental.dailyRent, String(days)) }, reviews: {} };
  // A container that was already out when it was entered may have had its rent billed by other means.
  const enteredOn = dateIn(timezone, rental.createdAt);
  if (!orders.some(({ serviceType }) => serviceType === 'delivery') && rentDays(stay, enteredOn) > 0) {
    const message = `This includes rent from before ${date(enteredOn)}, when the rental was entered. If that was billed before, edit the days.`;
    due.reviews.rent = { kind: 'earlierRent', orderId: null, message };
  }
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
    { terms, due: rentDue(work, rental, orders, terms, day) },
    before?.due,
  );
}

export async function chargeFinalRent(work: Work, id: string): Promise<string[]> {
  const rental = await work.db
    .selectFrom('rentals')
    .selectAll()
    .where((eb) => eb.and({ id, status: 'ended' }))
    .where('dailyRent', '>', 0)
    .executeTakeFirst();
  return rental ? chargeRent(work, rental, rental.endedOn!) : [];
}
