import type { Completion, Failure } from '@haulyard/core/stops/report';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { checkWeight } from '../tickets/save-ticket';
import { driverOn } from '../trucks/drivers';
import type { ReportRow } from './tables';

/** Keeps a report as evidence, held. Nothing follows from it until `acceptReport`. */
export async function fileReport(
  work: Work,
  order: OrderRow,
  report: Completion | Failure,
  at: Date,
): Promise<ReportRow> {
  const completion: Completion = 'failReason' in report ? {} : report;
  const { droppedCode, collectedCode, signatureId, ticket } = completion;
  if (ticket) checkWeight(work, ticket);
  return work.db
    .insertInto('stopResults')
    .values({
      orderId: order.id,
      ...('failReason' in report
        ? { outcome: 'failed', failReason: report.failReason }
        : { outcome: 'completed' }),
      standing: 'held',
      completedAt: at,
      userId: work.actor?.id,
      truckId: order.truckId,
      driverId:
        work.actor?.role === 'driver'
          ? work.actor.id
          : await driverOn(work, order.truckId, order.requestedDate),
      droppedCode,
      collectedCode,
      signatureId,
      material: ticket?.material ?? completion.material ?? order.material,
      photoIds: report.photoIds,
      notes: report.notes,
      extras: JSON.stringify(completion.extras ?? []),
      heldTicket: ticket && JSON.stringify(ticket),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
