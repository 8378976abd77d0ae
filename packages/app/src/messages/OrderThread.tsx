import type { ReactNode } from 'react';
import { Card, Section } from '../ui';
import { Chat } from './Chat';
import { ThreadButton } from './ThreadButton';

/** The staff thread, on the office's order detail. */
export function OrderThread({ order }: { order: { id: string; customerId: string } }): ReactNode {
  return (
    <Section
      title="Staff chat"
      actions={
        <ThreadButton
          size="small"
          title="Message customer"
          customerId={order.customerId}
          orderId={order.id}
        />
      }
    >
      <Card padding={0} gap={0}>
        <Chat key={order.id} compact kind="order" threadId={order.id} />
      </Card>
    </Section>
  );
}
