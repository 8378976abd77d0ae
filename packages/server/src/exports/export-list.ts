import type { Page } from '@haulyard/core/contract/fields';
import { type ListName, LISTS } from '@haulyard/core/exports/api';
import type { Exchange, Route, Sendable } from '../http/route';
import { inCompany, type UserWork } from '../runtime/work';
import { type Columns, columnsFor } from './columns';
import { type CsvCell, pagedCsv } from './csv';

type Item = Record<string, CsvCell>;
type Listing = Item[] | Page<Item> | { users: Item[] };

const PAGE_ROWS = 1000;

/** Pages through the list's own route, so that the file holds just what the screen would, however long it is. */
export async function exportList(
  { services, caller, asCaller }: Exchange,
  routes: Route[],
  name: ListName,
  filter: object,
): Promise<Sendable> {
  const list = routes.find(({ endpoint }) => endpoint === LISTS[name]);
  if (!list || 'open' in list) throw new Error(`The ${name} list has no route to export`);
  const { company, today } = await asCaller(async (work) => work);
  const columns = columnsFor(company)[name] as unknown as Columns<Item>;
  const cells = Object.values(columns);

  const pageAt = async (cursor?: string): Promise<Page<Item>> => {
    const input = { ...filter, cursor, limit: PAGE_ROWS };
    const listing = (await inCompany(
      services,
      company.id,
      (work) => list.inTransaction(work as UserWork, input as never, Buffer.alloc(0)),
      {
        actor: caller!.actor,
      },
    )) as Listing;
    return 'items' in listing
      ? listing
      : { items: 'users' in listing ? listing.users : listing, nextCursor: null };
  };
  return pagedCsv(`${name}-${today}`, Object.keys(columns), async (cursor) => {
    const { items, nextCursor } = await pageAt(cursor);
    const rowOf = (item: Item): CsvCell[] =>
      cells.map((cell) => (typeof cell === 'string' ? item[cell] : cell(item)));
    return { items: items.map(rowOf), nextCursor };
  });
}
