import type { PaymentMethod, ReturnStatus } from '@haulyard/core/payments/payment';
import type Stripe from 'stripe';
import type { PaymentEvent, ProviderEvent, ReturnEvent } from '../provider';
import { fromStripe } from './amounts';

export const STRIPE_EVENTS = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  'payment_intent.succeeded',
  'payment_intent.payment_failed',
  'setup_intent.succeeded',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.funds_reinstated',
] satisfies Stripe.WebhookEndpointCreateParams.EnabledEvent[];

const REFUND_STATUSES: Record<string, ReturnStatus> = {
  succeeded: 'done',
  failed: 'undone',
  canceled: 'undone',
};

/** The Stripe account may serve other software too. What Haulyard made carries its ids in the metadata. */
export async function readEvent(stripe: Stripe, event: Stripe.Event): Promise<ProviderEvent[]> {
  switch (event.type) {
    case 'checkout.session.completed':
      // A bank debit completes its page days before the money comes.
      return sessionEvents(
        stripe,
        event.data.object,
        event.data.object.payment_status === 'paid' ? 'confirmed' : 'pending',
      );
    case 'checkout.session.async_payment_succeeded':
      return sessionEvents(stripe, event.data.object, 'confirmed');
    case 'checkout.session.async_payment_failed':
      return sessionEvents(stripe, event.data.object, 'failed');
    case 'checkout.session.expired':
      return sessionEvents(stripe, event.data.object, 'abandoned');
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed':
      // On a Checkout page a declined card is not the end: the customer can try another.
      if (!event.data.object.metadata.savedMethod) return [];
      return [
        intentEvent(event.data.object, event.type === 'payment_intent.succeeded' ? 'confirmed' : 'failed'),
      ];
    case 'setup_intent.succeeded':
      return methodEvents(stripe, event.data.object);
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return afterPayment(stripe, event.data.object, (paymentId) =>
        refundEvent(event.data.object, paymentId),
      );
    case 'charge.dispute.funds_withdrawn':
    case 'charge.dispute.funds_reinstated':
      return afterPayment(stripe, event.data.object, (paymentId) => ({
        type: 'return',
        kind: 'dispute',
        paymentId,
        providerId: event.data.object.id,
        status: event.type === 'charge.dispute.funds_withdrawn' ? 'done' : 'undone',
        amount: fromStripe(event.data.object).amount,
        reason: inWords(event.data.object.reason),
      }));
    default:
      return [];
  }
}

export function refundEvent(refund: Stripe.Refund, paymentId: string): ReturnEvent {
  return {
    type: 'return',
    kind: 'refund',
    paymentId,
    providerId: refund.id,
    returnId: refund.metadata?.returnId,
    status: REFUND_STATUSES[refund.status ?? ''] ?? 'pending',
    amount: fromStripe(refund).amount,
    reason: refund.failure_reason ? inWords(refund.failure_reason) : 'Refunded in Stripe',
  };
}

async function sessionEvents(
  stripe: Stripe,
  session: Stripe.Checkout.Session,
  status: PaymentEvent['status'],
): Promise<ProviderEvent[]> {
  const paymentId = session.metadata?.paymentId;
  if (!paymentId) return [];
  const intent = await intentOf(stripe, session);
  const sum = fromStripe({ amount: session.amount_total ?? 0, currency: session.currency ?? '' });
  return [
    {
      ...(intent && intentEvent(intent, status)),
      type: 'payment',
      paymentId,
      status,
      providerPaymentId: intent?.id ?? null,
      ...sum,
    },
  ];
}

function intentEvent(intent: Stripe.PaymentIntent, status: PaymentEvent['status']): PaymentEvent {
  return {
    type: 'payment',
    paymentId: intent.metadata.paymentId ?? '',
    status,
    providerPaymentId: intent.id,
    ...fromStripe(intent),
    method:
      intent.payment_method && typeof intent.payment_method === 'object'
        ? kindOf(intent.payment_method)
        : undefined,
    failure: intent.last_payment_error?.message,
  };
}

/** A refund or dispute can overtake the news of its payment, so it brings that news along. */
async function afterPayment(
  stripe: Stripe,
  cause: Stripe.Refund | Stripe.Dispute,
  toEvent: (paymentId: string) => ReturnEvent,
): Promise<ProviderEvent[]> {
  const intent = await intentOf(stripe, cause);
  if (!intent?.metadata.paymentId || intent.status !== 'succeeded') return [];
  return [intentEvent(intent, 'confirmed'), toEvent(intent.metadata.paymentId)];
}

async function methodEvents(stripe: Stripe, setup: Stripe.SetupIntent): Promise<ProviderEvent[]> {
  const customerId = setup.metadata?.customerId;
  if (!customerId || typeof setup.payment_method !== 'string') return [];
  const saved = await stripe.paymentMethods.retrieve(setup.payment_method);
  // A late or repeated event must not bring back a method that was removed since.
  if (typeof saved.customer !== 'string') return [];
  const name = saved.card ? inWords(saved.card.brand) : (saved.us_bank_account?.bank_name ?? 'Bank account');
  return [
    {
      type: 'methodSaved',
      customerId,
      providerCustomerId: saved.customer,
      providerMethodId: saved.id,
      method: kindOf(saved),
      label: `${name} ending ${(saved.card ?? saved.us_bank_account)?.last4}`,
      savedAt: new Date(saved.created * 1000),
    },
  ];
}

async function intentOf(
  stripe: Stripe,
  { payment_intent: id }: { payment_intent: unknown },
): Promise<Stripe.PaymentIntent | null> {
  return typeof id === 'string' ? stripe.paymentIntents.retrieve(id, { expand: ['payment_method'] }) : null;
}

const kindOf = ({ type }: Stripe.PaymentMethod): PaymentMethod =>
  type === 'us_bank_account' ? 'bankDebit' : 'card';
const inWords = (code: string): string => code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
