import { STAFF } from '@haulyard/core/accounts/roles';
import type { ExtraItem } from '@haulyard/core/billing/settings';
import { formatFor } from '@haulyard/core/company/format';
import { invalid } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { onViolation } from '../database/errors';
import type { Work } from '../runtime/work';

export async function saveExtraItem(
  work: Work,
  { id, ...item }: Omit<ExtraItem, 'id'> & { id?: string },
): Promise<ExtraItem> {
  const saved = await work.db
    .insertInto('extraItems')
    .values({ id, ...item })
    .onConflict((clash) => clash.columns(['companyId', 'id']).doUpdateSet(item))
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onViolation('extra_items_name_taken', () => invalid('name', 'Another item has this name.')));
  const price = formatFor(work.company).money(item.price);
  await audit(work, 'companies', work.company.id, `Priced the extra item ${item.name} at ${price}`);
  work.changed('company', undefined, { roles: STAFF });
  return saved;
}

export async function archiveExtraItem(work: Work, { id }: { id: string }): Promise<void> {
  await work.db.updateTable('extraItems').set({ archived: true }).where('id', '=', id).execute();
  work.changed('company', undefined, { roles: STAFF });
}
