import { pathOf } from '@haulyard/core/contract/client';
import { filesApi } from '@haulyard/core/files/api';
import type { StopResult } from '@haulyard/core/stops/report';
import { netOf, type Ticket } from '@haulyard/core/tickets/ticket';
import { toKg, toTons } from '@haulyard/core/tickets/weight';
import type { Work } from '../runtime/work';

/** Every report on an order. A customer sees the accepted ones, without the driver's notes to the office. */
export async function resultsOf(work: Work, orderId: string, ticket: Ticket | null): Promise<StopResult[]> {
  const forCustomer = work.actor?.role === 'customer';
  const reports = await work.db
    .selectFrom('stopResults')
    .leftJoin('users', 'users.id', 'stopResults.userId')
    .selectAll('stopResults')
    .select('users.name as byName')
    .where('orderId', '=', orderId)
    .$if(forCustomer, (query) => query.where('standing', '=', 'accepted'))
    .orderBy('completedAt')
    .execute();
  return reports.map(({ heldTicket, ...report }) => {
    const weighed = report.standing === 'accepted' && report.outcome === 'completed' ? ticket : null;
    return {
      ...report,
      notes: forCustomer ? '' : report.notes,
      photoUrls: report.photoIds.map((id) => pathOf(filesApi.download, { id })),
      netTons:
        weighed?.netTons ??
        (heldTicket && toTons(toKg(netOf(heldTicket), heldTicket.unit), work.company.tonUnit)),
      disposalSite: (weighed ?? heldTicket)?.disposalSite ?? null,
    };
  });
}
