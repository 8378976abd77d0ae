import { jobName, SERVICE_STEPS } from '@haulyard/core/orders/service';
import type { Completion, Failure } from '@haulyard/core/stops/report';
import { raiseAlert } from '../alerts/alerts';
import { moveOrder } from '../orders/move-order';
import type { OrderRow } from '../orders/tables';
import { advanceRental } from '../rentals/advance-rental';
import { cancelFollowers } from '../rentals/order-of-work';
import type { Work } from '../runtime/work';
import { saveTicket } from '../tickets/save-ticket';
import { afterWork } from './after-work';
import { fileReport } from './file-report';
import { moveContainers } from './move-containers';
import type { ReportRow } from './tables';

/** Completes or fails a stop. `order` comes from `lockOrder`. */
export async function finishStop(
  work: Work,
  order: OrderRow,
  report: Completion | Failure,
  at: Date,
): Promise<void> {
  await acceptReport(work, order, await fileReport(work, order, report, at));
}

/** Makes a report the truth about its order. */
export async function acceptReport(work: Work, order: OrderRow, report: ReportRow): Promise<void> {
  const ended = await (report.outcome === 'completed' ? complete : fail)(work, order, report);
  const awaitsTicket =
    report.outcome === 'completed' && SERVICE_STEPS[order.serviceType].collects && !report.heldTicket;
  await work.db
    .updateTable('stopResults')
    .set({ standing: 'accepted', heldTicket: null, awaitsTicket })
    .where('id', '=', report.id)
    .execute();
  await cancelFollowers(work, ended);
  await afterWork(work, ended);
}

async function complete(work: Work, order: OrderRow, report: ReportRow): Promise<OrderRow> {
  const at = new Date(report.completedAt);
  const ticket = SERVICE_STEPS[order.serviceType].collects ? report.heldTicket : null;
  const { droppedId, collectedId } = await moveContainers(work, order, report, ticket && at);
  if (ticket) await saveTicket(work, order, ticket, report.material, at);
  const rentalId = await advanceRental(work, order, { droppedId, collectedId }, at);
  return moveOrder(work, order, 'completed', {
    at,
    set: { rentalId, truckId: report.truckId, containerId: droppedId ?? collectedId ?? order.containerId },
  });
}

async function fail(work: Work, order: OrderRow, report: ReportRow): Promise<OrderRow> {
  const reason = report.failReason ?? '';
  const failed = await moveOrder(work, order, 'failed', { at: new Date(report.completedAt), reason });
  await raiseAlert(work, {
    kind: 'stopFailed',
    subjectId: order.id,
    title: `${jobName(order)} failed, order ${order.number}`,
    detail: reason,
    link: `/orders/${order.id}`,
  });
  return failed;
}
