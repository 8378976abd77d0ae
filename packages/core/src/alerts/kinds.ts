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
  'paymentProblem',
  'newSite',
]);
export type AlertKind = z.infer<typeof AlertKind>;
