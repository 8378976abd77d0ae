import type { invoicesApi } from '@haulyard/core/billing/api';
import { charge } from '@haulyard/core/billing/charge';
import { type InvoiceKind, invoiceTitle } from '@haulyard/core/billing/invoice';
import { spread } from '@haulyard/core/billing/receivables';
import { creditTotals, type Totals, totalsOf } from '@haulyard/core/billing/totals';
import { formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { sum } from '@haulyard/core/money/money';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { allocate, applyCredit } from './allocations';
import { mailInvoice } from './documents/mail-invoice';
import { addLines, type NewInvoiceLine, startDraft } from './drafts';
import { enterInBooks } from './issue';
import { lockInvoice } from './ledger';
import { originOf } from './origin';
import { creditsOn, linesOf } from './queries';
import type { InvoiceRow } from './tables';
import { strikeOut } from './void-invoice';

/** Issues a credit note for parts of an invoice's lines, with the tax that those lines bore. */
export async function creditLines(
  work: Work,
  { id, reason, lines: shares }: ParsedInputOf<typeof invoicesApi.credit>,
): Promise<InvoiceRow> {
  const invoice = await lockInvoice(work, id);
  if (invoice.kind !== 'invoice' || invoice.status === 'draft' || invoice.status === 'void')
    throw conflict('Only an issued invoice that is not void can be credited.');
  const { money } = formatFor(work.company);
  const billed = new Map((await linesOf(work, id)).map((line) => [line.id, line]));
  const lines = shares.flatMap(({ id: lineId, amount }, index) => {
    const line = billed.get(lineId);
    if (!line) throw invalid(`lines.${index}.id`, 'This line is not on the invoice.');
    if (amount === 0) return [];
    const left = Math.max(0, line.amount - line.credited);
    if (amount > left) throw invalid(`lines.${index}.amount`, `At most ${money(left)} is left to credit.`);
    line.credited += amount;
    return {
      ...originOf(line),
      ...charge(line.kind, line.desc, -amount),
      taxes: line.taxes,
      creditsId: line.id,
    };
  });
  if (lines.length === 0) throw invalid('lines', 'Enter an amount to credit.');

  const earlier = await creditsOn(work, id);
  const standing = [invoice, ...earlier.filter(({ kind }) => kind === 'credit')];
  const totals = creditTotals(
    lines,
    standing.flatMap(({ taxes }) => taxes),
  );
  const left = sum(standing.map(({ subtotal }) => subtotal));
  if (-totals.subtotal > left)
    throw invalid('lines', `After discounts, at most ${money(left)} is left to credit.`);

  // What was written off was never paid, so a credit lowers the write-off and gives the customer nothing.
  const writeOffs = earlier.filter(({ kind }) => kind === 'writeOff');
  for (const one of writeOffs) await strikeOut(work, one, 'Replaced after a credit note');
  const stored = lines.map((line) => ({ ...line, taxes: JSON.stringify(line.taxes) }));
  const credit = await issueAgainst(work, id, 'credit', reason, stored, totals);
  const stillLost = credit.total - sum(writeOffs.map(({ total }) => total));
  if (stillLost > 0) await writeOff(work, { id, reason: writeOffs[0]!.note }, stillLost);
  await applyCredit(work, invoice.customerId);
  if (work.company.autoSend) await mailInvoice(work, credit);
  return credit;
}

export async function writeOff(
  work: Work,
  { id, reason }: { id: string; reason: string },
  amount?: number,
): Promise<InvoiceRow> {
  const invoice = await lockInvoice(work, id);
  if (invoice.balance <= 0) throw conflict('Nothing is owed on this invoice.');
  const line = charge('other', `Balance of ${invoice.number} written off`, -(amount ?? invoice.balance));
  const totals = totalsOf([{ ...line, taxes: [] }]);
  return issueAgainst(work, id, 'writeOff', reason, [{ ...line, serviceDate: work.today }], totals);
}

async function issueAgainst(
  work: Work,
  againstId: string,
  kind: InvoiceKind,
  note: string,
  lines: NewInvoiceLine[],
  totals: Totals,
): Promise<InvoiceRow> {
  const { customerId, orderId, poNumber, number, balance } = await lockInvoice(work, againstId);
  const draft = await startDraft(work, {
    ...totals,
    taxes: JSON.stringify(totals.taxes),
    kind,
    customerId,
    orderId,
    poNumber,
    againstId,
    note,
    summary: `${number}: ${note}`,
  });
  await addLines(work, draft.id, lines);
  const credit = await enterInBooks(work, draft);
  await allocate(work, { creditId: credit.id }, spread(-credit.total, [{ id: againstId, amount: balance }]));
  await audit(work, 'invoices', againstId, `Issued ${invoiceTitle(credit)} against ${number}: ${note}`);
  return credit;
}
