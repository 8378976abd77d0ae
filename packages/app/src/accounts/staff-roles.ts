import { type Role, ROLE_NAMES } from '@haulyard/core/accounts/roles';
import type { Option } from '../ui';

export const STAFF_ROLES: Option<Exclude<Role, 'customer'>>[] = (
  ['driver', 'dispatcher', 'admin'] as const
).map((value) => ({ value, label: ROLE_NAMES[value] }));

export const WHAT_A_ROLE_DOES: Record<Role, string> = {
  admin: 'Does everything, including users, integrations and settings.',
  dispatcher: 'Does everything but users, integrations and settings.',
  driver: 'Sees their own stops for the day, and never prices.',
  customer: 'Sees their own orders and invoices.',
};
