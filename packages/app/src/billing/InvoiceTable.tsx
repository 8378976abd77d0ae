import type { Invoice } from '@haulyard/core/billing/invoice';
import type { ReactNode } from 'react';
import { SyncBadge } from '../accounting/SyncBadge';
import { useFormat, useMe } from '../api';
import { dotted } from '../records/lists';
import { Table } from '../ui';
import type { TableProps } from '../ui/table-types';
import { Figure } from './Figure';
import { InvoiceBadge } from './InvoiceBadge';

interface InvoiceTableProps extends Pick<TableProps<Invoice>, 'rows' | 'more' | 'empty' | 'fill'> {
  /** For a list of several customers' invoices. */
  named?: boolean;
}

export function InvoiceTable({ named = false, ...table }: InvoiceTableProps): ReactNode {
  const { money, date } = useFormat();
  const forPayer = useMe().user.role === 'customer';
  const badge = (invoice: Invoice): ReactNode => <InvoiceBadge invoice={invoice} forPayer={forPayer} />;
  const when = ({ balance, dueDate, issuedOn, collectsUntil, reviews }: Invoice): string | undefined => {
    if (issuedOn) return dueDate && balance > 0 ? `Due ${date(dueDate)}` : date(issuedOn);
    return reviews[0]?.message ?? (collectsUntil ? `Goes out ${date(collectsUntil)}` : undefined);
  };
  return (
    <Table
      {...table}
      label="Invoices"
      to={({ id }) => `/invoices/${id}`}
      columns={[
        { title: 'Number', width: 100, mono: true, cell: ({ number }) => number ?? '—' },
        named && {
          title: 'Customer',
          flex: 2,
          cell: ({ customerName }) => customerName,
          sortBy: ({ customerName }) => customerName,
        },
        {
          title: 'For',
          flex: 3,
          muted: named,
          cell: ({ summary, reviews }) => summary || reviews[0]?.message,
        },
        {
          title: 'Date',
          width: 108,
          muted: true,
          cell: ({ issuedOn, collectsUntil }) =>
            (issuedOn ?? collectsUntil) && date((issuedOn ?? collectsUntil)!),
          sortBy: ({ issuedOn }) => issuedOn,
        },
        {
          title: 'Due',
          width: 108,
          muted: true,
          cell: ({ dueDate }) => dueDate && date(dueDate),
          sortBy: ({ dueDate }) => dueDate,
        },
        { title: 'Status', width: 116, cell: badge },
        table.rows.some(({ syncState }) => syncState) && {
          title: 'Accounting',
          width: 100,
          cell: ({ syncState }) => syncState && <SyncBadge state={syncState} />,
        },
        {
          title: 'Total',
          width: 104,
          align: 'right',
          cell: ({ total }) => money(total),
          sortBy: ({ total }) => total,
        },
        {
          title: 'Balance',
          width: 104,
          align: 'right',
          cell: ({ balance }) => (balance ? money(balance) : '—'),
          sortBy: ({ balance }) => balance,
        },
      ]}
      phone={(invoice) => ({
        title: named ? invoice.customerName : (invoice.number ?? 'Draft'),
        subtitle: named ? dotted(invoice.number, when(invoice)) : dotted(when(invoice), invoice.summary),
        trailing: (
          <Figure amount={invoice.balance > 0 ? invoice.balance : invoice.total}>{badge(invoice)}</Figure>
        ),
      })}
    />
  );
}
