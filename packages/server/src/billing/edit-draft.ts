import type { DraftLine, invoicesApi } from '@haulyard/core/billing/api';
import { charge, type ChargeKind } from '@haulyard/core/billing/charge';
import { lacksFact, type Review } from '@haulyard/core/billing/work-charges';
import { formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { changedMeanwhile, conflict } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { checkVersion } from '../database/versions';
import type { Work } from '../runtime/work';
import { addLines, deleteDraft, refreshDraft, startDraft } from './drafts';
import { advanceDraft } from './issue';
import { lockAccounts, lockInvoice } from './ledger';
import { type Origin, originOf, originOfOrder } from './origin';
import { siteAsPrinted } from './queries';
import type { InvoiceRow, LineRow } from './tables';

export async function draftToChange(work: Work, id: string, version?: number): Promise<InvoiceRow> {
  const draft = await lockInvoice(work, id);
  if (draft.status !== 'draft')
    throw conflict(`${draft.number} is already issued. To change it, credit or void it.`);
  checkVersion('draft', draft, version);
  return draft;
}

export async function createDraft(
  work: Work,
  { lines, ...fields }: ParsedInputOf<typeof invoicesApi.create>,
): Promise<InvoiceRow> {
  await lockAccounts(work, fields.customerId);
  return replaceLines(work, await startDraft(work, fields), lines);
}

export async function editDraft(
  work: Work,
  { id, version, lines, ...fields }: ParsedInputOf<typeof invoicesApi.edit>,
): Promise<void> {
  const before = await draftToChange(work, id, version);
  await work.db.updateTable('invoices').set(fields).where('id', '=', id).execute();
  if (before.poNumber)
    await work.db
      .updateTable('invoiceLines')
      .set({ poNumber: fields.poNumber })
      .where((eb) => eb.and({ invoiceId: id, poNumber: before.poNumber }))
      .execute();
  const after = await replaceLines(work, before, lines);
  const { money } = formatFor(work.company);
  await audit(
    work,
    'invoices',
    id,
    `Edited a draft invoice, from ${money(before.total)} to ${money(after.total)}`,
  );
}

async function replaceLines(work: Work, draft: InvoiceRow, lines: DraftLine[]): Promise<InvoiceRow> {
  const old = await work.db
    .deleteFrom('invoiceLines')
    .where('invoiceId', '=', draft.id)
    .returningAll()
    .execute();
  const kept = new Map(old.map((line) => [line.id, line]));
  const added = await originOfAdded(work, draft, old);
  const awaited = await awaitedCharges(work, draft.id);
  await addLines(
    work,
    draft.id,
    lines.map(({ id = '', kind, desc, unitPrice, qty }) => ({
      ...(kept.has(id) ? originOf(kept.get(id)!) : { ...added, source: awaited[kind] ?? null }),
      ...charge(kind, desc, unitPrice, qty),
    })),
  );
  return refreshDraft(work, draft);
}

/** A haul or overage typed on a draft that waits for that very charge stands for it, so that it is not billed twice. */
async function awaitedCharges({ db }: Work, invoiceId: string): Promise<Partial<Record<ChargeKind, string>>> {
  const reviews = await db
    .selectFrom('invoiceReviews')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .execute();
  const sourceOf = (lacking: Review['kind'], key: ChargeKind): string | undefined => {
    const [only, another] = reviews.filter(({ kind }) => kind === lacking);
    return only && !another ? `${only.orderId} ${key}` : undefined;
  };
  return { haul: sourceOf('price', 'haul'), overage: sourceOf('ticket', 'overage') };
}

/** A line added to one order's draft belongs to that order, even where it is the first. */
async function originOfAdded(
  work: Work,
  { orderId, customerId, siteId }: InvoiceRow,
  old: LineRow[],
): Promise<Origin> {
  if (!orderId)
    return {
      serviceDate: work.today,
      siteId,
      site: siteId ? await siteAsPrinted(work, customerId, siteId) : '',
    };
  const sibling = old.find((line) => line.orderId === orderId);
  if (sibling) return originOf(sibling);
  const order = work.db.selectFrom('orders').selectAll().where('id', '=', orderId);
  return originOfOrder(work, await order.executeTakeFirstOrThrow());
}

export async function removeDraft(work: Work, { id }: { id: string }): Promise<void> {
  const draft = await draftToChange(work, id);
  await deleteDraft(work, draft);
  const total = formatFor(work.company).money(draft.total);
  await audit(work, 'customers', draft.customerId, `Deleted a draft invoice of ${total}`);
}

/** The office's answer to "Charge for this?". */
export async function decideReview(
  work: Work,
  { id, charge: charged }: { id: string; charge: boolean },
): Promise<void> {
  const { db } = work;
  const gone = (): Error => changedMeanwhile('draft');
  const { invoiceId } = await db
    .selectFrom('invoiceReviews')
    .select('invoiceId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(gone);
  const draft = await draftToChange(work, invoiceId);
  const review = await db
    .deleteFrom('invoiceReviews')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(gone);
  if (lacksFact(review)) throw conflict(`This draft waits for a ${review.kind}, not a decision.`);
  if (!charged)
    await db
      .deleteFrom('invoiceLines')
      .where((eb) => eb.and({ invoiceId, source: review.source }))
      .execute();
  const what = review.kind === 'dryRun' ? 'a dry-run fee' : 'earlier rent';
  await audit(work, 'customers', draft.customerId, `${charged ? 'Approved' : 'Waived'} ${what}`);
  await advanceDraft(work, draft);
}
