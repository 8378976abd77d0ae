import { conflict } from '@haulyard/core/contract/errors';
import { billedCustomer } from '../billing/queries';
import { enqueue, type Job } from '../jobs/job';
import { sendMail } from '../mail/send-mail';
import { moveOrder } from '../orders/move-order';
import { lockOrder } from '../orders/queries';
import { alertOffice } from '../payments/alert-office';
import { closePage } from '../payments/close-pages';
import { lockPayment } from '../payments/queries';
import { startPayment } from '../payments/start-payment';
import type { Services } from '../runtime/services';
import { type Transact, transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { bookingOf, findByKey, ownBooking } from './queries';

async function lockPayable(
  work: Work,
  orderId: string,
): Promise<{ customerId: string; amount: number; description: string }> {
  const { customerId } = await lockOrder(work, orderId);
  const { payable, total, size, number } = await ownBooking(work, orderId);
  if (!payable) throw conflict('There is nothing to pay on this booking.');
  return { customerId, amount: total, description: `${size} yd container, order ${number}` };
}

/** A booking has one payment page open at most, so that it cannot be paid twice. */
async function closeEarlierPage(transact: Transact, orderId: string, newPaymentId?: string): Promise<void> {
  const payment = await transact(async (work) => {
    const paymentId = (await bookingOf(work, orderId))?.paymentId;
    return paymentId && paymentId !== newPaymentId ? lockPayment(work, paymentId) : null;
  });
  if (payment?.status === 'started') await closePage(transact, payment);
}

/** The money becomes credit, which pays the delivery's and the pickup's invoices as they are issued. */
export async function prepay(services: Services, key: string): Promise<{ url: string }> {
  const { companyId, orderId } = await findByKey(services, key);
  const transact = transactIn(services, companyId);
  const wish = await transact((work) => lockPayable(work, orderId));
  const { paymentId, url } = await startPayment(transact, {
    ...wish,
    invoiceIds: [],
    returnPath: `/booking/${key}`,
  });
  await closeEarlierPage(transact, orderId, paymentId);
  await transact(async (work) => {
    // The hold may have run out while the provider made its page, or the earlier page have been paid.
    await lockPayable(work, orderId);
    await work.db.updateTable('bookings').set({ paymentId }).where('orderId', '=', orderId).execute();
  });
  return { url };
}

/** Frees the container of a booking that is still unpaid, unless the office has confirmed it anyway. */
export const releaseUnpaid: Job<{ orderId: string }> = {
  name: 'releaseUnpaidBooking',
  attempts: 14,
  async run({ services, companyId }, { orderId }) {
    const transact = transactIn(services, companyId);
    // Its payment page is closed first, so that nobody can pay for a cancelled booking.
    await closeEarlierPage(transact, orderId);
    await transact((work) => cancelIfUnpaid(work, orderId));
  },
};

/** Nobody can go on paying for a booking that was cancelled, and the office is told of money that it holds for one. */
export async function bookingCancelled(work: Work, orderId: string): Promise<void> {
  const booking = await bookingOf(work, orderId);
  if (!booking?.paymentId || booking.prepayment === 'refunded') return;
  if (booking.prepayment === 'due') return enqueue(work, releaseUnpaid, { orderId });
  const payment = await lockPayment(work, booking.paymentId);
  await alertOffice(work, payment, {
    what: 'Prepaid booking cancelled',
    amount: payment.amount - payment.returned,
    reason: 'Refund the payment, or keep it as credit on their account.',
  });
}

async function cancelIfUnpaid(work: Work, orderId: string): Promise<void> {
  if (!(await bookingOf(work, orderId))) return;
  const order = await lockOrder(work, orderId);
  if (order.status !== 'requested' || !(await ownBooking(work, orderId)).payable) return;
  await moveOrder(work, order, 'cancelled', { reason: 'Booked online, and not paid in time' });
  const { billingEmail } = await billedCustomer(work, order.customerId);
  if (!billingEmail) return;
  await sendMail(work, {
    to: [billingEmail],
    subject: `Your booking was cancelled, order ${order.number}`,
    aboutId: orderId,
    paragraphs: [
      "No payment came for it, so we've let the container go. You were not charged, and are welcome to book again.",
    ],
  });
}
