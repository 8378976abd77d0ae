import { formatFor } from '@haulyard/core/company/format';
import { changedMeanwhile, invalid } from '@haulyard/core/contract/errors';
import type { NewRoutes, TruckRoute } from '@haulyard/core/dispatch/api';
import { isFinished, remaining } from '@haulyard/core/dispatch/board';
import { audit } from '../audit/audit';
import { lock } from '../database/locks';
import { routeChanged } from '../fleet/etas';
import { moveOrder } from '../orders/move-order';
import { scheduleOrder } from '../orders/schedule-orders';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { getCarrier, putOnTruck } from './put-on-truck';
import { boardVersion } from './read-board';

/**
 * Sets the whole routes of some trucks, all or nothing, and gives the board's new version. Finished stops stay on their
 * truck, at the front. A leftover from an earlier day moves to this one.
 */
export async function setRoutes(
  work: Work,
  { date, version, routes }: NewRoutes,
): Promise<{ version: string }> {
  if (date < work.today) throw invalid('date', "That day is over. What it left undone is on today's board.");
  const truckIds = routes.map(({ truckId }) => truckId);
  const listed = routes.flatMap(({ orderIds }) => orderIds);
  const named = new Set(listed);
  if (named.size < listed.length || new Set(truckIds).size < truckIds.length)
    throw invalid('routes', 'Name each truck and each order only once.');

  await lock(work, 'dispatch');
  const locked = work.db
    .selectFrom('orders')
    .selectAll()
    .orderBy('sequence')
    .orderBy('number')
    .forNoKeyUpdate();
  const present = await locked.where('requestedDate', '=', date).where('truckId', 'in', truckIds).execute();
  const orders = new Map(present.map((order) => [order.id, order]));
  const newIds = listed.filter((id) => !orders.has(id));
  const incoming = newIds.length > 0 ? await locked.where('id', 'in', newIds).execute() : [];

  if (version !== undefined && version !== (await boardVersion(work, date))) throw changedMeanwhile('board');
  if (incoming.length < newIds.length) throw changedMeanwhile('board');
  const lanes = routes.map((route) => laneFor(route, present));
  const guarded = routes.some(({ was }) => was);
  const ended = new Set(present.filter(isFinished).map(({ id }) => id));
  if (lanes.some(({ orderIds }) => orderIds.some((id) => ended.has(id)))) throw changedMeanwhile('order');
  for (const order of incoming) {
    const leftover = order.requestedDate < work.today;
    if (!leftover && (order.requestedDate !== date || (guarded && order.truckId)))
      throw changedMeanwhile('order');
    const carried = leftover && order.status !== 'cancelled';
    orders.set(order.id, carried ? await scheduleOrder(work, order, { requestedDate: date }) : order);
  }

  for (const order of present)
    if (!isFinished(order) && !named.has(order.id)) await moveOrder(work, order, 'scheduled');
  for (const { truckId, finished, orderIds } of lanes) {
    const truck = await getCarrier(work, truckId);
    for (const [at, { id, sequence }] of finished.entries())
      if (sequence !== at + 1)
        await work.db
          .updateTable('orders')
          .set({ sequence: at + 1 })
          .where('id', '=', id)
          .execute();
    for (const [at, id] of orderIds.entries())
      await putOnTruck(work, orders.get(id)!, truck, finished.length + at + 1);
    const kept = present.filter((order) => order.truckId === truckId && orderIds.includes(order.id));
    if (kept.length === orderIds.length && kept.some(({ id }, at) => id !== orderIds[at]))
      await audit(
        work,
        'trucks',
        truckId,
        `Reordered ${truck.name}'s route for ${formatFor(work.company).date(date)}`,
      );
    await routeChanged(work, truckId);
  }
  return { version: await boardVersion(work, date) };
}

/** A stop that its driver finished while the caller was looking is no conflict: it just drops out of the lists. */
function laneFor(
  { truckId, orderIds, was }: TruckRoute,
  present: OrderRow[],
): TruckRoute & { finished: OrderRow[] } {
  const stops = present.filter((order) => order.truckId === truckId);
  const finished = stops.filter(isFinished);
  const done = new Set(finished.map(({ id }) => id));
  const toDo = (ids: string[]): string[] => ids.filter((id) => !done.has(id));
  if (was && toDo(was).join() !== remaining(stops).join()) throw changedMeanwhile('route');
  return { truckId, finished, orderIds: toDo(orderIds) };
}
