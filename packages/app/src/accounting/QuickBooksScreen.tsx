import {
  accountingApi,
  type AccountingStatus,
  type Connection,
  OUTCOMES,
} from '@haulyard/core/accounting/api';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useAction, useApi } from '../api';
import { CopyField } from '../files';
import { useParams, useSetParams } from '../navigation';
import { Banner, Button, Empty, optionsOf, Page, QueryView, Section, Tabs, toast } from '../ui';
import { ConnectButton } from './ConnectButton';
import { CustomerMatches } from './CustomerMatches';
import { SetUpForm } from './SetUpForm';
import { StandInBanner, SyncOverview } from './SyncOverview';

const TABS = [
  { value: undefined, label: 'Sync' },
  { value: 'customers', label: 'Customers' },
  { value: 'set-up', label: 'Set-up' },
];

export function QuickBooksScreen(): ReactNode {
  const query = useApi(accountingApi.status, {}, { persist: false });
  const { tab, outcome } = useParams();
  const setParams = useSetParams();
  const connection = query.data?.connection;
  const isLive = connection?.status === 'connected';
  const mishap =
    !isLive && outcome !== 'connected' && optionsOf(OUTCOMES).find(({ value }) => value === outcome)?.label;

  function content(status: AccountingStatus): ReactNode {
    if (!connection) return <NotConnected {...status} />;
    if (!isLive) return <SyncOverview {...status} connection={connection} />;
    const { settings } = connection;
    if (settings && !tab) return <SyncOverview {...status} connection={connection} />;
    return (
      <>
        {(!settings || tab === 'customers') && <CustomerMatches />}
        {(!settings || tab !== 'customers') && <SetUpForm settings={settings} />}
      </>
    );
  }

  return (
    <Page
      narrow
      title="QuickBooks"
      subtitle={connection?.name}
      actions={connection && <Leave status={connection.status} />}
      toolbar={
        isLive &&
        connection.settings && (
          <Tabs label="QuickBooks" options={TABS} value={tab} onChange={(next) => setParams({ tab: next })} />
        )
      }
    >
      {mishap ? <Banner tone="red">{mishap}</Banner> : null}
      <StandInBanner url={query.data?.standInUrl} />
      <QueryView query={query}>{content}</QueryView>
    </Page>
  );
}

function NotConnected({ available, redirectUri }: AccountingStatus): ReactNode {
  return (
    <>
      {!available && (
        <Section
          title="This server needs Intuit's keys first"
          description="Whoever runs it makes an app at developer.intuit.com, registers this address there, and sets QUICKBOOKS_CLIENT_ID and QUICKBOOKS_CLIENT_SECRET."
        >
          <CopyField label="Redirect URI" value={redirectUri} />
        </Section>
      )}
      <Empty
        icon={BookOpen}
        title="Connect accounting to sync invoices"
        message="Customers, invoices, credits and payments go to QuickBooks Online as work happens. Payments entered there come back."
        action={<ConnectButton kind="main" title="Connect to QuickBooks" disabled={!available} />}
      />
    </>
  );
}

function Leave({ status }: Pick<Connection, 'status'>): ReactNode {
  const disconnect = useAction(accountingApi.disconnect, {
    confirm: {
      title: 'Disconnect QuickBooks?',
      message:
        "Haulyard's access ends. What is already there stays, and new invoices wait until you reconnect.",
      action: 'Disconnect',
      danger: true,
    },
    onDone: ({ revoked }) =>
      toast(
        revoked
          ? 'QuickBooks disconnected'
          : "Disconnected here, but Intuit didn't confirm it. Check under Apps in QuickBooks.",
      ),
  });
  const forget = useAction(accountingApi.forget, {
    confirm: {
      title: 'Forget this QuickBooks company?',
      message:
        'Do this to stop syncing for good, or to connect other books. Your invoices and payments stay, here and there.',
      action: 'Forget',
      danger: true,
    },
  });
  const [title, action] = status === 'connected' ? ['Disconnect', disconnect] : ['Forget', forget];
  return <Button title={title} loading={action.pending} onPress={() => void action.run({})} />;
}
