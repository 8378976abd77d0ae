import { fromFeetAndInches, fromPounds, toFeetAndInches, toPounds } from '@haulyard/core/trucks/measures';
import { type ReactNode, useState } from 'react';
import { type Binding, DecimalField, Field, IntegerField } from '../forms';
import { Columns } from '../ui';

/** Each holds metres or kilograms, whatever unit is typed. */
type MeasureProps = Binding<number | null | undefined> & { label: string };

/** Keeps a figure as typed for as long as it stands for the value, since converting there and back would round it. */
function useTyped<Typed>(
  { value, onChange }: MeasureProps,
  show: (value: number) => Typed,
  read: (typed: Typed) => number,
): { value: Typed; onChange: (typed: Typed) => void } {
  const [last, setLast] = useState<{ typed: Typed }>();
  return {
    value: last && Object.is(read(last.typed), value) ? last.typed : show(value ?? 0),
    onChange(typed) {
      setLast({ typed });
      onChange(read(typed));
    },
  };
}

export function FeetField(props: MeasureProps): ReactNode {
  const { value, onChange } = useTyped<Record<'feet' | 'inches', number | null>>(
    props,
    toFeetAndInches,
    ({ feet, inches }) => fromFeetAndInches(feet ?? 0, inches ?? 0),
  );
  return (
    <Field {...props}>
      <Columns min={64} gap={8}>
        <IntegerField
          hideLabel
          label={`${props.label}, feet`}
          suffix="ft"
          value={value.feet}
          onChange={(feet) => onChange({ ...value, feet })}
        />
        <IntegerField
          hideLabel
          label={`${props.label}, inches`}
          suffix="in"
          value={value.inches}
          onChange={(inches) => onChange({ ...value, inches })}
        />
      </Columns>
    </Field>
  );
}

export function MetersField(props: MeasureProps): ReactNode {
  return <DecimalField {...props} suffix="m" {...useTyped<string>(props, String, Number)} />;
}

export function PoundsField(props: MeasureProps): ReactNode {
  return (
    <IntegerField
      {...props}
      suffix="lb"
      {...useTyped<number | null>(props, toPounds, (pounds) => fromPounds(pounds ?? 0))}
    />
  );
}
