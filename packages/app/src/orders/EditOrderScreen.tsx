import { customersApi } from '@haulyard/core/customers/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { type Order, ordersApi, PhoneOrder } from '@haulyard/core/orders/api';
import { ENDED } from '@haulyard/core/orders/lifecycle';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { takes } from '@haulyard/core/planner/facilities';
import { type ReactNode, useState } from 'react';
import { createSubmitter, useApi } from '../api';
import { LastChange } from '../audit/History';
import { SiteFields } from '../customers/CustomerField';
import { Form, SelectField, useForm } from '../forms';
import { goBack, useParams } from '../navigation';
import { Banner, Button, Page, QueryView, toast } from '../ui';
import { JobFields } from './form/JobFields';
import { NoteFields } from './form/NoteFields';
import { QuoteFooter, useQuote } from './form/QuoteFooter';
import { AskedByCustomer } from './RescheduleDialog';

const JOB = ['siteId', 'serviceType', 'size', 'material'] as const;
const EDITED = [...JOB, 'requestedDate', 'window', 'poNumber', 'notes', 'facilityId'] as const;

export function EditOrderScreen(): ReactNode {
  const order = useApi(ordersApi.get, { id: useParams<{ id: string }>().id });
  // A saved copy may be out of date, and the form would start from it.
  if (order.data && order.isFetchedAfterMount) return <EditOrder order={order.data} />;
  return (
    <Page title="Edit order">
      <QueryView query={{ ...order, data: undefined }}>{() => null}</QueryView>
    </Page>
  );
}

/** Sends only what was changed here, so that someone else's change to another field, or the driver's start, stands. */
function EditOrder({ order }: { order: Order }): ReactNode {
  const { id, customerId } = order;
  const [start] = useState(order);
  const [seen, setSeen] = useState(order);
  const [submit] = useState(createSubmitter);
  const [facilityId, setFacilityId] = useState(order.facilityId);
  const [askedByCustomer, setAskedByCustomer] = useState(false);
  const form = useForm(PhoneOrder, {
    values: start,
    onSubmit: async ({ price, access }): Promise<void> => {
      const edit = Object.fromEntries(changed.map((field) => [field, typed[field]]));
      const { version } = clashes ? seen : order;
      await submit(ordersApi.update, { ...edit, id, version, price, access, askedByCustomer });
      toast('Order saved');
      goBack();
    },
  });
  const typed = { ...form.values, facilityId };
  const changed = EDITED.filter((field) => typed[field] !== start[field]);
  const clashes =
    changed.some((field) => order[field] !== seen[field]) ||
    (typed.price != null && order.quote?.price !== seen.quote?.price);

  const newJob = JOB.some((field) => changed.includes(field));
  const quoted = useQuote(newJob ? { ...typed, rentalId: null } : null);
  const sites = useApi(customersApi.sites, { customerId }).data ?? [order.site];
  const facilities = useApi(facilitiesApi.list, {}).data ?? [];
  const requiresPo = useApi(customersApi.get, { id: customerId }).data?.requiresPo;
  const ended = ENDED.includes(order.status);
  const footer = (
    <>
      {clashes && (
        <Banner
          tone="amber"
          title="Someone else has just changed this order"
          action={<Button size="small" title="Keep mine" onPress={() => setSeen(order)} />}
        >
          <LastChange recordId={id} />
        </Banner>
      )}
      <QuoteFooter form={form} quote={newJob ? quoted?.quote : order.quote} submit="Save changes" />
    </>
  );
  return (
    <Page title={`Edit order ${order.number}`} subtitle={order.customerName} footer={footer}>
      <Form form={form}>
        {!ended && (
          <>
            <SiteFields customerId={customerId} {...form.field('siteId')} />
            <JobFields form={form} />
            {typed.serviceType === 'pickup' && changed.includes('requestedDate') && (
              <AskedByCustomer value={askedByCustomer} onChange={setAskedByCustomer} />
            )}
            {facilities.length > 0 && SERVICE_STEPS[typed.serviceType!].collects && (
              <SelectField<string | null>
                label="Tip at"
                options={[
                  { value: null, label: 'The nearest facility that takes it' },
                  ...facilities
                    .filter((one) => one.id === facilityId || (!one.archived && takes(one, typed.material!)))
                    .map((one) => ({ value: one.id, label: one.name })),
                ]}
                value={facilityId}
                onChange={setFacilityId}
              />
            )}
          </>
        )}
        <NoteFields {...{ form, requiresPo, ended }} site={sites.find((site) => site.id === typed.siteId)} />
      </Form>
    </Page>
  );
}
