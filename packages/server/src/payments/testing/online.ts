import { paymentsApi } from '@haulyard/core/payments/api';
import { onlinePaymentsApi, providersApi } from '@haulyard/core/payments/online-api';
import { haulerWithBooks } from '../../billing/testing/books';
import { serverForFile } from '../../testing/server';
import { startStripe, STRIPE_KEY, type StripeStandIn } from './stripe-stand-in';

/** A hauler with books, and a portal user of its customer. */
export async function haulerWithPayer(...given: Parameters<typeof haulerWithBooks>) {
  const books = await haulerWithBooks(...given);
  const payer = await books.addUser('customer', { customerId: books.customerId });
  return {
    ...books,
    payer,
    pay: (id: string, more: { amount?: number; useSavedMethod?: boolean } = {}) =>
      payer.call(onlinePaymentsApi.start, { invoiceIds: [id], ...more }),
    payments: async () => (await books.call(paymentsApi.list, {})).items,
  };
}

/** A server for one file of tests, pointed at the Stripe stand-in. */
export function stripeForFile() {
  const stripe = {} as StripeStandIn;
  const server = serverForFile(async () => ({
    STRIPE_API_URL: Object.assign(stripe, await startStripe()).url,
  }));
  beforeEach(() => {
    for (const kept of [stripe.endpoints, stripe.sessions, stripe.intents, stripe.refunds]) kept.clear();
    stripe.outbox.length = 0;
    Object.assign(stripe.faults, { down: false, loseReplies: 0 });
  });
  afterAll(() => stripe.stop());
  async function connected(company?: Parameters<typeof haulerWithBooks>[1]) {
    const hauler = await haulerWithPayer(server, company);
    await hauler.call(providersApi.connectStripe, { secretKey: STRIPE_KEY });
    return hauler;
  }
  return { server, stripe, connected };
}
