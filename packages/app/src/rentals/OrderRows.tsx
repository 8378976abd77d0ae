import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import type { RentalOrder } from '@haulyard/core/rentals/api';
import type { ReactNode } from 'react';
import { useFormat, useToday } from '../api';
import { StatusBadge } from '../orders/StatusBadge';
import { List, ListRow, Section, Text } from '../ui';

/** The orders of one rental or recurring service. */
export function OrderRows({ orders }: { orders: RentalOrder[] }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const rows = orders.map(({ id, number, serviceType, requestedDate, status }) => (
    <ListRow
      key={id}
      to={`/orders/${id}`}
      title={`${SERVICE_NAMES[serviceType]}, ${format.day(requestedDate, today)}`}
      subtitle={`Order ${number}`}
      trailing={<StatusBadge status={status} />}
    />
  ));
  return (
    <Section title="Orders">{rows.length > 0 ? <List>{rows}</List> : <Text muted>None yet.</Text>}</Section>
  );
}
