import { invoicesApi } from '@haulyard/core/billing/api';
import type { ReactNode } from 'react';
import { usePages } from '../api';
import { QueryView, Section } from '../ui';
import { InvoiceTable } from './InvoiceTable';

/** The invoices and credit notes of one order or rental, as a section. It shows nothing until there is one. */
export function WorkInvoices(work: { orderId: string } | { rentalId: string }): ReactNode {
  const invoices = usePages(invoicesApi.list, work, { keepPrevious: false });
  if (!invoices.data?.length && !invoices.error) return null;
  return (
    <Section title="Invoices">
      <QueryView query={invoices}>{(rows) => <InvoiceTable rows={rows} more={invoices} />}</QueryView>
    </Section>
  );
}
