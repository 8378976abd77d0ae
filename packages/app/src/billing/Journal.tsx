import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import type { Range } from '@haulyard/core/reports/range';
import type { ReactNode } from 'react';
import { useFormat, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { dotted } from '../records/lists';
import { QueryView, Section, Table, Text } from '../ui';
import { Figure } from './Figure';
import { urlOfEntry } from './Ledger';

/** All customers' ledger entries in a period. */
export function Journal({ range }: { range: Range }): ReactNode {
  const { money, date } = useFormat();
  const entries = usePages(receivablesApi.journal, { ...range, limit: 25 }, { persist: false });
  const figure = { width: 112, align: 'right' } as const;
  return (
    <Section title="Entries" actions={<ExportButton list="entries" filter={range} />}>
      <QueryView query={entries}>
        {(rows) => (
          <Table
            label="Entries"
            rows={rows}
            more={entries}
            keyOf={({ id }) => String(id)}
            to={urlOfEntry}
            columns={[
              { title: 'Date', width: 112, muted: true, cell: (entry) => date(entry.date) },
              { title: 'Entry', flex: 2, cell: ({ label }) => label },
              { title: 'Customer', flex: 2, cell: ({ customerName }) => customerName },
              { title: 'Sales', ...figure, cell: ({ sales }) => (sales ? money(sales) : '') },
              { title: 'Tax', ...figure, cell: ({ tax }) => (tax ? money(tax) : '') },
              { title: 'Amount', ...figure, cell: ({ amount }) => <Figure amount={amount} /> },
            ]}
            phone={(entry) => ({
              title: entry.label,
              subtitle: dotted(date(entry.date), entry.customerName),
              trailing: <Figure amount={entry.amount} />,
            })}
            empty={<Text muted>Nothing was invoiced or paid in this period.</Text>}
          />
        )}
      </QueryView>
    </Section>
  );
}
