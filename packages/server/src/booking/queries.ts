import type { Booking, OwnBooking, Prepayment } from '@haulyard/core/booking/api';
import { notFound } from '@haulyard/core/contract/errors';
import { OPEN, UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import type { PaymentStatus } from '@haulyard/core/payments/payment';
import { getOrder } from '../orders/queries';
import { fingerprint } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import type { Work } from '../runtime/work';
import { trackingUrl } from '../tracking/links';
import { bookingSettings, publicHauler } from './page';

const PREPAYMENTS: Partial<Record<PaymentStatus, Prepayment>> = {
  pending: 'processing',
  confirmed: 'paid',
  refunded: 'refunded',
};

export async function bookingOf(
  { db }: Work,
  orderId: string,
): Promise<(Booking & { paymentId: string | null }) | null> {
  const booking = await db
    .selectFrom('bookings')
    .leftJoin('payments', 'payments.id', 'bookings.paymentId')
    .selectAll('bookings')
    .select('payments.status as paymentStatus')
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  if (!booking) return null;
  const paid = booking.paymentStatus && PREPAYMENTS[booking.paymentStatus];
  return { ...booking, prepayment: paid ?? (booking.payBy ? 'due' : 'notAsked') };
}

export async function ownBooking(work: Work, orderId: string): Promise<OwnBooking> {
  const order = await getOrder(work, orderId);
  const hauler = publicHauler(work, await bookingSettings(work));
  const booking = (await bookingOf(work, orderId))!;
  const payable = booking.prepayment === 'due' && OPEN.includes(order.status);
  const link = UNDER_WAY.includes(order.status) ? await trackingUrl(work, orderId) : null;
  return { ...order, ...booking, payable, trackingUrl: link, address: order.site.address, hauler };
}

export function findByKey(
  { allCompanies }: Services,
  key: string,
): Promise<{ companyId: string; orderId: string }> {
  return allCompanies
    .selectFrom('bookings')
    .select(['companyId', 'orderId'])
    .where('keyHash', '=', fingerprint(key))
    .executeTakeFirstOrThrow(() => notFound('There is no booking at this address.'));
}
