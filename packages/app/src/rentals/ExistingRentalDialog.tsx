import { pricesApi } from '@haulyard/core/prices/api';
import { quoteFrom } from '@haulyard/core/prices/prices';
import { rentText } from '@haulyard/core/prices/terms';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe, useToday } from '../api';
import { ContainerField } from '../containers/ContainerField';
import { SiteFields } from '../customers/CustomerField';
import {
  DateField,
  FormDialog,
  IntegerField,
  MoneyField,
  SelectField,
  TextField,
  useApiForm,
} from '../forms';
import { sizeOptions } from '../records/fields';
import { Columns, optionsOf, Stack, Text } from '../ui';

export function ExistingRentalDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { sizes, materials, numbersContainers } = useMe().company;
  const format = useFormat();
  const today = useToday();
  const [customerId, setCustomerId] = useState<string>();
  const offered = useApi(pricesApi.offered, customerId ? { customerId } : null).data ?? [];
  const form = useApiForm(rentalsApi.addExisting, {
    values: { material: materials[0], startedOn: today, poNumber: '' },
    done: 'Rental added',
    onDone: onClose,
  });
  const { size, material } = form.values;
  const listed = size && material ? quoteFrom(offered, { serviceType: 'delivery', size, material }) : null;
  return (
    <FormDialog title="Add a rental that is already out" form={form} submit="Add rental" onClose={onClose}>
      <Text muted>For a container that was delivered with no order here. Its delivery is not billed.</Text>
      <SiteFields onCustomer={setCustomerId} {...form.field('siteId')} />
      <Columns>
        <SelectField label="Size" options={sizeOptions(sizes)} {...form.field('size')} />
        <SelectField label="Material" options={optionsOf(materials)} {...form.field('material')} />
      </Columns>
      {numbersContainers && (
        <ContainerField label="Container" optional size={size} {...form.field('containerId')} />
      )}
      <Columns>
        <DateField label="Delivered on" max={today} {...form.field('startedOn')} />
        <TextField label="PO number" optional kind="code" {...form.field('poNumber')} />
      </Columns>
      <Stack gap={4}>
        <Columns>
          <IntegerField label="Days included" suffix="days" {...form.field('includedDays')} />
          <MoneyField label="Each day after" {...form.field('dailyRent')} />
        </Columns>
        <Text variant="caption" muted>
          Days count from the delivery, so include any that you have already billed.
          {listed && ` On their price list: ${rentText(listed, format).toLowerCase()}.`}
        </Text>
      </Stack>
    </FormDialog>
  );
}
