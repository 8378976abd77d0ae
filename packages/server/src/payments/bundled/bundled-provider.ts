import { invalid } from '@haulyard/core/contract/errors';
import { sameSecret } from '../../runtime/secrets';
import type { Services } from '../../runtime/services';
import { type PaymentProvider, type Sum, webhookPath } from '../provider';

const SIGNATURE_HEADER = 'haulyard-signature';

export interface BundledEvent extends Sum {
  type: 'payments.confirmed' | 'payments.failed';
  paymentId: string;
}

export interface PageAddress {
  companyId: string;
  paymentId: string;
  /** Where the customer goes afterwards. */
  back: string;
}

export function pageSignature({ secrets }: Services, { companyId, paymentId, back }: PageAddress): string {
  return secrets.sign('payment page', `${companyId} ${paymentId} ${back}`);
}

function eventSignature({ secrets }: Services, companyId: string, body: string): string {
  return secrets.sign('payment webhook', `${companyId} ${body}`);
}

/** The signed request by which this provider tells the server of a payment's outcome. */
export function bundledWebhook(
  services: Services,
  companyId: string,
  event: BundledEvent,
): { method: 'POST'; url: string; headers: Record<string, string>; body: string } {
  const body = JSON.stringify(event);
  return {
    method: 'POST',
    url: webhookPath('bundled', companyId),
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: eventSignature(services, companyId, body),
    },
    body,
  };
}

/** Moves no money: its page tells the customer how to pay, and the office says when the money has come. */
export function bundledProvider(services: Services, companyId: string): PaymentProvider {
  return {
    name: 'bundled',
    async createAuthorisation({ paymentId, returnUrl: back }) {
      const signature = pageSignature(services, { companyId, paymentId, back });
      const page = `${services.publicUrl}/api/payment-page/${companyId}/${paymentId}/${signature}`;
      return { id: paymentId, url: `${page}?${new URLSearchParams({ back })}` };
    },
    cancelAuthorisation: async () => true,
    async parseWebhook(bytes, headers) {
      const body = bytes.toString();
      if (!sameSecret(String(headers[SIGNATURE_HEADER]), eventSignature(services, companyId, body)))
        throw invalid(SIGNATURE_HEADER, 'The signature is missing or wrong.');
      const { type, ...event } = JSON.parse(body) as BundledEvent;
      const status = type === 'payments.confirmed' ? 'confirmed' : 'failed';
      return [{ ...event, type: 'payment', status, providerPaymentId: event.paymentId }];
    },
  };
}
