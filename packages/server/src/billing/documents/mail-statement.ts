import { randomUUID } from 'node:crypto';
import type { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { usualStatementPeriod } from '@haulyard/core/billing/schedule';
import { formatFor } from '@haulyard/core/company/format';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { enqueue, type Job } from '../../jobs/job';
import { sendMail } from '../../mail/send-mail';
import { inCompany, type Work } from '../../runtime/work';
import { inView } from '../list-invoices';
import { billedCustomer } from '../queries';
import { attach, isAttached, NO_EMAIL, ONE_AT_A_TIME } from './mailing';
import { statementPdf, type StatementRange } from './statement-pdf';

export async function sendStatement(
  work: Work,
  { fileId = randomUUID(), ...range }: StatementRange & { fileId?: string },
): Promise<void> {
  const { id, billingEmail } = await billedCustomer(work, range.customerId);
  if (!billingEmail) throw conflict(NO_EMAIL);
  const { date, money } = formatFor(work.company);
  const paper = await statementPdf((operation) => operation(work), range);
  await sendMail(work, {
    to: [billingEmail],
    aboutId: id,
    subject: `Your statement from ${work.company.name}`,
    paragraphs: [
      `Your statement for ${date(range.from)} to ${date(range.to)} is attached.`,
      paper.closing < 0
        ? `It ends ${money(-paper.closing)} in credit.`
        : `It ends with a balance of ${money(paper.closing)}.`,
    ],
    attachments: await attach(work, paper, fileId),
  });
}

export async function sendAllStatements(work: Work): Promise<OutputOf<typeof receivablesApi.sendStatements>> {
  const { db, today } = work;
  const debtors = await db
    .selectFrom('customers')
    .select(['id', 'billingEmail'])
    .where('id', 'in', db.selectFrom('invoices').select('customerId').where(inView('unpaid', today)))
    .execute();
  const reachable = debtors.filter(({ billingEmail }) => billingEmail);
  for (const { id } of reachable)
    await enqueue(
      work,
      mailStatement,
      { ...usualStatementPeriod(today), customerId: id, fileId: randomUUID() },
      ONE_AT_A_TIME,
    );
  return { queued: reachable.length, withoutEmail: debtors.length - reachable.length };
}

export const mailStatement: Job<StatementRange & { fileId: string }> = {
  name: 'mailStatement',
  attempts: 3,
  run: ({ services, companyId }, statement) =>
    inCompany(services, companyId, async (work) => {
      if (!(await isAttached(work, statement.fileId))) await sendStatement(work, statement);
    }),
};
