import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentMethod, ProviderName, ReturnStatus } from '@haulyard/core/payments/payment';

export interface Sum {
  /** In minor units by ISO 4217, whatever the provider counts in. */
  amount: number;
  currency: string;
}

export interface AuthorisationRequest extends Sum {
  /** Asking again with the same id gives the same authorisation. */
  paymentId: string;
  description: string;
  email: string | null;
  returnUrl: string;
}

export interface PaymentEvent extends Sum {
  type: 'payment';
  paymentId: string;
  status: 'abandoned' | 'pending' | 'failed' | 'confirmed';
  providerPaymentId: string | null;
  method?: PaymentMethod;
  failure?: string;
}

export interface ReturnEvent {
  type: 'return';
  paymentId: string;
  kind: 'refund' | 'dispute';
  providerId: string;
  /** Ours, for a refund that we asked for. */
  returnId?: string;
  status: ReturnStatus;
  amount: number;
  reason: string;
}

export interface MethodAtProvider {
  providerCustomerId: string;
  providerMethodId: string;
}

export interface MethodSavedEvent extends MethodAtProvider {
  type: 'methodSaved';
  customerId: string;
  method: PaymentMethod;
  label: string;
  savedAt: Date;
}

export type ProviderEvent = PaymentEvent | ReturnEvent | MethodSavedEvent;

/** The provider said no, and did nothing. After any other error, it may or may not have acted. */
export class ProviderRefusal extends Error {}

export interface PaymentProvider {
  name: ProviderName;
  /** Makes the hosted page on which the customer pays. */
  createAuthorisation(request: AuthorisationRequest): Promise<{ id: string; url: string }>;
  /** Closes that page. False if it is too late, since the customer has paid on it. */
  cancelAuthorisation(id: string): Promise<boolean>;
  /** Refuses, with a 400, a body that the provider did not sign. What does not concern Haulyard gives no events. */
  parseWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<ProviderEvent[]>;
}

/** A provider that moves the money itself. */
export interface Processor extends PaymentProvider {
  createSetup(request: {
    customer: { id: string; name: string; email: string | null };
    providerCustomerId?: string;
    currency: string;
    returnUrl: string;
  }): Promise<{ url: string }>;
  /** Its outcome comes by webhook. */
  chargeSavedMethod(
    request: MethodAtProvider & Sum & { paymentId: string; description: string },
  ): Promise<void>;
  forgetMethod(providerMethodId: string): Promise<void>;
  refund(
    request: Sum & { paymentId: string; providerPaymentId: string; returnId: string },
  ): Promise<ReturnEvent>;
}

export function webhookPath(provider: ProviderName, companyId: string): string {
  return `/api/webhooks/payments/${provider}/${companyId}`;
}

/** Stripe keeps a hosted page, and an idempotency key, for 24 hours. */
export function isRecent(moment: string, now: Date): boolean {
  return +now - Date.parse(moment) < 23 * 3_600_000;
}
