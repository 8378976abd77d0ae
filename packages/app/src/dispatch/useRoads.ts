import type { OutputOf } from '@haulyard/core/contract/endpoint';
import type { Point } from '@haulyard/core/contract/fields';
import { dispatchApi, MAX_ROAD_POINTS } from '@haulyard/core/dispatch/api';
import { isFinished, type Lane } from '@haulyard/core/dispatch/board';
import type { Facility } from '@haulyard/core/facilities/api';
import { type Depot, loadAfter, routeLegs } from '@haulyard/core/planner/legs';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { call, queryKeyOf, useMe } from '../api';

export type Road = OutputOf<typeof dispatchApi.road>;

/** What is left of a route, by way of the yard and the facilities. A finished route is given whole. */
function waypoints({ stops }: Lane, depot: Depot): Point[] {
  const toDo = stops.filter((stop) => !isFinished(stop));
  const last = toDo.length > 0 ? stops.findLast(isFinished) : undefined;
  const load = last?.status === 'completed' ? loadAfter(last, true) : null;
  const legs = routeLegs(toDo.length > 0 ? toDo : stops, load, depot);
  return [last ?? depot.yard, ...legs].filter((point) => !!point).slice(0, MAX_ROAD_POINTS);
}

const loaded = (results: { data?: Road }[]): Road[] => results.flatMap(({ data }) => data ?? []);

/** The lanes' ways by road. One is fetched again only when its waypoints change. */
export function useRoads(lanes: readonly Lane[], facilities: readonly Facility[] | undefined): Road[] {
  const { yard } = useMe().company;
  const queries = useMemo(
    () =>
      lanes.flatMap((lane) => {
        const points =
          facilities && waypoints(lane, { yard, facilities, handlingMinutes: 0, tippingMinutes: 0 });
        if (!points || points.length < 2) return [];
        const input = {
          truckId: lane.truckId,
          lats: points.map(({ lat }) => lat),
          lons: points.map(({ lon }) => lon),
        };
        return {
          queryKey: queryKeyOf(dispatchApi.road, input),
          queryFn: ({ signal }: { signal: AbortSignal }) => call(dispatchApi.road, input, { signal }),
          staleTime: Infinity,
          gcTime: 300_000,
        };
      }),
    [lanes, facilities, yard],
  );
  return useQueries({ queries, combine: loaded });
}
