import { conflict } from '@haulyard/core/contract/errors';
import { cannotCarry } from '@haulyard/core/dispatch/board';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import type { Truck } from '@haulyard/core/trucks/api';
import { audit } from '../audit/audit';
import { routeChanged } from '../fleet/etas';
import { moveOrder } from '../orders/move-order';
import { orderChanged } from '../orders/order-changed';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { driverOn } from '../trucks/drivers';

type Carrier = Pick<Truck, 'id' | 'name' | 'sizes' | 'archived'>;

export function getCarrier({ db }: Work, id: string): Promise<Carrier> {
  return db
    .selectFrom('trucks')
    .select(['id', 'name', 'sizes', 'archived'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function cannotTake(truck: Carrier, job: { size: number }): string | null {
  return truck.archived ? `${truck.name} is archived.` : cannotCarry(truck, job);
}

/** Gives an order a place in a truck's route on its own date. `order` is locked, and so is "dispatch". */
export async function putOnTruck(
  work: Work,
  order: OrderRow,
  truck: Carrier,
  sequence: number,
): Promise<void> {
  const row = work.db.updateTable('orders').where('id', '=', order.id);
  if (order.truckId === truck.id && ON_A_TRUCK.includes(order.status)) {
    if (order.sequence === sequence) return;
    await row.set({ sequence }).execute();
    return orderChanged(work, order);
  }

  if (order.status === 'completed') throw conflict(`Order ${order.number} is already completed.`);
  if (order.status === 'cancelled') throw conflict(`Order ${order.number} was cancelled. Rebook it first.`);
  const refusal = cannotTake(truck, order);
  if (refusal) throw conflict(refusal);

  const driverId = await driverOn(work, truck.id, order.requestedDate);
  if (driverId)
    await work.db
      .insertInto('orderDrivers')
      .values({ orderId: order.id, driverId })
      .onConflict((clash) => clash.doNothing())
      .execute();

  const set = { truckId: truck.id, sequence };
  if (order.status === 'assigned') {
    // The status stays, so the customer is not told again that a truck is booked.
    await row.set({ ...set, etaAt: null }).execute();
    await audit(work, 'orders', order.id, `Moved order ${order.number} to ${truck.name}`);
    for (const truckId of [order.truckId!, truck.id]) await routeChanged(work, truckId);
    return orderChanged(work, order);
  }
  const unconfirmed = order.status === 'requested' || order.status === 'failed';
  const ready = unconfirmed ? await moveOrder(work, order, 'scheduled') : order;
  await moveOrder(work, ready, 'assigned', { set, reason: truck.name });
}
