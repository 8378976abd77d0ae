import { accountsApi } from '@haulyard/core/accounts/api';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { forbidden } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { changeEmail } from './change-email';
import { acceptInvite, findInvite, invite, revokeInvite } from './invites';
import { changePassword, issueResetLink, mailResetLink, resetPassword } from './passwords';
import { closeSession, refreshSession } from './sessions';
import { forgetExpiredAccess, signIn } from './sign-in';
import { checkSetupCode, needsSetupCode, signUp } from './sign-up';
import { updateUser } from './update-user';

export const accounts: Feature = {
  schedules: [forgetExpiredAccess],
  routes: [
    openRoute(accountsApi.welcome, async ({ services, request }) => ({
      hasCompany: Boolean(
        await services.allCompanies.selectFrom('companies').select('id').limit(1).executeTakeFirst(),
      ),
      needsSetupCode: needsSetupCode(services.config, request),
      sendsMail: services.mailer !== null,
      demoUsers: services.demo?.users ?? [],
    })),
    openRoute(accountsApi.signUp, ({ services, request }, input) => {
      if (needsSetupCode(services.config, request)) checkSetupCode(services, input.setupCode);
      return signUp(services, input);
    }),
    openRoute(accountsApi.signIn, ({ services, request }, input) => signIn(services, input, request.ip)),
    openRoute(accountsApi.refresh, ({ services }, { refreshToken }) =>
      refreshSession(services, refreshToken),
    ),
    openRoute(accountsApi.signOut, ({ services }, { refreshToken }) => closeSession(services, refreshToken)),
    openRoute(accountsApi.readInvite, ({ services }, { code }) => findInvite(services, code)),
    openRoute(accountsApi.acceptInvite, ({ services }, input) => acceptInvite(services, input)),
    openRoute(accountsApi.forgotPassword, ({ services }, { email }) => mailResetLink(services, email)),
    openRoute(accountsApi.resetPassword, ({ services }, input) => resetPassword(services, input)),

    route(accountsApi.me, async ({ db, actor, company }) => ({
      user: await db.selectFrom('users').selectAll().where('id', '=', actor.id).executeTakeFirstOrThrow(),
      company,
      operator: company.operatesServer && actor.role === 'admin',
    })),
    route(accountsApi.updateProfile, (work, input) => updateUser(work, { ...input, id: work.actor.id })),
    route(accountsApi.changeEmail, changeEmail),
    route(accountsApi.changePassword, changePassword),

    route(usersApi.list, async ({ db, actor, now }, input) => {
      const customerId = actor.customerId ?? input.customerId ?? null;
      if (!customerId && actor.role !== 'admin') throw forbidden('Only an admin can manage staff.');
      const is = customerId ? '=' : 'is';
      return {
        users: await db
          .selectFrom('users')
          .selectAll()
          .where('customerId', is, customerId)
          .orderBy('name')
          .execute(),
        invites: await db
          .selectFrom('invites')
          .selectAll()
          .where('customerId', is, customerId)
          .where('expiresAt', '>', now.toISOString())
          .orderBy('name')
          .execute(),
      };
    }),
    route(usersApi.drivers, ({ db }) =>
      db
        .selectFrom('users')
        .selectAll()
        .where('role', '=', 'driver')
        .where('active', '=', true)
        .orderBy('name')
        .execute(),
    ),
    route(usersApi.invite, invite),
    route(usersApi.revokeInvite, (work, { id }) => revokeInvite(work, id)),
    route(usersApi.update, updateUser),
    route(usersApi.resetLink, async (work, { id }) => {
      const user = await work.db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (user.role === 'admin')
        throw forbidden("An admin's password is reset by mail, or with the command haulyard reset-password.");
      await audit(work, 'users', id, `Made a password reset link for ${user.name}`);
      return issueResetLink(work, id);
    }),
  ],
};
