// Counts the figures one record at a time, sharing no query or formula with the reports.
import { dateIn } from '@haulyard/core/calendar/dates';
import { sum } from '@haulyard/core/money/money';
import { isOnTime } from '@haulyard/core/orders/window';
import type { Range } from '@haulyard/core/reports/range';
import { toTons } from '@haulyard/core/tickets/weight';
import Big from 'big.js';
import type { Work } from '../../runtime/work';

export async function recordsIn({ db, company }: Work, { from, to }: Range) {
  const orders = await db.selectFrom('orders').selectAll().execute();
  const tickets = await db.selectFrom('tickets').selectAll().execute();
  const facilities = await db.selectFrom('facilities').selectAll().execute();
  const invoices = await db.selectFrom('invoices').selectAll().execute();
  const results = await db.selectFrom('stopResults').selectAll().where('standing', '=', 'accepted').execute();
  const lines = await db.selectFrom('invoiceLines').selectAll().execute();
  const hourlyCost =
    (await db.selectFrom('plannerSettings').selectAll().executeTakeFirst())?.hourlyCost ?? 12_000;

  const stops = results.map(({ orderId, completedAt, outcome, ...result }) => {
    const order = orders.find(({ id }) => id === orderId)!;
    const done = outcome === 'completed';
    const ticket = done ? tickets.find((one) => one.orderId === orderId) : undefined;
    const isLoad = done && order.serviceType !== 'delivery';
    const minutesSince = (moment: string | null) =>
      done && moment ? (Date.parse(completedAt) - Date.parse(moment)) / 60_000 : null;
    return {
      date: dateIn(company.timezone, completedAt),
      customer: order.customerId,
      size: order.size,
      truck: result.truckId,
      driver: result.driverId,
      reason: result.failReason,
      material: isLoad ? (ticket ?? result).material : null,
      facility: ticket?.facilityId,
      place: facilities.find(({ id }) => id === ticket?.facilityId),
      done,
      unpriced: done && !order.quote,
      isLoad,
      ticket,
      onTime: done && isOnTime(order, new Date(order.arrivedAt ?? completedAt), company.timezone),
      minutes: minutesSince(order.startedAt),
      onSite: minutesSince(order.arrivedAt),
      tippedLater: isLoad && (!ticket || ticket.tippedAt > completedAt),
    };
  });
  const charges = lines.flatMap(({ serviceDate: date, amount, invoiceId, orderId }) => {
    const { kind, status, customerId: customer } = invoices.find(({ id }) => id === invoiceId)!;
    const order = orders.find(({ id }) => id === orderId);
    const counts = status !== 'void' && kind !== 'writeOff' && kind !== 'opening';
    return counts ? { date, amount, status, customer, size: order?.size, truck: order?.truckId } : [];
  });
  const within = ({ date }: { date: string }) => from <= date && date <= to;
  return { company, hourlyCost, stops: stops.filter(within), charges: charges.filter(within) };
}

type Records = Awaited<ReturnType<typeof recordsIn>>;
type Stop = Records['stops'][number];

const rate = (part: Big.BigSource, whole: Big.BigSource) =>
  Big(whole).gt(0) ? Number(Big(part).times(100).div(whole).toFixed(1)) : 0;

/** Zero stands for a figure that has nothing to count. */
export function recount({ company, hourlyCost, stops, charges }: Records): Record<string, number> {
  const many = (test: (stop: Stop) => unknown) => stops.filter(test).length;
  const kg = (share: (stop: Stop) => number | boolean) =>
    stops.reduce(
      (total, stop) => total.plus(Big(stop.ticket?.netKg ?? 0).times(Number(share(stop)))),
      Big(0),
    );
  const isListed = ({ material }: Stop) => company.diversionMaterials.includes(material!);
  const diverted = kg((stop) => {
    const { material, place } = stop;
    if (material === 'Soil' || !place || place.kind === 'landfill') return 0;
    if (material !== 'Mixed waste' && (place.kind === 'recycler' || isListed(stop))) return 1;
    return (Number(place.diversionPct) - Number(place.coverPct)) / 100;
  });
  const all = kg(() => 1);
  const earned = sum(charges.map(({ amount }) => amount));
  const drafted = sum(charges.map(({ amount, status }) => (status === 'draft' ? amount : 0)));
  const tipping = sum(stops.map(({ ticket }) => ticket?.cost ?? 0));
  const truckTime = sum(
    stops.map(({ minutes, tippedLater }) => (minutes === null ? 60 : minutes + (tippedLater ? 20 : 0))),
  );
  const truckCost = Math.round((truckTime * hourlyCost) / 60);
  const visits = stops.flatMap(({ onSite }) => onSite ?? []);
  const jobs = many(({ done }) => done);
  return {
    revenue: earned - drafted,
    drafted,
    tipping,
    truckTime,
    truckCost,
    margin: earned - tipping - truckCost,
    marginRate: rate(earned - tipping - truckCost, earned),
    jobs,
    unpriced: many(({ unpriced }) => unpriced),
    failures: stops.length - jobs,
    untimed: many(({ minutes }) => minutes === null),
    onTime: rate(
      many(({ onTime }) => onTime),
      jobs,
    ),
    onSite: rate(sum(visits), visits.length * 100),
    loads: many(({ isLoad }) => isLoad),
    unweighed: many(({ isLoad, ticket }) => isLoad && !ticket),
    uncosted: many(({ isLoad, ticket }) => isLoad && (!ticket || ticket.cost === null)),
    tons: Number(toTons(all, company.tonUnit)),
    diverted: Number(toTons(diverted, company.tonUnit)),
    diversion: rate(kg(isListed), all),
    byDestination: rate(
      diverted,
      kg(({ material }) => material !== 'Soil'),
    ),
  };
}
