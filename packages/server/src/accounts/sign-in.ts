import type { Tokens } from '@haulyard/core/accounts/api';
import { ApiError, unauthorized } from '@haulyard/core/contract/errors';
import { hash, verify } from '@node-rs/argon2';
import type { Schedule } from '../jobs/job';
import { fingerprint } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { inCompany } from '../runtime/work';
import { openSession } from './sessions';

const MAX_TRIES = 10;
const WINDOW_MS = 15 * 60_000;

const windowStart = ({ clock }: Services): string =>
  new Date(clock.now().getTime() - WINDOW_MS).toISOString();

/** Counted by account and network address together, so that a stranger's guesses lock nobody else out. */
async function countTry(services: Services, guesser: string): Promise<void> {
  const db = services.allCompanies;
  await db
    .deleteFrom('signInTries')
    .where('guesser', '=', guesser)
    .where('since', '<', windowStart(services))
    .execute();
  const { tries } = await db
    .insertInto('signInTries')
    .values({ guesser, tries: 1, since: services.clock.now() })
    .onConflict((clash) =>
      clash.column('guesser').doUpdateSet((eb) => ({ tries: eb('signInTries.tries', '+', 1) })),
    )
    .returning('tries')
    .executeTakeFirstOrThrow();
  if (tries > MAX_TRIES)
    throw new ApiError(429, {
      code: 'tooMany',
      message: 'Too many wrong passwords. Wait 15 minutes, or reset your password.',
    });
}

export async function signIn(
  services: Services,
  { email, password }: { email: string; password: string },
  ip: string,
): Promise<Tokens> {
  const guesser = fingerprint(`${email} ${ip}`);
  await countTry(services, guesser);
  const user = await services.allCompanies
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown address costs a hash too, so that the time taken does not tell who has an account.
  const matches = user ? await verify(user.passwordHash, password) : await hash(password).then(() => false);
  if (!user || !matches) throw unauthorized("That email and password don't match.");
  if (!user.active) throw unauthorized('This account has been deactivated. Ask your office.');

  await services.allCompanies.deleteFrom('signInTries').where('guesser', '=', guesser).execute();
  return inCompany(services, user.companyId, (work) => openSession(work, user));
}

export const forgetExpiredAccess: Schedule = {
  name: 'forgetExpiredAccess',
  cron: '23 3 * * *',
  async run(services) {
    await services.allCompanies
      .deleteFrom('signInTries')
      .where('since', '<', windowStart(services))
      .execute();
    for (const table of ['sessions', 'invites', 'passwordResets'] as const) {
      await services.allCompanies
        .deleteFrom(table)
        .where('expiresAt', '<', services.clock.now().toISOString())
        .execute();
    }
  },
};
