import type { Receipt } from '@haulyard/core/fleet/api';
import { sql } from 'kysely';
import type { Work } from '../../runtime/work';

export async function tallySource(work: Work, id: string, { accepted, dropped }: Receipt): Promise<void> {
  await sql`
    update sources
    set accepted = accepted + ${accepted}, dropped = add_counts(dropped, ${JSON.stringify(dropped)}),
      last_data_at = ${work.now}
    where id = ${id}`.execute(work.db);
}
