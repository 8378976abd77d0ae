import { addDays } from '@haulyard/core/calendar/dates';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import type { ReactNode } from 'react';
import { useApi, useMe, useToday } from '../api';
import { Form, SubmitButton, useApiForm } from '../forms';
import { go } from '../navigation';
import { Page } from '../ui';
import { JobFields, WhenFields, YourPrice } from './OrderFields';
import { CreditHold, useCustomerId } from './own-account';

export function RequestScreen(): ReactNode {
  const { sizes, materials } = useMe().company;
  const sites = useApi(customersApi.sites, { customerId: useCustomerId() }).data?.filter(
    ({ archived }) => !archived,
  );
  const form = useApiForm(ordersApi.create, {
    values: {
      siteId: sites?.length === 1 ? sites[0]!.id : null,
      serviceType: 'delivery',
      size: sizes.length === 1 ? sizes[0] : null,
      material: materials[0],
      requestedDate: addDays(useToday(), 1),
      window: 'any',
      poNumber: '',
      notes: '',
    },
    done: 'Order requested',
    onDone: ({ id }) => go(`/orders/${id}`, { replace: true }),
  });
  return (
    <Page title="New order" footer={<SubmitButton form={form} title="Send request" />}>
      <CreditHold />
      <Form form={form}>
        <JobFields form={form} />
        <YourPrice values={form.values} />
        <WhenFields form={form} />
      </Form>
    </Page>
  );
}
