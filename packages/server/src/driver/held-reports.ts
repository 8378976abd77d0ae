import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import type { HeldReport, heldReportsApi } from '@haulyard/core/driver/api';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { raiseAlert, resolveAlert } from '../alerts/alerts';
import { audit } from '../audit/audit';
import { orderChanged } from '../orders/order-changed';
import { lockOrder, selectOrders } from '../orders/queries';
import type { OrderRow } from '../orders/tables';
import type { UserWork } from '../runtime/work';
import { acceptReport } from '../stops/accept-report';
import { resultsOf } from '../stops/queries';
import type { ReportRow } from '../stops/tables';
import { ticketOf } from '../tickets/queries';
import { recordTicket } from '../tickets/record-ticket';

export async function holdForDispatch(work: UserWork, order: OrderRow, report: ReportRow): Promise<void> {
  const change = order.status === 'cancelled' ? 'cancelled' : 'taken off their route';
  await raiseAlert(work, {
    kind: 'heldReport',
    subjectId: order.id,
    title: `A report on order ${order.number} needs a decision`,
    detail: `${work.actor.name} reported it ${report.outcome}, but it had been ${change}.`,
    link: '/held-reports',
  });
  work.changed('alerts');
  await orderChanged(work, order);
}

export async function listHeldReports(work: UserWork): Promise<HeldReport[]> {
  const held = work.db.selectFrom('stopResults').select('orderId').where('standing', '=', 'held');
  const reports: HeldReport[] = [];
  for (const order of await selectOrders(work).where('orders.id', 'in', held).execute())
    for (const report of await resultsOf(work, order.id, null))
      if (report.standing === 'held') reports.push({ ...report, order });
  return reports.sort((a, b) => a.completedAt.localeCompare(b.completedAt));
}

async function setStanding(
  work: UserWork,
  order: OrderRow,
  { id }: ReportRow,
  standing: ReportRow['standing'],
): Promise<void> {
  await work.db.updateTable('stopResults').set({ standing }).where('id', '=', id).execute();
  await orderChanged(work, order);
}

/** It bills nothing. Where the order still lacks its weight, though, this report's ticket gives it. */
export async function keepAsSecond(work: UserWork, order: OrderRow, report: ReportRow): Promise<void> {
  await setStanding(work, order, report, 'duplicate');
  const weighs = order.status === 'completed' && SERVICE_STEPS[order.serviceType].collects;
  if (weighs && report.heldTicket && !(await ticketOf(work, order.id)))
    await recordTicket(work, order, report.heldTicket, new Date(report.completedAt));
}

export async function settleReport(
  work: UserWork,
  { id, decision }: ParsedInputOf<typeof heldReportsApi.settle>,
): Promise<void> {
  const reports = work.db.selectFrom('stopResults').selectAll();
  const order = await lockOrder(work, (await reports.where('id', '=', id).executeTakeFirstOrThrow()).orderId);
  const held = await reports.where('orderId', '=', order.id).where('standing', '=', 'held').execute();
  const report = held.find((one) => one.id === id);
  if (!report) throw conflict('This report has already been settled.');

  if (decision === 'dismiss') await setStanding(work, order, report, 'dismissed');
  else if (order.status === 'completed' || order.status === report.outcome)
    await keepAsSecond(work, order, report);
  else await acceptReport(work, order, report);

  if (held.length === 1) await resolveAlert(work, 'heldReport', order.id);
  work.changed('alerts');
  const verb = decision === 'accept' ? 'Accepted' : 'Dismissed';
  await audit(work, 'orders', order.id, `${verb} a held report on order ${order.number}`);
}
