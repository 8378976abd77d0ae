import type { OrderDetail } from '@haulyard/core/orders/api';
import type { ReactNode } from 'react';
import { Section } from '../ui';
import { ReportCard, TicketCard } from './ReportCards';

/** What was reported from the stop and the scale. */
export function OfficeReports({ order }: { order: OrderDetail }): ReactNode {
  if (order.results.length === 0) return null;
  return (
    <Section title="From the field">
      {order.results.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      {order.ticket && <TicketCard ticket={order.ticket} />}
    </Section>
  );
}
