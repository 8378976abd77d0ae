import { formatFor } from '@haulyard/core/company/format';
import { headline } from '@haulyard/core/notices/notice';
import { getOrder } from '../orders/queries';
import type { Work } from '../runtime/work';
import { noteLinkMailed, trackingUrl } from '../tracking/links';
import { portalButton, sendNotice } from './send-notice';

/** Sends the order's tracking link, which must be open. False if nobody takes it by mail. */
export async function sendOnTheWay(work: Work, orderId: string): Promise<boolean> {
  const order = await getOrder(work, orderId);
  const news = headline({ ...order, kind: 'onTheWay' }, formatFor(work.company));
  const url = (await trackingUrl(work, orderId))!;
  const mailId = await sendNotice(work, order.customerId, {
    group: 'onTheWay',
    subject: `Order ${order.number}: ${news}`,
    aboutId: orderId,
    paragraphs: [
      `Our truck is on the way to ${order.site.address}.`,
      'Please keep the way in clear, and any gate open.',
    ],
    button: { label: 'Track your truck', url },
    brief: `${news} to ${order.site.address}. ${url}`,
  });
  if (mailId) await noteLinkMailed(work, orderId, mailId);
  return mailId !== undefined;
}

/** For an order that has just been completed or has failed. */
export async function sendResult(work: Work, orderId: string, reason: string): Promise<void> {
  const order = await getOrder(work, orderId);
  const format = formatFor(work.company);
  const failed = order.status === 'failed';
  const news = headline({ ...order, kind: failed ? 'failed' : 'done' }, format);
  const where = `${news} at ${order.site.address}`;
  const rebook = `To arrange another visit, ${work.company.phone ? `call ${work.company.phone}` : 'get in touch'}.`;
  await sendNotice(work, order.customerId, {
    group: 'done',
    subject: `Order ${order.number}: ${news}`,
    aboutId: orderId,
    paragraphs: [
      `${where} (${format.dateTime(order.endedAt!)}).`,
      ...(failed ? [`Reason: ${reason}`, rebook] : []),
    ],
    button: await portalButton(work, order.customerId, `/orders/${orderId}`),
    brief: failed ? `${where} (${reason}). ${rebook}` : `${where}.`,
  });
}
