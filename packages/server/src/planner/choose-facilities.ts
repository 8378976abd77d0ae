import { NOT_STARTED } from '@haulyard/core/orders/lifecycle';
import { routeChanged } from '../fleet/etas';
import { orderChanged } from '../orders/order-changed';
import type { Work } from '../runtime/work';
import type { FacilityChoice } from './tables';

/** Sends loads where the planner chose, and gives the choices that this replaced. */
export function chooseFacilities(
  work: Work,
  stops: { orderId: string; facilityId: string | null }[],
): Promise<FacilityChoice[]> {
  return setFacilities(
    work,
    stops.map(({ orderId, facilityId }) => ({ id: orderId, facilityId, plannedFacilityId: facilityId })),
  );
}

/** An order that has been started, or whose facility a dispatcher chose, is left as it is. */
export async function setFacilities(work: Work, choices: FacilityChoice[]): Promise<FacilityChoice[]> {
  if (choices.length === 0) return [];
  const wanted = new Map(choices.map((choice) => [choice.id, choice]));
  const orders = await work.db
    .selectFrom('orders')
    .selectAll()
    .where('id', 'in', [...wanted.keys()])
    .where('status', 'in', NOT_STARTED)
    .where((eb) => eb('facilityId', 'is', null).or('facilityId', '=', eb.ref('plannedFacilityId')))
    .forNoKeyUpdate()
    .execute();
  const changing = orders.filter(({ id, facilityId }) => wanted.get(id)!.facilityId !== facilityId);
  for (const order of changing) {
    const { facilityId, plannedFacilityId } = wanted.get(order.id)!;
    // The facility may have been deleted since the plan was made.
    const existing = work.db.selectFrom('facilities').select('id').where('id', '=', facilityId);
    await work.db
      .updateTable('orders')
      .set({ facilityId: existing, plannedFacilityId })
      .where('id', '=', order.id)
      .execute();
    await orderChanged(work, order);
  }
  for (const truckId of new Set(changing.map((order) => order.truckId)))
    if (truckId) await routeChanged(work, truckId);
  return changing.map(({ id, facilityId, plannedFacilityId }) => ({ id, facilityId, plannedFacilityId }));
}
