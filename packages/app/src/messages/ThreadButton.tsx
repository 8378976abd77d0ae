import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { urlOf } from '../navigation';
import { Button, type ButtonProps } from '../ui';
import { threadPath, useUnread } from './threads';

/** Opens an order's staff thread, or with `customerId` that customer's thread, and counts what is unread there. */
export function ThreadButton({
  orderId,
  customerId,
  title = 'Messages',
  ...button
}: ({ orderId: string; customerId?: string } | { orderId?: undefined; customerId: string }) &
  ButtonProps): ReactNode {
  const unread = useUnread(customerId ?? orderId);
  const to = customerId
    ? urlOf(threadPath('customer', customerId), { orderId })
    : threadPath('order', orderId!);
  return (
    <Button icon={MessageSquare} title={unread > 0 ? `${title} (${unread})` : title} to={to} {...button} />
  );
}
