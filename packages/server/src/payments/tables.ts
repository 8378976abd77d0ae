import type { Payment, PaymentMethod, PaymentReturn } from '@haulyard/core/payments/payment';
import type { Generated, Selectable } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, Json, Timestamp } from '../database/columns';
import type { MethodAtProvider } from './provider';

export interface PaymentTables {
  payments: CompanyRecord &
    Pick<Payment, 'customerId' | 'invoiceId' | 'amount' | 'status' | 'method' | 'source' | 'date'> &
    Defaulted<Pick<Payment, 'returned' | 'unapplied' | 'reference'> & { position: number }> &
    Record<
      'providerPaymentId' | 'requestHash' | 'authorisationId' | 'sealedUrl' | 'failure',
      string | null
    > & {
      createdAt: Timestamp;
    };
  paymentTargets: CompanyRow & { paymentId: string; invoiceId: string; amount: number; position: number };
  paymentReturns: CompanyRecord &
    Omit<PaymentReturn, 'id'> & { paymentId: string; providerId: string | null; position: Generated<number> };
  stripeAccounts: CompanyRow & { sealedAccount: string };
  savedMethods: CompanyRow &
    MethodAtProvider & {
      customerId: string;
      method: PaymentMethod;
      label: string;
      savedAt: Timestamp;
      autopay: Json<{ userId: string; name: string; at: string; wording: string }> | null;
    };
}

export type PaymentRow = Selectable<PaymentTables['payments']>;
export type ReturnRow = Selectable<PaymentTables['paymentReturns']>;
