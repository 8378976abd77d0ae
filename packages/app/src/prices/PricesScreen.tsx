import { pricesApi } from '@haulyard/core/prices/api';
import { unpricedJobs } from '@haulyard/core/prices/prices';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useApi, useMe } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { AddButton, useFlag } from '../records/lists';
import { Banner, Button, Empty, Page, QueryView } from '../ui';
import { FirstPricesDialog } from './FirstPricesDialog';
import { PriceDialog } from './PriceDialog';
import { PriceTable } from './PriceTable';

export function PricesScreen(): ReactNode {
  const { user, company } = useMe();
  const prices = useApi(pricesApi.list, {});
  const [adding, setAdding] = useFlag('add');
  const [starting, setStarting] = useState(false);
  const unpriced = prices.data?.length ? unpricedJobs(prices.data, company.sizes) : [];
  const empty = (
    <Empty
      icon={Tag}
      title="No prices yet"
      message="Each order bills the price of its own service and size. Without one, its invoice waits as a draft."
      action={
        user.role === 'admin' && <Button title="Set up sizes and prices" onPress={() => setStarting(true)} />
      }
    />
  );
  return (
    <Page
      fill
      title="Prices"
      actions={
        <>
          <ExportButton list="prices" />
          <Button title="Extra items" to="/prices/extra-items" />
          {company.sizes.length > 0 && <AddButton kind="main" title="Add price" />}
        </>
      }
    >
      {unpriced.length > 0 && (
        <Banner flush tone="amber">
          No price yet for: {unpriced.join(', ')}. Invoices for these will wait as drafts.
        </Banner>
      )}
      <QueryView query={prices}>
        {(rows) => <PriceTable fill label="Prices" rows={rows} empty={empty} />}
      </QueryView>
      {adding && <PriceDialog onClose={() => setAdding(false)} />}
      {starting && <FirstPricesDialog onClose={() => setStarting(false)} />}
    </Page>
  );
}
