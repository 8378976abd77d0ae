import { z } from 'zod';

export const OrderStatus = z.enum([
  'requested',
  'scheduled',
  'assigned',
  'enRoute',
  'onSite',
  'completed',
  'failed',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof OrderStatus>;

export const STATUS_NAMES: Record<OrderStatus, string> = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  assigned: 'Assigned',
  enRoute: 'En route',
  onSite: 'On site',
  completed: 'Completed',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

export const UNASSIGNED: readonly OrderStatus[] = ['requested', 'scheduled'];
/** Until the truck starts, a customer can change or cancel their own order. */
export const NOT_STARTED: readonly OrderStatus[] = [...UNASSIGNED, 'assigned'];
export const UNDER_WAY: readonly OrderStatus[] = ['enRoute', 'onSite'];
export const ON_A_TRUCK: readonly OrderStatus[] = ['assigned', ...UNDER_WAY];
export const OPEN: readonly OrderStatus[] = [...UNASSIGNED, ...ON_A_TRUCK];
export const ENDED: readonly OrderStatus[] = ['completed', 'failed', 'cancelled'];

// Steps may be missed, since a phone can lose one and the office can complete for a driver. Work that was really done
// can complete an order even after it failed or was cancelled. Only completion is final.
const NEXT: Record<OrderStatus, readonly OrderStatus[]> = {
  requested: ['scheduled', 'completed', 'failed', 'cancelled'],
  scheduled: ['assigned', 'completed', 'failed', 'cancelled'],
  assigned: ['scheduled', 'enRoute', 'onSite', 'completed', 'failed', 'cancelled'],
  enRoute: ['scheduled', 'assigned', 'onSite', 'completed', 'failed', 'cancelled'],
  onSite: ['scheduled', 'assigned', 'completed', 'failed', 'cancelled'],
  completed: [],
  failed: ['scheduled', 'enRoute', 'onSite', 'completed', 'cancelled'],
  cancelled: ['scheduled', 'completed'],
};

export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT[from].includes(to);
}
