import { accountingApi } from '@haulyard/core/accounting/api';
import type { Invoice } from '@haulyard/core/billing/invoice';
import type { ReactNode } from 'react';
import { useApi, useFormat } from '../api';
import { Card, Row, Spacer, Text } from '../ui';
import { ConnectButton } from './ConnectButton';
import { Fixes } from './Fixes';
import { SyncBadge } from './SyncBadge';

export function InvoiceSync({ invoice: { id, syncState, syncError } }: { invoice: Invoice }): ReactNode {
  const format = useFormat();
  const connection = useApi(accountingApi.status, syncState && {}, { persist: false }).data?.connection;
  const problem = useApi(accountingApi.problems, syncState === 'error' ? { recordId: id } : null).data?.[0];
  if (!syncState) return null;
  return (
    <Card gap={8} padding={12} role="group" aria-label="QuickBooks">
      <Row>
        <Text weight="medium">QuickBooks</Text>
        <Spacer />
        <SyncBadge state={syncState} />
      </Row>
      {syncState === 'pending' && connection?.retryAt ? (
        <Text
          muted
        >{`QuickBooks is busy or down. Haulyard tries again at ${format.time(connection.retryAt)}.`}</Text>
      ) : null}
      {syncError ? <Text>{syncError}</Text> : null}
      {problem &&
        connection &&
        (connection.status === 'connected' ? (
          <Fixes problem={problem} />
        ) : (
          <Row>
            <ConnectButton size="small" title="Reconnect" />
          </Row>
        ))}
    </Card>
  );
}
