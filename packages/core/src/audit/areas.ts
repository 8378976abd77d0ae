import { z } from 'zod';

export const Area = z.enum(['orders', 'customers', 'equipment', 'billing', 'settings']);
export type Area = z.infer<typeof Area>;

/** Settings is every table that is not listed, so a new kind of record is the admin's alone until it is. */
export const AREAS: Record<Area, { name: string; tables: string[] }> = {
  orders: { name: 'Orders and rentals', tables: ['orders', 'rentals', 'recurring_services', 'plans'] },
  customers: { name: 'Customers', tables: ['customers', 'sites', 'contacts'] },
  equipment: { name: 'Trucks and inventory', tables: ['trucks', 'containers', 'facilities'] },
  billing: { name: 'Billing', tables: ['invoices', 'payments', 'prices'] },
  settings: { name: 'Users and settings', tables: [] },
};

export function areaOf(recordTable: string): Area {
  return Area.options.find((area) => AREAS[area].tables.includes(recordTable)) ?? 'settings';
}
