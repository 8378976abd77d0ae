import { invoicesApi } from '@haulyard/core/billing/api';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { type ReactNode, useState } from 'react';
import { useApi, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { MailAbout } from '../mail/MailAbout';
import { RecordPaymentDialog } from '../payments/RecordPaymentDialog';
import { SavedMethodSection } from '../payments/SavedMethodSection';
import { Button, Menu, QueryView, Row, Section, Stack } from '../ui';
import { Balance } from './Balance';
import { DraftDialog } from './DraftDialog';
import { InvoiceTable } from './InvoiceTable';
import { Ledger } from './Ledger';
import { useReminder } from './mailing';
import { Preferences } from './Preferences';
import { StatementDialog } from './StatementDialog';

const DIALOGS = { payment: RecordPaymentDialog, statement: StatementDialog, invoice: DraftDialog };

/** A customer's account, as the office sees it. */
export function CustomerBilling({ customerId }: { customerId: string }): ReactNode {
  const account = useApi(receivablesApi.account, { customerId });
  const drafts = usePages(
    invoicesApi.list,
    { customerId, status: 'draft', limit: 10 },
    { keepPrevious: false },
  );
  const reminder = useReminder();
  const [dialog, open] = useState<keyof typeof DIALOGS>();
  const OpenDialog = dialog && DIALOGS[dialog];
  return (
    <QueryView query={account}>
      {({ balance, ageing, preferences }) => (
        <Stack gap={24}>
          <Row wrap gap={16} justify="space-between">
            <Balance balance={balance} ageing={ageing} />
            <Row>
              <Button title="Record payment" onPress={() => open('payment')} />
              <Button title="Statement" onPress={() => open('statement')} />
              <Menu
                label="More billing actions"
                items={[
                  { label: 'New invoice', onPress: () => open('invoice') },
                  { label: 'Unpaid invoices', to: `/billing?status=unpaid&customerId=${customerId}` },
                  reminder(customerId, ageing),
                ]}
              />
            </Row>
          </Row>
          {drafts.data?.length ? (
            <Section title="Not yet issued">
              <InvoiceTable rows={drafts.data} more={drafts} />
            </Section>
          ) : null}
          <Section title="Ledger" actions={<ExportButton list="ledger" filter={{ customerId }} />}>
            <Ledger customerId={customerId} />
          </Section>
          <Preferences customerId={customerId} preferences={preferences} />
          <SavedMethodSection customerId={customerId} />
          <Section title="Statements and reminders">
            <MailAbout id={customerId} empty="None has been mailed." />
          </Section>
          {OpenDialog && <OpenDialog customerId={customerId} onClose={() => open(undefined)} />}
        </Stack>
      )}
    </QueryView>
  );
}
