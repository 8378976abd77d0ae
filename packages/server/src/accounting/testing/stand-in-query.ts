import type { Entity } from '../quickbooks/entities';
import { Refusal, type StandInBooks, type Stored } from './stand-in-books';

const STATEMENT = /^select \* from (\w+)(?: where (.+))? startposition (\d+) maxresults (\d+)$/is;
const CONDITION = /(?:Active in \(true, false\)|([\w.]+) (=|>=|like) '((?:[^'\\]|\\.)*)')(?: and |$)/giy;

function fits(record: Stored, [, field, operator, escaped]: RegExpMatchArray) {
  if (!field) return true;
  const value = escaped!.replace(/\\(.)/g, '$1').toLowerCase();
  if (operator === '>=') return record.MetaData.LastUpdatedTime.toLowerCase() >= value;
  const own = String(record[field as 'Name']).toLowerCase();
  return operator === '=' ? own === value : own.includes(value.replaceAll('%', ''));
}

/** The `QueryResponse`, which is empty when nothing matches. Inactive records are left out unless asked for. */
export function answerQuery(books: StandInBooks, statement: string) {
  const [, entity, where = '', start, size] = STATEMENT.exec(statement) ?? [];
  const conditions = [...where.matchAll(CONDITION)];
  if (!entity || Number(size) > 1000 || conditions.map(([whole]) => whole).join('') !== where)
    throw new Refusal('4000', 'Error parsing query');
  const withInactive = conditions.some(([, field]) => !field);
  const page = books
    .all(entity as Entity)
    .filter(
      (record) => (withInactive || record.Active !== false) && conditions.every((one) => fits(record, one)),
    )
    .slice(Number(start) - 1)
    .slice(0, Number(size));
  return page.length > 0 ? { [entity]: page, startPosition: Number(start), maxResults: page.length } : {};
}

/** The `CDCResponse`: at most 1,000 records, from at most 30 days back. */
export function answerChanges(books: StandInBooks, entities: string, since: string, now: Date) {
  if (!(+now - Date.parse(since) <= 30 * 86_400_000))
    throw new Refusal('2010', 'changedSince must be within 30 days');
  let room = 1000;
  const QueryResponse = entities.split(',').map((entity) => {
    const changed = books
      .all(entity as Entity, { withDeleted: true })
      .filter(({ MetaData }) => Date.parse(MetaData.LastUpdatedTime) >= Date.parse(since))
      .slice(0, room);
    room -= changed.length;
    return changed.length > 0 ? { [entity]: changed } : {};
  });
  return [{ QueryResponse }];
}
