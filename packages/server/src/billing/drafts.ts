import { isDeepStrictEqual } from 'node:util';
import type { Tax } from '@haulyard/core/billing/charge';
import { summaryOf } from '@haulyard/core/billing/invoice';
import { taxesOn, totalsOf } from '@haulyard/core/billing/totals';
import { type Insertable, sql } from 'kysely';
import { nextVersion } from '../database/versions';
import type { Work } from '../runtime/work';
import { accountChanged, lockAccounts } from './ledger';
import { type BilledCustomer, billedCustomer } from './queries';
import { billingSettings } from './settings';
import type { BillingTables, InvoiceRow } from './tables';

export type DraftRef = Pick<InvoiceRow, 'id' | 'customerId'>;
export type NewInvoiceLine = Omit<Insertable<BillingTables['invoiceLines']>, 'invoiceId'>;

export function startDraft(work: Work, draft: Insertable<BillingTables['invoices']>): Promise<InvoiceRow> {
  return work.db.insertInto('invoices').values(draft).returningAll().executeTakeFirstOrThrow();
}

export async function addLines(work: Work, invoiceId: string, lines: NewInvoiceLine[]): Promise<void> {
  if (lines.length === 0) return;
  await work.db
    .insertInto('invoiceLines')
    .values(lines.map((line) => ({ ...line, invoiceId })))
    .execute();
}

/**
 * Gives those of `listed` that have not been issued, moved or deleted since. Every account is locked before the first
 * number is taken, since a completion takes its account first and a number second.
 */
export async function lockDrafts(work: Work, listed: DraftRef[]): Promise<DraftRef[]> {
  await lockAccounts(work, ...listed.map(({ customerId }) => customerId));
  const invoices = await work.db
    .selectFrom('invoices')
    .select(['id', 'customerId', 'status'])
    .where(sql<boolean>`id = any(${listed.map(({ id }) => id)}::uuid[])`)
    .execute();
  const drafts = invoices.filter(({ status }) => status === 'draft');
  const owners = new Map(drafts.map(({ id, customerId }) => [id, customerId]));
  return listed.filter(({ id, customerId }) => owners.get(id) === customerId);
}

export async function deleteDraft(work: Work, draft: DraftRef): Promise<void> {
  await work.db.deleteFrom('invoices').where('id', '=', draft.id).execute();
  accountChanged(work, draft.customerId);
}

const siteRates = sql<Tax[] | null>`(
  select (
    select coalesce(jsonb_agg(jsonb_build_object('name', name, 'rate', rate::text) order by name), '[]')
    from tax_rates where id = any(tax_rate_ids)
  ) from site_billing where site_id = invoice_lines.site_id and tax_rate_ids is not null
)`;

export interface Draft extends InvoiceRow {
  customer: BilledCustomer;
  reviews: { id: string; kind: string; orderId: string | null; message: string }[];
}

/** Brings a draft's tax, totals and summary in line with its lines and today's tax rules. */
export async function refreshDraft(work: Work, { id, customerId }: DraftRef): Promise<Draft> {
  const { db } = work;
  const { taxableKinds } = await billingSettings(work);
  const customer = await billedCustomer(work, customerId);
  const reviews = await db.selectFrom('invoiceReviews').selectAll().where('invoiceId', '=', id).execute();
  const lines = await db
    .selectFrom('invoiceLines')
    .selectAll()
    .select(siteRates.as('siteRates'))
    .where('invoiceId', '=', id)
    .orderBy('position')
    .execute();
  const rules = { exempt: customer.taxExempt, companyRate: work.company.taxRate, taxableKinds };
  for (const line of lines) {
    const taxes = taxesOn(line.kind, { ...rules, siteRates: line.siteRates });
    if (isDeepStrictEqual(taxes, line.taxes)) continue;
    line.taxes = taxes;
    await db
      .updateTable('invoiceLines')
      .set({ taxes: JSON.stringify(taxes) })
      .where('id', '=', line.id)
      .execute();
  }

  const totals = totalsOf(lines);
  const [orderId = null, another] = new Set([...lines, ...reviews].flatMap((one) => one.orderId ?? []));
  const draft = await db
    .updateTable('invoices')
    .set({
      ...totals,
      taxes: JSON.stringify(totals.taxes),
      summary: summaryOf(lines),
      orderId: another ? null : orderId,
      version: nextVersion,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  accountChanged(work, customerId);
  return { ...draft, customer, reviews };
}
