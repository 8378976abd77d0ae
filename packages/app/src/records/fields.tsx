import type { Place } from '@haulyard/core/company/company';
import { WEEKDAY_NAMES } from '@haulyard/core/recurring/pattern';
import type { ReactNode } from 'react';
import { type Binding, type Draft, Field, type FieldProps, type FormState } from '../forms';
import { Chip, Columns, type Option, Row, Stack, Text, useTheme } from '../ui';

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
}));

export function sizeOptions(sizes: readonly number[]): Option<number>[] {
  return sizes.map((value) => ({ value, label: `${value} yd` }));
}

/** Binds an AddressField to a form that holds `address`, `lat` and `lon` side by side. */
export function placeField<Values extends Draft<Place>>(
  given: FormState<Values>,
): Binding<Draft<Place> | null> {
  const form = given as unknown as FormState<Draft<Place>>;
  return {
    name: 'address',
    value: form.values,
    error: form.field('address').error ?? form.field('lat').error,
    onChange(place) {
      for (const part of ['address', 'lat', 'lon'] as const) form.set(part, place?.[part] ?? null);
    },
  };
}

/** For `prepare`, with `placeField`: an address that has no pin is refused beside the address, not beside `lat`. */
export function pinned<Values extends Draft<Place>>(values: Values): Values {
  return values.lat == null ? { ...values, address: ' ', lat: 0, lon: 0 } : values;
}

interface ChipsFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly NoInfer<Value>[] | null | undefined;
  onChange: (value: NoInfer<Value>[]) => void;
  children?: ReactNode;
}

/** Any of a few short choices, all in view. */
export function ChipsField<Value>({
  options,
  value,
  onChange,
  children,
  ...field
}: ChipsFieldProps<Value>): ReactNode {
  const isOn = (one: Value): boolean => !!value?.includes(one);
  const toggle = (pressed: Value): void =>
    onChange(options.map((option) => option.value).filter((one) => isOn(one) !== (one === pressed)));
  return (
    <Field {...field}>
      <Row wrap gap={6} role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={isOn(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
        {children}
      </Row>
    </Field>
  );
}

/** One line of a form's list: its title beside its fields, or above them on a phone. */
export function FieldRow({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { wide } = useTheme();
  return (
    <Stack gap={4} style={wide && { flexDirection: 'row' }}>
      <Text muted style={wide && { width: 160, paddingTop: 6 }}>
        {title}
      </Text>
      <Stack grow={wide}>
        <Columns min={120} gap={8}>
          {children}
        </Columns>
      </Stack>
    </Stack>
  );
}
