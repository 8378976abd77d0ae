import { randomUUID } from 'node:crypto';
import { invoiceTitle, poLabel } from '@haulyard/core/billing/invoice';
import { formatFor } from '@haulyard/core/company/format';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { audit } from '../../audit/audit';
import { enqueue, type Job } from '../../jobs/job';
import type { Letter } from '../../mail/letter';
import { sendMail } from '../../mail/send-mail';
import { transactIn } from '../../runtime/transact';
import type { Work } from '../../runtime/work';
import { lockInvoice } from '../ledger';
import { type ListedInvoice, selectInvoices } from '../list-invoices';
import { payLinkOf } from '../pay-links';
import { billedCustomer } from '../queries';
import type { InvoiceRow } from '../tables';
import { invoicePdf } from './invoice-pdf';
import { attach, isAttached, NO_EMAIL, ONE_AT_A_TIME } from './mailing';

/** Mails an issued invoice or credit note, unless there is nobody to mail it to. */
export async function mailInvoice(
  work: Work,
  { id, customerId }: InvoiceRow,
  given?: string | null,
): Promise<string | null> {
  const to = given ?? (await billedCustomer(work, customerId)).billingEmail;
  if (!to) return null;
  // With no mail server no PDF is made for nobody. Should the mail go out later, its link leads to one.
  if (work.services.mailer)
    await enqueue(work, mailInvoicePdf, { id, to, fileId: randomUUID() }, ONE_AT_A_TIME);
  else await writeInvoiceMail(work, id, to);
  return to;
}

export async function sendInvoice(work: Work, { id, to }: { id: string; to?: string }): Promise<void> {
  const invoice = await lockInvoice(work, id);
  if (invoice.status === 'draft') throw conflict('Issue this draft first.');
  const sentTo = await mailInvoice(work, invoice, to);
  if (!sentTo) throw invalid('to', `${NO_EMAIL} Enter an address.`);
  await audit(work, 'invoices', id, `Asked for ${invoiceTitle(invoice)} to be mailed to ${sentTo}`);
}

export const mailInvoicePdf: Job<{ id: string; to: string; fileId: string }> = {
  name: 'mailInvoice',
  attempts: 6,
  async run({ services, companyId, lastAttempt }, { id, to, fileId }) {
    const transact = transactIn(services, companyId);
    await transact((work) => payLinkOf(work, id));
    // At the last attempt the mail goes with its link alone, rather than not at all.
    const paper = lastAttempt ? null : await invoicePdf(transact, id);
    await transact(async (work) => {
      if (!(await isAttached(work, fileId)))
        await writeInvoiceMail(work, id, to, paper ? await attach(work, paper, fileId) : []);
    });
  },
};

function standingOf(work: Work, { status, total, balance, dueDate, processing }: ListedInvoice): string {
  const { money, date } = formatFor(work.company);
  if (status === 'void') return 'It has been voided, so there is nothing to pay.';
  if (total < 0) return 'It has been taken off your balance.';
  if (balance === 0) return 'Nothing is left to pay on it. Thank you.';
  if (processing) return 'Your payment is being processed, so there is nothing for you to do.';
  return `${balance === total ? 'It' : money(balance)} is due by ${date(dueDate!)}.`;
}

async function writeInvoiceMail(
  work: Work,
  id: string,
  to: string,
  attachments?: Letter['attachments'],
): Promise<void> {
  const invoice = await selectInvoices(work).where('id', '=', id).executeTakeFirstOrThrow();
  const { summary, poNumber, total, balance, processing, status } = invoice;
  const title = invoiceTitle(invoice);
  await sendMail(work, {
    to: [to],
    aboutId: id,
    subject: `${title} from ${work.company.name}${status === 'void' ? ' is void' : ''}`,
    paragraphs: [
      `${title} comes to ${formatFor(work.company).money(Math.abs(total))}. ${standingOf(work, invoice)}`,
      [summary, poLabel(poNumber)].filter(Boolean).join('\n'),
    ],
    button: {
      label: balance > 0 && !processing ? 'View and pay' : 'View online',
      url: await payLinkOf(work, id),
    },
    attachments,
  });
}
