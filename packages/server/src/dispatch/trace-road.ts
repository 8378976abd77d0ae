import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { dispatchApi } from '@haulyard/core/dispatch/api';
import type { Exchange } from '../http/route';

type Road = typeof dispatchApi.road;

/** Routes outside the transaction, so that a long route holds no database connection. */
export async function traceRoad(
  { services, asCaller }: Exchange,
  { truckId, lats, lons }: ParsedInputOf<Road>,
): Promise<OutputOf<Road>> {
  const truck = await asCaller(({ db }) =>
    db.selectFrom('trucks').select(['heightMeters', 'weightKg']).where('id', '=', truckId).executeTakeFirst(),
  );
  const points = lats.map((lat, at) => ({ lat, lon: lons[at]! }));
  const trips = await Promise.all(
    points.slice(1).map((to, at) => services.maps.route(points[at]!, to, truck)),
  );
  return { legs: trips.map((trip) => ({ ...trip, byRoad: trip.source === 'road' })) };
}
