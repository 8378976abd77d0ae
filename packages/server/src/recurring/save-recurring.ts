import { formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { siteName } from '@haulyard/core/customers/site';
import { jobName } from '@haulyard/core/orders/service';
import type { NewRecurring, recurringApi } from '@haulyard/core/recurring/api';
import { patternText } from '@haulyard/core/recurring/pattern';
import { hasEnded, ON_HOLIDAY_NAMES, pauseText } from '@haulyard/core/recurring/visits';
import { audit, auditEdit } from '../audit/audit';
import { checkMaterial, checkSize } from '../company/offered';
import { siteInUse } from '../customers/queries';
import { lock } from '../database/locks';
import { editRecord } from '../database/records';
import { cannotTake, getCarrier } from '../dispatch/put-on-truck';
import { checkPo, customerAt } from '../orders/create-order';
import { updateOrder } from '../orders/update-order';
import type { Work } from '../runtime/work';
import { comingOrders, followTimetable, putOnUsualTruck } from './follow-timetable';
import type { RecurringRow } from './tables';

export async function createRecurring(
  work: Work,
  { pattern, pauses = [], ...fields }: NewRecurring,
): Promise<{ id: string }> {
  const { customerId, ...site } = await siteInUse(work, fields.siteId);
  if (fields.endsOn && fields.endsOn < work.today) throw invalid('endsOn', 'This date is in the past.');
  const service = await work.db
    .insertInto('recurringServices')
    .values({
      ...fields,
      customerId,
      pattern: JSON.stringify(pattern),
      pauses: JSON.stringify(pauses),
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await checkService(work, service);
  await audit(
    work,
    'recurring_services',
    service.id,
    `Started a recurring ${jobName(service).toLowerCase()} at ${siteName(site)}`,
  );
  await followTimetable(work, service.id);
  work.changed('recurring', service.id);
  return service;
}

export async function updateRecurring(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof recurringApi.update>,
): Promise<void> {
  await lock(work, 'dispatch');
  const columns = {
    ...edit,
    pattern: edit.pattern && JSON.stringify(edit.pattern),
    pauses: edit.pauses && JSON.stringify(edit.pauses),
  };
  const { before, after } = await editRecord(work, 'recurringServices', { id, version }, columns);
  // Nothing may stand in the way of ending a service.
  if (!hasEnded(after, work.today)) await checkService(work, after);
  await auditEdit(
    work,
    'recurring_services',
    id,
    `Changed a recurring ${jobName(after).toLowerCase()}`,
    inWords(work, before),
    inWords(work, after),
  );
  await followTimetable(work, id);
  await passOnToOrders(work, before, after);
  work.changed('recurring', id);
}

async function checkService(work: Work, service: RecurringRow): Promise<void> {
  if (service.endsOn && service.endsOn < service.startsOn)
    throw invalid('endsOn', 'This is before it starts.');
  checkSize(work, service.size);
  checkMaterial(work, service.material);
  checkPo(await customerAt(work, service.siteId), service.poNumber);
  if (!service.truckId) return;
  const refusal = cannotTake(await getCarrier(work, service.truckId), service);
  if (refusal) throw invalid('truckId', refusal);
}

const ORDER_FIELDS = ['serviceType', 'size', 'material', 'window', 'poNumber', 'notes'] as const;

/** What a person changed on one order stays as they left it. */
async function passOnToOrders(work: Work, before: RecurringRow, after: RecurringRow): Promise<void> {
  for (const order of await comingOrders(work, after.id)) {
    const changes = ORDER_FIELDS.filter(
      (field) => after[field] !== before[field] && order[field] === before[field],
    ).map((field) => [field, after[field]]);
    const updated =
      changes.length > 0 ? await updateOrder(work, { id: order.id, ...Object.fromEntries(changes) }) : order;
    if (after.truckId !== before.truckId && order.truckId === before.truckId)
      await putOnUsualTruck(work, after, updated);
  }
}

/** What the log of changes compares. */
function inWords({ company }: Work, service: RecurringRow): object {
  const { material, window, poNumber, notes, truckId, startsOn, endsOn } = service;
  return {
    job: jobName(service),
    repeats: patternText(service.pattern),
    pauses: service.pauses.map((pause) => pauseText(pause, formatFor(company))).join('; '),
    onHoliday: ON_HOLIDAY_NAMES[service.onHoliday],
    material,
    window,
    poNumber,
    notes,
    truckId,
    startsOn,
    endsOn,
  };
}
