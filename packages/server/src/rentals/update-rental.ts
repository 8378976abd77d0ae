import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import type { rentalsApi } from '@haulyard/core/rentals/api';
import { audit, auditEdit } from '../audit/audit';
import { correctPlace } from '../containers/correct-place';
import { deleteUnused, editRecord } from '../database/records';
import { offeredPrices } from '../prices/offered-prices';
import type { Work } from '../runtime/work';
import { frozenPrices } from './rental-for-order';

export async function updateRental(
  work: Work,
  { id, version, reprice, ...edit }: ParsedInputOf<typeof rentalsApi.update>,
): Promise<void> {
  const { before } = await editRecord(work, 'rentals', { id, version }, edit);
  if (before.status === 'ended')
    throw conflict('This rental has ended and its rent is billed. Add a credit or a charge instead.');
  if (reprice) {
    const prices = frozenPrices(await offeredPrices(work, before.customerId), before.size);
    await work.db.updateTable('rentals').set({ prices }).where('id', '=', id).execute();
    await audit(work, 'rentals', id, `Put a ${before.size} yd rental on today's prices`);
  }
  await auditEdit(work, 'rentals', id, `Changed the terms of a ${before.size} yd rental`, before, edit);
  work.changed('rentals', id, { customerId: before.customerId });
}

export async function deleteRental(work: Work, { id }: { id: string }): Promise<void> {
  const { size, customerId, containerId } = await deleteUnused(work, 'rentals', id);
  if (containerId) await correctPlace(work, { id: containerId, status: 'inYard' });
  await audit(work, 'customers', customerId, `Deleted a ${size} yd rental`);
  work.changed('rentals', id, { customerId });
}
