import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD for a date and HH:mm for a time; '' when blank. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}

export type PickerProps = DateFieldProps & { mode: 'date' | 'time' };
