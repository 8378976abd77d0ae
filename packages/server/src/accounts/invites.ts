import type { accountsApi, Tokens } from '@haulyard/core/accounts/api';
import { type Role, ROLE_NAMES } from '@haulyard/core/accounts/roles';
import type { IssuedCode, usersApi } from '@haulyard/core/accounts/users-api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { type ApiError, forbidden, invalid } from '@haulyard/core/contract/errors';
import { hash } from '@node-rs/argon2';
import type { Selectable } from 'kysely';
import { audit } from '../audit/audit';
import { sendMail } from '../mail/send-mail';
import type { Services } from '../runtime/services';
import { inCompany, type UserWork } from '../runtime/work';
import { setUsualDriver } from '../trucks/drivers';
import { codeHash, readableCode } from './codes';
import { createUser } from './create-user';
import { openSession, userChanged } from './sessions';
import type { AccountTables } from './tables';

const VALID_DAYS = 14;

const noSuchInvite = (): ApiError =>
  invalid('code', 'This invite code is wrong, used or expired. Ask for a new one.');

function checkMayManage({ actor }: UserWork, role: Role): void {
  if (role !== 'customer' && actor.role !== 'admin') throw forbidden('Only an admin can invite staff.');
}

export async function invite(
  work: UserWork,
  input: ParsedInputOf<typeof usersApi.invite>,
): Promise<IssuedCode & { id: string }> {
  const { role, name, email } = input;
  checkMayManage(work, role);
  const customerId = role === 'customer' ? (work.actor.customerId ?? input.customerId) : null;
  if (role === 'customer' && !customerId)
    throw invalid('customerId', 'Choose the customer that this person works for.');

  const code = readableCode();
  const link = `${work.services.publicUrl}/invite/${code}`;
  const { id, expiresAt } = await work.db
    .insertInto('invites')
    .values({
      codeHash: codeHash(code),
      role,
      name,
      email,
      customerId,
      truckId: role === 'driver' ? input.truckId : null,
      expiresAt: new Date(work.now.getTime() + VALID_DAYS * 86_400_000),
    })
    .returning(['id', 'expiresAt'])
    .executeTakeFirstOrThrow();

  const mail = email
    ? await sendMail(work, {
        to: [email],
        subject: `Join ${work.company.name} on Haulyard`,
        paragraphs: [
          `${work.actor.name} has invited you to ${work.company.name}.`,
          `Your invite code is ${code}. It works once, for ${VALID_DAYS} days.`,
        ],
        button: { label: 'Accept the invite', url: link },
        carriesCredential: true,
      })
    : null;
  await audit(work, 'invites', id, `Invited ${name} as ${ROLE_NAMES[role].toLowerCase()}`);
  work.changed('users', id, { customerId });
  return { id, code, link, expiresAt, mailed: mail?.status === 'queued' };
}

export async function revokeInvite(work: UserWork, id: string): Promise<void> {
  const revoked = await work.db
    .deleteFrom('invites')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  checkMayManage(work, revoked.role);
  await audit(work, 'invites', id, `Withdrew the invite for ${revoked.name}`);
  work.changed('users', id, { customerId: revoked.customerId });
}

export function findInvite(
  services: Services,
  code: string,
): Promise<Selectable<AccountTables['invites']> & { companyName: string }> {
  return services.allCompanies
    .selectFrom('invites')
    .innerJoin('companies', 'companies.id', 'invites.companyId')
    .selectAll('invites')
    .select('companies.name as companyName')
    .where('codeHash', '=', codeHash(code))
    .where('expiresAt', '>', services.clock.now().toISOString())
    .executeTakeFirstOrThrow(noSuchInvite);
}

export async function acceptInvite(
  services: Services,
  input: ParsedInputOf<typeof accountsApi.acceptInvite>,
): Promise<Tokens> {
  const { id, companyId, role, customerId, truckId } = await findInvite(services, input.code);
  const passwordHash = await hash(input.password);
  return inCompany(services, companyId, async (work) => {
    await work.db
      .deleteFrom('invites')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(noSuchInvite);
    const user = await createUser(work.db, {
      companyId,
      role,
      customerId,
      name: input.name,
      email: input.email,
      passwordHash,
    });
    if (truckId) await setUsualDriver(work, truckId, user.id);
    userChanged(work, user.id, customerId);
    return openSession(work, user);
  });
}
