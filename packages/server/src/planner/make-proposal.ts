import { cannotCarry } from '@haulyard/core/dispatch/board';
import {
  type Lack,
  type Proposal,
  type ProposedRoute,
  sumTotals,
  type Timetable,
} from '@haulyard/core/planner/proposal';
import type { Plan, Reason } from '@haulyard/geo/planner/problem';
import { type Day, type DayStop, type Hold, openStops } from './day';
import { costOf, missedFacilities, overtimeSeconds, timetableOf } from './timetable';
import type { Travel } from './travel-times';

/** A smaller saving is not worth changing the drivers' routes for. */
const WORTHWHILE_SECONDS = 180;

const NO_TIME = "There isn't enough of the day left.";
const REASONS: Record<Reason | Hold, (stop: DayStop) => string> = {
  credit: () => 'The customer is on credit hold.',
  prepayment: () => 'It was booked online, and has not been paid for.',
  noTruck: ({ size }) => `No truck that is working can carry a ${size} yd container.`,
  noFacility: ({ material }) => `No facility takes ${material}.`,
  facilityClosed: ({ material, keepsFacility }) =>
    keepsFacility
      ? 'The facility chosen for it is closed by the time the load would arrive.'
      : `Every facility that takes ${material} is closed by the time the load would arrive.`,
  window: () => NO_TIME,
  shift: () => NO_TIME,
  full: () => 'The trucks that could take it have no time to spare.',
};

const LACKS: Partial<Record<Reason | Hold, Lack>> = {
  noFacility: 'facility',
  facilityClosed: 'facility',
  window: 'time',
  shift: 'time',
  full: 'time',
};

export function makeProposal(day: Day, travel: Travel, plan: Plan): Proposal {
  const stops = new Map(openStops(day).map((stop) => [stop.id, stop]));
  const routes = day.trucks.map((truck): ProposedRoute => {
    const planned = plan.routes.find((route) => route.truck === truck.id)?.stops ?? [];
    const toDo = planned.map(({ job, tip = null }) => ({
      ...stops.get(job)!,
      facilityId: tip,
      notBefore: stops.get(job)!.turn?.[0],
    }));
    return {
      truckId: truck.id,
      was: truck.listed,
      present: timetableOf(day, travel, truck, truck.toDo),
      proposed: timetableOf(day, travel, truck, toDo),
    };
  });
  const improves = isBetter(
    day,
    routes.map(({ proposed }) => proposed),
    routes.map(({ present }) => present),
  );

  const reasons = new Map(plan.unplanned.map(({ job, reason }) => [job, reason]));
  const held = day.waiting.filter(({ hold }) => hold);
  const leftOut = improves ? [...plan.unplanned.map(({ job }) => stops.get(job)!), ...held] : day.waiting;
  return {
    routes: improves ? routes : routes.map((route) => ({ ...route, proposed: route.present })),
    improves,
    endsAt: new Date(day.endsAt).toISOString(),
    leftOut: leftOut.map((stop) => {
      const reason = held.includes(stop) ? stop.hold! : (reasons.get(stop.id) ?? 'full');
      return { orderId: stop.id, reason: REASONS[reason](stop), lacks: LACKS[reason] ?? null };
    }),
    unusedTrucks: day.trucks.flatMap(({ unused }) => unused ?? []),
  };
}

/** The first of these that differs decides. The present routes may break rules that a proposal has to keep. */
function isBetter(day: Day, proposed: Timetable[], present: Timetable[]): boolean {
  const open = new Map(openStops(day).map((stop) => [stop.id, stop]));
  const onWrongTruck = ({ stops }: Timetable, at: number): number => {
    const truck = day.trucks[at]!;
    const toDo = stops.flatMap(({ orderId }) => open.get(orderId) ?? []);
    return toDo.filter((stop) => truck.unused || cannotCarry(truck, stop)).length;
  };
  const faults = (routes: Timetable[]): number[] => {
    const sum = (of: (route: Timetable, at: number) => number): number =>
      routes.reduce((total, route, at) => total + of(route, at), 0);
    const { stops, lateStops } = sumTotals(routes.map(({ totals }) => totals));
    return [
      sum(onWrongTruck),
      sum(missedFacilities),
      sum((route) => overtimeSeconds(day, route)),
      -stops,
      lateStops,
      sum((route) => costOf(day, route)) + (routes === proposed ? WORTHWHILE_SECONDS : 0),
    ];
  };
  return compareFaults(faults(proposed), faults(present)) < 0;
}

export function compareFaults(one: number[], other: number[]): number {
  return one.map((fault, at) => fault - other[at]!).find(Boolean) ?? 0;
}
