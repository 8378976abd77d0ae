import { type InvoiceDetail, invoiceTitle } from '@haulyard/core/billing/invoice';
import type { ReactNode } from 'react';
import { useFormat, useMe } from '../api';
import { Details, Link, List, ListRow, Section } from '../ui';
import { InvoiceLines } from './InvoiceLines';

/** What the office and the customer both see of an invoice. */
export function InvoiceBody({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const format = useFormat();
  const isOffice = useMe().user.role !== 'customer';
  const { customerId, customerName, orderId, issuedOn, dueDate, collectsUntil, against, settlements, lines } =
    invoice;
  const creditedElsewhere = invoice.credits.filter(
    ({ id }) => !settlements.some(({ invoiceId }) => invoiceId === id),
  );
  return (
    <>
      <Details
        items={{
          Customer: isOffice && <Link to={`/customers/${customerId}?tab=billing`}>{customerName}</Link>,
          Order: lines.length === 0 && orderId && <Link to={`/orders/${orderId}`}>Open the order</Link>,
          Date: issuedOn && format.date(issuedOn),
          'Due date': dueDate && format.date(dueDate),
          'Collects work until': collectsUntil && format.date(collectsUntil),
          'PO number': invoice.poNumber,
          Against: against && (
            <Link mono to={`/invoices/${against.id}`}>
              {against.number}
            </Link>
          ),
          [against ? 'Reason' : 'Note']: invoice.note,
          'Left to use': invoice.balance < 0 && format.money(-invoice.balance),
        }}
      />
      {lines.length > 0 && <InvoiceLines linked invoice={invoice} format={format} />}
      {settlements.length + creditedElsewhere.length > 0 && (
        <Section title={invoice.total < 0 ? 'Used for' : 'Payments and credits'}>
          <List>
            {settlements.map(({ id, label, date, amount, paymentId, invoiceId }) => (
              <ListRow
                key={id}
                title={label}
                subtitle={format.date(date)}
                trailing={format.money(amount)}
                to={paymentId ? `/payments/${paymentId}` : `/invoices/${invoiceId}`}
              />
            ))}
            {creditedElsewhere.map((credit) => (
              <ListRow
                key={credit.id}
                title={invoiceTitle(credit)}
                subtitle="Credited to the account"
                trailing={format.money(-credit.total)}
                to={`/invoices/${credit.id}`}
              />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}
