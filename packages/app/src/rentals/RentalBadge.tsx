import type { Rental } from '@haulyard/core/rentals/api';
import { daysLeftText } from '@haulyard/core/rentals/rental';
import type { ReactNode } from 'react';
import { Badge } from '../ui';

const NOT_OUT = { booked: 'Not yet delivered', ended: 'Ended', cancelled: 'Cancelled' };
const ENDS_SOON_DAYS = 2;

export function RentalBadge({
  rental: { status, daysLeft, overdue, openOrders },
}: {
  rental: Rental;
}): ReactNode {
  if (status !== 'active') return <Badge label={NOT_OUT[status]} />;
  if (openOrders.some(({ serviceType }) => serviceType === 'pickup'))
    return <Badge tone="blue" label="Pickup booked" />;
  if (daysLeft === null) return <Badge label="Open-ended" />;
  return (
    <Badge
      tone={overdue ? 'red' : daysLeft <= ENDS_SOON_DAYS ? 'amber' : 'neutral'}
      label={daysLeftText(daysLeft)}
    />
  );
}
