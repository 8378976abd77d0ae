import { addDays } from '@haulyard/core/calendar/dates';
import { ApiError } from '@haulyard/core/contract/errors';
import { cannotCarry } from '@haulyard/core/dispatch/board';
import { NOT_STARTED } from '@haulyard/core/orders/lifecycle';
import {
  DAYS_AHEAD,
  FURTHEST_MOVE,
  hasEnded,
  type Visit,
  visitsBetween,
} from '@haulyard/core/recurring/visits';
import { raiseAlert, resolveAlert } from '../alerts/alerts';
import { lock } from '../database/locks';
import { assignOrders } from '../dispatch/assign-orders';
import { getCarrier } from '../dispatch/put-on-truck';
import { createOrder, customerAt } from '../orders/create-order';
import { moveOrder } from '../orders/move-order';
import { changeSlot } from '../orders/schedule-orders';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { listHolidays, notEnded } from './queries';
import type { RecurringRow } from './tables';

export async function runningServices(work: Work, customerId?: string): Promise<string[]> {
  const running = work.db.selectFrom('recurringServices').select('id').where(notEnded(work));
  const services = await (customerId ? running.where('customerId', '=', customerId) : running)
    .orderBy('createdAt')
    .execute();
  return services.map(({ id }) => id);
}

export async function followTimetables(work: Work, customerId?: string): Promise<void> {
  for (const id of await runningServices(work, customerId)) await followTimetable(work, id);
}

/** Makes, moves and cancels a service's coming orders until they match its timetable. It is safe to repeat. */
export async function followTimetable(work: Work, id: string): Promise<void> {
  await lock(work, 'dispatch');
  const service = await work.db
    .selectFrom('recurringServices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!service) return;
  const customer = await customerAt(work, service.siteId);
  const gone = await containerIsGone(work, service);
  const visits = gone
    ? []
    : visitsBetween(service, await listHolidays(work), work.today, addDays(work.today, DAYS_AHEAD));
  await reviseOrders(work, service, visits);

  let problem: string | null;
  if (hasEnded(service, work.today)) problem = null;
  else if (gone) problem = 'Its container was picked up. Order a delivery, or end the service.';
  else if (customer.creditHold) problem = `${customer.name} is on credit hold.`;
  else problem = await makeOrders(work, service, visits);
  await noteProblem(work, service, customer.name, problem);
}

/** Its orders that are still the timetable's to change: not started, and not moved to another day by a person. */
export function comingOrders(work: Work, serviceId: string): Promise<(OrderRow & { dueOn: string })[]> {
  return work.db
    .selectFrom('recurringVisits')
    .innerJoin('orders', 'orders.id', 'recurringVisits.orderId')
    .selectAll('orders')
    .select('dueOn')
    .where('serviceId', '=', serviceId)
    .where('date', '>=', work.today)
    .whereRef('requestedDate', '=', 'date')
    .where('status', 'in', NOT_STARTED)
    .orderBy('dueOn')
    .forNoKeyUpdate('orders')
    .execute();
}

async function containerIsGone(
  { db }: Work,
  { siteId, size, startsOn, createdAt }: RecurringRow,
): Promise<boolean> {
  const rentals = await db
    .selectFrom('rentals')
    .select('status')
    .where((eb) => eb.and({ siteId, size }))
    .where((eb) =>
      eb('status', 'in', ['active', 'booked'])
        .or('endedOn', '>=', startsOn)
        .or('endedOn', '>=', createdAt.slice(0, 10)),
    )
    .execute();
  return rentals.length > 0 && rentals.every(({ status }) => status === 'ended');
}

async function rentalHasEnded({ db }: Work, { rentalId }: OrderRow): Promise<boolean> {
  const rental = await db
    .selectFrom('rentals')
    .select('status')
    .where('id', '=', rentalId)
    .executeTakeFirst();
  return rental?.status === 'ended';
}

async function reviseOrders(work: Work, service: RecurringRow, visits: Visit[]): Promise<void> {
  for (const { dueOn, ...order } of await comingOrders(work, service.id)) {
    const date = visits.find((visit) => visit.dueOn === dueOn)?.date;
    // Where the site has a second container, the visit is then made again for that one.
    if (!date || (await rentalHasEnded(work, order))) {
      await moveOrder(work, order, 'cancelled', {
        reason: 'The recurring service no longer comes on this day',
      });
      await work.db.deleteFrom('recurringVisits').where('orderId', '=', order.id).execute();
    } else if (date !== order.requestedDate) {
      await putOnUsualTruck(work, service, await changeSlot(work, order, { requestedDate: date }));
      await work.db.updateTable('recurringVisits').set({ date }).where('orderId', '=', order.id).execute();
    }
  }
}

/** Gives the reason, if an order is refused. */
async function makeOrders(work: Work, service: RecurringRow, visits: Visit[]): Promise<string | null> {
  const { id: serviceId, siteId, serviceType, size, material, window, poNumber, notes } = service;
  const made = await work.db
    .selectFrom('recurringVisits')
    .selectAll()
    .where('serviceId', '=', serviceId)
    .where('dueOn', '>=', addDays(work.today, -FURTHEST_MOVE))
    .execute();
  for (const visit of visits) {
    if (made.some(({ dueOn, date }) => dueOn === visit.dueOn || date === visit.date)) continue;
    const job = { siteId, serviceType, size, material, window, poNumber, notes, requestedDate: visit.date };
    const order = await createOrder(work, job).catch((error: unknown) => {
      if (error instanceof ApiError) return error;
      throw error;
    });
    if (order instanceof ApiError) return order.message;
    await work.db
      .insertInto('recurringVisits')
      .values({ ...visit, serviceId, orderId: order.id })
      .execute();
    await putOnUsualTruck(
      work,
      service,
      await moveOrder(work, order, 'scheduled', { reason: 'Recurring service' }),
    );
  }
  return null;
}

/** An order that the truck can no longer carry stays unassigned, where dispatch sees it. */
export async function putOnUsualTruck(work: Work, { truckId }: RecurringRow, order: OrderRow): Promise<void> {
  if (truckId && !cannotCarry(await getCarrier(work, truckId), order))
    await assignOrders(work, { orderIds: [order.id], truckId });
}

async function noteProblem(
  work: Work,
  service: RecurringRow,
  customerName: string,
  problem: string | null,
): Promise<void> {
  if (problem === service.problem) return;
  const { id } = service;
  await work.db.updateTable('recurringServices').set({ problem }).where('id', '=', id).execute();
  work.changed('recurring', id);
  await resolveAlert(work, 'recurringStopped', id);
  if (!problem) return;
  const title = `Recurring service for ${customerName} has stopped`;
  await raiseAlert(work, {
    kind: 'recurringStopped',
    subjectId: id,
    title,
    detail: problem,
    link: `/recurring/${id}`,
  });
}
