import { HOLD_MINUTES, type NewBooking, type Offer } from '@haulyard/core/booking/api';
import { includedText } from '@haulyard/core/booking/offer';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import { formatFor } from '@haulyard/core/company/format';
import { howToReach } from '@haulyard/core/company/reach';
import { ApiError, conflict, invalid } from '@haulyard/core/contract/errors';
import { billingSettings } from '../billing/settings';
import { lock } from '../database/locks';
import { enqueue } from '../jobs/job';
import { sendMail } from '../mail/send-mail';
import type { OrderRow } from '../orders/tables';
import { takeOrder } from '../orders/take-order';
import { fingerprint } from '../runtime/secrets';
import type { Work } from '../runtime/work';
import { isServed, offersFor } from './offers';
import { releaseUnpaid } from './prepay';

/** Keeps one visitor from tying up the whole yard. */
const BOOKINGS_A_DAY = 5;

/**
 * Gives the order's id. The customer is always a new one, and no other is looked at: anyone can type any email
 * address, so it proves nothing. The office merges those that it knows.
 */
export async function book(
  work: Work,
  settings: BookingSettings,
  input: NewBooking,
  ip: string,
): Promise<string> {
  const { db, now } = work;
  // Bookings take turns, so that each sees the container that the one before took.
  await lock(work, 'booking');
  const keyHash = fingerprint(input.key);
  const earlier = await db
    .selectFrom('bookings')
    .select('orderId')
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  if (earlier) return earlier.orderId;
  const visitor = work.services.secrets.sign('booking visitor', ip);
  await checkDailyAllowance(work, visitor);
  const offer = await checkOffer(work, settings, input);

  const { name, email, phone, place, size, material, requestedDate, placementNotes, total, acceptedTerms } =
    input;
  const order = await takeOrder(work, {
    newCustomer: {
      name,
      phone,
      billingEmail: email,
      billingAddress: place.address,
      termsDays: 0,
      notes: 'Booked online.',
    },
    newSite: place,
    access: { contactName: name, contactPhone: phone, placementNotes },
    serviceType: 'delivery',
    size,
    material,
    requestedDate,
    window: 'any',
    poNumber: '',
    notes: '',
  });
  const payBy = settings.prepay && total > 0 ? new Date(+now + HOLD_MINUTES * 60_000) : null;
  const { fuelPercent } = await billingSettings(work);
  await db
    .insertInto('bookings')
    .values({ orderId: order.id, keyHash, visitor, total, fuelPercent, acceptedTerms, payBy, createdAt: now })
    .execute();
  if (payBy) await enqueue(work, releaseUnpaid, { orderId: order.id }, { runAt: payBy });
  await acknowledge(work, input, order, offer, payBy);
  return order.id;
}

async function checkDailyAllowance({ db, now, company }: Work, visitor: string): Promise<void> {
  const recent = await db
    .selectFrom('bookings')
    .select('orderId')
    .where('visitor', '=', visitor)
    .where('createdAt', '>', new Date(+now - 86_400_000).toISOString())
    .execute();
  if (recent.length < BOOKINGS_A_DAY) return;
  const message = `At most ${BOOKINGS_A_DAY} bookings a day can be made online. For more, ${howToReach(company)}.`;
  throw new ApiError(429, { code: 'tooMany', message });
}

async function checkOffer(work: Work, settings: BookingSettings, input: NewBooking): Promise<Offer> {
  const { size, requestedDate } = input;
  if (!isServed(work, settings, input.place))
    throw invalid('place', 'This address is outside the area that can be booked online.');
  const offer = (await offersFor(work, settings, input.material)).find((one) => one.size === size);
  if (!offer) throw invalid('size', `A ${size} yd container can't be booked online.`);
  if (!offer.dates.includes(requestedDate)) {
    const date = formatFor(work.company).date(requestedDate);
    throw conflict(
      `${date} is no longer free for a ${size} yd container. Choose another day or size.`,
      'taken',
    );
  }
  if (offer.total !== input.total || settings.terms !== input.acceptedTerms)
    throw conflict('The price or the terms have just changed. Check them, then book again.', 'changed');
  return offer;
}

async function acknowledge(
  work: Work,
  input: NewBooking,
  order: OrderRow,
  offer: Offer,
  payBy: Date | null,
): Promise<void> {
  const format = formatFor(work.company);
  await sendMail(work, {
    to: [input.email],
    subject: `We have your booking, order ${order.number}`,
    aboutId: order.id,
    // It repeats nothing that was typed, or the page would mail a stranger's words to any address.
    paragraphs: [
      `You asked for a ${order.size} yd container on ${format.date(order.requestedDate)}. We'll write again when the date is confirmed.`,
      [
        `Total with delivery, pickup and tax: ${format.money(offer.total)}`,
        ...includedText(offer, format),
      ].join('\n'),
      ...(payBy ? [`If you haven't paid yet, it is held for you until ${format.time(payBy)}.`] : []),
      `The terms that you accepted:\n${input.acceptedTerms}`,
    ],
    button: { label: 'See your booking', url: `${work.services.publicUrl}/booking/${input.key}` },
  });
}
