import { addDays } from '@haulyard/core/calendar/dates';
import { count } from '@haulyard/core/company/format';
import { siteName } from '@haulyard/core/customers/site';
import { ordersApi } from '@haulyard/core/orders/api';
import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import type { Rental } from '@haulyard/core/rentals/api';
import { type ReactNode, useState } from 'react';
import { useFormat, useToday } from '../api';
import { FormDialog, useApiForm } from '../forms';
import { StatusBadge } from '../orders/StatusBadge';
import { dotted } from '../records/lists';
import { RentalBadge } from '../rentals/RentalBadge';
import { Banner, Button, Link, ProgressBar, Row, Stack, Text, useTheme } from '../ui';
import { SERVICE_HINTS, WhenFields, YourPrice } from './OrderFields';
import { useOwnCustomer } from './own-account';

const ACTIONS = { swap: 'Swap', dumpAndReturn: 'Empty', pickup: 'Pick up' };
type Service = keyof typeof ACTIONS;

export function ContainerCard({ rental }: { rental: Rental }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { wide } = useTheme();
  const onHold = useOwnCustomer()?.creditHold;
  const [asking, setAsking] = useState<Service>();
  const { size, site, includedDays, dailyRent, openOrders } = rental;
  const daysOut = rental.daysOut ?? 0;
  const stay = [
    daysOut === 0 ? 'Delivered today' : `Out ${count(daysOut, 'day')}`,
    includedDays > 0 && `${includedDays} included`,
    dailyRent > 0 && `${includedDays > 0 ? 'then ' : ''}${format.money(dailyRent)} a day`,
  ];
  return (
    <Stack padding={16} role="group" aria-label={`${size} yd at ${siteName(site)}`}>
      <Stack gap={2}>
        <Row>
          <Row grow>
            <Text variant="heading" lines={1}>
              {size} yd · {rental.material}
            </Text>
            <Text mono muted style={{ flexShrink: 0 }}>
              {rental.containerCode}
            </Text>
          </Row>
          <RentalBadge rental={rental} />
        </Row>
        <Text muted>{siteName(site)}</Text>
      </Stack>
      <Stack gap={6}>
        {includedDays > 0 && (
          <ProgressBar
            label="Included days used"
            value={daysOut / includedDays}
            tone={rental.overdue ? 'red' : undefined}
          />
        )}
        <Text variant="caption" muted>
          {dotted(...stay)}
        </Text>
      </Stack>
      {openOrders.slice(0, 2).map(({ id, serviceType, requestedDate, status }) => (
        <Row key={id} justify="space-between">
          <Link to={`/orders/${id}`}>
            {SERVICE_NAMES[serviceType]} · {format.day(requestedDate, today)}
          </Link>
          <StatusBadge status={status} />
        </Row>
      ))}
      {!onHold && !openOrders.some(({ serviceType }) => serviceType === 'pickup') && (
        <Row>
          {(Object.keys(ACTIONS) as Service[]).map((service) => (
            <Button
              key={service}
              title={ACTIONS[service]}
              onPress={() => setAsking(service)}
              style={!wide && { flex: 1 }}
            />
          ))}
        </Row>
      )}
      {asking && <ServiceDialog rental={rental} serviceType={asking} onClose={() => setAsking(undefined)} />}
    </Stack>
  );
}

/** Filled in for tomorrow, so that its button is the second tap. */
function ServiceDialog({
  rental,
  serviceType,
  onClose,
}: {
  rental: Rental;
  serviceType: Service;
  onClose: () => void;
}): ReactNode {
  const { id: rentalId, siteId, size, material, poNumber } = rental;
  const requestedDate = addDays(useToday(), 1);
  const service = SERVICE_NAMES[serviceType];
  const form = useApiForm(ordersApi.create, {
    values: {
      rentalId,
      siteId,
      serviceType,
      size,
      material,
      requestedDate,
      window: 'any',
      poNumber,
      notes: '',
    },
    done: `${service} requested`,
    onDone: onClose,
  });
  const sameDay = rental.openOrders.find((order) => order.requestedDate === form.values.requestedDate);
  return (
    <FormDialog
      title={`${ACTIONS[serviceType]} the ${size} yd`}
      form={form}
      submit="Send request"
      onClose={onClose}
    >
      <Text muted>
        {siteName(rental.site)}. {SERVICE_HINTS[serviceType]}.
      </Text>
      <YourPrice values={form.values} />
      {sameDay && !form.submitting && (
        <Banner tone="amber">Order {sameDay.number} is already booked for this container on that day.</Banner>
      )}
      <WhenFields form={form} />
    </FormDialog>
  );
}
