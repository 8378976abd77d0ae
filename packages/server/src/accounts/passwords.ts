import type { Tokens } from '@haulyard/core/accounts/api';
import type { IssuedCode } from '@haulyard/core/accounts/users-api';
import { type ApiError, invalid } from '@haulyard/core/contract/errors';
import { hash, verify } from '@node-rs/argon2';
import { sendMail } from '../mail/send-mail';
import { randomToken } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { inCompany, type UserWork, type Work } from '../runtime/work';
import { codeHash } from './codes';
import { closeOtherSessions, openSession } from './sessions';

const VALID_HOURS = 4;
const MAX_OPEN_RESETS = 3;

export async function issueResetLink(work: Work, userId: string): Promise<IssuedCode> {
  const code = randomToken();
  const expiresAt = new Date(work.now.getTime() + VALID_HOURS * 3_600_000).toISOString();
  await work.db
    .insertInto('passwordResets')
    .values({ userId, codeHash: codeHash(code), expiresAt })
    .execute();
  return { code, link: `${work.services.publicUrl}/reset/${code}`, expiresAt, mailed: false };
}

export function findActiveUser(
  services: Services,
  email: string,
): Promise<{ id: string; companyId: string } | undefined> {
  return services.allCompanies
    .selectFrom('users')
    .select(['id', 'companyId'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function mailResetLink(services: Services, email: string): Promise<void> {
  const user = await findActiveUser(services, email);
  if (!user) return;
  await inCompany(services, user.companyId, async (work) => {
    const open = await work.db
      .selectFrom('passwordResets')
      .select('codeHash')
      .where('userId', '=', user.id)
      .where('expiresAt', '>', work.now.toISOString())
      .execute();
    // Anyone can ask, so this keeps a stranger from flooding the inbox.
    if (open.length >= MAX_OPEN_RESETS) return;
    const { link } = await issueResetLink(work, user.id);
    await sendMail(work, {
      to: [email],
      subject: 'Reset your password',
      paragraphs: [
        `This link sets a new password for your ${work.company.name} account. It works once, for ${VALID_HOURS} hours.`,
        "If you didn't ask for it, there is nothing to do.",
      ],
      button: { label: 'Set a new password', url: link },
      carriesCredential: true,
    });
  });
}

async function setPassword(
  work: Work,
  userId: string,
  password: string,
): Promise<{ id: string; authId: string }> {
  await work.db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await closeOtherSessions(work, userId);
  return work.db
    .updateTable('users')
    .set({ passwordHash: await hash(password) })
    .where('id', '=', userId)
    .returning(['id', 'authId'])
    .executeTakeFirstOrThrow();
}

const noSuchLink = (): ApiError => invalid('code', 'This reset link is used or expired. Ask for a new one.');

export async function resetPassword(
  services: Services,
  { code, password }: { code: string; password: string },
): Promise<Tokens> {
  const { companyId } = await services.allCompanies
    .selectFrom('passwordResets')
    .select('companyId')
    .where('codeHash', '=', codeHash(code))
    .where('expiresAt', '>', services.clock.now().toISOString())
    .executeTakeFirstOrThrow(noSuchLink);
  return inCompany(services, companyId, async (work) => {
    const { userId } = await work.db
      .deleteFrom('passwordResets')
      .where('codeHash', '=', codeHash(code))
      .returning('userId')
      .executeTakeFirstOrThrow(noSuchLink);
    return openSession(work, await setPassword(work, userId, password));
  });
}

export async function checkOwnPassword(work: UserWork, typed: string): Promise<void> {
  const { passwordHash } = await work.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', work.actor.id)
    .executeTakeFirstOrThrow();
  if (!(await verify(passwordHash, typed)))
    throw invalid('currentPassword', "That isn't your current password.");
}

export async function changePassword(
  work: UserWork,
  input: { currentPassword: string; password: string },
): Promise<void> {
  await checkOwnPassword(work, input.currentPassword);
  await setPassword(work, work.actor.id, input.password);
}
