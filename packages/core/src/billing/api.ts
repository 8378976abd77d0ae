import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import {
  Amount,
  Decimal,
  Download,
  Email,
  Id,
  Nothing,
  optionalText,
  pageInput,
  pageOf,
  Price,
  ref,
  text,
  Version,
} from '../contract/fields';
import { NewLine } from './charge';
import { Invoice, InvoiceDetail } from './invoice';

const one = z.object({ id: ref('invoices') });

export const MAX_BULK_ISSUE = 100;

/** `review` is drafts that wait for a person, `collecting` those that wait for their week or month; `unpaid` is sent or overdue. */
export const InvoiceView = z.enum([
  'draft',
  'review',
  'collecting',
  'unpaid',
  'sent',
  'overdue',
  'paid',
  'void',
  'credits',
]);
export type InvoiceView = z.infer<typeof InvoiceView>;

export const DraftLine = NewLine.extend({ id: Id.optional() }).refine(
  ({ qty, unitPrice }) => !(Math.abs(Number(qty) * unitPrice) > 1e10),
  { path: ['unitPrice'], message: 'That amount is too large' },
);
export type DraftLine = z.infer<typeof DraftLine>;

export const DraftFields = z.object({
  poNumber: optionalText(60).default(''),
  note: optionalText(1000).default(''),
  lines: z.array(DraftLine).min(1, 'Add a line').max(2000),
});

export const MissingPrice = z.object({ price: Price, includedTons: Decimal, overagePerTon: Price });

export const invoicesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/invoices',
    summary:
      'List invoices and credit notes, newest first; unpaid ones by due date. A customer gets their own, without drafts',
    access: OFFICE_OR_CUSTOMER,
    topics: ['invoices', 'mail'],
    input: z.object({
      ...pageInput,
      status: InvoiceView.optional(),
      customerId: ref('customers').optional(),
      orderId: ref('orders').optional(),
      rentalId: ref('rentals').optional(),
    }),
    output: pageOf(Invoice),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/invoices/:id',
    summary: 'Get an invoice with its lines and payments',
    access: OFFICE_OR_CUSTOMER,
    topics: ['invoices', 'customers', 'mail'],
    input: one,
    output: InvoiceDetail,
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/api/invoices/:id/pdf',
    summary: 'Get an invoice as a PDF',
    access: OFFICE_OR_CUSTOMER,
    input: one,
    output: Download,
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/invoices',
    summary: 'Start a draft of free lines',
    access: OFFICE,
    input: DraftFields.extend({
      customerId: ref('customers', 'Choose a customer'),
      siteId: ref('sites').nullable().default(null),
    }),
    output: InvoiceDetail,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/api/invoices/:id',
    summary: "Change a draft's lines. Work whose line is left out is not billed again",
    access: OFFICE,
    input: DraftFields.extend({ ...one.shape, version: Version }),
    output: InvoiceDetail,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/invoices/:id',
    summary: 'Delete a draft, and waive its charges',
    access: OFFICE,
    input: one,
    output: Nothing,
  }),
  decide: endpoint({
    method: 'POST',
    path: '/api/invoice-reviews/:id',
    summary: 'Keep or waive a charge that waits for a decision, such as a dry-run fee',
    access: OFFICE,
    input: z.object({ id: ref('invoice_reviews'), charge: z.boolean() }),
    output: Nothing,
  }),
  priceOrder: endpoint({
    method: 'POST',
    path: '/api/orders/:orderId/price',
    summary: "Give an order the price that it lacked: the one given, or else the price list's",
    access: OFFICE,
    input: z.object({ orderId: ref('orders'), price: MissingPrice.optional() }),
    output: Nothing,
  }),
  issue: endpoint({
    method: 'POST',
    path: '/api/invoices/:id/issue',
    summary: 'Number a draft, freeze it and mail it, whatever it was waiting for',
    access: OFFICE,
    input: one.extend({ version: Version.optional(), send: z.boolean().default(true) }),
    output: InvoiceDetail,
  }),
  issueMany: endpoint({
    method: 'POST',
    path: '/api/invoices/issue',
    summary: 'Issue and mail several drafts, leaving those that lack a price or a ticket',
    access: OFFICE,
    input: z.object({ ids: z.array(ref('invoices')).min(1).max(MAX_BULK_ISSUE) }),
    output: z.object({ issued: z.int(), skipped: z.array(z.object({ id: Id, reason: z.string() })) }),
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/invoices/:id/send',
    summary: "Mail an issued invoice, by default to the customer's billing address",
    access: OFFICE,
    input: one.extend({ to: Email.optional() }),
    output: Nothing,
  }),
  void: endpoint({
    method: 'POST',
    path: '/api/invoices/:id/void',
    summary:
      'Void an invoice with its credit notes, or one credit note or write-off. Payments become credit on account',
    access: OFFICE,
    input: one.extend({ reason: text(300), redraft: z.boolean().default(false) }),
    output: z.object({ draftId: Id.nullable() }),
  }),
  credit: endpoint({
    method: 'POST',
    path: '/api/invoices/:id/credit',
    summary: "Issue a credit note for part of an invoice's lines. Their tax is added",
    access: OFFICE,
    input: one.extend({ reason: text(300), lines: z.array(z.object({ id: Id, amount: Price })).max(2000) }),
    output: InvoiceDetail,
  }),
  writeOff: endpoint({
    method: 'POST',
    path: '/api/invoices/:id/write-off',
    summary: 'Write off what is still owed on an invoice',
    access: OFFICE,
    input: one.extend({ reason: text(300) }),
    output: InvoiceDetail,
  }),
  payLink: endpoint({
    method: 'POST',
    path: '/api/invoices/:id/pay-link',
    summary: 'Get the link that opens and pays an invoice without signing in, making one if there is none',
    access: OFFICE,
    input: one,
    output: z.object({ url: z.string() }),
  }),
  revokePayLink: endpoint({
    method: 'DELETE',
    path: '/api/invoices/:id/pay-link',
    summary: "Stop an invoice's pay link from working",
    access: OFFICE,
    input: one,
    output: Nothing,
  }),
  earnings: endpoint({
    method: 'GET',
    path: '/api/billing/earnings',
    summary: 'Get what rentals have earned before tax',
    access: OFFICE,
    topics: ['invoices', 'rentals'],
    input: z.object({ rentalIds: z.array(ref('rentals')).max(500) }),
    output: z.array(z.object({ rentalId: Id, billed: Amount, unbilled: Amount })),
  }),
};
