import { type Ruling, ruleOn, type Step } from '@haulyard/core/driver/outcome';
import { UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import type { Completion, Failure } from '@haulyard/core/stops/report';
import { moveOrder } from '../orders/move-order';
import { lockOrder } from '../orders/queries';
import type { OrderRow } from '../orders/tables';
import type { UserWork } from '../runtime/work';
import { finishStop } from '../stops/accept-report';
import { fileReport } from '../stops/file-report';
import { driverOn } from '../trucks/drivers';
import { holdForDispatch, keepAsSecond } from './held-reports';
import { phoneTime } from './phone-time';
import { truckAt } from './shifts';

interface OnStop {
  id: string;
  at: string;
}

async function hear(
  work: UserWork,
  step: Step,
  command: OnStop,
): Promise<{ order: OrderRow; at: Date; ruling: Ruling }> {
  const order = await lockOrder(work, command.id);
  const at = phoneTime(work, command.at, order.createdAt);
  const driverId = await driverOn(work, order.truckId, order.requestedDate);
  const ruling = ruleOn(step, {
    ...order,
    stillTheirs: driverId === work.actor.id && order.requestedDate <= work.today,
    endedSince: order.endedAt !== null && new Date(order.endedAt) > at,
  });
  return { order, at, ruling };
}

/** Start or Arrived. The truck's position may have got there first. */
export async function advanceStop(
  work: UserWork,
  step: 'start' | 'arrive',
  command: OnStop,
): Promise<Ruling> {
  const { order, at, ruling } = await hear(work, step, command);
  const to = step === 'start' ? 'enRoute' : 'onSite';
  if (ruling.outcome !== 'applied' || order.status === to || order.status === 'onSite') return ruling;

  // A truck heads for one stop at a time, and only that stop's customer may watch it.
  const others = await work.db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ truckId: order.truckId!, requestedDate: order.requestedDate }))
    .where('status', 'in', UNDER_WAY)
    .where('id', '!=', order.id)
    .forNoKeyUpdate()
    .execute();
  for (const other of others)
    await moveOrder(work, other, 'assigned', { at, reason: 'Another stop comes first' });
  await moveOrder(work, order, to, { at });
  return ruling;
}

export async function skipStop(work: UserWork, command: OnStop & { reason: string }): Promise<Ruling> {
  const { order, at, ruling } = await hear(work, 'skip', command);
  if (ruling.outcome === 'applied')
    await moveOrder(work, order, 'scheduled', { at, reason: `Skipped: ${command.reason}` });
  return ruling;
}

/** Complete or Fail. */
export async function reportStop(work: UserWork, report: OnStop & (Completion | Failure)): Promise<Ruling> {
  const { order, at, ruling } = await hear(work, 'failReason' in report ? 'fail' : 'complete', report);
  if (ruling.outcome === 'applied') {
    await finishStop(work, order, report, at);
  } else {
    const filed = await fileReport(work, { ...order, truckId: await truckAt(work, at) }, report, at);
    await (ruling.outcome === 'held' ? holdForDispatch : keepAsSecond)(work, order, filed);
  }
  return ruling;
}
