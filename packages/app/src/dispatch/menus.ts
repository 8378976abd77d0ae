import { count } from '@haulyard/core/company/format';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { type BoardStop, isFinished, type Lane, remaining } from '@haulyard/core/dispatch/board';
import { ordersApi } from '@haulyard/core/orders/api';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import { call } from '../api';
import { startPlan, togglePin } from '../planner/actions';
import { toast, toastError } from '../ui';
import type { MenuProps } from '../ui/Menu';
import type { Desk } from './desk';
import { printRouteSheet } from './route-sheet';
import type { Setting } from './setting';

type Items = MenuProps['items'];

export const NO_TRUCK = { truckId: null, beforeId: null };

/** A stop that failed on an earlier day is rebooked by moving it. */
export function isMovable(stop: BoardStop, { locked, date }: Setting): boolean {
  return !locked && (!isFinished(stop) || stop.requestedDate < date);
}

export interface Neighbours {
  truckId: string | null;
  /** The stops still to do on either side of it. */
  previousId?: string;
  nextId?: string;
}

export function stopMenu(desk: Desk, setting: Setting, stop: BoardStop, around: Neighbours): Items {
  if (setting.locked) return [];
  const { truckId, previousId, nextId } = around;
  const ids = [stop.id];
  const movable = isMovable(stop, setting);
  const failed = stop.status === 'failed';
  const tryAgain = (): void =>
    void call(dispatchApi.assign, { orderIds: ids, truckId: truckId! }).then(
      () => toast(`Order ${stop.number} is back on the route`),
      toastError,
    );
  return [
    movable && { label: 'Assign to…', icon: Truck, onPress: () => desk.question.set({ ask: 'truck', ids }) },
    !!previousId && {
      label: 'Move earlier',
      icon: ArrowUp,
      onPress: () => desk.move(ids, { truckId, beforeId: previousId }),
    },
    !!nextId && {
      label: 'Move later',
      icon: ArrowDown,
      onPress: () => desk.move([nextId], { truckId, beforeId: stop.id }),
    },
    movable &&
      !!truckId && {
        label: stop.pinned ? 'Unpin' : 'Pin to this truck',
        icon: stop.pinned ? PinOff : Pin,
        onPress: () => togglePin(stop),
      },
    movable && !!truckId && { label: 'Unassign', icon: Inbox, onPress: () => desk.move(ids, NO_TRUCK) },
    failed && !!truckId && { label: 'Try again', icon: RotateCcw, onPress: tryAgain },
    (movable || failed) && {
      label: failed ? 'Rebook…' : 'Reschedule…',
      icon: Calendar,
      onPress: () => desk.question.set({ ask: 'date', ids }),
    },
  ];
}

export function laneMenu(desk: Desk, { locked, date }: Setting, { truckId, stops }: Lane): Items {
  const ids = locked ? [] : remaining(stops);
  return [
    ids.length > 0 && { label: 'Plan this truck', icon: Route, onPress: () => startPlan({ date, truckId }) },
    ids.length > 0 && {
      label: 'Move remaining stops to…',
      icon: Truck,
      onPress: () => desk.question.set({ ask: 'truck', ids }),
    },
    ids.length > 0 && {
      label: 'Select remaining stops',
      icon: ListChecks,
      onPress: () => desk.selected.set(ids),
    },
    !locked && {
      label: 'Change driver…',
      icon: User,
      onPress: () => desk.question.set({ ask: 'driver', truckId }),
    },
    { label: 'Show on the map', icon: MapIcon, onPress: () => desk.followed.set(truckId) },
    stops.length > 0 && {
      label: 'Print route sheet',
      icon: Printer,
      onPress: () => printRouteSheet(date, truckId),
    },
  ];
}

export function waitingMenu(desk: Desk, { date }: Setting, stops: BoardStop[]): Items {
  const ids = stops.map(({ id }) => id);
  const leftovers = stops.filter(({ requestedDate }) => requestedDate < date);
  const requests = stops.filter(
    ({ requestedDate, status }) => requestedDate === date && status === 'requested',
  );
  const schedule = (orders: BoardStop[]): void =>
    void call(ordersApi.schedule, { orderIds: orders.map(({ id }) => id), requestedDate: date }).then(
      () => toast(`${count(orders.length, 'order')} scheduled for this day`),
      toastError,
    );
  return [
    ids.length > 0 && { label: 'Select all', icon: ListChecks, onPress: () => desk.selected.set(ids) },
    leftovers.length > 0 && {
      label: 'Move leftovers to this day',
      icon: Calendar,
      onPress: () => schedule(leftovers),
    },
    requests.length > 0 && {
      label: 'Confirm the requested dates',
      icon: CalendarCheck,
      onPress: () => schedule(requests),
    },
  ];
}
