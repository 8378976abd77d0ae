import { changedMeanwhile } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';

/** For `.set({ version: nextVersion })`. */
export const nextVersion = sql<number>`version + 1`;

/** Refuses an edit that started from an older version. Read `record` with `forUpdate()`, so that it cannot move on. */
export function checkVersion(
  what: string,
  record: { version: number },
  startedFrom: number | undefined,
): void {
  if (startedFrom !== undefined && startedFrom !== record.version) throw changedMeanwhile(what);
}
