import type { TruckPosition } from '@haulyard/core/fleet/api';
import { dwell } from '@haulyard/core/fleet/arrival';
import { ETA_EVERY_MS } from '@haulyard/core/fleet/eta';
import { shownFix } from '@haulyard/core/fleet/fix';
import { STALE_AFTER_MS } from '@haulyard/core/fleet/staleness';
import { UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import { moveOrder } from '../../orders/move-order';
import { lockOrder } from '../../orders/queries';
import type { Work } from '../../runtime/work';
import { bookEtaRound } from '../etas';
import type { Move } from './markers';

/** Only the stop that the driver has started can arrive. */
export async function detectArrivals(work: Work, moves: Move[]): Promise<void> {
  for (const move of moves) {
    if (move.stop?.status !== 'enRoute') {
      move.nearSince = null;
      continue;
    }
    const fixes = move.steps.map(({ fix }) => fix);
    const { nearSince, arrivedAt } = dwell(move.stop, move.nearSince, fixes);
    move.nearSince = nearSince;
    if (arrivedAt === null) continue;
    const order = await lockOrder(work, move.stop.id);
    if (order.status === 'enRoute' && order.truckId === move.truckId)
      await moveOrder(work, order, 'onSite', { at: new Date(Math.min(arrivedAt, +work.now)) });
  }
}

/** Routing takes longer than all the rest, so it is a job, and holds up no acknowledgement. */
export async function askForEtas(work: Work, moves: Move[]): Promise<void> {
  const now = work.now.getTime();
  const due = moves.filter(({ stop, etasAskedAt }) => stop && now - (etasAskedAt ?? 0) >= ETA_EVERY_MS);
  if (due.length === 0) return;
  for (const move of due) move.etasAskedAt = now;
  await bookEtaRound(work);
}

/** The office hears of every truck, and a customer of the one that is under way to them. */
export function publish(work: Work, moves: Move[]): void {
  const byCustomer = new Map<string | null, TruckPosition[]>();
  for (const { truckId, fix, stop } of moves) {
    // A backlog from well before the start shows another customer's site.
    const theirs = stop && UNDER_WAY.includes(stop.status) && fix.at > stop.startedAt - STALE_AFTER_MS;
    const customerId = theirs ? stop.customerId : null;
    if (!byCustomer.has(customerId)) byCustomer.set(customerId, []);
    byCustomer.get(customerId)!.push({ truckId, ...shownFix(fix) });
  }
  for (const [customerId, positions] of byCustomer) work.send('fleet', positions, { customerId });
}
