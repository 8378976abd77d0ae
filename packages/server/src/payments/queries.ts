import type { Share } from '@haulyard/core/billing/receivables';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import type { paymentsApi } from '@haulyard/core/payments/api';
import type { Payment, PaymentDetail } from '@haulyard/core/payments/payment';
import { type SelectQueryBuilder, sql } from 'kysely';
import { withAccountLocked } from '../billing/ledger';
import { paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';
import type { PaymentRow } from './tables';

function selectPayments({ db }: Work): SelectQueryBuilder<Database, 'payments', PaymentRow & Payment> {
  return db
    .selectFrom('payments')
    .selectAll()
    .select(sql<string>`(select name from customers where id = payments.customer_id)`.as('customerName'));
}

export function lockPayment(work: Work, id: string): Promise<PaymentRow> {
  return withAccountLocked(work, work.db.selectFrom('payments').selectAll().where('id', '=', id));
}

export function listPayments(
  work: Work,
  { status, invoiceId, ...input }: ParsedInputOf<typeof paymentsApi.list>,
): Promise<Page<Payment>> {
  const customerId = work.actor?.customerId ?? input.customerId;
  let query = selectPayments(work).where('status', 'not in', ['started', 'abandoned']);
  if (status) query = query.where('status', '=', status);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (invoiceId)
    query = query.where(
      sql<boolean>`id = any(array(select payment_id from payment_targets where invoice_id = ${invoiceId}))`,
    );
  return paged(query, { by: ['date', 'position'], direction: 'desc' }, input);
}

/** The invoices that a payment was meant for, or those that it does pay. */
export function invoicesOf(
  { db }: Work,
  paymentId: string,
  table: 'paymentTargets' | 'allocations' = 'paymentTargets',
): Promise<(Share & { number: string })[]> {
  return db
    .selectFrom(table)
    .select([
      'invoiceId as id',
      'amount',
      sql<string>`(select number from invoices where id = invoice_id)`.as('number'),
    ])
    .where('paymentId', '=', paymentId)
    .orderBy('position')
    .execute();
}

export async function getPayment(work: Work, id: string): Promise<PaymentDetail> {
  const payment = await selectPayments(work).where('id', '=', id).executeTakeFirstOrThrow();
  return {
    ...payment,
    invoices: await invoicesOf(work, id, payment.status === 'confirmed' ? 'allocations' : 'paymentTargets'),
    returns: await work.db
      .selectFrom('paymentReturns')
      .selectAll()
      .where('paymentId', '=', id)
      .orderBy('position')
      .execute(),
  };
}
