import { HitKind } from '@haulyard/core/search/api';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';
import { wordHits } from './matching';

export interface Found {
  kind: HitKind;
  id: string;
}

const HITS_OF_A_KIND = 6;

/** Whole words come first, and then newer records. */
async function withWords({ db }: Work, typed: string): Promise<Found[]> {
  const { rows } = await sql<Found>`
    select kind, record_id as id
    from unnest(${HitKind.options}::text[]) with ordinality as kinds (kind, place),
      ${wordHits(sql.ref('kind'), typed, HITS_OF_A_KIND * 2)}
    order by word <> start, place, word, position desc`.execute(db);
  return rows;
}

async function orderNumbered({ db }: Work, typed: string): Promise<Found[]> {
  const digits = /^(?:order)?[\s#]*(\d{1,9})$/i.exec(typed)?.[1];
  if (!digits) return [];
  const orders = await db.selectFrom('orders').select('id').where('number', '=', Number(digits)).execute();
  return orders.map(({ id }) => ({ kind: 'orders', id }));
}

/** Other ways to read what was typed: "PO 4471" may be the PO "4471", and a phone may be spaced or prefixed anyhow. */
function otherReadings(typed: string): string[] {
  const bare = /^(?:po|ticket|invoice|container)\b[\s#:-]*(.+)$/i.exec(typed)?.[1];
  const phone = /^[\d\s()+./-]{7,}$/.test(typed) && typed.replace(/\D/g, '').slice(-10);
  return [bare, phone].flatMap((reading) => (reading && reading !== typed ? reading : []));
}

export async function findRecords(work: Work, typed: string): Promise<Found[]> {
  const all = await orderNumbered(work, typed);
  for (const reading of [typed, ...otherReadings(typed)]) all.push(...(await withWords(work, reading)));
  const unique = [...new Map(all.map((found) => [found.id, found])).values()];
  return unique.filter(
    ({ kind }, at) => unique.slice(0, at).filter((other) => other.kind === kind).length < HITS_OF_A_KIND,
  );
}
