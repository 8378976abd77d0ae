import type { Point } from '@haulyard/core/contract/fields';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { loadAfter } from '@haulyard/core/planner/legs';
import { type Day, type DayStop, openStops } from './day';

/** The drives from each of some places to each of others. */
export type Drives = [sources: readonly Point[], targets: readonly Point[]];

const leavesBare = (stop: DayStop): boolean => !loadAfter(stop, false);
const arrivesBare = (stop: DayStop): boolean => !SERVICE_STEPS[stop.serviceType].drops;

/**
 * Most pairs of sites are never driven: a truck goes from one straight to another only with nothing on its back. Any
 * other drive starts or ends at the yard or a facility, or starts where a truck is now.
 */
export function drivesForAnyPlan(day: Day): Drives[] {
  const stops = openStops(day);
  const starts = day.trucks.map(({ from, committed }) => committed.at(-1) ?? from);
  return [...presentDrives(day), [starts, stops], [stops.filter(leavesBare), stops.filter(arrivesBare)]];
}

/** For putting the waiting stops into routes that otherwise stay as they are. */
export function drivesForInserting(day: Day): Drives[] {
  const places = day.trucks.flatMap(({ from, underWay, toDo }) => [from, ...underWay, ...toDo]);
  return [...presentDrives(day), [places, day.waiting], [day.waiting, openStops(day)]];
}

function presentDrives(day: Day): Drives[] {
  const { depot, trucks } = day;
  const hubs = [depot.yard, ...depot.facilities];
  const stops = [...trucks.flatMap(({ underWay }) => underWay), ...openStops(day)];
  const onward = trucks.flatMap(({ from, underWay, toDo }) =>
    [...underWay, ...toDo].flatMap((stop, at, route): Drives[] => {
      const last = route[at - 1];
      return !last || (leavesBare(last) && arrivesBare(stop)) ? [[[last ?? from], [stop]]] : [];
    }),
  );
  return [[hubs, [...hubs, ...stops]], [[...stops, ...trucks.map(({ from }) => from)], hubs], ...onward];
}
