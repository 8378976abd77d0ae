import { addDays } from '@haulyard/core/calendar/dates';
import { customersApi } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import { ordersApi } from '@haulyard/core/orders/api';
import { jobName, SERVICE_NAMES, type ServiceType } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import { allowanceText } from '@haulyard/core/prices/terms';
import type { Rental } from '@haulyard/core/rentals/api';
import type { ReactNode } from 'react';
import { useApi, useFormat, useToday } from '../api';
import { ChoiceField, DayField, FormDialog, TextField, useApiForm } from '../forms';
import { dotted } from '../records/lists';
import { Banner, Button, type ButtonProps, Columns, Details, optionsOf, toast } from '../ui';

export interface Booking {
  rental: Rental;
  serviceType: ServiceType;
}

interface BookButtonsProps extends Pick<ButtonProps, 'size' | 'style'> {
  rental: Rental;
  services: ServiceType[];
  onBook: (booking: Booking) => void;
}

export function BookButtons({ rental, services, onBook, ...button }: BookButtonsProps): ReactNode {
  const leaving = rental.openOrders.some((order) => order.serviceType === 'pickup');
  return services.map((serviceType) => (
    <Button
      key={serviceType}
      {...button}
      title={SERVICE_NAMES[serviceType]}
      disabled={leaving && serviceType === 'pickup'}
      onPress={() => onBook({ rental, serviceType })}
    />
  ));
}

/** Books a service on a container that is out. All but the day is known from its rental. */
export function BookDialog({ rental, serviceType, onClose }: Booking & { onClose: () => void }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { siteId, size, material, poNumber, customerName } = rental;
  const job = { siteId, rentalId: rental.id, serviceType, size, material };
  const quote = useApi(ordersApi.quote, job).data?.quote;
  const onHold = useApi(customersApi.get, { id: rental.customerId }).data?.creditHold;
  const form = useApiForm(ordersApi.create, {
    values: { ...job, poNumber, requestedDate: addDays(today, 1), window: 'any', notes: '' },
    onDone({ number }) {
      toast(`Order ${number} is booked`);
      onClose();
    },
  });
  const [booked] = rental.openOrders;
  const price = quote && dotted(format.money(quote.price), allowanceText({ ...job, ...quote }, format));
  return (
    <FormDialog
      title={jobName(job)}
      form={form}
      submit={`Book ${SERVICE_NAMES[serviceType].toLowerCase()}`}
      onClose={onClose}
    >
      {onHold && <Banner tone="amber">{customerName} is on credit hold.</Banner>}
      {booked && (
        <Banner tone="amber">
          Already booked: {SERVICE_NAMES[booked.serviceType].toLowerCase()} on{' '}
          {format.date(booked.requestedDate)}, order {booked.number}.
        </Banner>
      )}
      <Details
        items={{
          Customer: customerName,
          Site: siteName(rental.site),
          Material: material,
          Price: quote === null ? 'None on the list' : (price ?? '…'),
        }}
      />
      <Columns>
        <DayField label="Date" min={today} {...form.field('requestedDate')} />
        <TextField label="PO number" optional kind="code" {...form.field('poNumber')} />
      </Columns>
      <ChoiceField label="Window" options={optionsOf(WINDOW_NAMES)} {...form.field('window')} />
      <TextField label="Notes" optional {...form.field('notes')} />
    </FormDialog>
  );
}
