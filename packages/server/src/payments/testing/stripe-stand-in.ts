import { randomUUID } from 'node:crypto';
import Stripe from 'stripe';
import { type Form, type Handler, Refusal, serveStripeApi } from './stripe-protocol';

type Fields<Whole, Name extends keyof Whole> = Pick<Whole, Name> & Partial<Whole>;
type Session = Fields<Stripe.Checkout.Session, 'id' | 'status' | 'payment_status' | 'metadata'>;
type Intent = Fields<Stripe.PaymentIntent, 'id' | 'amount' | 'currency' | 'status' | 'metadata'>;
type Method = Fields<Stripe.PaymentMethod, 'id' | 'type' | 'customer' | 'created'>;
type Refund = Fields<Stripe.Refund, 'id' | 'amount' | 'currency' | 'status' | 'payment_intent'>;
type Instrument = 'card' | 'declinedCard' | 'bank';

export { STRIPE_KEY } from './stripe-protocol';

const newId = (prefix: string) => `${prefix}_${randomUUID().replaceAll('-', '')}`;

function nested(form: Form, prefix: string): Form {
  const own = Object.entries(form).filter(([name]) => name.startsWith(`${prefix}[`));
  return Object.fromEntries(own.map(([name, value]) => [name.slice(prefix.length + 1, -1), value]));
}

function find<Item>(all: Map<string, Item>, id: unknown): Item {
  const item = all.get(String(id));
  if (!item) throw new Refusal(404, `No such object: '${id}'`);
  return item;
}

/**
 * The part of Stripe's API that Haulyard uses, with state, idempotency keys and signed webhooks. Events wait in
 * `outbox` until a test delivers them, in whatever order and as often as it likes.
 */
export async function startStripe() {
  const sessions = new Map<string, Session>();
  const sessionForms = new Map<string, Form>();
  const intents = new Map<string, Intent>();
  const methods = new Map<string, Method>();
  const declining = new Set<string>();
  const refunds = new Map<string, Refund>();
  const endpoints = new Map<string, { url: string; secret: string; events: string[] }>();
  const outbox: Stripe.Event[] = [];
  let clock = 1_800_000_000;

  const emit = (type: Stripe.Event.Type, object: object) =>
    void outbox.push({
      id: newId('evt'),
      object: 'event',
      type,
      livemode: false,
      api_version: Stripe.API_VERSION,
      data: { object: structuredClone(object) },
    } as Stripe.Event);

  function addMethod(instrument: Instrument, customer: string | null): Method {
    const details =
      instrument === 'bank'
        ? { type: 'us_bank_account', us_bank_account: { bank_name: 'Sample Bank', last4: '6789' } }
        : { type: 'card', card: { brand: 'visa', last4: '4242' } };
    const method = { id: newId('pm'), customer, created: clock++, ...details } as Method;
    if (instrument === 'declinedCard') declining.add(method.id);
    methods.set(method.id, method);
    return method;
  }

  function moveIntent(
    intent: Intent,
    outcome: 'succeeded' | 'processing' | 'payment_failed',
    message = 'Your card was declined.',
  ) {
    const failed = outcome === 'payment_failed';
    intent.status = failed ? 'requires_payment_method' : outcome;
    intent.last_payment_error = failed ? { type: 'card_error', message } : null;
    emit(`payment_intent.${outcome}`, intent);
  }

  function confirm(intent: Intent, method: Method) {
    intents.set(intent.id, Object.assign(intent, { payment_method: method.id }));
    moveIntent(
      intent,
      declining.has(method.id) ? 'payment_failed' : method.type === 'card' ? 'succeeded' : 'processing',
    );
  }

  function refund(intentId: string, amount: number, metadata: Form = {}): Refund {
    const intent = find(intents, intentId);
    const earlier = [...refunds.values()].filter(
      (one) => one.payment_intent === intentId && one.status !== 'failed',
    );
    if (
      intent.status !== 'succeeded' ||
      earlier.reduce((total, one) => total + one.amount, amount) > intent.amount
    ) {
      throw new Refusal(400, 'Refund amount is greater than unrefunded amount on charge');
    }
    const made = {
      id: newId('re'),
      amount,
      currency: intent.currency,
      status: 'succeeded',
      payment_intent: intentId,
      metadata,
    };
    refunds.set(made.id, made);
    emit('refund.created', made);
    return made;
  }

  const api: Record<string, Handler> = {
    'GET /v1/checkout/sessions': () => ({ object: 'list', data: [], has_more: false }),
    'POST /v1/checkout/sessions'(form) {
      if (form['payment_method_types[0]'])
        throw new Refusal(400, 'Received unknown parameter: payment_method_types');
      const price = nested(form, 'line_items[0][price_data]');
      if (price.currency === 'usd' && Number(price.unit_amount) < 50)
        throw new Refusal(400, 'The total amount due must add up to at least $0.50 usd');
      const id = newId('cs');
      sessionForms.set(id, form);
      sessions.set(id, {
        id,
        url: `${url}/checkout/${id}`,
        success_url: form.success_url,
        status: 'open',
        payment_status: form.mode === 'setup' ? 'no_payment_required' : 'unpaid',
        amount_total: price.unit_amount ? Number(price.unit_amount) : null,
        currency: price.currency ?? null,
        payment_intent: null,
        metadata: nested(form, 'metadata'),
      });
      return sessions.get(id);
    },
    'GET /v1/checkout/sessions/:id': (_, id) => find(sessions, id),
    'POST /v1/checkout/sessions/:id/expire'(_, id) {
      const session = find(sessions, id);
      if (session.status !== 'open')
        throw new Refusal(400, 'Only Checkout Sessions with a status of open can be expired.');
      emit('checkout.session.expired', Object.assign(session, { status: 'expired', url: null }));
      return session;
    },
    'POST /v1/customers': (form) => ({ id: newId('cus'), name: form.name }),
    'POST /v1/payment_intents'(form) {
      const method = find(methods, form.payment_method);
      if (method.customer !== form.customer || form.confirm !== 'true')
        throw new Refusal(400, 'The PaymentMethod does not belong to the Customer.');
      const intent: Intent = {
        id: newId('pi'),
        amount: Number(form.amount),
        currency: form.currency!,
        status: 'requires_confirmation',
        metadata: nested(form, 'metadata'),
      };
      confirm(intent, method);
      if (intent.last_payment_error) throw new Refusal(402, intent.last_payment_error.message!, 'card_error');
      return intent;
    },
    'GET /v1/payment_intents/:id'(form, id) {
      const intent = find(intents, id);
      return form['expand[0]'] === 'payment_method'
        ? { ...intent, payment_method: find(methods, intent.payment_method) }
        : intent;
    },
    'GET /v1/payment_methods/:id': (_, id) => find(methods, id),
    'POST /v1/payment_methods/:id/detach': (_, id) => Object.assign(find(methods, id), { customer: null }),
    'POST /v1/refunds': (form) => refund(form.payment_intent!, Number(form.amount), nested(form, 'metadata')),
    'POST /v1/webhook_endpoints'(form) {
      const id = newId('we');
      endpoints.set(id, {
        url: form.url!,
        secret: newId('whsec'),
        events: Object.values(nested(form, 'enabled_events')),
      });
      return { id, ...endpoints.get(id) };
    },
    'DELETE /v1/webhook_endpoints/:id': (_, id) => ({ id, deleted: endpoints.delete(id) }),
  };

  const sessionAt = (pageUrl: string) => find(sessions, pageUrl.split('/').at(-1));

  /** What the customer does on the hosted page. */
  function submit(pageUrl: string, instrument: Instrument = 'card'): Session {
    const session = sessionAt(pageUrl);
    const form = sessionForms.get(session.id)!;
    if (session.status !== 'open') throw new Error(`This page is ${session.status}`);
    const method = addMethod(instrument, form.customer ?? null);
    if (form.mode === 'setup') {
      emit('setup_intent.succeeded', {
        id: newId('seti'),
        payment_method: method.id,
        metadata: nested(form, 'setup_intent_data[metadata]'),
      });
    } else {
      session.payment_intent ??= newId('pi');
      const metadata = nested(form, 'payment_intent_data[metadata]');
      confirm(
        {
          id: session.payment_intent as string,
          amount: session.amount_total!,
          currency: session.currency!,
          status: 'requires_confirmation',
          metadata,
        },
        method,
      );
      if (instrument === 'declinedCard') return session;
      if (instrument === 'card') session.payment_status = 'paid';
    }
    emit('checkout.session.completed', Object.assign(session, { status: 'complete' }));
    return session;
  }

  /** Posts each event to the endpoints that asked for its type, and gives their statuses. */
  async function deliver(events = outbox.splice(0)): Promise<number[]> {
    const statuses: number[] = [];
    for (const event of events) {
      for (const { url: target, secret } of [...endpoints.values()].filter((one) =>
        one.events.includes(event.type),
      )) {
        const payload = JSON.stringify(event);
        const headers = {
          'content-type': 'application/json',
          'stripe-signature': Stripe.webhooks.generateTestHeaderString({ payload, secret }),
        };
        statuses.push((await fetch(target, { method: 'POST', headers, body: payload })).status);
      }
    }
    return statuses;
  }

  const { url, faults, stop } = await serveStripeApi(api);

  return {
    url,
    sessions,
    intents,
    methods,
    refunds,
    endpoints,
    outbox,
    faults,
    sessionAt,
    submit,
    deliver,
    /** A refund made on Stripe's own dashboard. */
    refund,
    /** The bank's answer to a debit, days later. */
    finishDebit(intentId: string, cleared: boolean) {
      moveIntent(
        find(intents, intentId),
        cleared ? 'succeeded' : 'payment_failed',
        'The account has insufficient funds.',
      );
      const session = [...sessions.values()].find((one) => one.payment_intent === intentId);
      if (session && cleared) session.payment_status = 'paid';
      if (session) emit(`checkout.session.async_payment_${cleared ? 'succeeded' : 'failed'}`, session);
    },
    failRefund: (id: string) =>
      emit(
        'refund.failed',
        Object.assign(find(refunds, id), { status: 'failed', failure_reason: 'expired_or_canceled_card' }),
      ),
    dispute(intentId: string) {
      const { amount, currency } = find(intents, intentId);
      const dispute: Partial<Stripe.Dispute> = {
        id: newId('du'),
        amount,
        currency,
        payment_intent: intentId,
        reason: 'product_not_received',
        status: 'needs_response',
      };
      emit('charge.dispute.created', dispute);
      emit('charge.dispute.funds_withdrawn', dispute);
      return { win: () => emit('charge.dispute.funds_reinstated', { ...dispute, status: 'won' }) };
    },
    stop,
  };
}

export type StripeStandIn = Awaited<ReturnType<typeof startStripe>>;
