import { z } from 'zod';
import { Id, Point } from '../contract/fields';
import { type OrderStatus, UNDER_WAY } from '../orders/lifecycle';
import { SERVICE_STEPS, type ServiceType } from '../orders/service';
import { facilityFor, type TippingPlace } from './facilities';

/** An order at its site. */
export interface RouteStop extends Point {
  id: string;
  serviceType: ServiceType;
  size: number;
  material: string;
  status: OrderStatus;
  facilityId: string | null;
}

/** What a truck carries: nothing, an empty of a size, or the container that it collected at a stop and has yet to tip. */
export type Load = null | { empty: number } | { full: RouteStop };

export interface Depot {
  yard: Point | null;
  facilities: readonly TippingPlace[];
  handlingMinutes: number;
  tippingMinutes: number;
}

/** A drive to one place, and the work there. */
export const Leg = Point.extend({
  /** `return` brings a dump and return's container back to its site. */
  kind: z.enum(['yard', 'site', 'facility', 'return']),
  /** The stop that it serves. Null for the drive home. */
  orderId: Id.nullable(),
  facilityId: Id.nullable(),
  /** "Yard: load an empty 20 yd". */
  task: z.string(),
  workSeconds: z.number(),
});
export type Leg = z.infer<typeof Leg>;

/** What a truck carries once it has completed `stop`. Until the ticket is in, the load counts as not tipped. */
export function loadAfter(stop: RouteStop, awaitsTicket: boolean): Load {
  if (stop.serviceType === 'delivery' || stop.serviceType === 'dumpAndReturn') return null;
  return awaitsTicket ? { full: stop } : { empty: stop.size };
}

/**
 * Everywhere a truck must still go to serve its open `stops` in order, ending at the yard. A truck that has started a
 * stop is taken to carry what that stop needs. With no yard, or no facility for a material, those legs are left out.
 */
export function routeLegs(stops: readonly RouteStop[], load: Load, depot: Depot): Leg[] {
  const handling = depot.handlingMinutes * 60;
  const legs: Leg[] = [];
  const go = (kind: Leg['kind'], { lat, lon }: Point, orderId: string | null, task: string, lifts: number) =>
    legs.push({ kind, lat, lon, orderId, facilityId: null, task, workSeconds: lifts * handling });

  function tip(stop: RouteStop): void {
    const facility = facilityFor(stop, depot.facilities);
    if (!facility) return;
    const { id: facilityId, name, lat, lon } = facility;
    const workSeconds = depot.tippingMinutes * 60;
    legs.push({
      kind: 'facility',
      lat,
      lon,
      orderId: stop.id,
      facilityId,
      task: `Tip at ${name}`,
      workSeconds,
    });
  }

  function visitYard(orderId: string | null, leaves: number | null, loads: number | null): void {
    const steps = [leaves && `leave the empty ${leaves} yd`, loads && `load an empty ${loads} yd`].filter(
      Boolean,
    );
    const task = steps.length > 0 ? `Yard: ${steps.join(', ')}` : 'Back to the yard';
    if (depot.yard) go('yard', depot.yard, orderId, task, steps.length);
  }

  let empty = load && ('full' in load ? load.full.size : load.empty);
  if (load && 'full' in load && !stops.some(isUnderWay)) tip(load.full);

  for (const stop of stops) {
    const { drops, collects } = SERVICE_STEPS[stop.serviceType];
    const needs = drops ? stop.size : null;
    if (needs !== empty && !isUnderWay(stop)) visitYard(stop.id, empty, needs);
    go(
      'site',
      stop,
      stop.id,
      `${SITE_TASKS[stop.serviceType]} ${stop.size} yd`,
      Number(drops) + Number(collects),
    );
    if (collects) tip(stop);
    const returns = stop.serviceType === 'dumpAndReturn';
    if (returns) go('return', stop, stop.id, `Bring the ${stop.size} yd back`, 1);
    empty = collects && !returns ? stop.size : null;
  }
  if (legs.length > 0 || empty) visitYard(null, empty, null);
  return legs;
}

const SITE_TASKS: Record<ServiceType, string> = {
  delivery: 'Drop the',
  swap: 'Swap the',
  pickup: 'Collect the',
  dumpAndReturn: 'Collect the',
};

export function isUnderWay({ status }: { status: OrderStatus }): boolean {
  return UNDER_WAY.includes(status);
}
