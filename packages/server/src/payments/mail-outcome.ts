import { formatFor } from '@haulyard/core/company/format';
import { payLinkOf } from '../billing/pay-links';
import { billedCustomer } from '../billing/queries';
import { sendMail } from '../mail/send-mail';
import type { Work } from '../runtime/work';
import { invoicesOf } from './queries';
import { stillOwed } from './record-payment';
import type { PaymentRow } from './tables';

/** A receipt for an online payment, or word that it failed, with a way to pay again. */
export async function mailOutcome(work: Work, payment: PaymentRow): Promise<void> {
  const { billingEmail } = await billedCustomer(work, payment.customerId);
  if (!billingEmail) return;
  const invoices = await invoicesOf(work, payment.id);
  const amount = formatFor(work.company).money(payment.amount);
  const numbers = invoices.map(({ number }) => number).join(', ');
  const what = `payment of ${amount}${numbers && ` for ${numbers}`}`;
  const mail = { to: [billingEmail], aboutId: payment.id };
  if (payment.status === 'confirmed') {
    const paragraphs = [`We have received your ${what}. Thank you.`];
    await sendMail(work, { ...mail, subject: `Receipt for ${amount} from ${work.company.name}`, paragraphs });
    return;
  }
  const unpaid = (await stillOwed(work, payment.customerId, invoices)).find((share) => share.amount > 0);
  // The money came another way.
  if (invoices.length > 0 && !unpaid) return;
  await sendMail(work, {
    ...mail,
    subject: `Your payment to ${work.company.name} did not go through`,
    paragraphs: [`Your ${what} did not go through. ${payment.failure ?? ''}`.trim()],
    button: unpaid && { label: 'Pay another way', url: await payLinkOf(work, unpaid.id) },
  });
}
