import { type Share, spread } from '@haulyard/core/billing/receivables';
import { formatFor } from '@haulyard/core/company/format';
import { invalid } from '@haulyard/core/contract/errors';
import type { NewPayment } from '@haulyard/core/payments/api';
import { paymentLabel } from '@haulyard/core/payments/payment';
import type { Insertable } from 'kysely';
import { audit } from '../audit/audit';
import { allocate, applyCredit, owedBy } from '../billing/allocations';
import { accountChanged, lockAccounts, post } from '../billing/ledger';
import type { Work } from '../runtime/work';
import { invoicesOf } from './queries';
import type { PaymentRow, PaymentTables } from './tables';

type PaymentFields = Omit<Insertable<PaymentTables['payments']>, 'createdAt'>;

/** A payment that counts for nothing until `confirmPayment`. */
export async function addPayment(work: Work, fields: PaymentFields, targets: Share[]): Promise<PaymentRow> {
  const payment = await work.db
    .insertInto('payments')
    .values({ ...fields, invoiceId: targets[0]?.id, createdAt: work.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const rows = targets.map(({ id, amount }, position) => ({
    paymentId: payment.id,
    invoiceId: id,
    amount,
    position,
  }));
  if (rows.length > 0) await work.db.insertInto('paymentTargets').values(rows).execute();
  accountChanged(work, payment.customerId);
  return payment;
}

/** No more of each share than its invoice still needs. */
export async function stillOwed(
  work: Work,
  customerId: string,
  shares: { id: string; amount?: number }[],
): Promise<Share[]> {
  const owed = new Map((await owedBy(work, customerId)).map(({ id, amount }) => [id, amount]));
  return shares.map(({ id, amount = Infinity }) => ({
    id,
    amount: Math.min(amount, owed.get(id.toLowerCase()) ?? 0),
  }));
}

export async function isAllOwed(work: Work, customerId: string, shares: Share[]): Promise<boolean> {
  const owed = await stillOwed(work, customerId, shares);
  return owed.every(({ amount }, index) => amount === shares[index]!.amount);
}

/** The money has arrived: it pays what it was meant for, then the oldest invoices, and the rest is credit. */
export async function confirmPayment(work: Work, payment: PaymentRow): Promise<void> {
  const { id: paymentId, customerId, amount, date } = payment;
  await work.db
    .updateTable('payments')
    .set({ status: 'confirmed', unapplied: amount, failure: null })
    .where('id', '=', paymentId)
    .execute();
  await post(work, {
    kind: 'payment',
    customerId,
    paymentId,
    date,
    label: paymentLabel(payment, work.company.country),
    amount: -amount,
  });
  await allocate(
    work,
    { paymentId },
    spread(amount, await stillOwed(work, customerId, await invoicesOf(work, paymentId))),
  );
  await applyCredit(work, customerId);
}

/** Money that the office, or with `from` the accounting software, says has arrived. Gives the payment's id. */
export async function recordPayment(
  work: Work,
  { invoices, date = work.today, ...fields }: NewPayment,
  from?: { source: 'accounting'; providerPaymentId: string },
): Promise<string> {
  const { customerId, amount } = fields;
  if (date > work.today && !from) throw invalid('date', 'This date is in the future.');
  await lockAccounts(work, customerId);
  if (invoices.length > 0) {
    const theirs = await work.db
      .selectFrom('invoices')
      .select('id')
      .where(
        'id',
        'in',
        invoices.map(({ id }) => id),
      )
      .where('customerId', '=', customerId)
      .where('status', '!=', 'draft')
      .execute();
    if (theirs.length < invoices.length)
      throw invalid('invoices', "Choose only this customer's issued invoices, each once.");
  }
  const targets = spread(amount, await stillOwed(work, customerId, invoices));
  const payment = await addPayment(
    work,
    { ...fields, date, status: 'pending', source: 'office', ...from },
    targets,
  );
  await confirmPayment(work, payment);
  await audit(work, 'payments', payment.id, `Recorded a payment of ${formatFor(work.company).money(amount)}`);
  return payment.id;
}
