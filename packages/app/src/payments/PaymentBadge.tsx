import type { Payment, PaymentStatus } from '@haulyard/core/payments/payment';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../ui/Badge';

const BADGES: Record<PaymentStatus, BadgeProps> = {
  started: { label: 'Not paid yet' },
  abandoned: { label: 'Not paid' },
  pending: { label: 'Pending', tone: 'amber' },
  confirmed: { label: 'Received', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
  refunded: { label: 'Refunded' },
};

export function PaymentBadge({ payment: { status, source, returned } }: { payment: Payment }): ReactNode {
  if (status === 'pending' && source === 'stripe') return <Badge label="Processing" tone="violet" />;
  if (status === 'confirmed' && returned > 0) return <Badge label="Part returned" />;
  return <Badge {...BADGES[status]} />;
}
