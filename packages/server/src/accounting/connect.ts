import {
  ACCOUNTING_SCREEN,
  type accountingApi,
  type AccountingStatus,
  type Outcome,
  OUTCOMES,
} from '@haulyard/core/accounting/api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { ApiError, conflict } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import type { Exchange, Sendable } from '../http/route';
import { fingerprint, randomToken } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { type Actor, inCompany, type UserWork, type Work } from '../runtime/work';
import { endConnection, syncNow } from './problems';
import { exchangeCode, intuitApp, redirectUri, revokeTokens, signInUrl } from './quickbooks/oauth';
import { storedTokens, storeTokens } from './quickbooks/tokens';
import { connectionOf, openSession, saveConnection, syncsChanged } from './session';

const SIGN_IN_MS = 30 * 60_000;

export async function accountingStatus(work: Work): Promise<AccountingStatus> {
  const app = intuitApp(work.services);
  const counts = await work.db
    .selectFrom('accountingSyncs')
    .select([
      sql<number>`count(*) filter (where state = 'pending')`.as('pending'),
      sql<number>`count(*) filter (where state = 'error')`.as('errors'),
    ])
    .where('state', 'in', ['pending', 'error'])
    // A customer may have been deleted or merged since.
    .where(sql<boolean>`(kind <> 'customer' or exists (select from customers where id = record_id))`)
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    available: app !== null,
    redirectUri: redirectUri(work.services),
    standInUrl: app?.standInUrl ?? null,
    connection: (await connectionOf(work)) ?? null,
  };
}

export async function beginConnection(
  { db, services, actor, now }: UserWork,
  { inApp }: { inApp: boolean },
): Promise<{ url: string }> {
  const state = randomToken(32);
  const signIn = { inApp, stateHash: fingerprint(state), expiresAt: new Date(+now + SIGN_IN_MS) };
  await db
    .insertInto('accountingSignIns')
    .values({ ...signIn, userId: actor.id })
    .onConflict((clash) => clash.columns(['companyId', 'userId']).doUpdateSet(signIn))
    .execute();
  return { url: await signInUrl(services, state) };
}

export async function finishConnection(
  { services }: Pick<Exchange, 'services'>,
  { state = '', code, realmId }: ParsedInputOf<typeof accountingApi.callback>,
): Promise<Sendable> {
  const signIn = await services.allCompanies
    .deleteFrom('accountingSignIns as signIn')
    .using('users')
    .whereRef('users.companyId', '=', 'signIn.companyId')
    .whereRef('users.id', '=', 'signIn.userId')
    .where((eb) => eb.and({ stateHash: fingerprint(state), role: 'admin', active: true }))
    .returning(['signIn.companyId', 'inApp', 'expiresAt', 'id', 'name', 'role', 'customerId'])
    .executeTakeFirst();
  let outcome: Outcome = 'stale';
  if (signIn && new Date(signIn.expiresAt) > services.clock.now())
    outcome =
      code && realmId
        ? await connect(services, signIn.companyId, { ...signIn, sessionId: null }, code, realmId)
        : 'declined';
  // A phone's in-app browser is not signed in, and the app beneath it hears of the change by itself.
  if (!signIn?.inApp) return { redirect: `${ACCOUNTING_SCREEN}?outcome=${outcome}` };
  return {
    contentType: 'text/html; charset=utf-8',
    body: `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
      <title>Haulyard</title><main style="font: 17px/1.5 system-ui; margin: 20vh 24px; text-align: center">
      <h1 style="font-size: 20px">${OUTCOMES[outcome]}</h1><p>Close this page to return to Haulyard.</p></main></html>`,
  };
}

async function connect(
  services: Services,
  companyId: string,
  actor: Actor,
  code: string,
  realmId: string,
): Promise<Outcome> {
  const tokens = await exchangeCode(services, code).catch(() => null);
  if (!tokens) return 'failed';
  const isStored = await inCompany(
    services,
    companyId,
    async (work) => {
      const before = await connectionOf(work);
      // The ids that are stored here would name other records in another company's books.
      if (before && before.realmId !== realmId) return false;
      if (!before)
        await work.db.insertInto('accountingConnections').values({ realmId, status: 'connected' }).execute();
      await saveConnection(work, { status: 'connected' });
      await storeTokens(work, tokens);
      await audit(work, 'companies', companyId, 'Connected QuickBooks');
      // After a disconnection on purpose, what waits may have been typed in by hand, so a person sends it.
      if (before?.status === 'expired') await syncNow(work, { fix: 'reconnect' });
      return true;
    },
    { actor },
  );
  if (!isStored) return 'otherCompany';
  try {
    const { books, transact } = await openSession(services, companyId);
    const { CompanyName } = await books.company();
    await transact((work) => saveConnection(work, { name: CompanyName }));
  } catch (error) {
    // The name is only for show, and the set-up reads it again.
    if (!(error instanceof ApiError)) throw error;
  }
  return 'connected';
}

export async function disconnect({ services, asCaller }: Exchange): Promise<{ revoked: boolean }> {
  const tokens = await asCaller(async (work) => {
    const stored = await storedTokens(work);
    await work.db.deleteFrom('accountingTokens').execute();
    await endConnection(work, 'disconnected');
    if (stored) await audit(work, 'companies', work.company.id, 'Disconnected QuickBooks');
    return stored;
  });
  return { revoked: !tokens || (await revokeTokens(services, tokens)) };
}

export async function forgetConnection(work: Work): Promise<void> {
  const connection = await connectionOf(work);
  if (!connection) return;
  if (connection.status === 'connected') throw conflict('Disconnect QuickBooks first.');
  await work.db.deleteFrom('accountingSyncs').execute();
  await work.db.deleteFrom('accountingConnections').execute();
  await work.db
    .updateTable('customers')
    .set({ accountingRef: null })
    .where('accountingRef', 'is not', null)
    .execute();
  await audit(work, 'companies', work.company.id, `Forgot the QuickBooks company ${connection.name}`);
  syncsChanged(work);
}
