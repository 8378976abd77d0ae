import { jobName } from '@haulyard/core/orders/service';
import { type EmptyingService, sensorsApi } from '@haulyard/core/sensors/api';
import type { ReactNode } from 'react';
import { useAction } from '../api';
import { go } from '../navigation';
import { Button, Row, toast } from '../ui';

const TITLES: Record<EmptyingService, string> = {
  swap: 'Order swap',
  pickup: 'Order pickup',
  dumpAndReturn: 'Order dump and return',
};

/** One tap books today's haul of a full container. */
export function OrderButtons({ containerId }: { containerId: string }): ReactNode {
  const order = useAction(sensorsApi.orderHaul, {
    onDone: (made) =>
      toast(`${jobName(made)} booked for today`, {
        action: { label: 'Open order', onPress: () => go(`/orders/${made.id}`) },
      }),
  });
  return (
    <Row wrap>
      {Object.entries(TITLES).map(([serviceType, title]) => (
        <Button
          key={serviceType}
          size="small"
          title={title}
          disabled={order.pending}
          onPress={() => void order.run({ id: containerId, serviceType: serviceType as EmptyingService })}
        />
      ))}
    </Row>
  );
}
