import { addDays } from '@haulyard/core/calendar/dates';
import type { Facility } from '@haulyard/core/facilities/api';
import { times } from '@haulyard/core/money/money';
import { takes } from '@haulyard/core/planner/facilities';
import { toTons } from '@haulyard/core/tickets/weight';
import type { Work } from '../runtime/work';
import type { Day } from './day';

const RECENT_DAYS = 30;
const TONS_WITH_NO_HISTORY = 3;

/** A load is taken to weigh what recent ones of its material and size did. An unknown price counts as the highest known. */
export async function tippingPrices(
  { db, company, today }: Work,
  facilities: readonly Pick<Facility, 'id' | 'rates'>[],
): Promise<Day['pricesFor']> {
  const weights = await db
    .selectFrom('orders')
    .innerJoin('tickets', 'tickets.orderId', 'orders.id')
    .select(({ fn }) => ['orders.material', 'size', fn.avg<string>('netKg').as('kg')])
    .where('requestedDate', '>=', addDays(today, -RECENT_DAYS))
    .groupBy(['orders.material', 'size'])
    .execute();

  function pricesOf(material: string, size: number): Map<string, number> {
    const kg = weights.find((row) => row.material === material && row.size === size)?.kg;
    const tons = kg ? toTons(kg, company.tonUnit) : TONS_WITH_NO_HISTORY;
    const takers = facilities.filter((facility) => takes(facility, material));
    const prices = takers.map(({ rates }) => {
      const rate = rates.find((one) => one.material === material);
      return rate && Math.max(rate.minimum, times(rate.perTon, tons));
    });
    const highest = Math.max(...prices.map((price) => price ?? 0));
    return new Map(takers.map(({ id }, at) => [id, prices[at] ?? highest]));
  }

  const known: Record<string, Map<string, number>> = {};
  return ({ material, size }) => (known[`${size} ${material}`] ??= pricesOf(material, size));
}
