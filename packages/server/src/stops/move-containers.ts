import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { markTipped, moveAtStop } from '../containers/move-container';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import type { ReportRow } from './tables';

/** Enters the containers that a completion names in the ledger. `tippedAt` is null while the load has no ticket. */
export async function moveContainers(
  work: Work,
  order: OrderRow,
  report: ReportRow,
  tippedAt: Date | null,
): Promise<Record<'droppedId' | 'collectedId', string | null>> {
  const at = new Date(report.completedAt);
  const { drops, collects } = SERVICE_STEPS[order.serviceType];
  const returns = order.serviceType === 'dumpAndReturn';
  const stop = { ...order, truckId: report.truckId };
  const collectedCode = collects ? report.collectedCode : null;
  const droppedCode = returns ? collectedCode : drops ? report.droppedCode : null;

  const collectedId = collectedCode ? await moveAtStop(work, stop, 'collected', collectedCode, at) : null;
  if (collectedId && tippedAt) await markTipped(work, order.id, returns ? at : tippedAt);
  const droppedId = droppedCode ? await moveAtStop(work, stop, 'dropped', droppedCode, at) : null;
  return { droppedId, collectedId };
}
