import type { Customer, NewCustomer } from '@haulyard/core/customers/api';
import { queueSync } from '../accounting/queue';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';

export async function createCustomer(work: Work, fields: NewCustomer): Promise<Customer> {
  const customer = await work.db
    .insertInto('customers')
    .values(fields)
    .returningAll()
    .executeTakeFirstOrThrow();
  await audit(work, 'customers', customer.id, `Added the customer ${customer.name}`);
  await queueSync(work, 'customer', [customer.id]);
  work.changed('customers', customer.id);
  return customer;
}
