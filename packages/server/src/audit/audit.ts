import { isDeepStrictEqual } from 'node:util';
import { type Area, areaOf } from '@haulyard/core/audit/areas';
import type { FieldChange } from '@haulyard/core/audit/words';
import type { Generated } from 'kysely';
import type { CompanyRow, Json, Timestamp } from '../database/columns';
import type { Work } from '../runtime/work';

export interface AuditTables {
  auditEntries: CompanyRow & {
    id: Generated<number>;
    at: Timestamp;
    userId: string | null;
    recordTable: string;
    recordId: string;
    area: Area;
    summary: string;
    changes: Json<FieldChange[]>;
  };
}

/** Adds to the log of who changed what. `summary` reads as a sentence without its subject: "Archived Acme Roofing". */
export async function audit(
  work: Work,
  recordTable: string,
  recordId: string,
  summary: string,
  changes: FieldChange[] = [],
): Promise<void> {
  await work.db
    .insertInto('auditEntries')
    .values({
      at: work.now,
      userId: work.actor?.id,
      recordTable,
      recordId,
      area: areaOf(recordTable),
      summary,
      changes: JSON.stringify(changes),
    })
    .execute();
  work.changed('changes');
}

/** Logs the fields of `edit` that differ from `before`, if any do. */
export async function auditEdit(
  work: Work,
  recordTable: string,
  recordId: string,
  summary: string,
  before: object,
  edit: object,
): Promise<void> {
  const changes = Object.entries(edit)
    .map(([field, to]): FieldChange => ({ field, from: (before as Record<string, unknown>)[field], to }))
    .filter(({ from, to }) => to !== undefined && !isDeepStrictEqual(from, to));
  if (changes.length > 0) await audit(work, recordTable, recordId, summary, changes);
}
