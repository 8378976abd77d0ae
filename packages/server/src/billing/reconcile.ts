import { chargeOf } from '@haulyard/core/billing/charge';
import { type Share, spread } from '@haulyard/core/billing/receivables';
import { invoiceDay } from '@haulyard/core/billing/schedule';
import { type Change, changesBetween, type Due, lessDoneByHand } from '@haulyard/core/billing/work-charges';
import { sum } from '@haulyard/core/money/money';
import type { Work } from '../runtime/work';
import { creditLines } from './credit';
import { addLines, startDraft } from './drafts';
import type { Origin } from './origin';
import { type Line, linesOf, selectLines } from './queries';
import { preferencesOf, siteBilling } from './settings';

/** An order, or a rental's rent. */
export interface Subject {
  id: string;
  customerId: string;
  origin: Origin & { siteId: string };
}

export interface Billed<Terms> {
  terms: Terms;
  due: Due;
}

type BilledLine = Line & { status: string };

const uncredited = ({ amount, credited }: Line): number => amount - credited;

export async function billedBefore<Terms>(
  { db }: Work,
  subjectId: string,
): Promise<Billed<Terms> | undefined> {
  return db
    .selectFrom('billedWork')
    .select(['terms', 'due'])
    .where('subjectId', '=', subjectId)
    .$castTo<Billed<Terms>>()
    .executeTakeFirst();
}

/**
 * Bills the difference between what some work is worth now and what it was worth before: more goes on a draft, and less
 * comes off a draft or becomes a credit note. Gives the drafts that changed, for `advanceDraft`.
 */
export async function reconcile(
  work: Work,
  subject: Subject,
  { terms, due }: Billed<unknown>,
  earlier?: Due,
): Promise<string[]> {
  const { db } = work;
  const before = earlier ?? { charges: {}, reviews: {} };
  const drafts: string[] = [];
  const sourceOf = (key: string): string => `${subject.id} ${key}`;
  const opened: Record<string, string> = {};
  // A dry-run fee waits by itself, so that the invoice of a second attempt does not wait with it.
  const draftFor = async (kind: string): Promise<string> => {
    const batch = `${subject.origin.orderId ?? subject.id}${kind === 'dryRun' ? ' dryRun' : ''}`;
    return (opened[batch] ??= await openDraft(work, subject, batch));
  };

  for (const whole of changesBetween(before.charges, due.charges)) {
    const source = sourceOf(whole.key);
    const lines = earlier ? await linesFrom(work, source) : [];
    const change = lessDoneByHand(whole, sum(lines.map(uncredited)));
    if (change.amount === 0) continue;
    if (change.amount < 0 && change.charge.amount > 0) drafts.push(...(await lower(work, lines, change)));
    else await raise(work, await draftFor(change.charge.kind), { ...subject.origin, source }, change);
  }
  for (const [key, review] of Object.entries(due.reviews)) {
    if (before.reviews[key]) continue;
    const invoiceId = await draftFor(review.kind);
    await db
      .insertInto('invoiceReviews')
      .values({ ...review, invoiceId, source: sourceOf(key) })
      .execute();
  }
  for (const key of Object.keys(before.reviews)) {
    if (due.reviews[key]) continue;
    const closed = await db
      .deleteFrom('invoiceReviews')
      .where('source', '=', sourceOf(key))
      .returning('invoiceId')
      .execute();
    drafts.push(...closed.map(({ invoiceId }) => invoiceId));
  }

  const record = {
    terms: JSON.stringify(terms),
    due: JSON.stringify(due),
    through: subject.origin.serviceDate,
  };
  await db
    .insertInto('billedWork')
    .values({ subjectId: subject.id, ...record })
    .onConflict((clash) => clash.columns(['companyId', 'subjectId']).doUpdateSet(record))
    .execute();
  return [...drafts, ...Object.values(opened)];
}

/** The draft that this work joins: its own, or its customer's or site's for the week or month. */
async function openDraft(work: Work, { customerId, origin }: Subject, ownBatch: string): Promise<string> {
  const { siteId, poNumber, serviceDate } = origin;
  const preferences = await preferencesOf(work, customerId);
  const site = await siteBilling(work, siteId);
  const collectsUntil = invoiceDay(site.schedule ?? preferences.schedule, serviceDate);
  const draft = !collectsUntil
    ? { batch: ownBatch, siteId, poNumber }
    : site.schedule || preferences.perSite
      ? { batch: `${collectsUntil} ${siteId}`, siteId }
      : { batch: collectsUntil };
  const open = await work.db
    .selectFrom('invoices')
    .select('id')
    .where((eb) => eb.and({ customerId, status: 'draft', batch: draft.batch }))
    .executeTakeFirst();
  return (open ?? (await startDraft(work, { ...draft, customerId, collectsUntil }))).id;
}

async function raise(
  work: Work,
  invoiceId: string,
  origin: Origin & { source: string },
  { charge, isNew, qty, amount }: Change,
): Promise<void> {
  if (isNew) return addLines(work, invoiceId, [{ ...origin, ...charge }]);
  const wasWhole = await work.db
    .updateTable('invoiceLines')
    .set(charge)
    .where((eb) =>
      eb.and({
        invoiceId,
        source: origin.source,
        serviceDate: origin.serviceDate,
        amount: charge.amount - amount,
      }),
    )
    .returning('id')
    .executeTakeFirst();
  if (wasWhole) return;
  const desc = charge.kind === 'rent' ? charge.desc : `${charge.desc}, less what was billed before`;
  await addLines(work, invoiceId, [{ ...origin, ...chargeOf(amount, { ...charge, desc, qty }) }]);
}

/** The lines that bill one charge, newest first. */
function linesFrom(work: Work, source: string): Promise<BilledLine[]> {
  return selectLines(work)
    .innerJoin('invoices', 'invoices.id', 'invoiceLines.invoiceId')
    .select('invoices.status')
    .where('source', '=', source)
    .where('invoices.kind', '=', 'invoice')
    .where('invoices.status', '!=', 'void')
    .orderBy('invoiceLines.position', 'desc')
    .execute();
}

async function lower(work: Work, lines: BilledLine[], change: Change): Promise<string[]> {
  const standing: Share[] = lines.map((line) => ({ id: line.id, amount: uncredited(line) }));
  const drafts: string[] = [];
  for (const share of spread(-change.amount, standing)) {
    const line = lines.find(({ id }) => id === share.id)!;
    const left = line.amount - share.amount;
    if (line.status !== 'draft') {
      await creditWhatStands(work, line.invoiceId, share, change.reason);
      continue;
    }
    if (left === 0) await work.db.deleteFrom('invoiceLines').where('id', '=', line.id).execute();
    else
      await work.db
        .updateTable('invoiceLines')
        .set(chargeOf(left, change.charge))
        .where('id', '=', line.id)
        .execute();
    drafts.push(line.invoiceId);
  }
  return drafts;
}

/** After a discount and the office's own credits, an invoice may have less left on it than one of its lines. */
async function creditWhatStands(work: Work, id: string, share: Share, reason: string): Promise<void> {
  const left = sum((await linesOf(work, id)).map(uncredited));
  if (left > 0) await creditLines(work, { id, reason, lines: spread(left, [share]) });
}
