import { invoicesApi } from '@haulyard/core/billing/api';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useState } from 'react';
import { useApi, useMe, usePages } from '../api';
import { PayInvoices } from '../payments/Pay';
import { PaySeveral } from '../payments/PaySeveral';
import { SavedMethodSection } from '../payments/SavedMethodSection';
import { Button, Card, Empty, optionsOf, QueryView, Row, Stack, Tabs, useTheme } from '../ui';
import { Balance } from './Balance';
import { InvoiceTable } from './InvoiceTable';
import { Ledger } from './Ledger';
import { StatementDialog } from './StatementDialog';

const VIEWS = { all: 'All', unpaid: 'Unpaid', activity: 'Activity' };

/** The signed-in customer's balance, with Pay, their invoices and their statement. */
export function CustomerInvoices(): ReactNode {
  const { wide } = useTheme();
  const customerId = useMe().user.customerId!;
  const [view, setView] = useState<keyof typeof VIEWS>('all');
  const [askingStatement, setAskingStatement] = useState(false);
  const account = useApi(receivablesApi.account, { customerId }).data;
  const unpaid = useApi(invoicesApi.list, { status: 'unpaid', limit: 100 }).data;
  const payable = unpaid?.items.filter(({ processing }) => !processing) ?? [];
  const invoices = usePages(invoicesApi.list, { status: view === 'unpaid' ? view : undefined, limit: 25 });
  const empty = (
    <Empty
      icon={Receipt}
      title={view === 'unpaid' ? 'Nothing to pay' : 'No invoices yet'}
      message="Each invoice shows here once its work is done."
    />
  );
  return (
    <Stack gap={16}>
      {account && (
        <Card gap={16} style={wide && { flexDirection: 'row', justifyContent: 'space-between' }}>
          <Balance {...account} />
          {payable.length > 0 && (
            <Stack gap={0} style={wide && { width: 260 }}>
              <PayInvoices invoices={payable} />
              {payable.length > 1 && <PaySeveral invoices={payable} />}
            </Stack>
          )}
        </Card>
      )}
      <SavedMethodSection customerId={customerId} />
      <Row wrap justify="space-between">
        <Tabs label="Show" options={optionsOf(VIEWS)} value={view} onChange={setView} />
        <Button title="Statement" onPress={() => setAskingStatement(true)} />
      </Row>
      {view === 'activity' ? (
        <Ledger customerId={customerId} />
      ) : (
        <QueryView query={invoices}>
          {(rows) => <InvoiceTable rows={rows} more={invoices} empty={empty} />}
        </QueryView>
      )}
      {askingStatement && (
        <StatementDialog customerId={customerId} onClose={() => setAskingStatement(false)} />
      )}
    </Stack>
  );
}
