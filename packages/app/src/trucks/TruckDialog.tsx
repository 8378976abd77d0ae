import { usersApi } from '@haulyard/core/accounts/users-api';
import { type Truck, trucksApi } from '@haulyard/core/trucks/api';
import { truckUnits } from '@haulyard/core/trucks/measures';
import type { ReactNode } from 'react';
import { useApi, useMe } from '../api';
import { FormDialog, IntegerField, SelectField, TextField } from '../forms';
import { ChipsField, sizeOptions } from '../records/fields';
import { useRecordForm } from '../records/useEditForm';
import { Columns, Stack, Text } from '../ui';
import { FeetField, MetersField, PoundsField } from './MeasureFields';

export function TruckDialog({ truck, onClose }: { truck?: Truck; onClose: () => void }): ReactNode {
  const { country, sizes } = useMe().company;
  const units = truckUnits(country);
  const drivers = useApi(usersApi.drivers, {}).data ?? [];
  const form = useRecordForm(trucksApi, {
    // A loaded roll-off: 13 ft 6 in and 60,000 lb, or the like in round metric figures.
    values: truck ?? {
      name: '',
      plate: '',
      driverId: null,
      sizes: [],
      heightMeters: units.feet ? 4.11 : 4,
      weightKg: units.pounds ? 27_216 : 26_000,
    },
    done: truck ? 'Truck saved' : 'Truck added',
    onDone: onClose,
  });
  const Height = units.feet ? FeetField : MetersField;
  return (
    <FormDialog
      title={truck ? `Edit ${truck.name}` : 'Add a truck'}
      form={form}
      submit={truck ? 'Save' : 'Add truck'}
      onClose={onClose}
    >
      {form.changedMeanwhile}
      <Columns>
        <TextField label="Name" autoFocus placeholder="Truck 1" {...form.field('name')} />
        <TextField label="Plate" optional kind="code" {...form.field('plate')} />
      </Columns>
      {drivers.length > 0 && (
        <SelectField<string | null>
          label="Usual driver"
          options={[
            { value: null, label: 'No usual driver' },
            ...drivers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          hint="The board can name another for a day."
          {...form.field('driverId')}
        />
      )}
      <Stack gap={4}>
        <Columns>
          <Height label="Height" {...form.field('heightMeters')} />
          {units.pounds ? (
            <PoundsField label="Loaded weight" {...form.field('weightKg')} />
          ) : (
            <IntegerField label="Loaded weight" suffix="kg" {...form.field('weightKg')} />
          )}
        </Columns>
        <Text variant="caption" muted>
          Routes keep off bridges and roads that it is too tall or too heavy for.
        </Text>
      </Stack>
      {sizes.length > 1 && (
        <ChipsField
          label="Carries only"
          optional
          hint="Choose none if it carries every size."
          options={sizeOptions(sizes)}
          {...form.field('sizes')}
        />
      )}
    </FormDialog>
  );
}
