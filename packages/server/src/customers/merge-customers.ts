import { invalid, notFound } from '@haulyard/core/contract/errors';
import { mergedDetails } from '@haulyard/core/customers/merge';
import { sql } from 'kysely';
import { audit, auditEdit } from '../audit/audit';
import { mergeAccounts } from '../billing/merge-accounts';
import { taxChanged } from '../billing/retax-drafts';
import { editRecord } from '../database/records';
import { mergeCustomerThreads } from '../messages/merge-threads';
import type { Work } from '../runtime/work';

const TOPICS = [
  'customers',
  'prices',
  'rentals',
  'recurring',
  'orders',
  'invoices',
  'payments',
  'messages',
  'users',
] as const;

export async function mergeCustomers(
  work: Work,
  { id, duplicateId }: { id: string; duplicateId: string },
): Promise<void> {
  // The full lock keeps new orders and payments from being added to either meanwhile.
  const both = await work.db
    .selectFrom('customers')
    .selectAll()
    .where('id', 'in', [id, duplicateId])
    .orderBy('id')
    .forUpdate()
    .execute();
  const [kept, duplicate] = [id, duplicateId].map((wanted) =>
    both.find((customer) => customer.id === wanted.toLowerCase()),
  );
  if (!kept || !duplicate) throw notFound();
  if (kept === duplicate) throw invalid('duplicateId', 'Choose another customer.');

  await mergeAccounts(work, duplicate.id, kept.id);
  if (kept.taxExempt !== duplicate.taxExempt) await taxChanged(work);
  await mergeCustomerThreads(work, duplicate.id, kept.id);
  await sql`call move_customer_rows(${duplicate.id}, ${kept.id})`.execute(work.db);
  await work.db.deleteFrom('customers').where('id', '=', duplicate.id).execute();
  const details = mergedDetails(kept, duplicate);
  await editRecord(work, 'customers', { id }, details);

  await audit(work, 'customers', id, `Merged the customer ${duplicate.name} into ${kept.name}`);
  await auditEdit(work, 'customers', id, `Took over the details of ${duplicate.name}`, kept, details);
  for (const topic of TOPICS)
    for (const customer of both) work.changed(topic, undefined, { customerId: customer.id });
}
