import { conflict, notFound } from '@haulyard/core/contract/errors';
import type { Selectable, Updateable } from 'kysely';
import pg from 'pg';
import type { Work } from '../runtime/work';
import type { Database } from './tables';
import { checkVersion, nextVersion } from './versions';

const NOUNS = {
  customers: 'customer',
  sites: 'site',
  contacts: 'contact',
  prices: 'price',
  rentals: 'rental',
  containers: 'container',
  recurringServices: 'recurring service',
  trucks: 'truck',
  facilities: 'facility',
} as const;

type RecordTable = keyof typeof NOUNS;
type Row<Table extends RecordTable> = Selectable<Database[Table]>;

// Kysely can't type a query over a table that is a parameter, so one stands for all: they share `id` and `version`.
const typed = (table: RecordTable): 'contacts' => table as 'contacts';

/** Changes a record, unless someone else has since `version`. It stays locked until the transaction ends. */
export async function editRecord<Table extends RecordTable>(
  { db }: Work,
  table: Table,
  { id, version }: { id: string; version?: number },
  edit: Updateable<Database[Table]>,
): Promise<{ before: Row<Table>; after: Row<Table> }> {
  const before = await db
    .selectFrom(typed(table))
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  checkVersion(NOUNS[table], before, version);
  const after = await db
    .updateTable(typed(table))
    .set({ ...(edit as object), version: nextVersion })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { before: before as Row<Table>, after: after as Row<Table> };
}

const FOREIGN_KEY_VIOLATION = '23503';

/** The deletion rule: a record that orders, invoices or other history refer to can only be archived. */
export async function deleteUnused<Table extends RecordTable>(
  { db }: Work,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const deleted = await db
    .deleteFrom(typed(table))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound())
    .catch((error: unknown) => {
      throw error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION ? inUse(table) : error;
    });
  return deleted as Row<Table>;
}

export function inUse(table: RecordTable): Error {
  return conflict(
    `Orders, invoices or other records refer to this ${NOUNS[table]}, so it can be archived but not deleted.`,
    'inUse',
  );
}

/** How the log words an edit. */
export function verbOf(before: { archived: boolean }, after: { archived: boolean }): string {
  if (before.archived === after.archived) return 'Changed';
  return after.archived ? 'Archived' : 'Restored';
}
