import type { Container, containersApi } from '@haulyard/core/containers/api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { audit, auditEdit } from '../audit/audit';
import { checkSize } from '../company/offered';
import { onViolation } from '../database/errors';
import { deleteUnused, editRecord, inUse, verbOf } from '../database/records';
import type { Work } from '../runtime/work';

export async function updateContainer(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof containersApi.update>,
): Promise<Container> {
  const { before, after } = await editRecord(work, 'containers', { id, version }, edit).catch(
    onViolation('containers_code_taken', () => invalid('code', `${edit.code} is already in the inventory.`)),
  );
  if (after.size !== before.size) checkSize(work, after.size);
  if (edit.archived && (after.status === 'deployed' || after.status === 'inTransit'))
    throw conflict(
      `${after.code} is still out. Bring it back, or correct where it is, before you archive it.`,
    );
  await auditEdit(work, 'containers', id, `${verbOf(before, after)} container ${after.code}`, before, edit);
  work.changed('containers', id, { roles: ['driver'] });
  return after;
}

export async function deleteContainer(work: Work, { id }: { id: string }): Promise<void> {
  const hauls = work.db.selectFrom('containerMoves').select('id').where('orderId', 'is not', null);
  if (await hauls.where('containerId', '=', id).limit(1).executeTakeFirst()) throw inUse('containers');
  const { code } = await deleteUnused(work, 'containers', id);
  await audit(work, 'containers', id, `Deleted container ${code}`);
  work.changed('containers', id, { roles: ['driver'] });
}
