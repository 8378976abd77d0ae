import { type Availability as SizeCount, containersApi } from '@haulyard/core/containers/api';
import { CalendarDate } from '@haulyard/core/contract/fields';
import { type ReactNode, useState } from 'react';
import { useApi, useToday } from '../api';
import { DateField } from '../forms';
import { Badge, Empty, QueryView, Table, Text } from '../ui';
import { Filters } from './Filters';

function freeCell({ free }: SizeCount): ReactNode {
  if (free === null) return 'Unknown';
  return free < 0 ? <Badge tone="red" label={`${-free} short`} /> : free;
}

export function Availability(): ReactNode {
  const today = useToday();
  const [typed, setTyped] = useState(today);
  const sizes = useApi(
    containersApi.availability,
    { date: CalendarDate.safeParse(typed).data ?? today },
    { keepPrevious: true },
  );
  return (
    <>
      <Filters>
        <DateField hideLabel label="Date" width={160} min={today} value={typed} onChange={setTyped} />
        <Text muted>Counting the deliveries and pickups booked up to that day.</Text>
      </Filters>
      <QueryView query={sizes}>
        {(rows) => (
          <Table
            fill
            label="Availability"
            rows={rows}
            keyOf={({ size }) => String(size)}
            columns={[
              { title: 'Size', width: 72, cell: ({ size }) => `${size} yd` },
              { title: 'Fit for use', width: 96, align: 'right', cell: ({ owned }) => owned ?? 'Unknown' },
              { title: 'Out or booked', width: 112, align: 'right', cell: ({ out }) => out },
              { title: 'Free', width: 92, align: 'right', cell: freeCell },
            ]}
            empty={<Empty title="No sizes yet" message="An admin adds them under Settings." />}
          />
        )}
      </QueryView>
    </>
  );
}
