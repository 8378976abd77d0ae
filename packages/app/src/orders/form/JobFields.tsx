import { count } from '@haulyard/core/company/format';
import { containersApi } from '@haulyard/core/containers/api';
import { CalendarDate } from '@haulyard/core/contract/fields';
import { SERVICE_NAMES, SERVICE_STEPS } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import type { ReactNode } from 'react';
import { useApi, useFormat, useMe, useToday } from '../../api';
import { ChoiceField, DayField, SelectField } from '../../forms';
import { sizeOptions } from '../../records/fields';
import { Banner, Button, Columns, optionsOf } from '../../ui';
import type { OrderForm } from './order-form';

/** What is to be done, and when. `children` go under the service. */
export function JobFields({ form, children }: { form: OrderForm; children?: ReactNode }): ReactNode {
  const { company, user } = useMe();
  const format = useFormat();
  const today = useToday();
  const { serviceType, size, requestedDate } = form.values;
  const date = CalendarDate.safeParse(requestedDate).data;
  const needsEmpty = !serviceType || SERVICE_STEPS[serviceType].drops;
  const stock = useApi(containersApi.availability, date && needsEmpty ? { date } : null, { persist: false });
  const free = stock.data?.find((row) => row.size === size)?.free;
  const sizeField = {
    label: 'Container size',
    options: sizeOptions(company.sizes),
    hint:
      free != null && free > 0
        ? `${count(free, 'container')} of this size free on ${format.date(date!)}`
        : undefined,
    ...form.field('size'),
    onChange: (value: number) => {
      form.set('size', value);
      if (value !== size) form.set('rentalId', null);
    },
  };
  return (
    <>
      <ChoiceField label="Service" options={optionsOf(SERVICE_NAMES)} {...form.field('serviceType')} />
      {children}
      {company.sizes.length > 6 ? <SelectField {...sizeField} /> : <ChoiceField {...sizeField} />}
      {company.sizes.length === 0 && (
        <Banner
          tone="amber"
          action={
            user.role === 'admin' && <Button size="small" title="Add sizes" to="/settings/containers" />
          }
        >
          The company has no container sizes yet. An admin adds them in Settings.
        </Banner>
      )}
      {free != null && free <= 0 && (
        <Banner tone="amber">
          No {size} yd container is free on {format.date(date!)}
          {free < 0 ? `, and ${-free} more than you have are promised.` : '.'}
        </Banner>
      )}
      <Columns>
        <SelectField
          label="Material"
          options={optionsOf(company.materials)}
          valueLabel={form.values.material ?? undefined}
          {...form.field('material')}
        />
        <DayField label="Requested date" min={today} {...form.field('requestedDate')} />
      </Columns>
      <ChoiceField label="Window" options={optionsOf(WINDOW_NAMES)} {...form.field('window')} />
    </>
  );
}
