import type { NewTruck, Truck } from '@haulyard/core/trucks/api';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { checkIsDriver } from './drivers';

export async function createTruck(work: Work, fields: NewTruck): Promise<Truck> {
  if (fields.driverId) await checkIsDriver(work, fields.driverId);
  const truck = await work.db.insertInto('trucks').values(fields).returningAll().executeTakeFirstOrThrow();
  await audit(work, 'trucks', truck.id, `Added ${truck.name}`);
  work.changed('trucks', truck.id, { roles: ['driver'] });
  return truck;
}
