import type { InputOf } from '@haulyard/core/contract/endpoint';
import { customersApi } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import type { ordersApi } from '@haulyard/core/orders/api';
import { SERVICE_NAMES, type ServiceType } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import type { Quote } from '@haulyard/core/prices/prices';
import { allowanceText } from '@haulyard/core/prices/terms';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe, useToday } from '../api';
import { SiteDialog } from '../customers/SiteDialog';
import { ChoiceField, DateField, type Draft, type FormState, SelectField, TextField } from '../forms';
import { useQuote } from '../orders/form/QuoteFooter';
import { sizeOptions } from '../records/fields';
import { Banner, Card, Columns, optionsOf, Row, Text } from '../ui';
import { useCustomerId, useOwnCustomer } from './own-account';

export type OrderDraft = Draft<InputOf<typeof ordersApi.create>>;
type OrderForm = { form: FormState<OrderDraft> };

export const SERVICE_HINTS: Record<ServiceType, string> = {
  delivery: 'We bring an empty container',
  swap: 'We take the full one and leave an empty one',
  dumpAndReturn: 'We empty it and bring the same one back',
  pickup: 'We take it away for good',
};

export function JobFields({ form }: OrderForm): ReactNode {
  const { sizes, materials } = useMe().company;
  const customerId = useCustomerId();
  const sites = useApi(customersApi.sites, { customerId });
  const [newAddress, setNewAddress] = useState<string>();
  const { serviceType } = form.values;
  return (
    <>
      <SelectField
        label="Site"
        options={(sites.data ?? [])
          .filter(({ archived }) => !archived)
          .map((site) => ({
            value: site.id,
            label: siteName(site),
            detail: site.label ? site.address : undefined,
          }))}
        loading={sites.isPending}
        createLabel="New site"
        onCreate={setNewAddress}
        {...form.field('siteId')}
      />
      <SelectField
        label="Service"
        options={optionsOf(SERVICE_NAMES).map((option) => ({
          ...option,
          detail: SERVICE_HINTS[option.value],
        }))}
        hint={serviceType ? SERVICE_HINTS[serviceType] : undefined}
        {...form.field('serviceType')}
      />
      <Columns min={140}>
        <SelectField label="Size" options={sizeOptions(sizes)} {...form.field('size')} />
        <SelectField label="Material" options={optionsOf(materials)} {...form.field('material')} />
      </Columns>
      <OtherSizeThere values={form.values} />
      {newAddress !== undefined && (
        <SiteDialog
          customerId={customerId}
          address={newAddress}
          onSaved={({ id }) => form.set('siteId', id)}
          onClose={() => setNewAddress(undefined)}
        />
      )}
    </>
  );
}

/** Such an order is still taken, since the records may be what is wrong. */
function OtherSizeThere({ values: { siteId, serviceType, size } }: { values: OrderDraft }): ReactNode {
  const rentals = useApi(rentalsApi.list, siteId && serviceType !== 'delivery' ? { siteId } : null).data;
  const sizes = [...new Set(rentals?.items.map((rental) => rental.size))];
  if (!size || sizes.length === 0 || sizes.includes(size)) return null;
  return (
    <Banner tone="amber">
      Check the size: we show a {sizes.join(' yd and a ')} yd at this site, and no {size} yd.
    </Banner>
  );
}

export function WhenFields({ form }: OrderForm): ReactNode {
  return (
    <>
      <DateField label="Date" min={useToday()} {...form.field('requestedDate')} />
      <ChoiceField label="Time of day" options={optionsOf(WINDOW_NAMES)} {...form.field('window')} />
      <TextField
        label="PO number"
        kind="code"
        optional={!useOwnCustomer()?.requiresPo}
        {...form.field('poNumber')}
      />
      <TextField label="Notes" optional multiline {...form.field('notes')} />
    </>
  );
}

/** What the order as typed would be booked on. */
export function YourPrice({ values }: { values: OrderDraft }): ReactNode {
  const quoted = useQuote(values);
  return quoted && values.serviceType && <PriceCard quote={quoted.quote} serviceType={values.serviceType} />;
}

export function PriceCard({
  quote,
  serviceType,
}: {
  quote: Quote | null;
  serviceType: ServiceType;
}): ReactNode {
  const format = useFormat();
  const terms = quote
    ? [allowanceText({ ...quote, serviceType }, format), 'Before tax and any surcharge or discount']
    : [];
  return (
    <Card gap={2} padding={12} role="group" aria-label="Your price">
      <Row justify="space-between">
        <Text weight="medium">Your price</Text>
        {quote ? (
          <Text variant="heading">{format.money(quote.price)}</Text>
        ) : (
          <Text muted>The office will price it</Text>
        )}
      </Row>
      {terms.map((line) => (
        <Text key={line} variant="caption" muted>
          {line}
        </Text>
      ))}
    </Card>
  );
}
