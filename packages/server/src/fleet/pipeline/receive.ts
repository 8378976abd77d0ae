import type { Receipt } from '@haulyard/core/fleet/api';
import { addDrops, misdated } from '@haulyard/core/fleet/filter';
import { sql } from 'kysely';
import { isDeadlock } from '../../database/errors';
import { inCompany, type Work } from '../../runtime/work';
import { addWeeks, lacksWeek } from '../history';
import { tallySource } from '../sources/tally';
import type { Delivery } from './delivery';
import { gathered } from './gather';
import { ingest } from './ingest';

/** Takes a delivery through the pipeline, in one transaction with the company's others. It resolves after the commit. */
export const receive = gathered<Delivery, Receipt>(async (services, companyId, deliveries) => {
  const commit = (): Promise<Receipt[]> =>
    inCompany(services, companyId, async (work) => {
      const receipts = await ingest(work, deliveries);
      await tally(work, deliveries, receipts);
      return receipts;
    });
  try {
    return await commit();
  } catch (error) {
    if (lacksWeek(error)) {
      const now = services.clock.now().getTime();
      const times = deliveries.flatMap(({ messages }) => messages.map((message) => message?.at ?? now));
      await addWeeks(
        services,
        times.filter((at) => !misdated(at, now)),
      );
    } else if (!isDeadlock(error)) throw error;
    return commit();
  }
});

/** Adds the receipts to what Integrations shows. */
async function tally(work: Work, deliveries: Delivery[], receipts: Receipt[]): Promise<void> {
  const sources = new Map<string, Receipt>();
  for (const [at, { sender }] of deliveries.entries()) {
    const { accepted, dropped } = receipts[at]!;
    if (sender.kind === 'source') {
      const total = sources.get(sender.sourceId) ?? { accepted: 0, dropped: {} };
      total.accepted += accepted;
      addDrops(total.dropped, dropped);
      sources.set(sender.sourceId, total);
    } else if (sender.kind === 'tracker' && Object.keys(dropped).length > 0) {
      await work.db
        .updateTable('gpsDevices')
        .set({ dropped: sql`add_counts(dropped, ${JSON.stringify(dropped)})`, lastHeardAt: work.now })
        .where('deviceId', '=', sender.imei)
        .where('sourceId', 'is', null)
        .execute();
    }
  }
  for (const [id, total] of sources) await tallySource(work, id, total);
}
