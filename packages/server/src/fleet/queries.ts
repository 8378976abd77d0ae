import type { TruckPosition } from '@haulyard/core/fleet/api';
import { truckStatus, type TruckStatus } from '@haulyard/core/fleet/status';
import type { OrderStatus } from '@haulyard/core/orders/lifecycle';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../runtime/work';

/** The stop that a truck's driver started last, or else its next one today. The statuses match an index. */
export function currentStopOf(truckId: RawBuilder<unknown>, today: string): RawBuilder<unknown> {
  return sql`
    select * from orders
    where truck_id = ${truckId} and status in ('assigned', 'enRoute', 'onSite')
      and (status <> 'assigned' or requested_date = ${today})
    order by started_at desc nulls last, sequence limit 1`;
}

export function latestPositions({ db }: Work): Promise<TruckPosition[]> {
  return db
    .selectFrom('truckPositions')
    .select(['truckId', 'lat', 'lon', 'speedKph', 'heading', 'recordedAt'])
    .execute();
}

/** Adds each truck's status, which is worked out when asked for: silence alone changes it. */
export async function withStatus<Truck extends { id: string }>(
  work: Work,
  trucks: Truck[],
): Promise<(Truck & { status: TruckStatus })[]> {
  const { rows } = await sql<{ truckId: string; recordedAt: string; status: OrderStatus | null }>`
    select marker.truck_id, recorded_at, status
    from truck_positions as marker
    left join lateral (${currentStopOf(sql`marker.truck_id`, work.today)}) as stop on true
    where marker.truck_id = any(${trucks.map(({ id }) => id)})`.execute(work.db);
  const statuses = new Map(
    rows.map((row) => [row.truckId, truckStatus(row.recordedAt, row.status, work.now)]),
  );
  return trucks.map((truck) => ({ ...truck, status: statuses.get(truck.id) ?? 'offline' }));
}
