import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Amount, CalendarDate, Download, Id, Nothing, pageInput, pageOf, ref } from '../contract/fields';
import { Range } from '../reports/range';
import { MonthEnd } from './month-end';
import { Ageing, JournalEntry, LedgerEntry } from './receivables';
import { BillingPreferences } from './settings';

const customer = z.object({ customerId: ref('customers') });

export const StatementRange = customer
  .extend({ from: CalendarDate, to: CalendarDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Choose a day on or after the first' });

export const Debtor = z.object({ customerId: Id, customerName: z.string(), balance: Amount, ageing: Ageing });
export type Debtor = z.infer<typeof Debtor>;

export const receivablesApi = {
  overview: endpoint({
    method: 'GET',
    path: '/api/billing/overview',
    summary: 'Get what is owed by age, and the credit that customers hold',
    access: OFFICE,
    topics: ['invoices', 'payments'],
    input: Nothing,
    output: z.object({ ageing: Ageing, credit: Amount }),
  }),
  waiting: endpoint({
    method: 'GET',
    path: '/api/billing/waiting',
    summary: 'Count the drafts to review and the payments to confirm',
    access: OFFICE,
    topics: ['invoices', 'payments'],
    input: Nothing,
    output: z.object({ toReview: z.int(), toConfirm: z.int() }),
  }),
  ageing: endpoint({
    method: 'GET',
    path: '/api/billing/ageing',
    summary: 'List customers with a balance, largest first, by age of debt',
    access: OFFICE,
    topics: ['invoices', 'payments'],
    input: z.object(pageInput),
    output: pageOf(Debtor),
  }),
  monthEnd: endpoint({
    method: 'GET',
    path: '/api/billing/month-end',
    summary:
      "Get a period's change in what is owed, its sales by kind, its tax by rate and its payments by method",
    access: OFFICE,
    topics: ['invoices', 'payments'],
    input: Range,
    output: MonthEnd,
  }),
  monthEndCsv: endpoint({
    method: 'GET',
    path: '/api/billing/month-end/csv',
    summary: "Get a period's sums, and what each customer owed at its end, as CSV",
    access: OFFICE,
    input: Range,
    output: Download,
  }),
  journal: endpoint({
    method: 'GET',
    path: '/api/billing/entries',
    summary: "List all customers' ledger entries in a period, oldest first",
    access: OFFICE,
    topics: ['invoices', 'payments'],
    input: Range.safeExtend(pageInput),
    output: pageOf(JournalEntry),
  }),
  account: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/account',
    summary: "Get a customer's balance, which is negative when they are in credit",
    access: OFFICE_OR_CUSTOMER,
    topics: ['invoices', 'payments', 'customers'],
    input: customer,
    output: z.object({
      balance: Amount,
      ageing: Ageing,
      billingEmail: z.string().nullable(),
      preferences: BillingPreferences,
    }),
  }),
  ledger: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/ledger',
    summary: "List every change of a customer's balance, newest first",
    access: OFFICE_OR_CUSTOMER,
    topics: ['invoices', 'payments'],
    input: customer.extend(pageInput),
    output: pageOf(LedgerEntry),
  }),
  statement: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/statement',
    summary: "Get a customer's statement as a PDF",
    access: OFFICE_OR_CUSTOMER,
    input: StatementRange,
    output: Download,
  }),
  sendStatement: endpoint({
    method: 'POST',
    path: '/api/customers/:customerId/statement',
    summary: 'Mail a customer their statement',
    access: OFFICE,
    input: StatementRange,
    output: Nothing,
  }),
  sendStatements: endpoint({
    method: 'POST',
    path: '/api/billing/statements',
    summary: 'Mail everyone who owes money their statement, from the start of last month',
    access: OFFICE,
    input: Nothing,
    output: z.object({ queued: z.int(), withoutEmail: z.int() }),
  }),
  remind: endpoint({
    method: 'POST',
    path: '/api/customers/:customerId/reminder',
    summary: 'Mail a customer a reminder of their overdue invoices',
    access: OFFICE,
    input: customer,
    output: Nothing,
  }),
};
