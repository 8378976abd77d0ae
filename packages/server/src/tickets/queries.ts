import type { Ticket } from '@haulyard/core/tickets/ticket';
import { toTons } from '@haulyard/core/tickets/weight';
import type { Work } from '../runtime/work';

export async function ticketOf(work: Work, orderId: string): Promise<Ticket | null> {
  const ticket = await work.db
    .selectFrom('tickets')
    .selectAll()
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  return ticket ? { ...ticket, netTons: toTons(ticket.netKg, work.company.tonUnit) } : null;
}
