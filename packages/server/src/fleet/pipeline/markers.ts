import type { StartedStop } from '@haulyard/core/fleet/arrival';
import type { SourcedFix } from '@haulyard/core/fleet/fix';
import { follow, type Step } from '@haulyard/core/fleet/follow';
import type { OrderStatus } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import type { Work } from '../../runtime/work';
import { currentStopOf } from '../queries';
import type { Ping } from './delivery';
import { arrayOf, fixArrays } from './store-pings';

/** What is known of a truck. Times are epoch milliseconds. */
export interface Marker {
  truckId: string;
  fix: SourcedFix | null;
  nearSince: number | null;
  etasAskedAt: number | null;
  stop: (StartedStop & { id: string; customerId: string; status: OrderStatus }) | null;
}

/** A marker that has moved on, by `steps`, to `fix`. */
export interface Move extends Marker {
  fix: SourcedFix;
  steps: Step[];
}

/** Reads the trucks' markers, and holds them against any other process until the commit. */
export async function lockMarkers(work: Work, pings: Ping[]): Promise<Map<string, Marker>> {
  const truckIds = [...new Set(pings.map(({ truckId }) => truckId))].sort();
  // As one text, since mapping a thousand nested rows' names costs more than the query.
  const { rows } = await sql<{ markers: string }>`
    select json_agg(marker)::text as markers from (
      select truck.id as "truckId", held.fix, held."nearSince", held."etasAskedAt", (
        select row_to_json(stop) from (
          select orders.id, orders.customer_id as "customerId", status, lat, lon,
            round(date_part('epoch', started_at) * 1000) as "startedAt"
          from (${currentStopOf(sql`truck.id`, work.today)}) as orders join sites on sites.id = site_id
        ) as stop
      ) as stop
      from unnest(${arrayOf(truckIds)}::uuid[]) as truck (id)
      left join lateral (
        select round(date_part('epoch', near_since) * 1000) as "nearSince",
          round(date_part('epoch', etas_asked_at) * 1000) as "etasAskedAt",
          json_build_object(
            'lat', lat, 'lon', lon, 'speedKph', speed_kph, 'heading', heading,
            'at', round(date_part('epoch', recorded_at) * 1000), 'origin', origin
          ) as fix
        from truck_positions where truck_id = truck.id for no key update
      ) as held on true
    ) as marker`.execute(work.db);
  return new Map((JSON.parse(rows[0]!.markers) as Marker[]).map((marker) => [marker.truckId, marker]));
}

/** A marker moves only for a newer fix, from the source that it follows. */
export function advanceMarkers(markers: Map<string, Marker>, pings: Ping[]): Move[] {
  const fixes = new Map<string, SourcedFix[]>([...markers.keys()].map((truckId) => [truckId, []]));
  for (const { truckId, fix } of pings) fixes.get(truckId)!.push(fix);
  return [...markers.values()].flatMap((marker) => {
    const steps = follow(marker.fix, fixes.get(marker.truckId)!);
    return steps.length > 0 ? [{ ...marker, steps, fix: steps.at(-1)!.fix }] : [];
  });
}

export async function saveMarkers({ db }: Work, moves: Move[]): Promise<void> {
  if (moves.length === 0) return;
  // A truck's first fix has no row to lock, hence the last line.
  await sql`
    insert into truck_positions (truck_id, recorded_at, lat, lon, speed_kph, heading, origin, near_since, etas_asked_at)
    select truck_id, to_timestamp(at / 1000), lat, lon, speed_kph, heading, origin,
      to_timestamp(near_since / 1000), to_timestamp(etas_asked_at / 1000)
    from unnest(
      ${fixArrays(moves)},
      ${arrayOf(moves.map(({ nearSince }) => nearSince))}::float8[],
      ${arrayOf(moves.map(({ etasAskedAt }) => etasAskedAt))}::float8[]
    ) as move (truck_id, at, lat, lon, speed_kph, heading, origin, near_since, etas_asked_at)
    on conflict (company_id, truck_id) do update
    set recorded_at = excluded.recorded_at, lat = excluded.lat, lon = excluded.lon, speed_kph = excluded.speed_kph,
      heading = excluded.heading, origin = excluded.origin, near_since = excluded.near_since,
      etas_asked_at = excluded.etas_asked_at
    where excluded.recorded_at > truck_positions.recorded_at`.execute(db);
}
