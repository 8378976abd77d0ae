import { weekdayOf } from '@haulyard/core/calendar/dates';
import { CalendarDate } from '@haulyard/core/contract/fields';
import { WEEKDAY_NAMES } from '@haulyard/core/recurring/pattern';
import type { ReactNode } from 'react';
import type { DateFieldProps } from './date-props';
import { DatePicker } from './DatePicker';

export function DateField(props: DateFieldProps): ReactNode {
  return <DatePicker mode="date" {...props} />;
}

/** A day on which a truck is to come. It names the weekday, so that nobody books a Sunday unawares. */
export function DayField({ hint, ...props }: DateFieldProps): ReactNode {
  const date = CalendarDate.safeParse(props.value).data;
  const weekday = date && WEEKDAY_NAMES[weekdayOf(date) - 1];
  return <DateField {...props} hint={[weekday, hint].filter(Boolean).join('. ')} />;
}

export function TimeField(props: DateFieldProps): ReactNode {
  return <DatePicker mode="time" {...props} />;
}
