import { ACCOUNTING_SCREEN, accountingApi } from '@haulyard/core/accounting/api';
import { count } from '@haulyard/core/company/format';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useAction, useApi, useMe } from '../api';
import { Banner, Button, useTheme } from '../ui';

export function SyncNow({ titled }: { titled?: boolean }): ReactNode {
  const { wide } = useTheme();
  const connection = useApi(accountingApi.status, {}, { persist: false }).data?.connection;
  const sync = useAction(accountingApi.syncNow, { done: 'Syncing with QuickBooks' });
  if (connection?.status !== 'connected' || !connection.settings) return null;
  return (
    <Button
      icon={RefreshCw}
      title={wide || titled ? 'Sync now' : undefined}
      aria-label="Sync now"
      loading={sync.pending}
      onPress={() => void sync.run({})}
    />
  );
}

/** Shown to an admin until accounting is set up. */
export function ConnectAccounting({
  title = 'Connect accounting to sync invoices',
}: {
  title?: string;
}): ReactNode {
  const isAdmin = useMe().user.role === 'admin';
  const { data } = useApi(accountingApi.status, {}, { persist: false });
  return isAdmin && data && !data.connection?.settings && <Button title={title} to={ACCOUNTING_SCREEN} />;
}

/** Shown while the sync is held up. */
export function SyncTrouble(): ReactNode {
  const { data } = useApi(accountingApi.status, {}, { persist: false });
  if (!data?.connection) return null;
  const { errors, pending, connection } = data;
  const trouble =
    connection.status === 'expired'
      ? 'QuickBooks needs to be reconnected.'
      : errors > 0
        ? `${count(errors, 'record is', 'records are')} not in sync with QuickBooks.`
        : connection.retryAt &&
          pending > 0 &&
          `QuickBooks is busy or down. ${count(pending, 'record waits', 'records wait')} for it.`;
  return trouble ? (
    <Banner flush tone="amber" action={<Button size="small" title="See why" to="/billing/sync" />}>
      {trouble}
    </Banner>
  ) : null;
}
