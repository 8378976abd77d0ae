import { HitKind } from '@haulyard/core/search/api';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';

export interface Found {
  kind: HitKind;
  id: string;
}

const MAX_WORDS = 8;
const HITS_OF_A_KIND = 6;
/** Counting further would not change which word is worth starting from. */
const COMMON = 1000;

/**
 * The records that have a word starting with each word typed. It reads the index under the rarest of them, so the time
 * follows the number of hits and not the number of records. Whole words come first, and then newer records.
 */
async function withWords({ db }: Work, typed: string): Promise<Found[]> {
  const startsWithIt = sql`record_table = kind and word >= start and word < start || chr(1114111)`;
  const { rows } = await sql<Found>`
    with typed as materialized (select (words_in(${typed}))[:${sql.lit(MAX_WORDS)}] as starts)
    select kind, record_id as id
    from typed, unnest(${HitKind.options}::text[]) with ordinality as kinds (kind, place),
      lateral (
        select start from unnest(starts) as start
        order by case when cardinality(starts) > 1 then
          (select count(*) from (select from search_words where ${startsWithIt} order by word limit ${COMMON}) as counted)
        end, length(start) desc
        limit 1
      ) as rarest,
      lateral (
        select record_id, word, position from search_words
        where ${startsWithIt} and all_words like all (array(select '% ' || unnest(starts) || '%'))
        order by word, position desc limit ${HITS_OF_A_KIND * 2}
      ) as hits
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
