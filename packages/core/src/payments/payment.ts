import { z } from 'zod';
import { Amount, Id } from '../contract/fields';

export const PaymentMethod = z.enum(['cheque', 'transfer', 'cash', 'card', 'bankDebit', 'other']);
export type PaymentMethod = z.infer<typeof PaymentMethod>;

export function methodName(method: PaymentMethod, country: string): string {
  const cheque = country === 'US' ? 'Check' : 'Cheque';
  return {
    cheque,
    transfer: 'Bank transfer',
    cash: 'Cash',
    card: 'Card',
    bankDebit: 'Bank debit',
    other: 'Other',
  }[method];
}

export const ProviderName = z.enum(['bundled', 'stripe']);
export type ProviderName = z.infer<typeof ProviderName>;

/** Who says that the money came: the office, the accounting software, or a provider's webhook. */
export const PaymentSource = z.enum(['office', 'accounting', ...ProviderName.options]);
export type PaymentSource = z.infer<typeof PaymentSource>;

export const SOURCE_NAMES: Record<PaymentSource, string> = {
  office: 'The office',
  accounting: 'QuickBooks',
  bundled: 'Payment page',
  stripe: 'Stripe',
};

/** `started`: the customer has a payment page open. `abandoned`: it closed with no payment. Lists show neither. */
export const PaymentStatus = z.enum(['started', 'abandoned', 'pending', 'confirmed', 'failed', 'refunded']);
export type PaymentStatus = z.infer<typeof PaymentStatus>;

/** A bank debit takes four business days, and Stripe repeats a webhook for three more. */
export const LONGEST_DEBIT_DAYS = 10;

export const ReturnKind = z.enum(['refund', 'bounce', 'dispute']);
export type ReturnKind = z.infer<typeof ReturnKind>;

/** `undone`: a refund that failed, or a dispute that was won. */
export const ReturnStatus = z.enum(['pending', 'done', 'undone']);
export type ReturnStatus = z.infer<typeof ReturnStatus>;

/** Money that left again after a payment was confirmed. */
export const PaymentReturn = z.object({
  id: Id,
  kind: ReturnKind,
  status: ReturnStatus,
  amount: Amount,
  reason: z.string(),
  date: z.string(),
});
export type PaymentReturn = z.infer<typeof PaymentReturn>;

const RETURN_NAMES: Record<ReturnKind, Record<ReturnStatus, string>> = {
  refund: { pending: 'Refund under way', done: 'Refund', undone: 'Refund failed' },
  bounce: { pending: 'Being taken back', done: 'Taken back', undone: 'Restored' },
  dispute: { pending: 'Dispute opened', done: 'Disputed', undone: 'Dispute won' },
};

export function returnName({ kind, status }: Pick<PaymentReturn, 'kind' | 'status'>): string {
  return RETURN_NAMES[kind][status];
}

export const Payment = z.object({
  id: Id,
  customerId: Id,
  customerName: z.string(),
  /** The first invoice that it was meant for. */
  invoiceId: Id.nullable(),
  amount: Amount,
  /** Refunded, bounced or disputed. */
  returned: Amount,
  /** Kept as credit on account. */
  unapplied: Amount,
  status: PaymentStatus,
  method: PaymentMethod,
  source: PaymentSource,
  providerPaymentId: z.string().nullable(),
  reference: z.string(),
  failure: z.string().nullable(),
  date: z.string(),
  createdAt: z.string(),
});
export type Payment = z.infer<typeof Payment>;

export const PaymentDetail = Payment.extend({
  /** What it pays, or while it is pending, what it is meant to. */
  invoices: z.array(z.object({ id: Id, number: z.string(), amount: Amount })),
  returns: z.array(PaymentReturn),
});
export type PaymentDetail = z.infer<typeof PaymentDetail>;

export function paymentLabel(
  { method, reference }: Pick<Payment, 'method' | 'reference'>,
  country: string,
): string {
  return [method === 'other' ? 'Payment' : methodName(method, country), reference].filter(Boolean).join(' ');
}

const PROGRESS: Record<PaymentStatus, number> = {
  started: 0,
  abandoned: 1,
  pending: 2,
  failed: 3,
  confirmed: 4,
  refunded: 4,
};

/**
 * Webhooks come repeated and in any order, so a payment only moves forward. Money that has arrived always counts:
 * "confirmed" overrides "failed", and nothing overrides it.
 */
export function advances(from: PaymentStatus, to: PaymentStatus): boolean {
  return PROGRESS[to] > PROGRESS[from];
}

export function returnAdvances(from: ReturnStatus, to: ReturnStatus): boolean {
  return ReturnStatus.options.indexOf(to) > ReturnStatus.options.indexOf(from);
}

export function autopayConsent(companyName: string): string {
  return `I authorise ${companyName} to charge my saved payment method for the amount of each invoice when it is issued, until I turn autopay off.`;
}
