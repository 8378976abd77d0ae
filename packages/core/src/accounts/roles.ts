import { z } from 'zod';

export const Role = z.enum(['admin', 'dispatcher', 'driver', 'customer']);
export type Role = z.infer<typeof Role>;

export const ADMIN: readonly Role[] = ['admin'];
export const OFFICE: readonly Role[] = ['admin', 'dispatcher'];
export const DRIVER: readonly Role[] = ['driver'];
export const CUSTOMER: readonly Role[] = ['customer'];
export const STAFF: readonly Role[] = [...OFFICE, 'driver'];
export const OFFICE_OR_CUSTOMER: readonly Role[] = [...OFFICE, 'customer'];
export const SIGNED_IN: readonly Role[] = Role.options;

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Admin',
  dispatcher: 'Dispatcher',
  driver: 'Driver',
  customer: 'Customer',
};
