import { SIGNED_IN } from '@haulyard/core/accounts/roles';
import type { companyApi } from '@haulyard/core/company/api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { auditEdit } from '../audit/audit';
import { taxChanged } from '../billing/retax-drafts';
import { checkVersion, nextVersion } from '../database/versions';
import type { Work } from '../runtime/work';
import { checkStillOffered } from './offered';

export async function updateCompany(
  work: Work,
  { version, ...edit }: ParsedInputOf<typeof companyApi.update>,
): Promise<void> {
  const before = await work.db.selectFrom('companies').selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
  checkVersion('setting', before, version);
  await checkStillOffered(work, 'sizes', before.sizes, edit.sizes);
  await checkStillOffered(work, 'materials', before.materials, edit.materials);
  const materials = [...new Set(edit.materials ?? before.materials)];
  work.company = await work.db
    .updateTable('companies')
    .set({
      ...edit,
      yard: edit.yard && JSON.stringify(edit.yard),
      sizes: edit.sizes && [...new Set(edit.sizes)].sort((a, b) => a - b),
      materials,
      version: nextVersion,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (edit.logoFileId)
    await work.db
      .updateTable('files')
      .set({ sharedWith: [...SIGNED_IN] })
      .where('id', '=', edit.logoFileId)
      .execute();
  if (work.company.taxRate !== before.taxRate) await taxChanged(work);
  await auditEdit(work, 'companies', before.id, 'Changed the settings', before, edit);
  work.changed('company', before.id, { roles: SIGNED_IN });
}
