import { type Invoice, INVOICE_KIND_NAMES } from '@haulyard/core/billing/invoice';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../ui/Badge';

type Standing = Pick<Invoice, 'kind' | 'status' | 'total' | 'balance' | 'processing' | 'closedBy'> &
  Partial<Pick<Invoice, 'mailStatus' | 'reviews'>>;

function badgeOf(
  { kind, status, total, balance, processing, closedBy, mailStatus, reviews }: Standing,
  forPayer: boolean,
): BadgeProps {
  if (status === 'void') return { label: 'Void' };
  if (status === 'draft')
    return reviews?.length ? { label: 'Needs review', tone: 'amber' } : { label: 'Draft' };
  if (total < 0) return { label: kind === 'opening' ? 'Credit' : INVOICE_KIND_NAMES[kind] };
  if (closedBy) return { label: closedBy === 'writeOff' ? 'Written off' : 'Credited' };
  if (status === 'paid') return { label: 'Paid', tone: 'green' };
  if (processing) return { label: 'Processing', tone: 'violet' };
  if (status === 'overdue') return { label: 'Overdue', tone: 'red' };
  if (balance < total) return { label: 'Part paid', tone: 'blue' };
  if (forPayer) return { label: 'Due', tone: 'blue' };
  if (mailStatus === 'failed') return { label: 'Mail failed', tone: 'red' };
  // "Sent" is said only of what a mail server has taken.
  return { label: mailStatus === 'sent' ? 'Sent' : 'Issued', tone: 'blue' };
}

export function InvoiceBadge({
  invoice,
  forPayer = false,
}: {
  invoice: Standing;
  forPayer?: boolean;
}): ReactNode {
  return <Badge {...badgeOf(invoice, forPayer)} />;
}
