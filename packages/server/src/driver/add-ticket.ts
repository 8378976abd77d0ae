import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import type { stopCommands } from '@haulyard/core/driver/api';
import { APPLIED, type Ruling } from '@haulyard/core/driver/outcome';
import { netOf } from '@haulyard/core/tickets/ticket';
import { WEIGHT_UNIT_NAMES } from '@haulyard/core/tickets/weight';
import { audit } from '../audit/audit';
import { orderChanged } from '../orders/order-changed';
import { lockOrder } from '../orders/queries';
import type { UserWork } from '../runtime/work';
import { ticketOf } from '../tickets/queries';
import { recordTicket } from '../tickets/record-ticket';
import { checkWeight } from '../tickets/save-ticket';
import { phoneTime } from './phone-time';

/** A ticket that follows its stop. It goes wherever the driver's report went, and never replaces one that is there. */
export async function addTicket(
  work: UserWork,
  { id, at, ticket }: ParsedInputOf<typeof stopCommands.ticket>,
): Promise<Ruling> {
  const order = await lockOrder(work, id);
  checkWeight(work, ticket);
  const report = await work.db
    .selectFrom('stopResults')
    .select(['id', 'standing', 'completedAt'])
    .where((eb) => eb.and({ orderId: id, driverId: work.actor.id, outcome: 'completed' }))
    .orderBy('completedAt', 'desc')
    .executeTakeFirstOrThrow(() => conflict(`Complete order ${order.number} before adding its ticket.`));

  if (report.standing !== 'accepted') {
    await work.db
      .updateTable('stopResults')
      .set({ heldTicket: JSON.stringify(ticket) })
      .where('id', '=', report.id)
      .execute();
    await orderChanged(work, order);
    if (report.standing !== 'duplicate')
      return {
        outcome: 'held',
        message: `Order ${order.number} is no longer yours. Dispatch has your report and its ticket.`,
      };
  }
  if (await ticketOf(work, id)) {
    const weight = `${netOf(ticket)} ${WEIGHT_UNIT_NAMES[ticket.unit]}`;
    await audit(work, 'orders', id, `Sent a second ticket for order ${order.number}, of ${weight}`);
    return {
      outcome: 'duplicate',
      message: `Order ${order.number} already had a ticket. If ${weight} is right, tell dispatch.`,
    };
  }
  await recordTicket(work, order, ticket, phoneTime(work, at, report.completedAt));
  return APPLIED;
}
