import { count } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { ON_A_TRUCK } from '@haulyard/core/orders/lifecycle';
import type { Truck, trucksApi } from '@haulyard/core/trucks/api';
import { audit, auditEdit } from '../audit/audit';
import { lock } from '../database/locks';
import { deleteUnused, editRecord, verbOf } from '../database/records';
import type { Work } from '../runtime/work';
import { checkIsDriver, usualDriverChanged } from './drivers';

export async function updateTruck(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof trucksApi.update>,
): Promise<Truck> {
  await lock(work, 'dispatch');
  const { before, after } = await editRecord(work, 'trucks', { id, version }, edit);
  if (edit.archived) await retire(work, after);
  if (after.driverId !== before.driverId) {
    if (after.driverId) await checkIsDriver(work, after.driverId);
    await usualDriverChanged(work, id);
  }
  await auditEdit(work, 'trucks', id, `${verbOf(before, after)} ${after.name}`, before, edit);
  work.changed('trucks', id, { roles: ['driver'] });
  return after;
}

async function retire({ db }: Work, { id, name }: Truck): Promise<void> {
  const stops = await db
    .selectFrom('orders')
    .select('id')
    .where('truckId', '=', id)
    .where('status', 'in', ON_A_TRUCK)
    .execute();
  if (stops.length > 0)
    throw conflict(
      `${name} still has ${count(stops.length, 'stop')} to do. Move its work to another truck first.`,
    );
  await db.updateTable('recurringServices').set({ truckId: null }).where('truckId', '=', id).execute();
}

export async function deleteTruck(work: Work, { id }: { id: string }): Promise<void> {
  const { name } = await deleteUnused(work, 'trucks', id);
  await audit(work, 'trucks', id, `Deleted ${name}`);
  work.changed('trucks', id, { roles: ['driver'] });
}
