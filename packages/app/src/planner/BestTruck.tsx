import type { Order } from '@haulyard/core/orders/api';
import { UNASSIGNED } from '@haulyard/core/orders/lifecycle';
import { JobToFit, plannerApi } from '@haulyard/core/planner/api';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { Banner, Button } from '../ui';

interface BestTruckProps {
  /** Nothing shows until it is complete. With an `orderId`, the order can be put there. */
  job: Partial<Record<keyof JobToFit, unknown>>;
}

/** The truck, and the place in its route, where a job adds least. */
export function BestTruck({ job }: BestTruckProps): ReactNode {
  const format = useFormat();
  const input = JobToFit.safeParse(job).data ?? null;
  // In a form it stays while the next answer loads, so that the fields below it do not jump.
  const spot = useApi(plannerApi.bestSpot, input, { persist: false, keepPrevious: !job.orderId }).data?.spot;
  const place = useAction(plannerApi.place);
  if (!input || !spot) return null;

  const { orderId } = input;
  const { truckId, truckName, beforeId, facilityId, addedSeconds, drawback } = spot;
  const where = `${truckName}, stop ${spot.place}`;
  const sentences = [
    `Arrives about ${format.time(spot.arrivesAt)}, and ${addedSeconds < 0 ? 'saves' : 'adds'} ${format.duration(Math.abs(addedSeconds))}.`,
    spot.offMap && 'The site is off the map, so this is a straight-line estimate.',
    drawback,
  ];
  return (
    <Banner
      tone={drawback ? 'amber' : 'blue'}
      icon={Route}
      title={`Best fit: ${where}`}
      action={
        orderId && (
          <Button
            size="small"
            title="Put it there"
            loading={place.pending}
            onPress={() =>
              void place.run({ orderId, truckId, beforeId, facilityId }, { done: `Assigned to ${where}` })
            }
          />
        )
      }
    >
      {sentences.filter(Boolean).join(' ')}
    </Banner>
  );
}

export function OrdersBestTruck({ order }: { order: Order }): ReactNode {
  return (
    UNASSIGNED.includes(order.status) && <BestTruck job={{ ...order.site, ...order, orderId: order.id }} />
  );
}
