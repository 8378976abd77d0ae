import { AGEING_BANDS } from '@haulyard/core/billing/receivables';
import type { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { formatFor } from '@haulyard/core/company/format';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import type { Transact } from '../../payments/transact';
import { heading, STRONG } from '../../pdf/document';
import { facts } from '../../pdf/letterhead';
import { table, totals } from '../../pdf/table';
import { addressee } from '../issue';
import { billedCustomer } from '../queries';
import { ageingFor, ledgerSum } from '../receivables';
import { billingSettings } from '../settings';
import { onLetterhead, type Paper, passage } from './paper';

export type StatementRange = ParsedInputOf<typeof receivablesApi.statement>;

const MAX_ENTRIES = 5000;

export async function statementPdf(
  transact: Transact,
  { customerId, from, to }: StatementRange,
): Promise<Paper & { closing: number }> {
  const { issuer, customer, opening, entries, ageing, settings } = await transact(async (work) => ({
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
    ageing: to >= work.today ? await ageingFor(work, customerId) : null,
    settings: await billingSettings(work),
  }));
  if (entries.length > MAX_ENTRIES)
    throw invalid('from', `A statement holds at most ${MAX_ENTRIES} entries. Choose a shorter period.`);

  const { date, money } = formatFor(issuer.company);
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
    if (ageing) {
      heading(pdf, 'By days overdue', 40);
      facts(
        pdf,
        AGEING_BANDS.map(({ key, name }) => ({ label: name, value: money(ageing[key]) })),
      );
    }
    passage(pdf, 'How to pay', settings.payInstructions);
  });
  return { ...paper, closing };
}
