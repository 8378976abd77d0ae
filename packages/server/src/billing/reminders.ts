import { reminderIsDue } from '@haulyard/core/billing/schedule';
import { count, formatFor } from '@haulyard/core/company/format';
import { conflict } from '@haulyard/core/contract/errors';
import { sum } from '@haulyard/core/money/money';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import { sendMail } from '../mail/send-mail';
import type { Work } from '../runtime/work';
import { NO_EMAIL } from './documents/mailing';
import { lockAccounts } from './ledger';
import { inView, type ListedInvoice, selectInvoices } from './list-invoices';
import { payLinkOf } from './pay-links';
import { billedCustomer } from './queries';
import { billingSettings, preferencesOf } from './settings';

const MAX_LISTED = 20;

/** Nobody is chased for what is being debited. */
async function lockOverdue(work: Work, customerId: string): Promise<ListedInvoice[]> {
  await lockAccounts(work, customerId);
  const overdue = await selectInvoices(work)
    .where('customerId', '=', customerId)
    .where(inView('overdue', work.today))
    .orderBy('dueDate')
    .orderBy('position')
    .execute();
  return overdue.filter(({ processing }) => !processing);
}

export async function remindNow(work: Work, { customerId }: { customerId: string }): Promise<void> {
  const overdue = await lockOverdue(work, customerId);
  if (overdue.length === 0) throw conflict('Nothing is overdue, apart from any payment that is processing.');
  if (!(await remind(work, customerId, overdue))) throw conflict(NO_EMAIL);
  await audit(work, 'customers', customerId, 'Asked for a reminder of overdue invoices to be mailed');
}

export async function customersToRemind(work: Work): Promise<string[]> {
  const { reminderDays } = await billingSettings(work);
  if (reminderDays.length === 0) return [];
  const overdue = await work.db
    .selectFrom('invoices')
    .select(['customerId', 'dueDate', 'remindedOn'])
    .where(inView('overdue', work.today))
    .execute();
  const due = overdue.filter((invoice) => reminderIsDue(invoice, reminderDays, work.today));
  return [...new Set(due.map(({ customerId }) => customerId))];
}

export async function remindIfDue(work: Work, customerId: string): Promise<void> {
  if (!(await preferencesOf(work, customerId)).reminders) return;
  const { reminderDays } = await billingSettings(work);
  const overdue = await lockOverdue(work, customerId);
  if (overdue.some((invoice) => reminderIsDue(invoice, reminderDays, work.today)))
    await remind(work, customerId, overdue);
}

/** One mail for all of a customer's overdue invoices. False where they have no address. */
async function remind(work: Work, customerId: string, overdue: ListedInvoice[]): Promise<boolean> {
  const { billingEmail } = await billedCustomer(work, customerId);
  if (!billingEmail) return false;
  const { money, date } = formatFor(work.company);
  const total = money(sum(overdue.map(({ balance }) => balance)));
  const listed: string[] = [];
  for (const { id, number, balance, dueDate } of overdue.slice(0, MAX_LISTED))
    listed.push(`${number}: ${money(balance)}, due ${date(dueDate!)}\n${await payLinkOf(work, id)}`);
  if (overdue.length > MAX_LISTED) listed.push(`And ${count(overdue.length - MAX_LISTED, 'more invoice')}.`);
  await sendMail(work, {
    to: [billingEmail],
    aboutId: customerId,
    subject: `Reminder: ${total} is overdue to ${work.company.name}`,
    paragraphs: [
      `Our records show ${total} overdue on ${count(overdue.length, 'invoice')}.`,
      ...listed,
      'If your payment is already on its way, thank you, and please ignore this reminder.',
    ],
  });
  await work.db
    .updateTable('invoices')
    .set({ remindedOn: work.today })
    .where(sql<boolean>`id = any(${overdue.map(({ id }) => id)}::uuid[])`)
    .execute();
  return true;
}
