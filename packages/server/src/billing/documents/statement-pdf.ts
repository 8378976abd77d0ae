import { type Ageing, AGEING_BANDS } from '@haulyard/core/billing/receivables';
import type { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { type Format, formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { heading, type Pdf, STRONG } from '../../pdf/document';
import { facts } from '../../pdf/letterhead';
import { onLetterhead, type Paper, passage } from '../../pdf/paper';
import { table, totals } from '../../pdf/table';
import type { Transact } from '../../runtime/transact';
import type { Work } from '../../runtime/work';
import { addressee } from '../issue';
import { inView } from '../list-invoices';
import { billedCustomer } from '../queries';
import { ageingFor, ledgerSum } from '../receivables';
import { billingSettings } from '../settings';
import type { InvoiceRow } from '../tables';

export type StatementRange = ParsedInputOf<typeof receivablesApi.statement>;

const MAX_ENTRIES = 5000;

export async function statementPdf(
  transact: Transact,
  { customerId, from, to }: StatementRange,
): Promise<Paper & { closing: number }> {
  const { issuer, customer, opening, entries, owed, settings } = await transact(async (work) => ({
    issuer: { services: work.services, company: work.company },
    customer: await billedCustomer(work, customerId),
    opening: await ledgerSum(work, customerId, sql`date < ${from}`),
    entries: await work.db
      .selectFrom('ledgerEntries')
      .select(['date', 'label', 'amount'])
      .where('customerId', '=', customerId)
      .where((eb) => eb.between('date', from, to))
      .orderBy('date')
      .orderBy('id')
      .limit(MAX_ENTRIES + 1)
      .execute(),
    // Ages are today's, so they would not add up to an earlier day's balance.
    owed: to >= work.today ? await owedToday(work, customerId) : null,
    settings: await billingSettings(work),
  }));
  if (entries.length > MAX_ENTRIES)
    throw invalid('from', `A statement holds at most ${MAX_ENTRIES} entries. Choose a shorter period.`);

  const format = formatFor(issuer.company);
  const { date, money } = format;
  let closing = opening;
  const rows = entries.map(({ amount, ...entry }) => [
    date(entry.date),
    entry.label,
    amount > 0 ? money(amount) : '',
    amount < 0 ? money(-amount) : '',
    money((closing += amount)),
  ]);
  const result = { label: closing < 0 ? 'In credit' : 'Balance due', value: money(Math.abs(closing)) };
  const head = {
    title: 'Statement',
    subtitle: `${date(from)} – ${date(to)}`,
    filename: `Statement ${to}.pdf`,
  };
  const paper = await onLetterhead(issuer, head, (pdf) => {
    facts(pdf, [
      { label: 'Account', value: addressee(customer), grow: 3 },
      { ...result, style: STRONG },
    ]);
    table(
      pdf,
      [
        { title: 'Date', width: 78 },
        { title: 'Entry' },
        ...['Charges', 'Credits', 'Balance'].map((title) => ({ title, width: 84, align: 'right' as const })),
      ],
      [[date(from), 'Balance at the start', '', '', money(opening)], ...rows],
    );
    totals(pdf, [{ ...result, strong: true }]);
    if (closing <= 0) return;
    if (owed) drawOwed(pdf, owed, format);
    passage(pdf, 'How to pay', settings.payInstructions);
  });
  return { ...paper, closing };
}

interface Owed {
  ageing: Ageing;
  unpaid: Pick<InvoiceRow, 'number' | 'poNumber' | 'issuedOn' | 'dueDate' | 'total' | 'balance'>[];
}

async function owedToday(work: Work, customerId: string): Promise<Owed> {
  const unpaid = await work.db
    .selectFrom('invoices')
    .select(['number', 'poNumber', 'issuedOn', 'dueDate', 'total', 'balance'])
    .where('customerId', '=', customerId)
    .where(inView('unpaid', work.today))
    .orderBy('dueDate')
    .orderBy('position')
    .execute();
  return { unpaid, ageing: await ageingFor(work, customerId) };
}

/** Customers pay by invoice number, and the oldest debts are from before the statement's first day. */
function drawOwed(pdf: Pdf, { ageing, unpaid }: Owed, { date, money }: Format): void {
  heading(pdf, 'Unpaid invoices');
  table(
    pdf,
    [
      { title: 'Date', width: 78 },
      { title: 'Number', width: 78 },
      { title: 'PO number' },
      { title: 'Due', width: 78 },
      { title: 'Total', width: 84, align: 'right' },
      { title: 'Left to pay', width: 84, align: 'right' },
    ],
    unpaid.map((one) => [
      date(one.issuedOn!),
      one.number!,
      one.poNumber,
      date(one.dueDate!),
      money(one.total),
      money(one.balance),
    ]),
  );
  heading(pdf, 'By days overdue', 40);
  facts(
    pdf,
    AGEING_BANDS.map(({ key, name }) => ({ label: name, value: money(ageing[key]) })),
  );
}
