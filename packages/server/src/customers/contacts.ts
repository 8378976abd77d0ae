import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Contact, customersApi } from '@haulyard/core/customers/api';
import { audit, auditEdit } from '../audit/audit';
import { deleteUnused, editRecord } from '../database/records';
import type { Work } from '../runtime/work';

export function contactsOf({ db }: Work, { customerId }: { customerId: string }): Promise<Contact[]> {
  return db.selectFrom('contacts').selectAll().where('customerId', '=', customerId).orderBy('name').execute();
}

export async function addContact(
  work: Work,
  fields: ParsedInputOf<typeof customersApi.addContact>,
): Promise<Contact> {
  const { customerId, name } = fields;
  await audit(work, 'customers', customerId, `Added the contact ${name}`);
  work.changed('customers', customerId, { customerId });
  return work.db.insertInto('contacts').values(fields).returningAll().executeTakeFirstOrThrow();
}

export async function updateContact(
  work: Work,
  { id, version, ...edit }: ParsedInputOf<typeof customersApi.updateContact>,
): Promise<Contact> {
  const { before, after } = await editRecord(work, 'contacts', { id, version }, edit);
  const { customerId, name } = after;
  await auditEdit(work, 'customers', customerId, `Changed the contact ${name}`, before, edit);
  work.changed('customers', customerId, { customerId });
  return after;
}

export async function removeContact(work: Work, { id }: { id: string }): Promise<void> {
  const { customerId, name } = await deleteUnused(work, 'contacts', id);
  await audit(work, 'customers', customerId, `Removed the contact ${name}`);
  work.changed('customers', customerId, { customerId });
}
