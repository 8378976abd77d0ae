import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import { pricesApi, type SavedPrice } from '@haulyard/core/prices/api';
import { priceName } from '@haulyard/core/prices/prices';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import { DecimalField, FormDialog, IntegerField, MoneyField, SelectField } from '../forms';
import { sizeOptions } from '../records/fields';
import { useEditForm } from '../records/useEditForm';
import { Columns, optionsOf, Text } from '../ui';

interface PriceDialogProps {
  customerId?: string;
  row?: SavedPrice;
  /** `row` is only where a new price starts from. */
  copy?: boolean;
  onClose: () => void;
}

const BLANK = { material: null, includedTons: '0', overagePerTon: 0, includedDays: 0, dailyRent: 0 };

export function PriceDialog({ customerId, row, copy, onClose }: PriceDialogProps): ReactNode {
  const { sizes, materials } = useMe().company;
  const edited = copy ? undefined : row;
  const form = useEditForm(pricesApi.saveOne, {
    values: { ...(row ?? BLANK), customerId, version: edited?.version ?? null },
    done: 'Price saved',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={edited ? priceName(edited) : 'Add a price'}
      form={form}
      submit="Save price"
      onClose={onClose}
    >
      {form.changedMeanwhile}
      {!edited && (
        <>
          <Columns>
            <SelectField label="Service" options={optionsOf(SERVICE_NAMES)} {...form.field('serviceType')} />
            <SelectField label="Size" options={sizeOptions(sizes)} {...form.field('size')} />
          </Columns>
          <SelectField<string | null>
            label="Material"
            options={[{ value: null, label: 'Any material' }, ...optionsOf(materials)]}
            {...form.field('material')}
          />
        </>
      )}
      <MoneyField
        label="Price"
        autoFocus={!!row}
        hint="Before tax. A price of 0 makes no invoice by itself."
        {...form.field('price')}
      />
      {form.values.serviceType === 'delivery' ? (
        <Columns>
          <IntegerField label="Days included" suffix="days" {...form.field('includedDays')} />
          <MoneyField label="Each day after" {...form.field('dailyRent')} />
        </Columns>
      ) : (
        <Columns>
          <DecimalField label="Tons included" suffix="t" {...form.field('includedTons')} />
          <MoneyField label="Each ton over" {...form.field('overagePerTon')} />
        </Columns>
      )}
      <Text variant="caption" muted>
        Orders and rentals that are already booked keep their prices.
      </Text>
    </FormDialog>
  );
}
