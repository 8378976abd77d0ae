import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import type { stopsApi } from '@haulyard/core/stops/api';
import { extrasInWords } from '@haulyard/core/stops/report';
import { auditEdit } from '../audit/audit';
import { followLedger, forgetIfMistyped } from '../containers/move-container';
import { checkVersion } from '../database/versions';
import { lockOrder } from '../orders/queries';
import { saveOrder } from '../orders/save-order';
import type { OrderRow } from '../orders/tables';
import { passContainerOn } from '../rentals/advance-rental';
import type { Work } from '../runtime/work';
import { ticketOf } from '../tickets/queries';
import { afterWork } from './after-work';
import { moveContainers } from './move-containers';
import type { ReportRow } from './tables';

/** Corrects a completion. The inventory, the rental and the charges follow, and the log keeps what it said before. */
export async function correctReport(
  work: Work,
  { id, version, ...correction }: ParsedInputOf<typeof stopsApi.correct>,
): Promise<void> {
  const order = await lockOrder(work, id);
  checkVersion('order', order, version);
  const before = await work.db
    .selectFrom('stopResults')
    .selectAll()
    .where((eb) => eb.and({ orderId: id, outcome: 'completed', standing: 'accepted' }))
    .executeTakeFirstOrThrow(() => conflict(`Order ${order.number} has no completion to correct.`));
  const report = await work.db
    .updateTable('stopResults')
    .set({ ...correction, extras: JSON.stringify(correction.extras ?? before.extras) })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const summary = `Corrected the report of order ${order.number}`;
  await auditEdit(work, 'orders', id, summary, await inWords(work, before), await inWords(work, report));

  const sameContainers =
    report.droppedCode === before.droppedCode && report.collectedCode === before.collectedCode;
  const containerId = sameContainers ? order.containerId : await moveAgain(work, order, report);
  await afterWork(work, await saveOrder(work, order, { containerId }));
}

/** Takes the stop's moves out of the ledger and enters the right ones. Gives the order's container. */
async function moveAgain(work: Work, order: OrderRow, report: ReportRow): Promise<string | null> {
  const { db } = work;
  const wrong = await db
    .deleteFrom('containerMoves')
    .where('orderId', '=', order.id)
    .returning(['containerId', 'mismatch'])
    .execute();
  for (const move of wrong) {
    await followLedger(work, move.containerId);
    await forgetIfMistyped(work, move);
  }

  const ticket = await ticketOf(work, order.id);
  const { droppedId, collectedId } = await moveContainers(
    work,
    order,
    report,
    ticket && new Date(ticket.tippedAt),
  );
  if (order.rentalId && order.serviceType !== 'pickup') {
    await db
      .updateTable('rentals')
      .set({ containerId: droppedId })
      .where('id', '=', order.rentalId)
      .where('containerId', 'is not distinct from', order.containerId)
      .execute();
    await passContainerOn(work, order.rentalId);
    work.changed('rentals', order.rentalId, { customerId: order.customerId });
  }
  return droppedId ?? collectedId;
}

async function inWords({ db }: Work, report: ReportRow): Promise<object> {
  const items = await db.selectFrom('extraItems').select(['id', 'name']).execute();
  return {
    containerLeft: report.droppedCode,
    containerTaken: report.collectedCode,
    extraItems: extrasInWords(report.extras, items),
    photos: report.photoIds.length,
    notes: report.notes,
  };
}
