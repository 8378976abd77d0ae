import type { Receipt } from '@haulyard/core/fleet/api';
import { countDrop, filterReport } from '@haulyard/core/fleet/filter';
import type { Work } from '../../runtime/work';
import { askForEtas, detectArrivals, publish } from './consequences';
import { type Delivery, originOf, type Ping } from './delivery';
import { addDistances } from './distances';
import { advanceMarkers, lockMarkers, saveMarkers } from './markers';
import { matchTrucks, type TruckOf } from './match-trucks';
import { storePings } from './store-pings';

/** What happens to a position, from any source. It gives a receipt for each delivery. */
export async function ingest(work: Work, deliveries: Delivery[]): Promise<Receipt[]> {
  const truckOf = await matchTrucks(work, deliveries);
  const { pings, receipts } = filter(deliveries, truckOf, work.now.getTime());
  if (pings.length === 0) return receipts;

  const markers = await lockMarkers(work, pings);
  const stored = await storePings(work, pings);
  const moves = advanceMarkers(markers, stored);
  await addDistances(work, moves, markers, stored);
  await detectArrivals(work, moves);
  await askForEtas(work, moves);
  await saveMarkers(work, moves);
  publish(work, moves);
  return receipts;
}

function filter(
  deliveries: Delivery[],
  truckOf: TruckOf,
  now: number,
): { pings: Ping[]; receipts: Receipt[] } {
  const pings: Ping[] = [];
  const receipts = deliveries.map(({ sender, messages }) => {
    const receipt: Receipt = { accepted: 0, dropped: {} };
    const origin = originOf(sender);
    const stranger = sender.kind === 'phone' ? 'otherDriver' : 'unknownDevice';
    for (const message of messages) {
      const truckId = message && truckOf(sender, message);
      const fix = truckId ? filterReport(message, now) : message ? stranger : 'unreadable';
      if (typeof fix === 'string') countDrop(receipt.dropped, fix);
      else pings.push({ truckId: truckId!, fix: Object.assign(fix, { origin }), receipt });
    }
    return receipt;
  });
  return { pings, receipts };
}
