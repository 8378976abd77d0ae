import type { TruckRoute } from './api';
import { allStops, type Board, type BoardStop, isFinished, remaining } from './board';

/** A place on the board: before a stop, or at the end of a route. With no truck, it is among the unassigned. */
export interface Spot {
  truckId: string | null;
  beforeId: string | null;
}

export type RouteChange = Required<TruckRoute>;

/** The routes that change when some stops move to a spot. They arrive in the order that they have on the board. */
export function changesFor(board: Board, ids: readonly string[], { truckId, beforeId }: Spot): RouteChange[] {
  const chosen = new Set(ids);
  const moving = allStops(board).flatMap(({ id }) => (chosen.has(id) ? id : []));
  const staying = (some: string[]): string[] => some.filter((id) => !chosen.has(id));
  return board.lanes.flatMap((lane) => {
    const was = remaining(lane.stops);
    const at = beforeId && was.includes(beforeId) ? was.indexOf(beforeId) : was.length;
    const orderIds =
      lane.truckId === truckId
        ? [...staying(was.slice(0, at)), ...moving, ...staying(was.slice(at))]
        : staying(was);
    return orderIds.join() === was.join() ? [] : { truckId: lane.truckId, orderIds, was };
  });
}

export function reversed(changes: readonly RouteChange[]): RouteChange[] {
  return changes.map(({ truckId, orderIds, was }) => ({ truckId, orderIds: was, was: orderIds }));
}

/** The board as the server will have it once `routes` are set. Other lanes keep their identity, and twice is as once. */
export function withRoutes(board: Board, routes: readonly TruckRoute[]): Board {
  const stops = new Map(allStops(board).map((stop) => [stop.id, stop]));
  const settled = new Set(board.lanes.flatMap((lane) => lane.stops.filter(isFinished).map(({ id }) => id)));
  const named = new Set(routes.flatMap(({ orderIds }) => orderIds).filter((id) => !settled.has(id)));
  const unnamed = (some: BoardStop[]): BoardStop[] =>
    some.some(({ id }) => named.has(id)) ? some.filter(({ id }) => !named.has(id)) : some;
  const afresh = (stop: BoardStop, status: 'assigned' | 'scheduled'): BoardStop => ({
    ...stop,
    status,
    requestedDate: board.date,
    etaAt: null,
    arrivedAt: null,
    endedAt: null,
  });

  const freed: BoardStop[] = [];
  const lanes = board.lanes.map((lane) => {
    const route = routes.find(({ truckId }) => truckId === lane.truckId);
    const others = unnamed(lane.stops);
    if (!route) return others === lane.stops ? lane : { ...lane, stops: others };
    freed.push(...others.filter((stop) => !isFinished(stop)).map((stop) => afresh(stop, 'scheduled')));
    const toDo = route.orderIds
      .flatMap((id) => (named.has(id) && stops.get(id)) || [])
      .map((stop) => (lane.stops.includes(stop) ? stop : afresh(stop, 'assigned')));
    return { ...lane, stops: [...others.filter(isFinished), ...toDo] };
  });
  const unassigned = [...unnamed(board.unassigned), ...freed].sort((a, b) => a.number - b.number);
  return { ...board, lanes, unassigned, leftovers: unnamed(board.leftovers) };
}
