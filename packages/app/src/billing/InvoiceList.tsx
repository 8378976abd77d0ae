import { invoicesApi, type InvoiceView } from '@haulyard/core/billing/api';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { ConnectAccounting } from '../accounting/SyncNow';
import { usePages } from '../api';
import { Empty, QueryView } from '../ui';
import { InvoiceTable } from './InvoiceTable';
import { useListFilters } from './useListFilters';

export function InvoiceList(): ReactNode {
  const { filter, isFiltered, controls } = useListFilters<InvoiceView>('invoices', {
    draft: 'Drafts',
    unpaid: 'Unpaid',
    overdue: 'Overdue',
    paid: 'Paid',
    credits: 'Credits',
    void: 'Void',
  });
  const invoices = usePages(invoicesApi.list, filter);
  const empty = isFiltered ? (
    <Empty icon={Receipt} title="No invoices match" message="Choose another status or customer." />
  ) : (
    <Empty
      icon={Receipt}
      title="No invoices yet"
      message="Complete an order, and its invoice is made from your price list."
      action={<ConnectAccounting />}
    />
  );
  return (
    <>
      {(isFiltered || invoices.data?.length !== 0) && controls}
      <QueryView query={invoices}>
        {(rows) => <InvoiceTable fill named rows={rows} more={invoices} empty={empty} />}
      </QueryView>
    </>
  );
}
