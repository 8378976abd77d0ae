import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import {
  Amount,
  CalendarDate,
  Nothing,
  optionalText,
  pageInput,
  pageOf,
  ref,
  text,
} from '../contract/fields';
import { Payment, PaymentDetail, PaymentMethod, PaymentStatus } from './payment';

export const PositiveAmount = Amount.min(1, 'Enter more than zero').max(1e10, 'That amount is too large');

const one = z.object({ id: ref('payments') });

export const NewPayment = z.object({
  customerId: ref('customers', 'Choose a customer'),
  amount: PositiveAmount,
  method: PaymentMethod,
  reference: optionalText(60).default(''),
  /** Today, unless given. */
  date: CalendarDate.optional(),
  /** Paid first, in this order, each in full unless it has an amount. The rest goes to the oldest invoices, then to credit. */
  invoices: z
    .array(z.object({ id: ref('invoices'), amount: PositiveAmount.optional() }))
    .max(500)
    .default([]),
});
export type NewPayment = z.infer<typeof NewPayment>;

export const paymentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/payments',
    summary: 'List payments, newest first. A customer gets their own',
    access: OFFICE_OR_CUSTOMER,
    topics: ['payments'],
    input: z.object({
      ...pageInput,
      status: PaymentStatus.exclude(['started', 'abandoned']).optional(),
      customerId: ref('customers').optional(),
      /** Those that were meant for this invoice. */
      invoiceId: ref('invoices').optional(),
    }),
    output: pageOf(Payment),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/payments/:id',
    summary: 'Get a payment, with what it paid and any refunds',
    access: OFFICE_OR_CUSTOMER,
    topics: ['payments', 'invoices'],
    input: one,
    output: PaymentDetail,
  }),
  record: endpoint({
    method: 'POST',
    path: '/api/payments',
    summary: 'Record a cheque, cash or a transfer',
    access: OFFICE,
    input: NewPayment,
    output: PaymentDetail,
  }),
  settle: endpoint({
    method: 'POST',
    path: '/api/payments/:id/settle',
    summary: 'Say whether the money that a customer announced on the bundled payment page has arrived',
    access: OFFICE,
    input: one.extend({ received: z.boolean() }),
    output: Nothing,
  }),
  refund: endpoint({
    method: 'POST',
    path: '/api/payments/:id/refund',
    summary: 'Refund part or all of a payment. Stripe sends the money; any other refund is only recorded',
    access: OFFICE,
    input: one.extend({ amount: PositiveAmount, reason: text(300) }),
    output: PaymentDetail,
  }),
  bounce: endpoint({
    method: 'POST',
    path: '/api/payments/:id/bounce',
    summary: 'Take back a payment that bounced or was recorded by mistake. Its invoices reopen',
    access: OFFICE,
    input: one.extend({ reason: text(300) }),
    output: PaymentDetail,
  }),
};
