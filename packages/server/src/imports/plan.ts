import type { ImportKind } from '@haulyard/core/imports/kinds';
import type { Outcome } from '@haulyard/core/imports/report';
import type { Sheet } from '@haulyard/core/imports/sheet';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';
import type { Lookups } from './find-address';

/** Takes a share from 0 to 1. It is cheap enough to call for every row. */
export type Progress = (share: number) => Promise<void> | void;

export type Step = () => Promise<unknown>;

/** What a file would do, and the writes that do it. The preview and the import are the same plan. */
export interface Plan extends Outcome {
  steps: Step[];
}

export type Planner<Kind extends ImportKind> = (
  work: Work,
  sheet: Sheet<Kind>,
  progress: Progress,
  lookups: Lookups,
) => Promise<Plan>;

export const BATCH = 1000;

export function inBatches<Item>(items: Item[], write: (batch: Item[]) => Promise<unknown>): Step[] {
  return Array.from(
    { length: Math.ceil(items.length / BATCH) },
    (_, at) => () => write(items.slice(at * BATCH, (at + 1) * BATCH)),
  );
}

/** Rows that all have the same fields, sent as one JSON value, which is several times faster than a parameter a cell. */
export async function insertAll<Table extends keyof Database>(
  { db }: Work,
  table: Table,
  rows: Partial<Selectable<Database[Table]>>[],
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(rows[0]!) as (keyof (typeof rows)[number] & string)[];
  const names = fields.map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());
  const records = rows.map((row) => Object.fromEntries(fields.map((field, at) => [names[at], row[field]])));
  const columns = sql.join(names.map((name) => sql.ref(name)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`.execute(
    db,
  );
}
