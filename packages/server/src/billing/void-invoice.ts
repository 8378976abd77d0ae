import type { invoicesApi } from '@haulyard/core/billing/api';
import { chargeOf } from '@haulyard/core/billing/charge';
import { invoiceTitle } from '@haulyard/core/billing/invoice';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { applyCredit, release } from './allocations';
import { mailInvoice } from './documents/mail-invoice';
import { addLines, refreshDraft, startDraft } from './drafts';
import { lockInvoice, post } from './ledger';
import { originOf } from './origin';
import { creditsOn, linesOf } from './queries';
import type { InvoiceRow } from './tables';

export async function voidInvoice(
  work: Work,
  { id, reason, redraft }: ParsedInputOf<typeof invoicesApi.void>,
): Promise<{ draftId: string | null }> {
  const invoice = await lockInvoice(work, id);
  if (invoice.status === 'draft') throw conflict('A draft is deleted, not voided.');
  if (invoice.status === 'void') throw conflict(`${invoice.number} is already void.`);
  const draftId = redraft && invoice.kind === 'invoice' ? await copyToDraft(work, invoice) : null;
  for (const one of [...(await creditsOn(work, id)), invoice]) await strikeOut(work, one, reason);
  await applyCredit(work, invoice.customerId);
  const mailed = work.db
    .selectFrom('mails')
    .select('id')
    .where('aboutId', '=', id)
    .where('status', 'in', ['queued', 'sent']);
  if (await mailed.executeTakeFirst()) await mailInvoice(work, invoice);
  return { draftId };
}

/** Voids one document, and frees whatever was set against it or by it. */
export async function strikeOut(work: Work, invoice: InvoiceRow, voidReason: string): Promise<void> {
  const { id, customerId, total } = invoice;
  const title = invoiceTitle(invoice);
  await release(work, total > 0 ? { invoiceId: id } : { creditId: id });
  await work.db
    .updateTable('invoices')
    .set({ status: 'void', balance: 0, voidReason })
    .where('id', '=', id)
    .execute();
  await post(work, {
    kind: 'void',
    customerId,
    invoiceId: id,
    date: work.today,
    label: `${title} voided`,
    amount: -total,
  });
  await audit(work, 'invoices', id, `Voided ${title}: ${voidReason}`);
}

/** Its lines, less what has been credited, in a draft that waits for the office. */
async function copyToDraft(
  work: Work,
  { id, customerId, siteId, poNumber, note }: InvoiceRow,
): Promise<string> {
  const draft = await startDraft(work, { customerId, siteId, poNumber, note });
  const lines = (await linesOf(work, id))
    .filter(({ amount, credited }) => amount !== credited)
    .map((line) => ({ ...originOf(line), ...chargeOf(line.amount - line.credited, line) }));
  await addLines(work, draft.id, lines);
  await refreshDraft(work, draft);
  return draft.id;
}
