import { invalid } from '@haulyard/core/contract/errors';
import type { Page } from '@haulyard/core/contract/fields';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

const Cursor = z.array(z.union([z.string(), z.number()]));

export interface Keyset {
  /** Columns that are never null, unique together, and in one index after company_id. */
  by: string[];
  direction: 'asc' | 'desc';
}

/** One page by keyset, so that the last page of a million rows costs what the first does. */
export async function paged<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { by, direction }: Keyset,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let page = query
    .select(sql<string>`json_build_array(${sql.join(columns)})::text`.as('keyset'))
    .limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, direction);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`,
    );
  }
  const rows = (await page.execute()) as (Row & { keyset: string })[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(last.keyset).toString('base64url') : null,
  };
}

function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    return Cursor.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Use the nextCursor of the page before.');
  }
}
