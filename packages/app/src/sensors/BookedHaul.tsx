import type { OpenHaul } from '@haulyard/core/sensors/api';
import type { ReactNode } from 'react';
import { useFormat, useToday } from '../api';
import { Link } from '../ui';

export function BookedHaul({ haul }: { haul: OpenHaul }): ReactNode {
  const day = useFormat().day(haul.requestedDate, useToday());
  return (
    <Link to={`/orders/${haul.id}`}>
      Order {haul.number} will empty it · {day}
    </Link>
  );
}
