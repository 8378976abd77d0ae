import { AGEING_BANDS, overdueOf } from '@haulyard/core/billing/receivables';
import { type Debtor, receivablesApi } from '@haulyard/core/billing/receivables-api';
import { count } from '@haulyard/core/company/format';
import { sum } from '@haulyard/core/money/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import {
  Button,
  type Column,
  Empty,
  Menu,
  QueryView,
  Row,
  Spacer,
  Stat,
  Table,
  Text,
  toast,
  useTheme,
} from '../ui';
import { Figure } from './Figure';
import { useMailedToast, useReminder } from './mailing';
import { StatementDialog } from './StatementDialog';
import { Strip } from './Strip';

const FIGURE_WIDTH = 112;

export function Receivables(): ReactNode {
  const { money } = useFormat();
  const debtors = usePages(receivablesApi.ageing, {});
  const reminder = useReminder();
  const [statementFor, setStatementFor] = useState<string>();
  const bands = AGEING_BANDS.map(({ key, name }): Column<Debtor> => ({
    title: name,
    width: FIGURE_WIDTH,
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
                width: FIGURE_WIDTH,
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
      {debtors.data?.length ? <ColumnSums /> : null}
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
  const mailed = useMailedToast('statement run');
  const sendAll = useAction(receivablesApi.sendStatements, {
    confirm: {
      title: 'Mail a statement to everyone who owes you?',
      message: 'Each runs from the start of last month to today.',
      action: 'Mail statements',
    },
    onDone: ({ withoutEmail }) =>
      toast(
        withoutEmail > 0
          ? `${mailed}. Left out ${count(withoutEmail, 'customer')} with no billing email`
          : mailed,
      ),
  });
  if (!data) return null;
  const { ageing, credit } = data;
  const overdue = overdueOf(ageing);
  const unpaid = ageing.current + overdue;
  return (
    <Strip gap={32} padding={16}>
      <Stat label="Unpaid" value={money(unpaid)} />
      <Stat label="Overdue" value={money(overdue)} tone={overdue > 0 ? 'red' : undefined} />
      {credit > 0 && <Stat label="Credit held" value={money(credit)} />}
      {wide && <Spacer />}
      <Row>
        {unpaid > 0 && (
          <Button
            title="Mail all statements"
            loading={sendAll.pending}
            onPress={() => void sendAll.run({})}
          />
        )}
        {!wide && <Button title="Month end" to="/billing/month-end" />}
        <ExportButton list="receivables" />
      </Row>
    </Strip>
  );
}

/** The sums of the table's columns, beneath them. */
function ColumnSums(): ReactNode {
  const { money } = useFormat();
  const { wide, control, gutter, colors } = useTheme();
  const { data } = useApi(receivablesApi.overview, {});
  if (!data || !wide) return null;
  const bands = AGEING_BANDS.map(({ key }) => data.ageing[key]);
  const frame = {
    height: 40,
    paddingLeft: gutter,
    paddingRight: gutter + control,
    borderTopWidth: 1,
    borderColor: colors.line,
  };
  return (
    <Row gap={0} style={frame}>
      <Text weight="semibold">All customers</Text>
      <Spacer />
      {[...bands, sum(bands) - data.credit].map((amount, column) => (
        <Text key={column} weight="semibold" align="right" style={{ width: FIGURE_WIDTH }}>
          {money(amount)}
        </Text>
      ))}
    </Row>
  );
}
