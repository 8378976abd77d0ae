import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { changedMeanwhile } from '@haulyard/core/contract/errors';
import { changesFor } from '@haulyard/core/dispatch/moves';
import { NOT_STARTED } from '@haulyard/core/orders/lifecycle';
import type { plannerApi } from '@haulyard/core/planner/api';
import { lock } from '../database/locks';
import { readBoard } from '../dispatch/read-board';
import { setRoutes } from '../dispatch/set-routes';
import { lockOrder } from '../orders/queries';
import type { Work } from '../runtime/work';
import { chooseFacilities } from './choose-facilities';

export async function placeOrder(
  work: Work,
  { orderId, facilityId, ...spot }: ParsedInputOf<typeof plannerApi.place>,
): Promise<void> {
  await lock(work, 'dispatch');
  const { id, status, requestedDate: date } = await lockOrder(work, orderId);
  if (!NOT_STARTED.includes(status)) throw changedMeanwhile('order');
  const routes = changesFor(await readBoard(work, date), [id], spot);
  if (routes.length > 0) await setRoutes(work, { date, routes });
  await chooseFacilities(work, [{ orderId: id, facilityId }]);
}
