import type { Offer } from '@haulyard/core/booking/api';
import { daysWithSpare, deliveryDays } from '@haulyard/core/booking/dates';
import { type FullPrice, fullPrice } from '@haulyard/core/booking/offer';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import { invalid } from '@haulyard/core/contract/errors';
import type { Point } from '@haulyard/core/contract/fields';
import { getDistance } from 'geolib';
import { billingSettings } from '../billing/settings';
import { availabilityOver } from '../containers/availability';
import { offeredPrices } from '../prices/offered-prices';
import type { Work } from '../runtime/work';

export function isServed(
  { company: { yard } }: Work,
  { radiusMeters }: BookingSettings,
  { lat, lon }: Point,
): boolean {
  return yard !== null && getDistance(yard, { lat, lon }) <= radiusMeters;
}

/** Prices a container for the public, from the company's own list. */
export async function publicPrices(
  work: Work,
): Promise<(size: number, material: string) => FullPrice | null> {
  const offered = await offeredPrices(work, null);
  const rules = { ...(await billingSettings(work)), companyRate: work.company.taxRate };
  return (size, material) => fullPrice(offered, { size, material }, rules);
}

export async function offersFor(work: Work, settings: BookingSettings, material: string): Promise<Offer[]> {
  if (!settings.materials.includes(material))
    throw invalid('material', `Choose one of these materials: ${settings.materials.join(', ')}.`);
  const days = deliveryDays(work.today, settings);
  const booked = await work.db
    .selectFrom('orders')
    .select(({ fn }) => ['requestedDate as date', fn.countAll<number>().as('orders')])
    .where('requestedDate', '>=', days[0]!)
    .where('status', '!=', 'cancelled')
    .groupBy('requestedDate')
    .execute();
  const open = days.filter(
    (day) => !booked.some(({ date, orders }) => date === day && orders >= settings.dailyLimit),
  );
  const stock = await availabilityOver(work, [...new Set([...days, ...booked.map(({ date }) => date)])]);
  const priceOf = await publicPrices(work);

  return work.company.sizes.flatMap((size) => {
    const price = priceOf(size, material);
    const ofSize = stock.filter((row) => row.size === size);
    return price ? { ...price, size, dates: daysWithSpare(open, ofSize) } : [];
  });
}
