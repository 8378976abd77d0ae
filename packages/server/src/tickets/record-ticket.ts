import { conflict } from '@haulyard/core/contract/errors';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import type { TicketEntry } from '@haulyard/core/tickets/ticket';
import { orderChanged } from '../orders/order-changed';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { afterWork } from '../stops/after-work';
import { saveTicket } from './save-ticket';

/** A ticket that follows its stop, or a correction. `order` comes from `lockOrder`. */
export async function recordTicket(work: Work, order: OrderRow, entry: TicketEntry, at: Date): Promise<void> {
  if (!SERVICE_STEPS[order.serviceType].collects) throw conflict('A delivery has no load to weigh.');
  const { material } = await work.db
    .selectFrom('stopResults')
    .select('material')
    .where((eb) => eb.and({ orderId: order.id, outcome: 'completed', standing: 'accepted' }))
    .executeTakeFirstOrThrow(() => conflict(`Complete order ${order.number} before adding its ticket.`));
  await saveTicket(work, order, entry, material, at);
  await orderChanged(work, order);
  await afterWork(work, order);
}
