import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Customer, customersApi } from '@haulyard/core/customers/api';
import { queueSync } from '../accounting/queue';
import { audit, auditEdit } from '../audit/audit';
import { taxChanged } from '../billing/retax-drafts';
import { deleteUnused, editRecord, verbOf } from '../database/records';
import { followTimetables } from '../recurring/follow-timetable';
import type { Work } from '../runtime/work';
import { checkIdle } from './check-idle';

export async function updateCustomer(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof customersApi.update>,
): Promise<Customer> {
  const { before, after } = await editRecord(work, 'customers', { id, version }, edit);
  if (edit.archived) await checkIdle(work, after.name, 'customerId', id);
  await auditEdit(work, 'customers', id, `${verbOf(before, after)} the customer ${after.name}`, before, edit);
  await queueSync(work, 'customer', [id]);
  work.changed('customers', id, { customerId: id });
  if (after.name !== before.name) work.changed('orders', undefined, { roles: ['driver'] });
  if (after.creditHold !== before.creditHold || after.requiresPo !== before.requiresPo)
    await followTimetables(work, id);
  if (after.taxExempt !== before.taxExempt) await taxChanged(work);
  return after;
}

export async function deleteCustomer(work: Work, { id }: { id: string }): Promise<void> {
  const { name } = await deleteUnused(work, 'customers', id);
  await audit(work, 'customers', id, `Deleted the customer ${name}`);
  work.changed('customers', id);
}
