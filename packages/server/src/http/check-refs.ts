import { OFFICE } from '@haulyard/core/accounts/roles';
import { forbidden, notFound } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserWork } from '../runtime/work';
import type { JsonSchema } from './read-input';

/** Ids by table. */
export type Refs = Map<string, Set<string>>;

/** The columns by which a row says whose it is. A row with none of them is the office's alone. */
interface Ownership {
  id: string;
  customerId: string | null;
  orderId: string | null;
  userId: string | null;
  sharedWith: string[] | null;
  staffOnly: boolean | null;
}

const OPEN_TO_DRIVERS = ['trucks', 'facilities', 'containers', 'extra_items'];
const Uuid = z.uuid();

/** Finds every `ref()` in an input, however deep. */
export function refsIn(schema: JsonSchema | undefined, value: unknown, refs: Refs = new Map()): Refs {
  if (typeof schema !== 'object') return refs;
  if (typeof schema.table === 'string' && Uuid.safeParse(value).success) {
    refs.set(schema.table, (refs.get(schema.table) ?? new Set()).add((value as string).toLowerCase()));
  }
  for (const variant of [schema.anyOf, schema.oneOf, schema.allOf].flat()) refsIn(variant, value, refs);
  if (Array.isArray(value)) {
    for (const item of value) refsIn(schema.items as JsonSchema, item, refs);
  } else if (typeof value === 'object' && value !== null) {
    for (const [name, field] of Object.entries(schema.properties ?? {})) {
      refsIn(field as JsonSchema, (value as Record<string, unknown>)[name], refs);
    }
  }
  return refs;
}

/** 404 for a row that the company lacks, and 403 for one that is another customer's or driver's. */
export async function checkRefs(work: UserWork, refs: Refs): Promise<void> {
  for (const [table, ids] of refs) {
    const { rows } = await sql<Ownership>`
      select id, doc->>'customer_id' as customer_id, doc->>'order_id' as order_id,
        doc->>'user_id' as user_id, doc->'shared_with' as shared_with, doc->'staff_only' as staff_only
      from ${sql.table(table)} as record, to_jsonb(record) as doc
      where id = any(${[...ids]}::uuid[])`.execute(work.db);
    if (rows.length < ids.size) throw notFound();
    if (OFFICE.includes(work.actor.role)) continue;
    for (const row of rows) if (!(await isTheirs(work, table, row))) throw forbidden();
  }
}

async function isTheirs({ db, actor }: UserWork, table: string, row: Ownership): Promise<boolean> {
  if (row.userId === actor.id || row.sharedWith?.includes(actor.role)) return true;
  const orderId = table === 'orders' ? row.id : row.orderId;

  if (actor.role === 'customer') {
    if (row.staffOnly) return false;
    const customerId = table === 'customers' ? row.id : row.customerId;
    if (customerId || !orderId) return customerId === actor.customerId;
    const order = await db
      .selectFrom('orders')
      .select('customerId')
      .where('id', '=', orderId)
      .executeTakeFirst();
    return order?.customerId === actor.customerId;
  }

  if (OPEN_TO_DRIVERS.includes(table)) return true;
  if (!orderId) return false;
  const assignments = db.selectFrom('orderDrivers').select('orderId').where('driverId', '=', actor.id);
  return Boolean(await assignments.where('orderId', '=', orderId).executeTakeFirst());
}
