import { type RawBuilder, sql } from 'kysely';

const MAX_WORDS = 8;
/** Counting further would not change which word is worth starting from. */
const COMMON = 1000;

/**
 * The `from` items that find the records of table `kind` with a word starting with each word typed, as `hits`. They read
 * the index under the rarest of those, `start`, so the time follows the number of hits and not the number of records.
 */
export function wordHits(
  kind: RawBuilder<unknown>,
  typed: string,
  most: number | null = null,
): RawBuilder<unknown> {
  const startsWithIt = sql`record_table = ${kind} and word >= start and word < start || chr(1114111)`;
  return sql`
    (select (words_in(${typed}))[:${sql.lit(MAX_WORDS)}] as starts offset 0) as typed,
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
      order by word, position desc limit ${most}
    ) as hits`;
}

/** For narrowing a list: `column` is the id of a record of `table` that has the words typed. */
export function matching(column: string, table: string, typed: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(select record_id from ${wordHits(sql.lit(table), typed)}))`;
}
