import { z } from 'zod';

export const AlertKind = z.enum([
  'readyForPickup',
  'sensorOffline',
  'lowBattery',
  'gpsRefused',
  'vehicleDefect',
  'heldReport',
  'stopFailed',
  'recurringStopped',
]);
export type AlertKind = z.infer<typeof AlertKind>;
