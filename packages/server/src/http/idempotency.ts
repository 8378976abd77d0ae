import { conflict, invalid } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import type { CompanyRow, DefaultTimestamp } from '../database/columns';
import type { Schedule } from '../jobs/job';
import type { UserWork } from '../runtime/work';

export interface IdempotencyTables {
  idempotencyKeys: CompanyRow & {
    userId: string;
    key: string;
    requestHash: string;
    sealedReply: string | null;
    createdAt: DefaultTimestamp;
  };
}

const MAX_KEY_LENGTH = 200;

/**
 * Runs `write` once for a key, and gives its reply again afterwards. The key is stored in the write's own transaction,
 * so a second request waits on the first, and a refused or failed write leaves the key free.
 */
export async function once(
  work: UserWork,
  key: string,
  requestHash: string,
  write: () => Promise<unknown>,
): Promise<unknown> {
  if (key.length > MAX_KEY_LENGTH)
    throw invalid('idempotency-key', `Use an idempotency key of at most ${MAX_KEY_LENGTH} characters.`);
  const { db, services } = work;
  const row = { userId: work.actor.id, key };
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ ...row, requestHash })
    .onConflict((clash) => clash.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where((eb) => eb.and(row))
      .executeTakeFirstOrThrow();
    const reply = first.requestHash === requestHash ? services.secrets.unseal(first.sealedReply!) : null;
    if (reply) return JSON.parse(reply);
    throw conflict('An earlier version of this was already saved. Reload to see it.', 'keyReused');
  }

  const reply = await write();
  const sealedReply = services.secrets.seal(JSON.stringify(reply));
  await db
    .updateTable('idempotencyKeys')
    .set({ sealedReply })
    .where((eb) => eb.and(row))
    .execute();
  return reply;
}

export const forgetOldKeys: Schedule = {
  name: 'forgetOldIdempotencyKeys',
  cron: '17 3 * * *',
  async run({ allCompanies }) {
    await allCompanies
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', sql<string>`now() - interval '30 days'`)
      .execute();
  },
};
