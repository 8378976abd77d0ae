import { conflict } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { followLedger, forgetIfMistyped } from './move-container';
import { lockContainer } from './queries';

interface Numbered {
  id: string;
  code: string;
}

export async function settleMismatch(
  work: Work,
  { id, actualId }: { id: string; actualId?: string },
): Promise<void> {
  const move = await work.db
    .updateTable('containerMoves')
    .set({ settledAt: work.now })
    .where('id', '=', id)
    .where('mismatch', 'is not', null)
    .where('settledAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => conflict('This mismatch is already settled.'));
  const reported = await lockContainer(work, move.containerId);
  const actual = actualId ? await lockContainer(work, actualId) : reported;
  work.changed('containers', reported.id);
  if (actual.id === reported.id || !move.orderId)
    return audit(
      work,
      'containers',
      reported.id,
      `Accepted the driver's report of container ${reported.code}`,
    );

  await replaceOnOrder(work, move.orderId, reported, actual);
  await forgetIfMistyped(work, move);
  await audit(work, 'orders', move.orderId, `Corrected container ${reported.code} to ${actual.code}`);
}

async function replaceOnOrder(
  work: Work,
  orderId: string,
  reported: Numbered,
  actual: Numbered,
): Promise<void> {
  const { db } = work;
  const { rentalId, customerId } = await db
    .selectFrom('orders')
    .select(['rentalId', 'customerId'])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  const moves = db.updateTable('containerMoves').where('orderId', '=', orderId);
  await moves
    .set({ containerId: actual.id, mismatch: null })
    .where('containerId', '=', reported.id)
    .execute();
  for (const column of ['droppedCode', 'collectedCode'] as const)
    await db
      .updateTable('stopResults')
      .set(column, actual.code)
      .where('orderId', '=', orderId)
      .where(column, '=', reported.code)
      .execute();
  await db
    .updateTable('orders')
    .set({ containerId: actual.id })
    .where('containerId', '=', reported.id)
    .where((eb) => eb('id', '=', orderId).or(eb('rentalId', '=', rentalId).and('endedAt', 'is', null)))
    .execute();
  if (rentalId)
    await db
      .updateTable('rentals')
      .set({ containerId: actual.id })
      .where('id', '=', rentalId)
      .where('containerId', '=', reported.id)
      .execute();
  for (const { id } of [reported, actual]) await followLedger(work, id);
  work.changed('orders', orderId, { customerId });
}
