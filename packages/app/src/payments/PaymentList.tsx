import { paymentsApi } from '@haulyard/core/payments/api';
import { paymentLabel, SOURCE_NAMES } from '@haulyard/core/payments/payment';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useFormat, useMe, usePages } from '../api';
import { Figure } from '../billing/Figure';
import { useListFilters } from '../billing/useListFilters';
import { dotted } from '../records/lists';
import { Empty, QueryView, Table } from '../ui';
import { PaymentBadge } from './PaymentBadge';

export function PaymentList(): ReactNode {
  const { money, date } = useFormat();
  const { country } = useMe().company;
  const { filter, isFiltered, controls } = useListFilters('payments', {
    pending: 'Pending',
    confirmed: 'Received',
    failed: 'Failed',
    refunded: 'Refunded',
  });
  const payments = usePages(paymentsApi.list, filter);
  return (
    <>
      {controls}
      <QueryView query={payments}>
        {(rows) => (
          <Table
            fill
            label="Payments"
            rows={rows}
            more={payments}
            to={({ id }) => `/payments/${id}`}
            columns={[
              { title: 'Date', width: 112, muted: true, cell: (payment) => date(payment.date) },
              {
                title: 'Customer',
                flex: 2,
                cell: ({ customerName }) => customerName,
                sortBy: ({ customerName }) => customerName,
              },
              { title: 'Paid by', flex: 2, cell: (payment) => paymentLabel(payment, country) },
              { title: 'Recorded by', width: 140, muted: true, cell: ({ source }) => SOURCE_NAMES[source] },
              { title: 'Status', width: 120, cell: (payment) => <PaymentBadge payment={payment} /> },
              {
                title: 'Amount',
                width: 120,
                align: 'right',
                cell: ({ amount }) => money(amount),
                sortBy: ({ amount }) => amount,
              },
            ]}
            phone={(payment) => ({
              title: payment.customerName,
              subtitle: dotted(paymentLabel(payment, country), date(payment.date)),
              trailing: (
                <Figure amount={payment.amount}>
                  <PaymentBadge payment={payment} />
                </Figure>
              ),
            })}
            empty={
              <Empty
                icon={Banknote}
                title={isFiltered ? 'No payments match' : 'No payments yet'}
                message="Online payments show here by themselves. Record any other as it comes in."
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
