import type { NoticeGroup } from '@haulyard/core/notices/notice';
import type { Selectable } from 'kysely';
import { type NewMail, sendMail } from '../mail/send-mail';
import type { Work } from '../runtime/work';
import { recipientsOf } from './recipients';
import { sendTexts } from './sms/send-text';
import type { NoticeTables } from './tables';

export interface Outgoing extends Omit<NewMail, 'to'> {
  group: NoticeGroup;
  /** The same news, short enough for a text. */
  brief: string;
}

/** "On the way" misleads once the truck has been. */
const WORTH_SENDING_MINUTES: Record<NoticeGroup, number> = { confirmed: 600, onTheWay: 30, done: 600 };

/** Mails and texts those of a customer's people who want this group. Gives the mail's id, if anyone does. */
export async function sendNotice(
  work: Work,
  customerId: string,
  { group, brief, ...mail }: Outgoing,
): Promise<string | undefined> {
  const people = await recipientsOf(work, customerId);
  await sendTexts(work, {
    to: people.flatMap(({ smsNumber, smsNotices, optedOut }) =>
      smsNumber && !optedOut && smsNotices.includes(group) ? smsNumber : [],
    ),
    subject: mail.subject,
    body: brief,
    validMinutes: WORTH_SENDING_MINUTES[group],
  });
  const to = people.flatMap(({ email, mailNotices }) => (email && mailNotices.includes(group) ? email : []));
  return to.length > 0 ? (await sendMail(work, { ...mail, to })).id : undefined;
}

/** What the customer was last mailed about an order. */
export function lastSent(
  { db }: Work,
  orderId: string,
): Promise<Selectable<NoticeTables['notices']> | undefined> {
  return db
    .selectFrom('notices')
    .selectAll()
    .where((eb) => eb.and({ orderId, delivery: 'sent' }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A link into the portal, for a customer who has someone to sign in. */
export async function portalButton(work: Work, customerId: string, path: string): Promise<NewMail['button']> {
  const user = await work.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ customerId, active: true }))
    .limit(1)
    .executeTakeFirst();
  return user && { label: 'Open in the portal', url: work.services.publicUrl + path };
}
