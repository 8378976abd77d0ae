import type { ProviderName } from '@haulyard/core/payments/payment';
import { z } from 'zod';
import { readVariables } from '../runtime/config';
import type { Services } from '../runtime/services';
import type { Work } from '../runtime/work';
import { bundledProvider } from './bundled/bundled-provider';
import type { PaymentProvider, Processor } from './provider';
import type * as StripeModule from './stripe/stripe-provider';

const Variables = z.object({ STRIPE_API_URL: z.url().default('https://api.stripe.com') });

export function stripeApiUrl({ config }: Services): string {
  return readVariables(Variables, config.variables).STRIPE_API_URL;
}

/** Stripe's SDK is large, so a server loads it only once a hauler uses it. */
export function loadStripe(): Promise<typeof StripeModule> {
  return import('./stripe/stripe-provider');
}

/** Undefined where Stripe is not connected, and null where its keys were sealed by another server. */
export async function stripeAccountOf(work: Work): Promise<StripeModule.StripeAccount | null | undefined> {
  const row = await work.db.selectFrom('stripeAccounts').select('sealedAccount').executeTakeFirst();
  return row && JSON.parse(work.services.secrets.unseal(row.sealedAccount) ?? 'null');
}

export async function takesCards(work: Work): Promise<boolean> {
  return Boolean(await stripeAccountOf(work));
}

export async function processorOf(work: Work): Promise<Processor | null> {
  const account = await stripeAccountOf(work);
  return account ? (await loadStripe()).stripeProvider(account, stripeApiUrl(work.services)) : null;
}

export async function providerNamed(work: Work, name: ProviderName): Promise<PaymentProvider | null> {
  return name === 'stripe' ? processorOf(work) : bundledProvider(work.services, work.company.id);
}

/** The one that takes new payments. */
export async function providerOf(work: Work): Promise<PaymentProvider> {
  return (await processorOf(work)) ?? bundledProvider(work.services, work.company.id);
}
