import type { Point } from '@haulyard/core/contract/fields';
import type { Window } from '@haulyard/core/orders/window';
import type { OpeningHours } from '@haulyard/core/planner/facilities';
import type { Depot, Leg, Load, RouteStop } from '@haulyard/core/planner/legs';
import type { Vehicle } from '../maps/maps';
import type { Turn } from './turns';

/** All that a plan is made from. Times are epoch milliseconds. */
export interface Day {
  depot: Depot & { yard: Point };
  noon: number;
  /** When the trucks must be back. */
  endsAt: number;
  hourlyCost: number;
  hours: OpeningHours;
  trucks: DayTruck[];
  /** As high and as heavy as any of the trucks, so that one set of travel times suits them all. */
  vehicle: Vehicle;
  /** The stops that have no truck. */
  waiting: DayStop[];
  /** What tipping a load is likely to cost at each facility that takes it. */
  pricesFor(load: Pick<RouteStop, 'material' | 'size'>): Map<string, number>;
}

export type Hold = 'credit' | 'prepayment';

export interface DayStop extends RouteStop {
  window: Window;
  arrivedAt?: string | null;
  pinned?: boolean;
  /** Why only a person may give it a truck. */
  hold?: Hold;
  /** A dispatcher chose its facility. */
  keepsFacility?: boolean;
  /** Where its rental has other stops that day. A proposal has the truck wait for it, until `notBefore`. */
  turn?: Turn;
  notBefore?: number;
}

export interface DayTruck {
  id: string;
  name: string;
  /** Empty is all. */
  sizes: number[];
  /** Why it gets no stops beyond those that are pinned or under way: "Truck 3 has no driver." */
  unused: string | null;
  /** Where it is, with what, and when it can go. */
  from: Point;
  load: Load;
  readyAt: number;
  finishedStops: number;
  /** Its open stops, as the board lists them. */
  listed: string[];
  underWay: DayStop[];
  /** What it must do whatever the plan: tip its load, or finish the stop under way. */
  committed: Leg[];
  /** Its other stops, in their present order. */
  toDo: DayStop[];
}

export function openStops({ trucks, waiting }: Day): DayStop[] {
  return [...trucks.flatMap(({ toDo }) => toDo), ...waiting];
}

/** The facilities that a plan may choose for a stop's load, with their prices. */
export function choicesFor(day: Day, stop: DayStop): [facilityId: string, price: number][] {
  const all = stop.serviceType === 'delivery' ? [] : [...day.pricesFor(stop)];
  const chosen = all.filter(([id]) => stop.keepsFacility && id === stop.facilityId);
  return chosen.length > 0 ? chosen : all;
}

/** An amount of money, as the seconds of a truck's time that cost as much. */
export function worthInSeconds({ hourlyCost }: Day, amount: number): number {
  return Math.min((amount / hourlyCost) * 3600, 86_400 * 30);
}
