import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Download, Id, Instant, Nothing, optionalText, ref } from '../contract/fields';
import { AccountingSettings, CustomerName, RemoteId, TaxStyle } from './settings';

const ADMIN = ['admin'] as const;

export const ACCOUNTING_SCREEN = '/integrations/quickbooks';

/** How a visit to Intuit's sign-in ended. */
export const OUTCOMES = {
  connected: 'QuickBooks is connected.',
  declined: 'QuickBooks was not connected, since access was declined.',
  stale: 'That sign-in has expired or was already used. Connect again.',
  failed: "Intuit didn't complete the sign-in. Connect again.",
  otherCompany:
    'That is another QuickBooks company than before. Reconnect to the same one, or forget it first.',
};
export type Outcome = keyof typeof OUTCOMES;

export const Connection = z.object({
  name: z.string(),
  /** `expired`: QuickBooks ended it. `disconnected`: an admin did. */
  status: z.enum(['connected', 'expired', 'disconnected']),
  settings: AccountingSettings.nullable(),
  syncedAt: Instant.nullable(),
  failure: z.string().nullable(),
  retryAt: Instant.nullable(),
});
export type Connection = z.infer<typeof Connection>;

export const AccountingStatus = z.object({
  /** Whether the operator has given this server Intuit's keys. */
  available: z.boolean(),
  redirectUri: z.string(),
  /** Set where something other than Intuit answers, as in the demo. */
  standInUrl: z.string().nullable(),
  connection: Connection.nullable(),
  pending: z.int(),
  errors: z.int(),
});
export type AccountingStatus = z.infer<typeof AccountingStatus>;

/** What a person can do about a problem, besides Retry. */
export const Fix = z.enum(['retry', 'reconnect', 'setUp', 'customer', 'resend', 'byHand']);
export type Fix = z.infer<typeof Fix>;

export const SyncKind = z.enum(['customer', 'invoice', 'creditUse', 'payment']);
export type SyncKind = z.infer<typeof SyncKind>;

export const SyncProblem = z.object({
  kind: SyncKind,
  recordId: Id,
  title: z.string(),
  customerId: Id,
  customerName: z.string(),
  error: z.string(),
  fix: Fix,
});
export type SyncProblem = z.infer<typeof SyncProblem>;

const Named = z.object({ id: z.string(), name: z.string() });

export const SetUpChoices = z.object({
  accounts: z.array(Named),
  items: z.array(Named),
  taxCodes: z.array(Named),
  taxStyle: TaxStyle,
  currency: z.string().nullable(),
});
export type SetUpChoices = z.infer<typeof SetUpChoices>;

export const accountingApi = {
  status: endpoint({
    method: 'GET',
    path: '/api/accounting',
    summary: 'Get the state of the QuickBooks connection and its queue',
    access: OFFICE,
    topics: ['accounting'],
    input: Nothing,
    output: AccountingStatus,
  }),
  connect: endpoint({
    method: 'POST',
    path: '/api/accounting/connect',
    summary: "Get the address of Intuit's sign-in, good for one use",
    access: ADMIN,
    input: z.object({ inApp: z.boolean().default(false) }),
    output: z.object({ url: z.string() }),
  }),
  callback: endpoint({
    method: 'GET',
    path: '/api/accounting/callback',
    summary: "Where Intuit's sign-in returns to",
    access: 'public',
    input: z.object({ state: optionalText(200), code: optionalText(1000), realmId: RemoteId }).partial(),
    output: Download,
  }),
  disconnect: endpoint({
    method: 'POST',
    path: '/api/accounting/disconnect',
    summary: "Stop syncing, and revoke Haulyard's access to QuickBooks",
    access: ADMIN,
    input: Nothing,
    output: z.object({ revoked: z.boolean() }),
  }),
  forget: endpoint({
    method: 'DELETE',
    path: '/api/accounting',
    summary: 'Forget a disconnected QuickBooks company, and what was sent to it',
    access: ADMIN,
    input: Nothing,
    output: Nothing,
  }),
  choices: endpoint({
    method: 'GET',
    path: '/api/accounting/choices',
    summary: "List QuickBooks' income accounts, items and tax codes",
    access: ADMIN,
    input: Nothing,
    output: SetUpChoices,
  }),
  setUp: endpoint({
    method: 'PUT',
    path: '/api/accounting/settings',
    summary: 'Say where sales go in QuickBooks, and start syncing',
    access: ADMIN,
    input: AccountingSettings,
    output: Nothing,
  }),
  compareCustomers: endpoint({
    method: 'GET',
    path: '/api/accounting/customer-matches',
    summary: "Compare our customers with QuickBooks'",
    access: ADMIN,
    topics: ['customers'],
    input: Nothing,
    output: z.object({ matched: z.int(), onlyThere: z.int(), onlyHere: z.array(Named) }),
  }),
  importCustomers: endpoint({
    method: 'POST',
    path: '/api/accounting/customer-import',
    summary: 'Start an import of the customers that only QuickBooks has. It waits at its preview',
    access: ADMIN,
    input: Nothing,
    output: z.object({ id: Id }),
  }),
  findCustomers: endpoint({
    method: 'GET',
    path: '/api/accounting/customers',
    summary: "Search QuickBooks' customers by name",
    access: OFFICE,
    input: z.object({ search: optionalText(100).default('') }),
    output: z.array(Named),
  }),
  linkCustomer: endpoint({
    method: 'PUT',
    path: '/api/accounting/customers/:id',
    summary: 'Match a customer to one in QuickBooks, or choose the name that they get there',
    access: OFFICE,
    input: z
      .object({ id: ref('customers'), remoteId: RemoteId.optional(), name: CustomerName.optional() })
      .refine(({ remoteId, name }) => !remoteId !== !name, {
        path: ['remoteId'],
        error: 'Choose a customer, or give a name',
      }),
    output: Nothing,
  }),
  syncNow: endpoint({
    method: 'POST',
    path: '/api/accounting/sync',
    summary: 'Send whatever waits or has failed, and fetch payments entered in QuickBooks',
    access: OFFICE,
    input: Nothing,
    output: Nothing,
  }),
  problems: endpoint({
    method: 'GET',
    path: '/api/accounting/problems',
    summary: 'List the first 100 records that did not reach QuickBooks, or differ there',
    access: OFFICE,
    topics: ['accounting'],
    input: z.object({ recordId: Id.optional() }),
    output: z.array(SyncProblem),
  }),
  retry: endpoint({
    method: 'POST',
    path: '/api/accounting/retry',
    summary:
      "Try one record again, overwrite QuickBooks' copy of it, or say that it was put right there by hand",
    access: OFFICE,
    input: z.object({ recordId: Id, how: Fix.extract(['retry', 'resend', 'byHand']).default('retry') }),
    output: Nothing,
  }),
};
