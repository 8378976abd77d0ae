import { type RawBuilder, sql } from 'kysely';

/** For narrowing a list: `column` is the id of a record of `table` that has a word starting with each word typed. */
export function matching(column: string, table: string, typed: string): RawBuilder<boolean> {
  const first = sql`(select (words_in(${typed}))[1])`;
  return sql`${sql.ref(column)} = any(array(
    select record_id from search_words
    where record_table = ${table} and word >= ${first} and word < ${first} || chr(1114111)
      and all_words like all (array(select '% ' || unnest(words_in(${typed})) || '%'))
  ))`;
}
