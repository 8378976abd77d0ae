import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import type { Order, ordersApi } from '@haulyard/core/orders/api';
import { paged } from '../database/paging';
import type { UserWork } from '../runtime/work';
import { selectOrders } from './queries';

export function listOrders(
  work: UserWork,
  input: ParsedInputOf<typeof ordersApi.list>,
): Promise<Page<Order>> {
  const customerId = work.actor.customerId ?? input.customerId;
  let query = selectOrders(work);
  if (customerId) query = query.where('customerId', '=', customerId);
  for (const column of ['siteId', 'rentalId', 'truckId', 'serviceType'] as const)
    if (input[column]) query = query.where(column, '=', input[column]);
  if (input.status?.length) query = query.where('status', 'in', input.status);
  if (input.from) query = query.where('requestedDate', '>=', input.from);
  if (input.to) query = query.where('requestedDate', '<=', input.to);
  return paged(query, { by: ['requestedDate', 'number'], direction: input.direction }, input);
}
