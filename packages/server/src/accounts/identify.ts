import { unauthorized } from '@haulyard/core/contract/errors';
import { jwtVerify } from 'jose';
import type { Services } from '../runtime/services';
import type { Actor } from '../runtime/work';
import { SESSION_ENDED } from './sessions';

export interface Caller {
  companyId: string;
  actor: Actor;
  operator: boolean;
}

/** Reads the user anew each time, so that a sign-out, a new role or a deactivation holds at once. */
export async function identify(services: Services, accessToken: string): Promise<Caller> {
  const { payload } = await jwtVerify<{ sub: string; sid: string }>(
    accessToken,
    services.secrets.key('access token'),
    {
      algorithms: ['HS256'],
      currentDate: services.clock.now(),
    },
  ).catch(() => {
    throw unauthorized('The access token is invalid or has expired.');
  });
  const { companyId, operatesServer, ...actor } = await services.allCompanies
    .selectFrom('sessions')
    .innerJoin('users', (join) =>
      join.onRef('users.companyId', '=', 'sessions.companyId').onRef('users.id', '=', 'sessions.userId'),
    )
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select([
      'users.companyId',
      'operatesServer',
      'users.id',
      'role',
      'users.name',
      'customerId',
      'sessions.id as sessionId',
    ])
    .where('sessions.id', '=', payload.sid)
    .where('authId', '=', payload.sub)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => unauthorized(SESSION_ENDED));
  return { companyId, actor, operator: operatesServer && actor.role === 'admin' };
}
