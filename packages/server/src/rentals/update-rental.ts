import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import type { rentalsApi } from '@haulyard/core/rentals/api';
import { auditEdit } from '../audit/audit';
import { editRecord } from '../database/records';
import type { Work } from '../runtime/work';

export async function updateRental(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof rentalsApi.update>,
): Promise<void> {
  const { before } = await editRecord(work, 'rentals', { id, version }, edit);
  if (before.status === 'ended')
    throw conflict('This rental has ended and its rent is billed. Add a credit or a charge instead.');
  await auditEdit(work, 'rentals', id, `Changed the terms of a ${before.size} yd rental`, before, edit);
  work.changed('rentals', id, { customerId: before.customerId });
}
