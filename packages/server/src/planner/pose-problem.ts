import type { Window } from '@haulyard/core/orders/window';
import { loadAfter } from '@haulyard/core/planner/legs';
import {
  type Job,
  NOTHING,
  type Problem,
  type Span,
  type Tip,
  type Truck,
} from '@haulyard/geo/planner/problem';
import { choicesFor, type Day, type DayStop, type DayTruck, openStops, worthInSeconds } from './day';
import { freeAt } from './timetable';
import type { Travel } from './travel-times';
import type { Turn } from './turns';

/** ETAs are rounded up to the minute, and noon itself is late. */
const LAST_MINUTE_MS = 60_000;

const span = (from: number, until: number): Span => [from / 1000, until / 1000];

export interface Task {
  problem: Problem;
  /** The morning stops that no other stop has to wait for. */
  mayBeLate: Set<string>;
}

/** The day in the solver's terms. What is under way is left out: each truck starts where and when that leaves it. */
export function poseProblem(day: Day, travel: Travel): Task {
  const { depot, noon } = day;
  const yard = travel.indexOf(depot.yard);

  function truckOf(truck: DayTruck): Truck {
    const last = truck.underWay.at(-1);
    const load = last ? loadAfter(last, false) : truck.load;
    const holds = !load ? NOTHING : 'full' in load ? load.full.size : load.empty;
    const at = travel.indexOf(truck.committed.at(-1) ?? truck.from);
    const starts = freeAt(day, travel, truck);
    return {
      id: truck.id,
      shift: span(starts, Math.max(starts, day.endsAt)),
      start: at === yard && holds === NOTHING ? undefined : { at, holds },
      sizes: truck.unused ? [] : truck.sizes.length > 0 ? truck.sizes : undefined,
      pinned: truck.toDo.filter(({ pinned }) => pinned).map(({ id }) => id),
    };
  }

  const morningIsOver = day.trucks.every(({ readyAt }) => readyAt >= noon);
  const windows: Record<Window, Turn> = {
    am: [0, morningIsOver ? Infinity : noon - LAST_MINUTE_MS],
    pm: [noon, Infinity],
    any: [0, Infinity],
  };

  function jobOf(stop: DayStop, truck?: string): Job {
    const tips = choicesFor(day, stop).map(([id, price]): Tip => {
      const hours = day.hours.get(id);
      const at = travel.indexOf(depot.facilities.find((facility) => facility.id === id)!);
      return { id, at, fee: worthInSeconds(day, price), hours: hours && span(...hours) };
    });
    // Whoever gave it a truck knows where to tip it, so it keeps one. The yard stands in for that place.
    if (tips.length === 0 && truck) tips.push({ at: yard });
    const { id, serviceType: type, size, turn = [0, Infinity] } = stop;
    const [opens, closes] = windows[stop.window];
    const window = span(Math.max(opens, turn[0]), Math.min(closes, turn[1]));
    return { id, at: travel.indexOf(stop), type, size, tips, window, truck };
  }

  const problem: Problem = {
    yard,
    handling: depot.handlingMinutes * 60,
    tipping: depot.tippingMinutes * 60,
    trucks: day.trucks.map(truckOf),
    jobs: [
      ...day.trucks.flatMap(({ id, toDo }) => toDo.map((stop) => jobOf(stop, id))),
      ...day.waiting.filter(({ hold }) => !hold).map((stop) => jobOf(stop)),
    ],
    travel: travel.seconds(),
  };
  const mornings = openStops(day).filter(
    ({ window, turn }) => window === 'am' && (!turn || turn[1] === Infinity),
  );
  return { problem, mayBeLate: new Set(mornings.map(({ id }) => id)) };
}
