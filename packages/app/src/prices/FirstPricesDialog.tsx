import { pricesApi } from '@haulyard/core/prices/api';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import { SizesField } from '../company/ListFields';
import { ChoiceField, DecimalField, FormDialog, IntegerField, MoneyField, useApiForm } from '../forms';
import { Card, Columns, optionsOf, Text } from '../ui';

const MODELS = {
  flatRate: {
    hint: 'The delivery bills the whole rental. The pickup is priced at 0, so it bills only extra tons and days.',
    delivery: 'Rental',
    haul: 'Swap',
  },
  perHaul: {
    hint: 'The delivery bills a drop fee. Each swap, dump and return, and pickup then bills one haul.',
    delivery: 'Delivery',
    haul: 'Each haul',
  },
};

/** Makes a whole price list from a few figures. */
export function FirstPricesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const offered = useMe().company.sizes;
  const form = useApiForm(pricesApi.setUp, {
    values: {
      model: 'flatRate',
      sizes: (offered.length > 0 ? offered : [20]).map((size) => ({ size })),
      includedDays: 7,
      dailyRent: 0,
    },
    done: 'Price list made',
    onDone: onClose,
  });
  const words = MODELS[form.values.model ?? 'flatRate'];
  const rows = form.values.sizes ?? [];
  const sizes = rows.map(({ size }) => size!);
  return (
    <FormDialog width={560} title="Sizes and prices" form={form} submit="Save prices" onClose={onClose}>
      <SizesField
        label="Sizes you rent"
        value={sizes}
        onChange={(chosen) =>
          form.set(
            'sizes',
            chosen.map((size) => rows[sizes.indexOf(size)] ?? { size }),
          )
        }
      />
      <ChoiceField
        label="How you charge"
        options={optionsOf({ flatRate: 'One flat rate', perHaul: 'By the haul' })}
        hint={words.hint}
        {...form.field('model')}
      />
      {sizes.map((size, at) => (
        <Card key={size} role="group" aria-label={`${size} yd`} padding={12} gap={8}>
          <Text variant="heading">{size} yd</Text>
          <Columns min={130}>
            <MoneyField label={words.delivery} {...form.field(`sizes[${at}].delivery`)} />
            <MoneyField label={words.haul} {...form.field(`sizes[${at}].haul`)} />
            <DecimalField label="Tons included" suffix="t" {...form.field(`sizes[${at}].includedTons`)} />
          </Columns>
        </Card>
      ))}
      <Columns min={130}>
        <MoneyField label="Each ton over" {...form.field('overagePerTon')} />
        <IntegerField label="Days included" suffix="days" {...form.field('includedDays')} />
        <MoneyField label="Each day after" {...form.field('dailyRent')} />
      </Columns>
      <Text variant="caption" muted>
        All before tax. Under Prices you can change any of them, or price a material apart.
      </Text>
    </FormDialog>
  );
}
