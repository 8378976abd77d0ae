import type { Customer } from '@haulyard/core/customers/api';
import type { ReactNode } from 'react';
import { archivedBadge } from '../records/RecordPage';
import { Badge } from '../ui';

export function standingBadge(customer: Customer): ReactNode {
  return archivedBadge(customer) ?? (customer.creditHold ? <Badge tone="red" label="Credit hold" /> : null);
}

export function termsText(days: number): string {
  return days === 0 ? 'Due on receipt' : `Net ${days}`;
}
