import { invalid } from '@haulyard/core/contract/errors';
import Stripe from 'stripe';
import { type Processor, ProviderRefusal } from '../provider';
import { toStripe } from './amounts';
import { readEvent, refundEvent, STRIPE_EVENTS } from './events';

export interface StripeAccount {
  secretKey: string;
  webhookSecret: string;
  live: boolean;
  /** The endpoint that Haulyard registered, unless the admin made their own. */
  webhookEndpointId: string | null;
}

function clientFor(secretKey: string, apiUrl: string): Stripe {
  const { hostname: host, port, protocol } = new URL(apiUrl);
  return new Stripe(secretKey, {
    host,
    port: port || undefined,
    protocol: protocol === 'http:' ? 'http' : 'https',
    // Two tries fit inside a request's 8 seconds.
    timeout: 3500,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

/** For `.catch()`. A clash of idempotency keys or a rate limit says nothing about whether an earlier try went through. */
function explain(error: unknown): never {
  const isRefusal =
    error instanceof Stripe.errors.StripeError &&
    error.rawType !== 'idempotency_error' &&
    [400, 401, 402, 403, 404].includes(error.statusCode ?? 0);
  if (!isRefusal) throw error;
  // Stripe's words for these quote part of the key, and a customer may read ours.
  const isAboutKey = error.statusCode === 401 || error.statusCode === 403;
  throw new ProviderRefusal(
    isAboutKey
      ? "Stripe refused the hauler's key: it is wrong, revoked or lacks a permission."
      : error.message,
  );
}

// Stripe debits bank accounts in US dollars only.
const methodTypes = (currency: string): ('card' | 'us_bank_account')[] =>
  currency === 'USD' ? ['card', 'us_bank_account'] : ['card'];

export function stripeProvider(account: StripeAccount, apiUrl: string): Processor {
  const stripe = clientFor(account.secretKey, apiUrl);
  return {
    name: 'stripe',

    async createAuthorisation({ paymentId, description, email, returnUrl, ...sum }) {
      const { amount, currency } = toStripe(sum);
      const session = await stripe.checkout.sessions
        .create(
          {
            mode: 'payment',
            client_reference_id: paymentId,
            customer_email: email ?? undefined,
            allowed_payment_method_types: methodTypes(sum.currency),
            line_items: [
              {
                quantity: 1,
                price_data: { currency, unit_amount: amount, product_data: { name: description } },
              },
            ],
            metadata: { paymentId },
            payment_intent_data: { description, metadata: { paymentId } },
            success_url: returnUrl,
            cancel_url: returnUrl,
          },
          { idempotencyKey: paymentId },
        )
        .catch(explain);
      return { id: session.id, url: session.url! };
    },

    async cancelAuthorisation(id) {
      try {
        await stripe.checkout.sessions.expire(id);
        return true;
      } catch (error) {
        const { status } = await stripe.checkout.sessions.retrieve(id).catch(explain);
        if (status === 'open') throw error;
        return status === 'expired';
      }
    },

    async parseWebhook(body, headers) {
      let event: Stripe.Event;
      try {
        event = stripe.webhooks.constructEvent(
          body,
          headers['stripe-signature'] ?? '',
          account.webhookSecret,
        );
      } catch {
        throw invalid('stripe-signature', 'The signature is missing, wrong or too old.');
      }
      return event.livemode === account.live && !event.account ? readEvent(stripe, event) : [];
    },

    async createSetup({ customer: { id, name, email }, providerCustomerId, currency, returnUrl }) {
      const metadata = { customerId: id };
      const customer =
        providerCustomerId ??
        (await stripe.customers.create({ name, email: email ?? undefined, metadata }).catch(explain)).id;
      const session = await stripe.checkout.sessions
        .create({
          mode: 'setup',
          customer,
          currency: currency.toLowerCase(),
          allowed_payment_method_types: methodTypes(currency),
          setup_intent_data: { metadata },
          success_url: returnUrl,
          cancel_url: returnUrl,
        })
        .catch(explain);
      return { url: session.url! };
    },

    async chargeSavedMethod({ paymentId, description, providerCustomerId, providerMethodId, ...sum }) {
      await stripe.paymentIntents
        .create(
          {
            ...toStripe(sum),
            customer: providerCustomerId,
            payment_method: providerMethodId,
            allowed_payment_method_types: methodTypes(sum.currency),
            confirm: true,
            off_session: true,
            description,
            metadata: { paymentId, savedMethod: 'true' },
          },
          { idempotencyKey: paymentId },
        )
        .catch(explain);
    },

    async forgetMethod(providerMethodId) {
      await stripe.paymentMethods.detach(providerMethodId).catch(explain);
    },

    async refund({ paymentId, providerPaymentId, returnId, ...sum }) {
      const refund = await stripe.refunds
        .create(
          { payment_intent: providerPaymentId, amount: toStripe(sum).amount, metadata: { returnId } },
          { idempotencyKey: returnId },
        )
        .catch(explain);
      return refundEvent(refund, paymentId);
    },
  };
}

/** Checks the key with Stripe and, unless a signing secret is given, registers `webhookUrl` for our events. */
export async function openStripeAccount(
  keys: { secretKey: string; webhookSecret: string },
  webhookUrl: string,
  apiUrl: string,
): Promise<StripeAccount> {
  const stripe = clientFor(keys.secretKey, apiUrl);
  await stripe.checkout.sessions.list({ limit: 1 }).catch(explain);
  const account = { ...keys, live: /^.k_live_/.test(keys.secretKey), webhookEndpointId: null };
  if (keys.webhookSecret) return account;
  const endpoint = await stripe.webhookEndpoints
    .create({
      url: webhookUrl,
      enabled_events: STRIPE_EVENTS,
      api_version: Stripe.API_VERSION,
      description: 'Haulyard',
    })
    .catch(explain);
  return { ...account, webhookSecret: endpoint.secret!, webhookEndpointId: endpoint.id };
}

export async function closeStripeAccount(
  { secretKey, webhookEndpointId }: StripeAccount,
  apiUrl: string,
): Promise<void> {
  if (webhookEndpointId) await clientFor(secretKey, apiUrl).webhookEndpoints.del(webhookEndpointId);
}
