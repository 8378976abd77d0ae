import { type Customer, customersApi } from '@haulyard/core/customers/api';
import Merge from 'lucide-react-native/icons/merge';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { History } from '../audit/History';
import { CustomerBilling } from '../billing/CustomerBilling';
import { SiteBillingDialog } from '../billing/SiteBillingDialog';
import { ThreadButton } from '../messages/ThreadButton';
import { threadPath } from '../messages/threads';
import { urlOf, useParams, useSetParams } from '../navigation';
import { CustomerPrices } from '../prices/CustomerPrices';
import { RecordActions, RecordPage } from '../records/RecordPage';
import { CustomerDiversion } from '../reports/CustomerDiversion';
import { Button, optionsOf, Page, Tabs, useTheme } from '../ui';
import { CustomerDialog } from './CustomerDialog';
import { CustomerOrders } from './CustomerOrders';
import { CustomerOverview } from './CustomerOverview';
import { MergeDialog } from './MergeDialog';
import { Sites } from './Sites';
import { standingBadge } from './standing';

const TABS = optionsOf({
  overview: 'Overview',
  orders: 'Orders',
  sites: 'Sites',
  billing: 'Billing',
  prices: 'Prices',
  diversion: 'Diversion',
  changes: 'Changes',
});

export function CustomerScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  return (
    <RecordPage noun="Customer" query={useApi(customersApi.get, { id })}>
      {(customer) => <CustomerPage customer={customer} />}
    </RecordPage>
  );
}

function CustomerPage({ customer }: { customer: Customer }): ReactNode {
  const { id, name, archived } = customer;
  const { wide } = useTheme();
  const params = useParams();
  const setParams = useSetParams();
  const [dialog, setDialog] = useState<'edit' | 'merge'>();
  const close = (): void => setDialog(undefined);
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'overview';
  const newOrder = !archived && (
    <Button kind="main" icon={Plus} title="New order" to={urlOf('/orders/new', { customerId: id })} />
  );
  const items = [
    !wide && { label: 'Messages', icon: MessageSquare, to: threadPath('customer', id) },
    { label: 'Merge a duplicate', icon: Merge, onPress: () => setDialog('merge') },
  ];
  return (
    <Page
      title={name}
      badge={wide && standingBadge(customer)}
      subtitle={!wide && standingBadge(customer)}
      actions={
        <>
          {wide && newOrder}
          {wide && <ThreadButton customerId={id} />}
          <RecordActions
            api={customersApi}
            record={customer}
            name={name}
            items={items}
            onEdit={() => setDialog('edit')}
          />
        </>
      }
      toolbar={
        <Tabs label="Customer" options={TABS} value={tab} onChange={(next) => setParams({ tab: next })} />
      }
      footer={!wide && newOrder}
    >
      {tab === 'overview' && <CustomerOverview customer={customer} />}
      {tab === 'orders' && <CustomerOrders customerId={id} />}
      {tab === 'sites' && <SitesWithBilling customerId={id} />}
      {tab === 'billing' && <CustomerBilling customerId={id} />}
      {tab === 'prices' && <CustomerPrices customerId={id} />}
      {tab === 'diversion' && <CustomerDiversion customerId={id} />}
      {tab === 'changes' && <History recordId={id} />}
      {dialog === 'edit' && <CustomerDialog customer={customer} onClose={close} />}
      {dialog === 'merge' && <MergeDialog customer={customer} onClose={close} />}
    </Page>
  );
}

function SitesWithBilling({ customerId }: { customerId: string }): ReactNode {
  const [siteId, setSiteId] = useState<string>();
  return (
    <>
      <Sites
        customerId={customerId}
        itemsFor={({ id }) => [{ label: 'Tax and billing', icon: Receipt, onPress: () => setSiteId(id) }]}
      />
      {siteId ? <SiteBillingDialog siteId={siteId} onClose={() => setSiteId(undefined)} /> : null}
    </>
  );
}
