import { momentAt } from '@haulyard/core/calendar/dates';
import { type ReactNode, useState } from 'react';
import { useMe, useToday } from '../api';
import { DateField, type FieldProps, TimeField } from '../forms';
import { Columns } from '../ui';

interface When {
  /** Undefined is now, by the server's clock. */
  at: string | undefined;
  fields: (binding: Pick<FieldProps, 'name' | 'error'>) => ReactNode;
}

/** When work that the office records was done. Rent and invoices follow that day, so a past order starts at its own. */
export function useWhen({ requestedDate }: { requestedDate: string }): When {
  const { timezone } = useMe().company;
  const today = useToday();
  const [date, setDate] = useState(requestedDate < today ? requestedDate : today);
  const [time, setTime] = useState('');
  const day = date || today;
  return {
    at: day === today && !time ? undefined : momentAt(timezone, day, time || '12:00').toJSON(),
    fields: ({ name, error }) => (
      <Columns>
        <DateField label="Done on" max={today} value={date} onChange={setDate} {...{ name, error }} />
        <TimeField
          label="At"
          optional
          hint={time ? undefined : `Left blank, it is ${day === today ? 'now' : 'noon'}.`}
          value={time}
          onChange={setTime}
        />
      </Columns>
    ),
  };
}
