import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { facilitiesApi, Facility } from '@haulyard/core/facilities/api';
import { audit, auditEdit } from '../audit/audit';
import { deleteUnused, editRecord, verbOf } from '../database/records';
import type { Work } from '../runtime/work';
import { checkFacility } from './check-facility';

export async function updateFacility(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof facilitiesApi.update>,
): Promise<Facility> {
  const columns = {
    ...edit,
    rates: edit.rates && JSON.stringify(edit.rates),
    hours: edit.hours && JSON.stringify(edit.hours),
  };
  const { before, after } = await editRecord(work, 'facilities', { id, version }, columns);
  checkFacility(after);
  await auditEdit(work, 'facilities', id, `${verbOf(before, after)} ${after.name}`, before, edit);
  work.changed('facilities', id, { roles: ['driver'] });
  return after;
}

export async function deleteFacility(work: Work, { id }: { id: string }): Promise<void> {
  const { name } = await deleteUnused(work, 'facilities', id);
  await audit(work, 'facilities', id, `Deleted ${name}`);
  work.changed('facilities', id, { roles: ['driver'] });
}
