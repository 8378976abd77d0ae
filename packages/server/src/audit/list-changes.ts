import type { auditApi, AuditEntry } from '@haulyard/core/audit/api';
import { changeInWords } from '@haulyard/core/audit/words';
import { formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { paged } from '../database/paging';
import type { UserWork } from '../runtime/work';

export async function listChanges(
  { db, actor, company }: UserWork,
  { recordId, area, userId, ...page }: ParsedInputOf<typeof auditApi.list>,
): Promise<Page<AuditEntry>> {
  let query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select((eb) =>
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'auditEntries.userId').as('byName'),
    );
  if (recordId) query = query.where('recordId', '=', recordId);
  if (userId) query = query.where('userId', '=', userId);
  if (area) query = query.where('area', '=', area);
  if (actor.role !== 'admin') query = query.where('area', '!=', 'settings');

  const { items, nextCursor } = await paged(query, { by: ['id'], direction: 'desc' }, page);
  const format = formatFor(company);
  return {
    nextCursor,
    items: items.map((entry) => ({
      ...entry,
      changes: entry.changes.map((change) => changeInWords(change, format)),
    })),
  };
}
