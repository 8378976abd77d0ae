import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { dispatchApi } from '@haulyard/core/dispatch/api';
import type { Exchange } from '../http/route';

type Road = typeof dispatchApi.road;

/** Routes outside the transaction, so that a long route holds no database connection. */
export async function traceRoad(
  { services, asCaller }: Exchange,
  { truckId, siteIds }: ParsedInputOf<Road>,
): Promise<OutputOf<Road>> {
  const { truck, points } = await asCaller(async ({ db, company: { yard } }) => {
    const sites = await db
      .selectFrom('sites')
      .select(['id', 'lat', 'lon'])
      .where('id', 'in', siteIds)
      .execute();
    return {
      truck: await db
        .selectFrom('trucks')
        .select(['heightMeters', 'weightKg'])
        .where('id', '=', truckId)
        .executeTakeFirst(),
      points: [yard, ...siteIds.map((id) => sites.find((site) => site.id === id))].filter((point) => !!point),
    };
  });
  const trips = await Promise.all(
    points.slice(1).map((to, at) => services.maps.route(points[at]!, to, truck)),
  );
  return { legs: trips.map(({ line, source }) => ({ line, byRoad: source === 'road' })) };
}
