import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { Email, Id, Instant, Nothing, Phone, ref, text } from '../contract/fields';
import { ADMIN, OFFICE, OFFICE_OR_CUSTOMER, Role } from './roles';

export const User = z.object({
  id: Id,
  authId: z.string(),
  companyId: Id,
  role: Role,
  customerId: Id.nullable(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  active: z.boolean(),
});
export type User = z.infer<typeof User>;

export const Invite = z.object({
  id: Id,
  role: Role,
  customerId: Id.nullable(),
  name: z.string(),
  email: z.string().nullable(),
  expiresAt: Instant,
});
export type Invite = z.infer<typeof Invite>;

/** Shown once, to whoever made it: the server keeps only a hash. The link opens `/invite/CODE` or `/reset/CODE`. */
export const IssuedCode = z.object({
  code: z.string(),
  link: z.string(),
  expiresAt: Instant,
  mailed: z.boolean(),
});
export type IssuedCode = z.infer<typeof IssuedCode>;

export const usersApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/users',
    summary: "List staff and their open invites, or with `customerId` that customer's portal users",
    access: OFFICE_OR_CUSTOMER,
    topics: ['users'],
    input: z.object({ customerId: ref('customers').optional() }),
    output: z.object({ users: z.array(User), invites: z.array(Invite) }),
  }),
  drivers: endpoint({
    method: 'GET',
    path: '/api/drivers',
    summary: 'List the active drivers',
    access: OFFICE,
    topics: ['users'],
    input: Nothing,
    output: z.array(User.pick({ id: true, name: true, phone: true })),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/api/invites',
    summary: 'Invite someone. Only an admin invites staff; a customer invites only their own colleagues',
    access: OFFICE_OR_CUSTOMER,
    perMinute: 60,
    input: z.object({
      role: Role,
      name: text(100),
      email: Email.nullish(),
      customerId: ref('customers').nullish(),
      /** For a driver: the truck that becomes theirs when they join. */
      truckId: ref('trucks').nullish(),
    }),
    output: IssuedCode.extend({ id: Id }),
  }),
  revokeInvite: endpoint({
    method: 'DELETE',
    path: '/api/invites/:id',
    summary: 'Withdraw an invite',
    access: OFFICE_OR_CUSTOMER,
    input: z.object({ id: ref('invites') }),
    output: Nothing,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/users/:id',
    summary: 'Change or deactivate a user. A company keeps at least one active admin',
    access: ADMIN,
    input: z.object({
      id: ref('users'),
      name: text(100).optional(),
      phone: Phone.optional(),
      role: Role.exclude(['customer']).optional(),
      active: z.boolean().optional(),
    }),
    output: User,
  }),
  resetLink: endpoint({
    method: 'POST',
    path: '/api/users/:id/reset-link',
    summary: 'Make a password reset link for someone who is not an admin',
    access: ADMIN,
    input: z.object({ id: ref('users') }),
    output: IssuedCode,
  }),
};
