import { sql } from 'kysely';
import type { Work } from '../runtime/work';

/** Waits for others in this company who hold `name`, then holds it until the transaction ends. */
export async function lock(work: Work, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${work.company.id} ${name}`}, 0))`.execute(
    work.db,
  );
}
