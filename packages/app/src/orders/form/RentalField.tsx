import { count } from '@haulyard/core/company/format';
import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import { type Rental, rentalsApi } from '@haulyard/core/rentals/api';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useApi, useFormat } from '../../api';
import { SelectField } from '../../forms';
import { Banner } from '../../ui';
import type { OrderForm } from './order-form';

/** Which of the containers on the site a service is for. The oldest fills in whatever is still blank. */
export function RentalField({ form, joinsId }: { form: OrderForm; joinsId?: string | null }): ReactNode {
  const format = useFormat();
  const { siteId, serviceType, size, rentalId } = form.values;
  const rentals = useApi(rentalsApi.list, siteId ? { siteId } : null, { persist: false }).data?.items ?? [];
  function choose(rental: Rental): void {
    form.set('rentalId', rental.id);
    form.set('size', rental.size);
    form.set('material', rental.material);
  }

  const oldestId = serviceType === 'delivery' ? undefined : rentals[0]?.id;
  const fillBlanks = useEffectEvent(() => {
    if (!serviceType) form.set('serviceType', 'swap');
    if (!size) choose(rentals[0]!);
  });
  useEffect(() => void (oldestId && fillBlanks()), [oldestId]);
  if (!oldestId) return null;

  const chosen = rentals.find(({ id }) => id === (rentalId ?? joinsId));
  return (
    <>
      <SelectField
        label="Container on site"
        placeholder="None of this size on record"
        options={rentals.map(({ id, size: yards, containerCode, material, daysOut }) => ({
          value: id,
          label: [`${yards} yd`, containerCode, material, `out ${count(daysOut ?? 0, 'day')}`]
            .filter(Boolean)
            .join(' · '),
        }))}
        {...form.field('rentalId')}
        value={chosen?.id}
        onChange={(id) => choose(rentals.find((rental) => rental.id === id)!)}
      />
      {chosen?.openOrders.slice(0, 1).map((open) => (
        <Banner key={open.id} tone="blue">
          {SERVICE_NAMES[open.serviceType]} already booked for {format.date(open.requestedDate)}, as order{' '}
          {open.number}.
        </Banner>
      ))}
    </>
  );
}
