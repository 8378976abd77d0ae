import { CalendarDate } from '@haulyard/core/contract/fields';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { ServiceType } from '@haulyard/core/orders/service';
import { rentalsApi } from '@haulyard/core/rentals/api';
import type { ReactNode } from 'react';
import { useApi, useMe, useToday } from '../api';
import { Form, useApiForm } from '../forms';
import { go, useParams } from '../navigation';
import { BestTruck } from '../planner/BestTruck';
import { Loading, Page, toast } from '../ui';
import { CustomerFields } from './form/CustomerFields';
import { JobFields } from './form/JobFields';
import { NoteFields } from './form/NoteFields';
import type { OrderDraft } from './form/order-form';
import { QuoteFooter, useQuote } from './form/QuoteFooter';
import { RentalField } from './form/RentalField';
import { SiteField } from './form/SiteField';

/** The URL can fill the form in: field by field, from a rental, or from an order to repeat. */
export function NewOrderScreen(): ReactNode {
  const { sizes, materials } = useMe().company;
  const today = useToday();
  const { rentalId, repeat, ...given } = useParams();
  const rental = useApi(rentalsApi.get, rentalId ? { id: rentalId } : null);
  const earlier = useApi(ordersApi.get, repeat ? { id: repeat } : null);
  if (rental.isLoading || earlier.isLoading) return <Loading />;

  const model = earlier.data ?? rental.data;
  return (
    <NewOrderForm
      start={{
        rentalId,
        customerId: given.customerId ?? model?.customerId,
        siteId: given.siteId ?? model?.siteId,
        serviceType: ServiceType.safeParse(given.serviceType).data ?? earlier.data?.serviceType,
        size: Number(given.size) || (model?.size ?? (sizes.length === 1 ? sizes[0] : undefined)),
        material: given.material ?? model?.material ?? materials[0],
        requestedDate: CalendarDate.safeParse(given.date).data ?? today,
        window: earlier.data?.window ?? 'any',
        poNumber: model?.poNumber ?? '',
        notes: earlier.data?.notes ?? '',
      }}
    />
  );
}

function NewOrderForm({ start }: { start: OrderDraft }): ReactNode {
  const form = useApiForm(ordersApi.take, {
    values: start,
    onDone: ({ id, number }) => {
      toast(`Order ${number} created`);
      go(`/orders/${id}`, { replace: true });
    },
  });
  const { customerId, siteId } = form.values;
  const customer = useApi(customersApi.get, customerId ? { id: customerId } : null).data;
  const allSites = useApi(customersApi.sites, customerId ? { customerId } : null).data ?? [];
  const sites = allSites.filter(({ archived }) => !archived);
  const site = sites.find(({ id }) => id === siteId);
  const quoted = useQuote(form.values);
  return (
    <Page title="New order" footer={<QuoteFooter form={form} quote={quoted?.quote} submit="Create order" />}>
      <Form form={form}>
        <CustomerFields form={form} customer={customer} />
        <SiteField form={form} sites={sites} />
        <JobFields form={form}>
          <RentalField form={form} joinsId={quoted?.rentalId} />
        </JobFields>
        <BestTruck job={{ ...(site ?? form.values.newSite), ...form.values }} />
        <NoteFields form={form} site={site} requiresPo={customer?.requiresPo} />
      </Form>
    </Page>
  );
}
