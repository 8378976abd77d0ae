import { AGEING_BANDS, overdueOf } from '@haulyard/core/billing/receivables';
import { type Debtor, receivablesApi } from '@haulyard/core/billing/receivables-api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { type Column, Empty, Menu, QueryView, Spacer, Stack, Stat, Table, Text, useTheme } from '../ui';
import { Figure } from './Figure';
import { useReminder } from './mailing';
import { StatementDialog } from './StatementDialog';
import { Strip } from './Strip';

export function Receivables(): ReactNode {
  const { money } = useFormat();
  const debtors = usePages(receivablesApi.ageing, {});
  const reminder = useReminder();
  const [statementFor, setStatementFor] = useState<string>();
  const bands = AGEING_BANDS.map(({ key, name }): Column<Debtor> => ({
    title: name,
    width: 124,
    align: 'right',
    cell: ({ ageing }) => (ageing[key] ? money(ageing[key]) : <Text muted>—</Text>),
    sortBy: ({ ageing }) => ageing[key],
  }));
  return (
    <>
      <Totals />
      <QueryView query={debtors}>
        {(rows) => (
          <Table
            fill
            label="Balances by days overdue"
            rows={rows}
            more={debtors}
            keyOf={({ customerId }) => customerId}
            to={({ customerId }) => `/customers/${customerId}?tab=billing`}
            columns={[
              {
                title: 'Customer',
                flex: 2,
                cell: ({ customerName }) => customerName,
                sortBy: ({ customerName }) => customerName,
              },
              ...bands,
              {
                title: 'Balance',
                width: 124,
                align: 'right',
                cell: ({ balance }) => <Figure amount={balance} />,
                sortBy: ({ balance }) => balance,
              },
            ]}
            phone={({ customerName, balance, ageing }) => ({
              title: customerName,
              subtitle:
                overdueOf(ageing) > 0
                  ? `${money(overdueOf(ageing))} overdue`
                  : balance < 0
                    ? 'In credit'
                    : 'Not yet due',
              trailing: <Figure amount={balance} />,
            })}
            actions={({ customerId, customerName, ageing }) => (
              <Menu
                label={`Actions for ${customerName}`}
                items={[
                  { label: 'Statement…', onPress: () => setStatementFor(customerId) },
                  reminder(customerId, ageing),
                ]}
              />
            )}
            empty={
              <Empty
                icon={CircleCheck}
                title="Nobody owes you anything"
                message="Customers show here while they have a balance."
              />
            }
          />
        )}
      </QueryView>
      {statementFor ? (
        <StatementDialog customerId={statementFor} onClose={() => setStatementFor(undefined)} />
      ) : null}
    </>
  );
}

function Totals(): ReactNode {
  const { money } = useFormat();
  const { wide } = useTheme();
  const { data } = useApi(receivablesApi.overview, {});
  if (!data) return null;
  const { ageing, credit } = data;
  const overdue = overdueOf(ageing);
  return (
    <Strip gap={32} padding={16}>
      <Stat label="Unpaid" value={money(ageing.current + overdue)} />
      <Stat label="Overdue" value={money(overdue)} tone={overdue > 0 ? 'red' : undefined} />
      <Spacer />
      {wide &&
        [
          ...AGEING_BANDS.map(({ key, name }) => ({ name, amount: ageing[key] })),
          { name: 'Credit held', amount: credit },
        ].map(({ name, amount }) => (
          <Stack key={name} gap={2} align="flex-end">
            <Text variant="caption" muted>
              {name}
            </Text>
            <Text weight="medium">{money(amount)}</Text>
          </Stack>
        ))}
      <ExportButton list="receivables" />
    </Strip>
  );
}
