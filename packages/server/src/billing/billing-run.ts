import { LONG_RENTAL_DAYS } from '@haulyard/core/billing/rent';
import { firstOfMonth, lastMonthEnd } from '@haulyard/core/billing/schedule';
import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../database/tables';
import { forEachCompany, type Schedule } from '../jobs/job';
import { type Transact, transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { bearsRent, chargeRent } from './bill-rent';
import { type DraftRef, lockDrafts } from './drafts';
import { advanceDraft } from './issue';
import { lockAccounts } from './ledger';
import { customersToRemind, remindIfDue } from './reminders';

/** Invoices and reminders wait for the company's morning. */
const OPENS_AT = '06:00';
/** Few enough that a completion, which needs the next invoice number, hardly waits. */
const DRAFTS_AT_ONCE = 20;

export const billingRun: Schedule = {
  name: 'billingRun',
  cron: '5 * * * *',
  run: (services) =>
    forEachCompany(services, async (companyId) => {
      const transact = transactIn(services, companyId);
      if (
        await transact(async ({ company, today, now }) => now >= momentAt(company.timezone, today, OPENS_AT))
      )
        await runBilling(transact);
    }),
};

/**
 * Does whatever has fallen due, so a run that was missed or cut short is made up by the next. Its transactions are
 * short, so completions go on meanwhile, and one account's failure holds up no other.
 */
export async function runBilling(transact: Transact): Promise<void> {
  const failures: unknown[] = [];
  async function forEach<Item>(
    items: Item[],
    step: (work: Work, item: Item) => Promise<void>,
  ): Promise<void> {
    for (const item of items)
      await transact((work) => step(work, item)).catch((error) => failures.push(error));
  }
  // Rent comes first, so that it is on the month's invoice.
  await forEach(await transact(customersOwingRent), chargeMonthsRent);
  const due = await transact(draftsFallenDue);
  for (let first = 0; first < due.length; first += DRAFTS_AT_ONCE) {
    const drafts = due.slice(first, first + DRAFTS_AT_ONCE);
    await transact((work) => advanceDrafts(work, ...drafts)).catch(() => forEach(drafts, advanceDrafts));
  }
  await forEach(await transact(customersToRemind), remindIfDue);
  if (failures.length > 0)
    throw new AggregateError(failures.slice(0, 5), `${failures.length} accounts could not be billed`);
}

async function advanceDrafts(work: Work, ...listed: DraftRef[]): Promise<void> {
  for (const draft of await lockDrafts(work, listed)) await advanceDraft(work, draft);
}

function longRentals(work: Work): SelectQueryBuilder<Database, 'rentals', object> {
  const monthEnd = lastMonthEnd(work.today);
  return work.db
    .selectFrom('rentals')
    .where('status', '=', 'active')
    .where(bearsRent)
    .where('startedOn', '<=', addDays(monthEnd, -LONG_RENTAL_DAYS))
    .where('createdAt', '<', momentAt(work.company.timezone, firstOfMonth(work.today)).toISOString())
    .where(
      sql<boolean>`not exists (select from billed_work where subject_id = rentals.id and through >= ${monthEnd} offset 0)`,
    );
}

async function customersOwingRent(work: Work): Promise<string[]> {
  const rows = await longRentals(work).select('customerId').distinct().execute();
  return rows.map(({ customerId }) => customerId);
}

async function chargeMonthsRent(work: Work, customerId: string): Promise<void> {
  await lockAccounts(work, customerId);
  const drafts = new Set<string>();
  for (const rental of await longRentals(work).selectAll().where('customerId', '=', customerId).execute())
    for (const id of await chargeRent(work, rental, lastMonthEnd(work.today))) drafts.add(id);
  for (const id of drafts) await advanceDraft(work, { id, customerId });
}

async function draftsFallenDue({ db, company, today }: Work): Promise<DraftRef[]> {
  if (!company.autoSend) return [];
  return db
    .selectFrom('invoices')
    .select(['id', 'customerId'])
    .where('status', '=', 'draft')
    .where('collectsUntil', '<=', today)
    .where('total', '>=', 0)
    .where(sql<boolean>`not exists (select from invoice_reviews where invoice_id = invoices.id)`)
    .orderBy('position')
    .execute();
}
