import type { ServiceType } from '@haulyard/core/orders/service';
import type { Window } from '@haulyard/core/orders/window';

const STAGES: Record<ServiceType, number> = { delivery: 0, swap: 1, dumpAndReturn: 1, pickup: 2 };
const WINDOWS: Record<Window, number> = { am: 0, any: 1, pm: 2 };
/** Between two arrivals for one container, and the least that a turn lasts. */
const HOUR_MS = 3_600_000;

/** When a truck may reach a site, in epoch milliseconds. */
export type Turn = [from: number, until: number];

interface Visit {
  id: string;
  rentalId: string | null;
  serviceType: ServiceType;
  window: Window;
}

/**
 * A container can't be collected before it is delivered, and the solver knows only windows. So where a rental has
 * several stops in a day, each gets its own part of the day, in order.
 */
export function turnsOf(visits: readonly Visit[], [starts, ends]: Turn, noon: number): Map<string, Turn> {
  const byRental = new Map<string, Visit[]>();
  for (const visit of visits)
    if (visit.rentalId) byRental.set(visit.rentalId, [...(byRental.get(visit.rentalId) ?? []), visit]);

  const turns = new Map<string, Turn>();
  for (const chain of [...byRental.values()].filter(({ length }) => length > 1)) {
    chain.sort(
      (a, b) => STAGES[a.serviceType] - STAGES[b.serviceType] || WINDOWS[a.window] - WINDOWS[b.window],
    );
    let from = starts;
    for (const [at, { id, window }] of chain.entries()) {
      if (window === 'pm') from = Math.max(from, noon);
      const rest = chain.slice(at);
      const dueByNoon = from < noon ? rest.findLastIndex((visit) => visit.window === 'am') + 1 : 0;
      const share = Math.min(
        (ends - from) / rest.length,
        dueByNoon > 0 ? (noon - from) / dueByNoon : Infinity,
      );
      const until = rest.length > 1 ? from + Math.max(HOUR_MS, share - HOUR_MS) : Infinity;
      turns.set(id, [at > 0 ? from : 0, until]);
      from = until + HOUR_MS;
    }
  }
  return turns;
}
