import { type Board, type BoardStop, isFinished } from '@haulyard/core/dispatch/board';
import { reversed, type RouteChange } from '@haulyard/core/dispatch/moves';
import { changesOf } from '@haulyard/core/planner/proposal';
import { fingerprint } from '../runtime/secrets';
import type { PlanRow } from './tables';

/** All that a plan of the day, or of one truck, takes from the board. A driver's progress leaves it as it is. */
export function basisOf({ lanes, unassigned }: Board, truckId: string | null): string {
  const jobs = (stops: BoardStop[]): unknown[] =>
    stops.map((stop) => [
      stop.id,
      stop.lat,
      stop.lon,
      stop.serviceType,
      stop.size,
      stop.material,
      stop.window,
      stop.facilityId,
      stop.pinned,
    ]);
  const trucks = lanes
    .filter((lane) => !truckId || lane.truckId === truckId)
    .map((lane) => [lane.truckId, lane.sizes, !lane.driverId, jobs(lane.stops)]);
  return fingerprint(
    JSON.stringify([trucks, !truckId && jobs(unassigned.filter((stop) => !isFinished(stop)))]),
  );
}

/** Drivers may have gone on meanwhile, but only with the stops that the proposal puts first. */
export function canAccept(board: Board, { basis, truckId, proposal }: PlanRow): boolean {
  const followed = (change: RouteChange): boolean =>
    begun(board, change).every((id, _, all) => change.orderIds.slice(0, all.length).includes(id));
  return basis === basisOf(board, truckId) && changesOf(proposal!).every(followed);
}

/** While the routes are as the plan left them, and no stop that has been started would change trucks. */
export function canUndo(board: Board, { proposal }: PlanRow): boolean {
  return reversed(changesOf(proposal!)).every((change) => {
    const { was, orderIds } = change;
    const now = stopsOf(board, change).filter((stop) => was.includes(stop.id) || !isFinished(stop));
    return (
      now.map(({ id }) => id).join() === was.join() &&
      begun(board, change).every((id) => orderIds.includes(id))
    );
  });
}

function stopsOf({ lanes }: Board, { truckId }: RouteChange): BoardStop[] {
  return lanes.find((lane) => lane.truckId === truckId)?.stops ?? [];
}

function begun(board: Board, change: RouteChange): string[] {
  return stopsOf(board, change).flatMap(({ id, status }) =>
    status !== 'assigned' && change.was.includes(id) ? id : [],
  );
}
