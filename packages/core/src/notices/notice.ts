import { z } from 'zod';
import type { Format } from '../company/format';
import { type OrderStatus, UNDER_WAY } from '../orders/lifecycle';
import { jobName, type ServiceType } from '../orders/service';
import type { Slot } from '../orders/window';

export const NoticeKind = z.enum([
  'received',
  'confirmed',
  'moved',
  'assigned',
  'delayed',
  'onTheWay',
  'arrived',
  'done',
  'failed',
  'cancelled',
]);
export type NoticeKind = z.infer<typeof NoticeKind>;

/** What a person can ask to get by mail or text. */
export const NoticeGroup = z.enum(['confirmed', 'onTheWay', 'done']);
export type NoticeGroup = z.infer<typeof NoticeGroup>;

export const GROUP_NAMES: Record<NoticeGroup, string> = {
  confirmed: 'Confirmed, moved or cancelled',
  onTheWay: 'On the way',
  done: 'Done or failed',
};

const KINDS: Record<OrderStatus, NoticeKind> = {
  requested: 'received',
  scheduled: 'confirmed',
  assigned: 'assigned',
  enRoute: 'onTheWay',
  onSite: 'arrived',
  completed: 'done',
  failed: 'failed',
  cancelled: 'cancelled',
};

export function noticeKindOf(from: OrderStatus | null, to: OrderStatus): NoticeKind {
  const turnedBack = from && UNDER_WAY.includes(from) && (to === 'scheduled' || to === 'assigned');
  return turnedBack ? 'delayed' : KINDS[to];
}

/** "Mar 14, 2027, in the morning". Never "tomorrow", which is wrong by the time that some read it. */
export function slotText({ requestedDate, window }: Slot, format: Format): string {
  return format.date(requestedDate) + { am: ', in the morning', pm: ', in the afternoon', any: '' }[window];
}

/** The same sentence in the app, in a mail's subject and in a text. */
export function headline(
  notice: Slot & { kind: NoticeKind; serviceType: ServiceType; size: number },
  format: Format,
): string {
  const slot = slotText(notice, format);
  const news: Record<NoticeKind, string> = {
    received: `is requested for ${slot}`,
    confirmed: `is confirmed for ${slot}`,
    moved: `has moved to ${slot}`,
    assigned: `has a truck for ${slot}`,
    delayed: `is delayed, and now planned for ${slot}`,
    onTheWay: 'is on the way',
    arrived: 'has begun: the truck is on site',
    done: 'is done',
    failed: 'could not be done',
    cancelled: 'is cancelled',
  };
  return `${jobName(notice)} ${news[notice.kind]}`;
}
