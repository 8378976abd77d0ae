import type { LedgerEntry } from '@haulyard/core/billing/receivables';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import type { ReactNode } from 'react';
import { useFormat, usePages } from '../api';
import { QueryView, Table, Text } from '../ui';
import { Figure } from './Figure';

export function urlOfEntry({ invoiceId, paymentId }: Pick<LedgerEntry, 'invoiceId' | 'paymentId'>): string {
  return paymentId ? `/payments/${paymentId}` : `/invoices/${invoiceId}`;
}

/** Every change of a customer's balance, with the balance after it. */
export function Ledger({ customerId }: { customerId: string }): ReactNode {
  const { money, date } = useFormat();
  const entries = usePages(receivablesApi.ledger, { customerId, limit: 15 }, { keepPrevious: false });
  return (
    <QueryView query={entries}>
      {(rows) => (
        <Table
          label="Ledger"
          rows={rows}
          more={entries}
          keyOf={({ id }) => String(id)}
          to={urlOfEntry}
          columns={[
            { title: 'Date', width: 112, muted: true, cell: (entry) => date(entry.date) },
            { title: 'Entry', flex: 2, cell: ({ label }) => label },
            { title: 'Amount', width: 112, align: 'right', cell: ({ amount }) => money(amount) },
            {
              title: 'Balance',
              width: 112,
              align: 'right',
              cell: ({ balance }) => <Figure amount={balance} />,
            },
          ]}
          phone={(entry) => ({
            title: entry.label,
            subtitle: date(entry.date),
            trailing: (
              <Figure amount={entry.amount}>
                <Text variant="caption" muted>
                  Balance {money(entry.balance)}
                </Text>
              </Figure>
            ),
          })}
          empty={<Text muted>No invoices or payments yet.</Text>}
        />
      )}
    </QueryView>
  );
}
