import { pricesApi, type SavedPrice } from '@haulyard/core/prices/api';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { AddButton, useFlag } from '../records/lists';
import { QueryView, Section, Text } from '../ui';
import { PriceDialog } from './PriceDialog';
import { PriceTable } from './PriceTable';

export function CustomerPrices({ customerId }: { customerId: string }): ReactNode {
  const own = useApi(pricesApi.list, { customerId });
  const standard = useApi(pricesApi.list, {});
  const [adding, setAdding] = useFlag('add');
  const applies = ({ serviceType, size, material }: SavedPrice): boolean =>
    !own.data?.some(
      (row) =>
        row.serviceType === serviceType && row.size === size && (row.material ?? material) === material,
    );
  return (
    <>
      <Section
        title="Their own prices"
        description="These come before your price list."
        actions={
          <>
            <ExportButton list="prices" filter={{ customerId }} />
            <AddButton title="Add price" />
          </>
        }
      >
        <QueryView query={own}>
          {(rows) => (
            <PriceTable
              label="Their own prices"
              customerId={customerId}
              rows={rows}
              empty={<Text muted>None. Pick a row below to give them their own.</Text>}
            />
          )}
        </QueryView>
      </Section>
      <Section title="From your price list">
        <QueryView query={standard}>
          {(rows) => (
            <PriceTable
              inherited
              label="From your price list"
              customerId={customerId}
              rows={rows.filter(applies)}
              empty={<Text muted>Nothing else applies.</Text>}
            />
          )}
        </QueryView>
      </Section>
      {adding && <PriceDialog customerId={customerId} onClose={() => setAdding(false)} />}
    </>
  );
}
