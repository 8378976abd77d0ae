import { z } from 'zod';

export const ServiceType = z.enum(['delivery', 'swap', 'pickup', 'dumpAndReturn'], 'Choose a service');
export type ServiceType = z.infer<typeof ServiceType>;

export const SERVICE_NAMES: Record<ServiceType, string> = {
  delivery: 'Delivery',
  swap: 'Swap',
  pickup: 'Pickup',
  dumpAndReturn: 'Dump and return',
};

/** What the truck does at the site. Whatever it collects is tipped and weighed. */
export const SERVICE_STEPS: Record<ServiceType, { drops: boolean; collects: boolean }> = {
  delivery: { drops: true, collects: false },
  swap: { drops: true, collects: true },
  pickup: { drops: false, collects: true },
  dumpAndReturn: { drops: false, collects: true },
};

/** "Swap 20 yd". */
export function jobName({ serviceType, size }: { serviceType: ServiceType; size: number }): string {
  return `${SERVICE_NAMES[serviceType]} ${size} yd`;
}
