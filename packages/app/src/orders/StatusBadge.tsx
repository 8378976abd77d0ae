import { type OrderStatus, STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../ui';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  requested: 'amber',
  scheduled: 'neutral',
  assigned: 'blue',
  enRoute: 'blue',
  onSite: 'violet',
  completed: 'green',
  failed: 'red',
  cancelled: 'neutral',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge label={STATUS_NAMES[status]} tone={STATUS_TONES[status]} />;
}
