import { conflict } from '@haulyard/core/contract/errors';
import { UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import type { TrackingLink } from '@haulyard/core/tracking/api';
import { audit } from '../audit/audit';
import { sendMail } from '../mail/send-mail';
import { lockOrder } from '../orders/queries';
import type { Work } from '../runtime/work';
import { ensureLink, latestLink, noteLinkMailed, trackingUrl } from './links';

export async function resendLink(work: Work, { id }: { id: string }): Promise<TrackingLink> {
  const order = await lockOrder(work, id);
  if (!UNDER_WAY.includes(order.status))
    throw conflict('A tracking link can be sent only while the order is en route or on site.');
  await ensureLink(work, order);
  const addresses = await work.db
    .selectFrom('customers')
    .select('billingEmail as email')
    .where('id', '=', order.customerId)
    .unionAll(work.db.selectFrom('contacts').select('email').where('customerId', '=', order.customerId))
    .execute();
  const to = addresses.flatMap(({ email }) => email ?? []);
  if (to.length > 0) {
    const mail = await sendMail(work, {
      to,
      subject: `Track your order ${order.number}`,
      aboutId: id,
      paragraphs: [`${jobName(order)}: follow the truck and see when it will arrive.`],
      button: { label: 'Track your truck', url: (await trackingUrl(work, id))! },
    });
    await noteLinkMailed(work, id, mail.id);
    await audit(work, 'orders', id, 'Sent the tracking link again');
  }
  work.changed('orders', id);
  return (await latestLink(work, id))!;
}
