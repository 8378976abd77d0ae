import type { Facility, NewFacility } from '@haulyard/core/facilities/api';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { checkFacility } from './check-facility';

export async function createFacility(
  work: Work,
  { rates = [], hours = [], ...fields }: NewFacility,
): Promise<Facility> {
  const facility = await work.db
    .insertInto('facilities')
    .values({ ...fields, rates: JSON.stringify(rates), hours: JSON.stringify(hours) })
    .returningAll()
    .executeTakeFirstOrThrow();
  checkFacility(facility);
  await audit(work, 'facilities', facility.id, `Added ${facility.name}`);
  work.changed('facilities', facility.id, { roles: ['driver'] });
  return facility;
}
