import type { InputOf } from '@haulyard/core/contract/endpoint';
import { CalendarDate } from '@haulyard/core/contract/fields';
import type { ordersApi } from '@haulyard/core/orders/api';
import { OPEN, OrderStatus, STATUS_NAMES, UNASSIGNED } from '@haulyard/core/orders/lifecycle';
import { SERVICE_NAMES, ServiceType } from '@haulyard/core/orders/service';
import { trucksApi } from '@haulyard/core/trucks/api';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { useApi, useToday } from '../api';
import { CustomerField } from '../customers/CustomerField';
import { DateField, SelectField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Button, Chip, Dialog, optionsOf, Stack, Text, useTheme } from '../ui';

const NAMES = ['status', 'customerId', 'siteId', 'serviceType', 'truckId', 'from', 'to'] as const;

const STATUSES = [
  { value: '', label: 'Any status', statuses: undefined },
  { value: 'open', label: 'All open', statuses: [...OPEN] },
  { value: 'unassigned', label: 'All unassigned', statuses: [...UNASSIGNED] },
  ...OrderStatus.options.map((value) => ({ value, label: STATUS_NAMES[value], statuses: [value] })),
];

/** The filter that the URL holds. */
export function useOrderFilter(): {
  filter: InputOf<typeof ordersApi.list>;
  active: number;
  clear: () => void;
} {
  const params = useParams();
  const setParams = useSetParams();
  const { customerId, siteId, truckId } = params;
  return {
    filter: {
      customerId,
      siteId,
      truckId,
      status: STATUSES.find(({ value }) => value === params.status)?.statuses,
      serviceType: ServiceType.safeParse(params.serviceType).data,
      from: CalendarDate.safeParse(params.from).data,
      to: CalendarDate.safeParse(params.to).data,
    },
    active: NAMES.filter((name) => params[name]).length,
    clear: () => setParams(Object.fromEntries(NAMES.map((name) => [name, undefined]))),
  };
}

export function OrderFilters(): ReactNode {
  const { wide } = useTheme();
  const params = useParams();
  const setParams = useSetParams();
  const { active, clear } = useOrderFilter();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const trucks = useApi(trucksApi.list, {}).data ?? [];
  const bind = (name: (typeof NAMES)[number], label: string, width: number) => ({
    label,
    ...(wide && { hideLabel: true, width }),
    value: params[name] ?? '',
    onChange: (value: string | null) => setParams({ [name]: value || undefined }),
  });

  const status = <SelectField hideLabel options={STATUSES} {...bind('status', 'Status', 150)} />;
  const others = (
    <>
      <CustomerField placeholder="Any customer" {...bind('customerId', 'Filter by customer', 200)} />
      <SelectField<string>
        options={[{ value: '', label: 'Any service' }, ...optionsOf(SERVICE_NAMES)]}
        {...bind('serviceType', 'Service type', 160)}
      />
      <SelectField
        options={[
          { value: '', label: 'Any truck' },
          ...trucks.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...bind('truckId', 'Truck', 140)}
      />
      <DateField {...bind('from', 'From', 140)} />
      {wide && <Text muted>to</Text>}
      <DateField {...bind('to', 'To', 140)} />
    </>
  );
  const onlyToday = params.from === today && params.to === today;
  const day = onlyToday ? undefined : today;
  const todayChip = (
    <Chip label="Today" selected={onlyToday} onPress={() => setParams({ from: day, to: day })} />
  );
  const clearing = active > 0 && <Button kind="quiet" title="Clear" onPress={clear} />;
  if (wide)
    return (
      <>
        {status}
        {others}
        {todayChip}
        {clearing}
      </>
    );
  return (
    <>
      <Stack grow>{status}</Stack>
      {todayChip}
      <Button
        icon={ListFilter}
        title={active > 0 ? `Filters (${active})` : 'Filters'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="Filter orders"
          onClose={() => setOpen(false)}
          footer={
            <>
              {clearing}
              <Button kind="main" title="Show orders" onPress={() => setOpen(false)} />
            </>
          }
        >
          {others}
        </Dialog>
      )}
    </>
  );
}
