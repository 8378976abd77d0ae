import type { ReactNode } from 'react';
import type { ChoiceProps } from '../ui/option';
import { Segmented } from '../ui/Segmented';
import { Field, type FieldProps } from './Field';

/** One of two to five short choices, all in view. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Segmented label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
