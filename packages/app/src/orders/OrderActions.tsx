import { dispatchApi } from '@haulyard/core/dispatch/api';
import { type OrderDetail, ordersApi } from '@haulyard/core/orders/api';
import { canMove, OPEN, UNASSIGNED } from '@haulyard/core/orders/lifecycle';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useAction, useToday } from '../api';
import { SiteDialog } from '../customers/SiteDialog';
import { goBack, urlOf } from '../navigation';
import { CompleteDialog } from '../stops/CompleteDialog';
import { FailDialog } from '../stops/FailDialog';
import { Button, Menu, Row } from '../ui';
import { AssignDialog } from './AssignDialog';
import { CancelDialog } from './CancelDialog';
import { RescheduleDialog } from './RescheduleDialog';

/** The next step for an order in its status, with the rest in a menu. */
export function OrderActions({ order }: { order: OrderDetail }): ReactNode {
  const { id, number, status, truckId, requestedDate } = order;
  const today = useToday();
  const [asking, setAsking] = useState<'truck' | 'date' | 'cancel' | 'complete' | 'fail' | 'site'>();
  const onClose = (): void => setAsking(undefined);
  const confirmDate = useAction(ordersApi.schedule, { done: 'Date confirmed' });
  const tryAgain = useAction(dispatchApi.assign, { done: `Order ${number} is back on the route` });
  const remove = useAction(ordersApi.remove, {
    confirm: {
      title: `Delete order ${number}?`,
      message: "This can't be undone.",
      action: 'Delete order',
      danger: true,
    },
    done: 'Order deleted',
    onDone: goBack,
  });

  const open = OPEN.includes(status);
  const current = requestedDate >= today;
  const repeat = urlOf('/orders/new', { repeat: id });
  return (
    <Row wrap>
      {open && (
        <Button
          kind={truckId ? 'plain' : 'main'}
          title={truckId ? 'Reassign' : 'Assign'}
          onPress={() => setAsking('truck')}
        />
      )}
      {status === 'requested' && current && (
        <Button
          title="Confirm date"
          loading={confirmDate.pending}
          onPress={() => void confirmDate.run({ orderIds: [id], requestedDate })}
        />
      )}
      {(status === 'failed' || status === 'cancelled') && (
        <Button kind="main" title="Rebook" onPress={() => setAsking('date')} />
      )}
      {status === 'failed' && truckId && current && (
        <Button
          title="Try again"
          loading={tryAgain.pending}
          onPress={() => void tryAgain.run({ orderIds: [id], truckId })}
        />
      )}
      {status === 'completed' && <Button icon={Repeat} title="Repeat" to={repeat} />}
      <Button title="Edit" to={`/orders/${id}/edit`} />
      <Menu
        kind="plain"
        items={[
          open && { label: 'Reschedule…', icon: Calendar, onPress: () => setAsking('date') },
          status !== 'completed' && { label: 'Repeat', icon: Repeat, to: repeat },
          open && { label: 'Correct the address or pin…', icon: MapPin, onPress: () => setAsking('site') },
          canMove(status, 'completed') && {
            label: 'Complete for the driver…',
            icon: CircleCheck,
            onPress: () => setAsking('complete'),
          },
          open && { label: 'Record a dry run…', icon: CircleX, onPress: () => setAsking('fail') },
          canMove(status, 'cancelled') && {
            label: 'Cancel order…',
            icon: Ban,
            danger: true,
            onPress: () => setAsking('cancel'),
          },
          UNASSIGNED.includes(status) &&
            order.results.length === 0 && {
              label: 'Delete',
              icon: Trash,
              danger: true,
              onPress: () => void remove.run({ id }),
            },
        ]}
      />
      {asking === 'truck' && <AssignDialog {...{ order, onClose }} />}
      {asking === 'date' && <RescheduleDialog orders={[order]} onClose={onClose} />}
      {asking === 'site' && <SiteDialog customerId={order.customerId} site={order.site} onClose={onClose} />}
      {asking === 'cancel' && <CancelDialog {...{ order, onClose }} />}
      {asking === 'complete' && <CompleteDialog {...{ order, onClose }} />}
      {asking === 'fail' && <FailDialog {...{ order, onClose }} />}
    </Row>
  );
}
