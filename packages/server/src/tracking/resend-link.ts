import { conflict } from '@haulyard/core/contract/errors';
import { UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import type { TrackingLink } from '@haulyard/core/tracking/api';
import { audit } from '../audit/audit';
import { sendOnTheWay } from '../notices/progress';
import { lockOrder } from '../orders/queries';
import type { Work } from '../runtime/work';
import { ensureLink, latestLink } from './links';

export async function resendLink(work: Work, { id }: { id: string }): Promise<TrackingLink> {
  const order = await lockOrder(work, id);
  if (!UNDER_WAY.includes(order.status))
    throw conflict('A tracking link can be sent only while the order is en route or on site.');
  await ensureLink(work, order);
  if (await sendOnTheWay(work, id)) await audit(work, 'orders', id, 'Sent the tracking link again');
  work.changed('orders', id);
  return (await latestLink(work, id))!;
}
