import { momentAt } from '@haulyard/core/calendar/dates';
import { conflict } from '@haulyard/core/contract/errors';
import { type Board, type BoardStop, isFinished, type Lane, remaining } from '@haulyard/core/dispatch/board';
import { isStale } from '@haulyard/core/fleet/staleness';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import type { PlanRequest } from '@haulyard/core/planner/api';
import { hoursOn } from '@haulyard/core/planner/facilities';
import { isUnderWay, routeLegs } from '@haulyard/core/planner/legs';
import { getDistance } from 'geolib';
import { bookingOf } from '../booking/queries';
import type { Work } from '../runtime/work';
import type { Day, DayStop, DayTruck } from './day';
import { getSettings } from './settings';
import { tippingPrices } from './tipping-prices';
import { truckLoads } from './truck-legs';
import { turnsOf } from './turns';

const IN_THE_YARD_METERS = 200;

export async function readDay(
  work: Work,
  board: Board,
  { truckId, overtimeHours }: Omit<PlanRequest, 'date'>,
): Promise<Day> {
  const { db, company, now } = work;
  const { date } = board;
  const { yard } = company;
  if (!yard)
    throw conflict(
      "Routes start and end at the yard. An admin can set its address in the company's settings.",
    );
  const settings = await getSettings(work);
  const at = (time: string): number => +momentAt(company.timezone, date, time);

  const facilities = await db
    .selectFrom('facilities')
    .selectAll()
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  const depot = { ...company, yard, facilities };

  const startsAt = Math.max(+now, at(settings.dayStarts));
  const endsAt = Math.max(+now, at(settings.dayEnds)) + overtimeHours * 3_600_000;
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'rentalId', 'serviceType', 'window', 'plannedFacilityId'])
    .where('requestedDate', '=', date)
    .where('status', 'in', OPEN)
    .orderBy('startedAt')
    .orderBy('number')
    .execute();
  const planned = new Map(orders.map(({ id, plannedFacilityId }) => [id, plannedFacilityId]));
  const turns = turnsOf(orders, [startsAt, endsAt], at('12:00'));
  const unpaid = await unpaidBookings(work, date);
  const dayStop = (stop: BoardStop): DayStop => ({
    ...stop,
    hold: stop.creditHold ? 'credit' : unpaid.has(stop.id) ? 'prepayment' : undefined,
    keepsFacility: !!stop.facilityId && stop.facilityId !== planned.get(stop.id),
    turn: stop.pinned ? undefined : turns.get(stop.id),
  });

  const loads = await truckLoads(work, date);
  const markers = date === work.today ? await db.selectFrom('truckPositions').selectAll().execute() : [];
  const whyUnused = truckId ? () => null : await unusedTrucks(work, board);
  const lanes = board.lanes.filter((lane) => !truckId || lane.truckId === truckId);
  const trucks = lanes.map((lane): DayTruck => {
    const finished = lane.stops
      .filter(isFinished)
      .sort((a, b) => Date.parse(a.endedAt!) - Date.parse(b.endedAt!));
    const underWay = lane.stops.filter(isUnderWay);
    const marker = markers.find((one) => one.truckId === lane.truckId && !isStale(one.recordedAt, now));
    const from = underWay.find((stop) => stop.arrivedAt) ?? marker ?? finished.at(-1) ?? yard;
    const load = loads.get(lane.truckId) ?? null;
    return {
      ...lane,
      id: lane.truckId,
      unused: whyUnused(lane),
      from: getDistance(from, yard) < IN_THE_YARD_METERS ? yard : from,
      load,
      readyAt: finished.length + underWay.length > 0 ? +now : startsAt,
      finishedStops: finished.length,
      listed: remaining(lane.stops),
      underWay,
      committed: routeLegs(underWay, load, depot).filter(({ orderId }) => orderId),
      toDo: lane.stops.filter(({ status }) => status === 'assigned').map(dayStop),
    };
  });

  return {
    depot,
    noon: at('12:00'),
    endsAt,
    hourlyCost: settings.hourlyCost,
    hours: hoursOn(facilities, company.timezone, date),
    trucks,
    vehicle: await db
      .selectFrom('trucks')
      .select(({ fn }) => [fn.max('heightMeters').as('heightMeters'), fn.max('weightKg').as('weightKg')])
      .where('archived', '=', false)
      .executeTakeFirstOrThrow(),
    waiting: truckId ? [] : board.unassigned.filter((stop) => !isFinished(stop)).map(dayStop),
    pricesFor: await tippingPrices(work, facilities),
  };
}

async function unpaidBookings(work: Work, date: string): Promise<Set<string>> {
  const asked = await work.db
    .selectFrom('bookings')
    .innerJoin('orders', 'orders.id', 'bookings.orderId')
    .select('orders.id')
    .where('requestedDate', '=', date)
    .where('status', '=', 'requested')
    .where('payBy', 'is not', null)
    .execute();
  const unpaid = new Set<string>();
  for (const { id } of asked) if ((await bookingOf(work, id))?.prepayment === 'due') unpaid.add(id);
  return unpaid;
}

async function unusedTrucks({ db }: Work, { lanes }: Board): Promise<(lane: Lane) => string | null> {
  const unsafe = await db
    .selectFrom('defects')
    .innerJoin('inspections', 'inspections.id', 'defects.inspectionId')
    .select('truckId')
    .where('repair', 'is', null)
    .where('safeToDrive', '=', false)
    .execute();
  // A hauler that works from printed route sheets names no drivers at all.
  const namesDrivers = lanes.some(({ driverId }) => driverId);
  return ({ truckId, name, driverId }) => {
    if (unsafe.some((truck) => truck.truckId === truckId)) return `${name} was reported unsafe to drive.`;
    return namesDrivers && !driverId ? `${name} has no driver.` : null;
  };
}
