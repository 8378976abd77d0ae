import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import type { noticesApi, Recipient } from '@haulyard/core/notices/api';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { optedOutAmong } from './sms/opt-outs';
import { smsNumberOf } from './sms/sms-number';

/** The customer's own address and number, then each contact's. */
export async function recipientsOf(work: Work, customerId: string): Promise<Recipient[]> {
  const { rows } = await sql<Omit<Recipient, 'smsNumber' | 'optedOut'>>`
    select * from (
      select null::uuid as contact_id, name, billing_email as email, phone, mail_notices, sms_notices
      from customers where id = ${customerId}
      union all
      select id, name, email, phone, mail_notices, sms_notices from contacts where customer_id = ${customerId}
    ) as everyone
    order by contact_id is not null, name, contact_id`.execute(work.db);
  const people = rows.map((row) => ({ ...row, smsNumber: smsNumberOf(row.phone, work.company.country) }));
  const stopped = await optedOutAmong(
    work,
    people.flatMap(({ smsNumber }) => smsNumber ?? []),
  );
  return people.map((person) => ({ ...person, optedOut: stopped.has(person.smsNumber ?? '') }));
}

export async function chooseNotices(
  work: Work,
  { customerId, contactId, ...choices }: ParsedInputOf<typeof noticesApi.choose>,
): Promise<void> {
  const { db } = work;
  const update = contactId
    ? db
        .updateTable('contacts')
        .set(choices)
        .where((eb) => eb.and({ id: contactId, customerId }))
        .returning('name')
    : db.updateTable('customers').set(choices).where('id', '=', customerId).returning('name');
  const { name } = await update.executeTakeFirstOrThrow(() =>
    invalid('contactId', "That is another customer's contact."),
  );
  const texts = choices.smsNotices.length > 0 ? 'with' : 'without';
  await audit(work, 'customers', customerId, `Chose the notices for ${name}, ${texts} texts`);
  work.changed('customers', customerId, { customerId });
}
