import { accountingApi } from '@haulyard/core/accounting/api';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Empty, Page, QueryView } from '../ui';
import { StandInBanner, SyncOverview } from './SyncOverview';

/** The sync as the whole office may see it, beside Billing. */
export function SyncScreen(): ReactNode {
  const query = useApi(accountingApi.status, {}, { persist: false });
  return (
    <Page title="QuickBooks sync" subtitle={query.data?.connection?.name}>
      <StandInBanner url={query.data?.standInUrl} />
      <QueryView query={query}>
        {({ connection, ...status }) =>
          connection ? (
            <SyncOverview {...status} connection={connection} />
          ) : (
            <Empty
              title="Connect accounting to sync invoices"
              message="An admin can do that under Integrations."
            />
          )
        }
      </QueryView>
    </Page>
  );
}
