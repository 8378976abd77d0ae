import { SIGNED_IN } from '@haulyard/core/accounts/roles';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict, invalid, unavailable } from '@haulyard/core/contract/errors';
import type { providersApi, ProviderStatus } from '@haulyard/core/payments/online-api';
import { audit } from '../audit/audit';
import type { Exchange } from '../http/route';
import { messageOf } from '../runtime/operator-error';
import type { Services } from '../runtime/services';
import type { Work } from '../runtime/work';
import { closePage } from './close-pages';
import { ProviderRefusal, webhookPath } from './provider';
import { loadStripe, stripeAccountOf, stripeApiUrl } from './providers';
import type { StripeAccount } from './stripe/stripe-provider';

const unreachable = (): Error => unavailable("Stripe couldn't be reached. Try again in a moment.");

export async function providerStatus(work: Work): Promise<ProviderStatus> {
  const account = await stripeAccountOf(work);
  return {
    provider: account === undefined ? 'bundled' : 'stripe',
    live: account?.live ?? false,
    needsKeys: account === null,
    stripeWebhookUrl: work.services.publicUrl + webhookPath('stripe', work.company.id),
  };
}

export async function connectStripe(
  { asCaller, services }: Exchange,
  keys: ParsedInputOf<typeof providersApi.connectStripe>,
): Promise<ProviderStatus> {
  if (services.demo) throw conflict('The demo reaches no real account. Its pretend bank takes the payments.');
  const before = await asCaller(stripeAccountOf);
  const { stripeWebhookUrl } = await asCaller(providerStatus);
  const { openStripeAccount } = await loadStripe();
  if (before?.live && keys.secretKey.includes('_test_'))
    throw invalid('secretKey', 'This is a sandbox key. Disconnect the live account first.');
  const account = await openStripeAccount(keys, stripeWebhookUrl, stripeApiUrl(services)).catch(
    (error: unknown) => {
      throw error instanceof ProviderRefusal ? invalid('secretKey', error.message) : unreachable();
    },
  );
  const sealed = { sealedAccount: services.secrets.seal(JSON.stringify(account)) };
  const status = await asCaller(async (work) => {
    await work.db
      .insertInto('stripeAccounts')
      .values(sealed)
      .onConflict((clash) => clash.column('companyId').doUpdateSet(sealed))
      .execute();
    if (before && before.live !== account.live) await forgetSavedMethods(work);
    return announce(work, 'Connected Stripe');
  });
  await unregister(services, before);
  return status;
}

export async function disconnectStripe({ asCaller, services }: Exchange): Promise<ProviderStatus> {
  const account = await asCaller(stripeAccountOf);
  const pages = await asCaller(({ db }) =>
    db
      .selectFrom('payments')
      .selectAll()
      .where((eb) => eb.and({ source: 'stripe', status: 'started' }))
      .execute(),
  );
  for (const page of pages) await closePage(asCaller, page).catch(() => Promise.reject(unreachable()));
  const status = await asCaller(async (work) => {
    const { db } = work;
    const underWay = await db
      .selectFrom('payments')
      .select('id')
      .where((eb) => eb.and({ source: 'stripe', status: 'pending' }))
      .unionAll(db.selectFrom('paymentReturns').select('id').where('status', '=', 'pending'))
      .executeTakeFirst();
    if (underWay)
      throw conflict('A payment or refund is still under way at Stripe. Disconnect once it has ended.');
    await db.deleteFrom('stripeAccounts').execute();
    await forgetSavedMethods(work);
    return announce(work, 'Disconnected Stripe');
  });
  await unregister(services, account);
  return status;
}

async function forgetSavedMethods({ db }: Work): Promise<void> {
  await db.deleteFrom('savedMethods').execute();
  await db
    .updateTable('customers')
    .set({ paymentMandateId: null })
    .where('paymentMandateId', 'is not', null)
    .execute();
}

async function announce(work: Work, summary: string): Promise<ProviderStatus> {
  await audit(work, 'companies', work.company.id, summary);
  work.changed('integrations', undefined, { roles: SIGNED_IN });
  return providerStatus(work);
}

/** The old key may have been revoked already. An endpoint left behind is harmless: its events are refused. */
async function unregister(services: Services, account: StripeAccount | null | undefined): Promise<void> {
  if (!account) return;
  const { closeStripeAccount } = await loadStripe();
  await closeStripeAccount(account, stripeApiUrl(services)).catch((error: unknown) =>
    services.log.warn({ reason: messageOf(error) }, 'An old Stripe webhook endpoint could not be deleted'),
  );
}
