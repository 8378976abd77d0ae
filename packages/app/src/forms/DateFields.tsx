import type { ReactNode } from 'react';
import type { DateFieldProps } from './date-props';
import { DatePicker } from './DatePicker';

export function DateField(props: DateFieldProps): ReactNode {
  return <DatePicker mode="date" {...props} />;
}

export function TimeField(props: DateFieldProps): ReactNode {
  return <DatePicker mode="time" {...props} />;
}
