import type { accountsApi, Tokens } from '@haulyard/core/accounts/api';
import { DEFAULT_DIVERSION_MATERIALS, DEFAULT_MATERIALS } from '@haulyard/core/company/company';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { ApiError } from '@haulyard/core/contract/errors';
import { defaultTonUnit } from '@haulyard/core/tickets/weight';
import { hash } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { type Config, isLoopback } from '../runtime/config';
import { sameSecret } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { inCompany } from '../runtime/work';
import { codeHash, readableCode } from './codes';
import { createUser } from './create-user';
import { openSession } from './sessions';

const PROXY_HEADERS = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'via',
];

export function isPrivateServer({ host, publicUrl }: Config): boolean {
  return isLoopback(host) && !publicUrl;
}

export function isFromOperatorsMachine(config: Config, request: FastifyRequest): boolean {
  const direct = isLoopback(request.hostname) && !PROXY_HEADERS.some((name) => name in request.headers);
  return isPrivateServer(config) && direct;
}

export function needsSetupCode(config: Config, request: FastifyRequest): boolean {
  return !config.openSignUp && !isFromOperatorsMachine(config, request);
}

export function setupCode({ secrets }: Services): string {
  return readableCode(secrets.key('set-up code').subarray(0, 12));
}

export function checkSetupCode(services: Services, typed = ''): void {
  if (sameSecret(codeHash(typed), codeHash(setupCode(services)))) return;
  const message = 'Enter the set-up code that the server printed when it started.';
  throw new ApiError(403, { code: 'setupCode', message, fields: { setupCode: message } });
}

export async function signUp(
  services: Services,
  input: ParsedInputOf<typeof accountsApi.signUp>,
): Promise<Tokens & { companyId: string }> {
  const passwordHash = await hash(input.password);
  const { companyId, admin } = await services.allCompanies.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext('first company'))`.execute(db);
    const { id } = await db
      .insertInto('companies')
      .values({
        ...input.company,
        email: input.email,
        tonUnit: defaultTonUnit(input.company.country),
        materials: DEFAULT_MATERIALS,
        diversionMaterials: DEFAULT_DIVERSION_MATERIALS,
        operatesServer: sql`not exists (select from companies)`,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return {
      companyId: id,
      admin: await createUser(db, {
        companyId: id,
        role: 'admin',
        name: input.name,
        email: input.email,
        passwordHash,
      }),
    };
  });
  return { companyId, ...(await inCompany(services, companyId, (work) => openSession(work, admin))) };
}
