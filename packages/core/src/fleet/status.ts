import { z } from 'zod';
import type { OrderStatus } from '../orders/lifecycle';
import { isStale } from './staleness';

export const TruckStatus = z.enum(['offline', 'idle', 'enRoute', 'onSite']);
export type TruckStatus = z.infer<typeof TruckStatus>;

export const TRUCK_STATUS_NAMES: Record<TruckStatus, string> = {
  offline: 'Offline',
  idle: 'Idle',
  enRoute: 'En route',
  onSite: 'On site',
};

/** A truck is offline without a fresh fix. Otherwise it is at whatever its started stop is at. */
export function truckStatus(
  recordedAt: string | null | undefined,
  stopStatus: OrderStatus | null | undefined,
  now: Date,
): TruckStatus {
  if (!recordedAt || isStale(recordedAt, now)) return 'offline';
  return stopStatus === 'enRoute' || stopStatus === 'onSite' ? stopStatus : 'idle';
}
