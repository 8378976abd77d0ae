import { invoiceTitle, NUMBER_PREFIXES } from '@haulyard/core/billing/invoice';
import { addDays } from '@haulyard/core/calendar/dates';
import { sql } from 'kysely';
import { nextNumber } from '../database/counters';
import { autopay } from '../payments/charge-saved-method';
import type { Work } from '../runtime/work';
import { applyCredit } from './allocations';
import { mailInvoice } from './documents/mail-invoice';
import { deleteDraft, type Draft, type DraftRef, refreshDraft, startDraft } from './drafts';
import { post } from './ledger';
import { billedCustomer } from './queries';
import type { InvoiceRow } from './tables';

export function addressee({ name, billingAddress }: { name: string; billingAddress: string }): string {
  return `${name}\n${billingAddress}`.trim();
}

/** Numbers and freezes a draft of any kind, and enters it in the ledger. */
export async function enterInBooks(
  work: Work,
  draft: InvoiceRow & Partial<Draft>,
  issuedOn = work.today,
): Promise<InvoiceRow> {
  const { id, customerId, kind, total } = draft;
  const customer = draft.customer ?? (await billedCustomer(work, customerId));
  const issued = await work.db
    .updateTable('invoices')
    .set({
      number: `${NUMBER_PREFIXES[kind]}-${await nextNumber(work, kind)}`,
      status: 'sent',
      balance: total,
      billTo: addressee(customer),
      issuedOn,
      dueDate:
        total > 0 ? (draft.dueDate ?? addDays(issuedOn, customer.termsDays ?? work.company.termsDays)) : null,
      batch: null,
      collectsUntil: null,
      position: sql`default`,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await post(work, {
    kind: 'issue',
    customerId,
    invoiceId: id,
    date: issuedOn,
    label: invoiceTitle(issued),
    amount: total,
  });
  return issued;
}

/** `draft` comes from `refreshDraft`, and is worth more than nothing. */
export async function issueDraft(work: Work, draft: Draft, { send = true } = {}): Promise<InvoiceRow> {
  if (draft.reviews.length > 0) await closeReviews(work, draft);
  const invoice = await enterInBooks(work, draft);
  await applyCredit(work, invoice.customerId);
  await autopay(work, invoice);
  if (send) await mailInvoice(work, invoice, draft.customer.billingEmail);
  return invoice;
}

/** Work that has no price yet goes on waiting, in a draft of its own. A late ticket bills its overage by itself. */
async function closeReviews(work: Work, { id, customerId, reviews }: Draft): Promise<void> {
  for (const review of reviews.filter(({ kind }) => kind === 'price')) {
    const waiting = await startDraft(work, { customerId, batch: review.orderId });
    await work.db
      .updateTable('invoiceReviews')
      .set({ invoiceId: waiting.id })
      .where('id', '=', review.id)
      .execute();
    await refreshDraft(work, waiting);
  }
  await work.db.deleteFrom('invoiceReviews').where('invoiceId', '=', id).execute();
}

/** After a draft of recorded work changes or falls due: it goes out if nothing holds it, and away if it is worth nothing. */
export async function advanceDraft(work: Work, ref: DraftRef): Promise<void> {
  const draft = await refreshDraft(work, ref);
  if (draft.reviews.length > 0) return;
  if (draft.total === 0) return deleteDraft(work, draft);
  const isDue = draft.batch !== null && (draft.collectsUntil ?? '') <= work.today;
  if (isDue && draft.total > 0 && work.company.autoSend) await issueDraft(work, draft);
}
