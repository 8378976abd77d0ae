import { ApiError } from '@haulyard/core/contract/errors';
import { times } from '@haulyard/core/money/money';
import { netOf, type TicketEntry } from '@haulyard/core/tickets/ticket';
import { doubtAboutWeight, toKg, toTons } from '@haulyard/core/tickets/weight';
import Big from 'big.js';
import { auditEdit } from '../audit/audit';
import { markTipped } from '../containers/move-container';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';

export function checkWeight(work: Work, entry: TicketEntry): void {
  const doubt = doubtAboutWeight(netOf(entry), entry.unit, work.company.tonUnit);
  if (!doubt || (doubt.verdict === 'queried' && entry.confirmed)) return;
  const code = doubt.verdict === 'queried' ? 'confirmWeight' : 'invalid';
  throw new ApiError(400, { code, message: doubt.message, fields: { 'ticket.net': doubt.message } });
}

/** Stores or replaces a completed order's ticket. The caller then calls `afterWork`. */
export async function saveTicket(
  work: Work,
  order: OrderRow,
  entry: TicketEntry,
  loadMaterial: string,
  at: Date,
): Promise<void> {
  checkWeight(work, entry);
  const { db } = work;
  const facility = entry.facilityId
    ? await db.selectFrom('facilities').selectAll().where('id', '=', entry.facilityId).executeTakeFirst()
    : undefined;
  const before = await db
    .selectFrom('tickets')
    .selectAll()
    .where('orderId', '=', order.id)
    .executeTakeFirst();
  const net = netOf(entry);
  const netKg = toKg(net, entry.unit);
  const material = entry.material ?? before?.material ?? loadMaterial;
  const rate = facility?.rates.find((one) => one.material === material);
  const typed = {
    disposalSite: facility?.name ?? entry.disposalSite ?? '',
    number: entry.number ?? '',
    material,
    gross: entry.gross ?? null,
    tare: entry.tare ?? null,
    net,
    unit: entry.unit,
  };
  const ticket = {
    ...typed,
    netKg,
    facilityId: facility?.id ?? null,
    photoId: entry.photoId,
    cost: rate ? Math.max(rate.minimum, times(rate.perTon, toTons(netKg, work.company.tonUnit))) : null,
  };

  if (before) {
    // The facility's rates may have changed since, and the same load cost what it did.
    const sameLoad =
      before.facilityId === ticket.facilityId && before.material === material && Big(before.netKg).eq(netKg);
    const cost = sameLoad ? (before.cost ?? ticket.cost) : ticket.cost;
    await db
      .updateTable('tickets')
      .set({ ...ticket, cost, version: before.version + 1 })
      .where('id', '=', before.id)
      .execute();
    await auditEdit(work, 'orders', order.id, `Corrected the ticket of order ${order.number}`, before, typed);
  } else {
    await db
      .insertInto('tickets')
      .values({ ...ticket, orderId: order.id, tippedAt: at })
      .execute();
    await db
      .updateTable('stopResults')
      .set({ awaitsTicket: false })
      .where('orderId', '=', order.id)
      .execute();
    await markTipped(work, order.id, at);
  }
}
