import { addDays } from '@haulyard/core/calendar/dates';
import { count } from '@haulyard/core/company/format';
import { type Order, ordersApi } from '@haulyard/core/orders/api';
import { ENDED, ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import type { ReactNode } from 'react';
import { useFormat, useToday } from '../api';
import { Checkbox, ChoiceField, DayField, FormDialog, useApiForm } from '../forms';
import { optionsOf, toast } from '../ui';

interface RescheduleDialogProps {
  orders: readonly Pick<Order, 'id' | 'number' | 'status' | 'serviceType' | 'requestedDate' | 'window'>[];
  onClose: () => void;
}

/** Also rebooks failed and cancelled orders. */
export function RescheduleDialog({ orders, onClose }: RescheduleDialogProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [first] = orders;
  const only = orders.length === 1 ? first : undefined;
  const rebooks = orders.every(({ status }) => ENDED.includes(status));
  const verb = rebooks ? 'Rebook' : 'Reschedule';
  const next = first && addDays(first.requestedDate, first.status === 'cancelled' ? 0 : 1);
  const form = useApiForm(ordersApi.schedule, {
    guard: false,
    values: { requestedDate: next && next > today ? next : today, window: only?.window },
    prepare: (values) => ({ ...values, orderIds: orders.map(({ id }) => id) }),
    onDone: (_, { requestedDate }) => {
      toast(`Scheduled for ${format.date(requestedDate)}`);
      onClose();
    },
  });
  const assigned = orders.some(({ status }) => ON_A_TRUCK.includes(status));
  return (
    <FormDialog
      title={`${verb} ${only ? `order ${only.number}` : count(orders.length, 'order')}`}
      width={420}
      submit={verb}
      {...{ form, onClose }}
    >
      <DayField
        label="New date"
        min={today}
        hint={assigned ? 'A new date takes an order off its truck.' : undefined}
        {...form.field('requestedDate')}
      />
      {only && <ChoiceField label="Window" options={optionsOf(WINDOW_NAMES)} {...form.field('window')} />}
      {orders.some(({ serviceType }) => serviceType === 'pickup') && (
        <AskedByCustomer {...form.field('askedByCustomer')} />
      )}
    </FormDialog>
  );
}

export function AskedByCustomer(field: {
  value?: boolean | null;
  onChange: (value: boolean) => void;
}): ReactNode {
  return (
    <Checkbox
      label="The customer asked for this date"
      hint="If not, rent can still end on the date they first asked for."
      value={field.value}
      onChange={field.onChange}
    />
  );
}
