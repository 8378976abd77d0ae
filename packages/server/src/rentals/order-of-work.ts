// A container is delivered before it is served, and served before it is picked up.
import { formatFor } from '@haulyard/core/company/format';
import { invalid } from '@haulyard/core/contract/errors';
import { NOT_STARTED, OPEN } from '@haulyard/core/orders/lifecycle';
import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import { moveOrder } from '../orders/move-order';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';

/** Refuses a date on which the order's container would not be there yet, or no longer. */
export async function checkInTurn(work: Work, order: OrderRow): Promise<void> {
  const others = await work.db
    .selectFrom('orders')
    .select(['number', 'serviceType', 'requestedDate'])
    .where('rentalId', '=', order.rentalId)
    .where('id', '!=', order.id)
    .where('status', 'in', OPEN)
    .where('requestedDate', '>=', work.today)
    .orderBy('requestedDate')
    .execute();
  const clash = others.find(({ serviceType, requestedDate }) =>
    serviceType === 'delivery'
      ? requestedDate > order.requestedDate
      : requestedDate < order.requestedDate && (serviceType === 'pickup' || order.serviceType === 'delivery'),
  );
  if (!clash) return;
  const service = SERVICE_NAMES[clash.serviceType].toLowerCase();
  const day = formatFor(work.company).date(clash.requestedDate);
  const side = clash.serviceType === 'delivery' ? 'earlier' : 'later';
  throw invalid(
    'requestedDate',
    `This can't be ${side} than the container's ${service} on ${day}, order ${clash.number}.`,
  );
}

/**
 * Cancels what was booked on a container that will not be there: after its delivery is cancelled, or its pickup done.
 * A recurring service looks after its own orders.
 */
export async function cancelFollowers(work: Work, order: OrderRow): Promise<void> {
  const undelivered = order.serviceType === 'delivery' && order.status === 'cancelled';
  if (!undelivered && !(order.serviceType === 'pickup' && order.status === 'completed')) return;
  const followers = await work.db
    .selectFrom('orders')
    .selectAll()
    .where('rentalId', '=', order.rentalId)
    .where('status', 'in', NOT_STARTED)
    // Work that was due by today may have been done, with its report still on a phone.
    .$if(!undelivered, (query) => query.where('requestedDate', '>', work.today))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('recurringVisits').select('orderId').whereRef('orderId', '=', 'orders.id'))),
    )
    .forNoKeyUpdate()
    .execute();
  const reason = undelivered ? 'Its delivery was cancelled' : 'Its container was picked up';
  for (const follower of followers) await moveOrder(work, follower, 'cancelled', { reason });
}
