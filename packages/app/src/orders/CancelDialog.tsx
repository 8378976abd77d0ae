import { type Order, ordersApi } from '@haulyard/core/orders/api';
import { isUnderWay } from '@haulyard/core/planner/legs';
import type { ReactNode } from 'react';
import { FormDialog, TextField, useApiForm } from '../forms';
import { Banner, Text } from '../ui';

export function CancelDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const form = useApiForm(ordersApi.cancel, {
    values: { id: order.id, reason: '' },
    done: 'Order cancelled',
    onDone: onClose,
  });
  return (
    <FormDialog
      danger
      title={`Cancel order ${order.number}?`}
      submit="Cancel order"
      cancel="Keep it"
      {...{ form, onClose }}
    >
      {isUnderWay(order) && (
        <Banner tone="amber">
          {order.truckName} has already started. Call the driver too, in case their phone has no signal.
        </Banner>
      )}
      {order.serviceType === 'delivery' && (
        <Text muted>Any swap or pickup booked on its container is cancelled too.</Text>
      )}
      <TextField
        label="Reason"
        optional
        autoFocus
        hint="It shows on the order's timeline."
        {...form.field('reason')}
      />
    </FormDialog>
  );
}
