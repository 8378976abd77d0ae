import { extraItemsApi } from '@haulyard/core/billing/settings-api';
import type { OrderDetail } from '@haulyard/core/orders/api';
import { extrasInWords } from '@haulyard/core/stops/report';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { HeldReportDecision } from '../driver/HeldReport';
import { CorrectDialog } from '../stops/CorrectDialog';
import { TicketDialog } from '../tickets/TicketDialog';
import { Banner, Button, Details, Section } from '../ui';
import { ReportCard, TicketCard } from './ReportCards';

/** What was reported from the stop and the scale, with the ways to settle or correct it. */
export function OfficeReports({ order }: { order: OrderDetail }): ReactNode {
  const { results, ticket } = order;
  const [editing, setEditing] = useState<'report' | 'ticket'>();
  const items = useApi(extraItemsApi.names, results.some(({ extras }) => extras.length > 0) ? {} : null).data;
  if (results.length === 0) return null;

  const onClose = (): void => setEditing(undefined);
  const completion = results.find(
    ({ outcome, standing }) => outcome === 'completed' && standing === 'accepted',
  );
  const correct = (what: 'report' | 'ticket'): ReactNode => (
    <Button
      size="small"
      title="Correct"
      aria-label={`Correct the ${what}`}
      onPress={() => setEditing(what)}
    />
  );
  return (
    <Section title="From the field">
      {results.map((report) => (
        <ReportCard key={report.id} report={report} action={report === completion && correct('report')}>
          {items && report.extras.length > 0 && (
            <Details items={{ 'Extra items': extrasInWords(report.extras, items) }} />
          )}
          <HeldReportDecision report={report} />
        </ReportCard>
      ))}
      {completion?.awaitsTicket && (
        <Banner
          tone="amber"
          action={<Button size="small" title="Add ticket" onPress={() => setEditing('ticket')} />}
        >
          The scale ticket is still to come.
        </Banner>
      )}
      {ticket && <TicketCard ticket={ticket} action={correct('ticket')} />}
      {editing === 'report' && completion && <CorrectDialog report={completion} {...{ order, onClose }} />}
      {editing === 'ticket' && <TicketDialog {...{ order, onClose }} />}
    </Section>
  );
}
