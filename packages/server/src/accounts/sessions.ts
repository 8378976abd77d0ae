import type { Tokens } from '@haulyard/core/accounts/api';
import { unauthorized } from '@haulyard/core/contract/errors';
import { SignJWT } from 'jose';
import { sameSecret } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';

const ACCESS_SECONDS = 15 * 60;
const IDLE_SESSION_MS = 90 * 86_400_000;

export const SESSION_ENDED = 'Your session has ended. Sign in again.';

interface Session {
  id: string;
  generation: number;
}

/** A refresh token follows from its session and generation, so one that was lost on the way can be given again. */
function refreshTokenFor({ secrets }: Services, { id, generation }: Session): string {
  return `${id}.${generation}.${secrets.sign('refresh token', `${id}.${generation}`)}`;
}

function sessionNamedBy(services: Services, refreshToken: string): Session | null {
  const [id = '', generation] = refreshToken.split('.');
  const session = { id, generation: Number(generation) };
  return sameSecret(refreshToken, refreshTokenFor(services, session)) ? session : null;
}

async function tokensFor(services: Services, authId: string, session: Session): Promise<Tokens> {
  const issuedAt = Math.floor(services.clock.now().getTime() / 1000);
  const accessToken = await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(authId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_SECONDS)
    .sign(services.secrets.key('access token'));
  return { accessToken, refreshToken: refreshTokenFor(services, session) };
}

const idleLimit = (now: Date): Date => new Date(now.getTime() + IDLE_SESSION_MS);

export async function openSession(work: Work, user: { id: string; authId: string }): Promise<Tokens> {
  const session = await work.db
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt: idleLimit(work.now) })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  return tokensFor(work.services, user.authId, session);
}

/**
 * The newest token moves the session on. The one before it gives the newest again, as its reply may have been lost.
 * An older one must be a copy in other hands, so it ends the session.
 */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const shown = sessionNamedBy(services, refreshToken);
  if (!shown) throw unauthorized(SESSION_ENDED);
  const now = services.clock.now();
  const next = shown.generation + 1;
  const renewed = await services.allCompanies
    .updateTable('sessions')
    .from('users')
    .set({ generation: next, expiresAt: idleLimit(now) })
    .whereRef('users.companyId', '=', 'sessions.companyId')
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.id', '=', shown.id)
    .where('generation', 'in', [shown.generation, next])
    .where('expiresAt', '>', now.toISOString())
    .where('users.active', '=', true)
    .returning('users.authId')
    .executeTakeFirst();
  if (renewed) return tokensFor(services, renewed.authId, { id: shown.id, generation: next });
  await closeSession(services, refreshToken);
  throw unauthorized(SESSION_ENDED);
}

export async function closeSession(services: Services, refreshToken: string): Promise<void> {
  const id = sessionNamedBy(services, refreshToken)?.id;
  const session =
    id &&
    (await services.allCompanies.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst());
  if (!session) return;
  await inCompany(services, session.companyId, async (work) => {
    await work.db.deleteFrom('sessions').where('id', '=', session.id).execute();
    userChanged(work, session.userId);
  });
}

/** Signs a user out everywhere but in the session that asks. */
export async function closeOtherSessions(work: Work, userId: string): Promise<void> {
  await work.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', work.actor?.sessionId ?? null)
    .execute();
  userChanged(work, userId);
}

/** Open sockets check their access again on this hint. */
export function userChanged(work: Work, userId: string, customerId?: string | null): void {
  work.changed('users', userId, { userIds: [userId], customerId });
}
