import { randomUUID } from 'node:crypto';
import dns from 'node:dns';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import type { Role } from '@haulyard/core/accounts/roles';
import { demoVariables } from '../demo/command';
import { DEMO_USERS } from '../demo/people';
import { seedSample } from '../demo/seed';
import { createTeardown } from '../runtime/teardown';
import { type Person, signedIn } from './hauler';
import { startTestServer } from './server';

/** The demo's company, which has rows in every table, on a server that can find no host by name. */
export async function startSampleCompany() {
  jest.spyOn(dns, 'lookup').mockImplementation((host, ...rest) => {
    const done = rest.at(-1);
    if (host === '127.0.0.1')
      process.nextTick(done, null, rest[0]?.all ? [{ address: host, family: 4 }] : host, 4);
    else
      process.nextTick(done, Object.assign(new Error(`Tests do not reach ${host}`), { code: 'ENOTFOUND' }));
  });
  const teardown = createTeardown();
  const server = await startTestServer(
    await demoVariables(await mkdtemp(join(process.env.TEST_FOLDER!, 'demo')), teardown),
  );
  teardown.add(server.stop);
  const { companyId, today } = await seedSample(server.services, 8);
  const people = {} as Record<Role, Person>;
  for (const { role, email, password } of DEMO_USERS) people[role] = await signedIn(server, email, password);

  async function idsIn(table: string): Promise<string[]> {
    const { rows } = await server.services.pool.query(
      `select id from ${table} as record where company_id = $1 and coalesce(to_jsonb(record)->>'shared_with', '[]') = '[]' order by ctid desc`,
      [companyId],
    );
    return rows.map(({ id }) => id);
  }
  const idIn = async (table: string) => (await idsIn(table))[0] ?? randomUUID();
  return { server, companyId, today, people, idsIn, idIn, stop: teardown.run };
}
