import { NewOrder, type Order, ordersApi } from '@haulyard/core/orders/api';
import { type ReactNode, useState } from 'react';
import { call } from '../api';
import { FormDialog, useForm } from '../forms';
import { toast } from '../ui';
import { JobFields, type OrderDraft, PriceCard, WhenFields, YourPrice } from './OrderFields';

export function ChangeDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { siteId, serviceType, size, material, requestedDate, window, poNumber, notes } = order;
  const job = { siteId, serviceType, size, material };
  const [before] = useState<OrderDraft>({ ...job, requestedDate, window, poNumber, notes });
  const changes = (values: OrderDraft): [string, unknown][] =>
    Object.entries(values).filter(([field, value]) => value !== before[field as keyof OrderDraft]);

  const form = useForm(NewOrder, {
    values: before,
    // Only what was changed is sent, so that it undoes nothing that dispatch has done meanwhile.
    async onSubmit(values) {
      await call(ordersApi.update, { ...Object.fromEntries(changes(values)), id: order.id });
      toast('Order changed');
      onClose();
    },
  });
  const newJob = changes(form.values).some(([field]) => field in job);
  return (
    <FormDialog title={`Change order ${order.number}`} form={form} submit="Save" onClose={onClose}>
      <WhenFields form={form} />
      <JobFields form={form} />
      {newJob ? (
        <YourPrice values={form.values} />
      ) : (
        <PriceCard quote={order.quote} serviceType={serviceType} />
      )}
    </FormDialog>
  );
}
