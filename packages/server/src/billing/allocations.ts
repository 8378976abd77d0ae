import { type Share, spread } from '@haulyard/core/billing/receivables';
import { sql } from 'kysely';
import { moneyMoved } from '../accounting/queue';
import type { Work } from '../runtime/work';

/** Where money set against an invoice comes from. */
export type Funds = { paymentId: string } | { creditId: string };

/** Every change to what pays what passes through here. A negative amount takes it back. */
async function shift(work: Work, funds: Funds, invoiceId: string, amount: number): Promise<void> {
  await moneyMoved(work, [funds]);
  await addToBalance(work, invoiceId, -amount);
  if ('creditId' in funds) await addToBalance(work, funds.creditId, amount);
  else
    await work.db
      .updateTable('payments')
      .set((eb) => ({ unapplied: eb('unapplied', '-', amount) }))
      .where('id', '=', funds.paymentId)
      .execute();
}

async function addToBalance({ db }: Work, id: string, amount: number): Promise<void> {
  await db
    .updateTable('invoices')
    .set({
      balance: sql`balance + ${amount}`,
      status: sql`case when balance + ${amount} = 0 then 'paid' else 'sent' end`,
    })
    .where('id', '=', id)
    .execute();
}

export async function allocate(work: Work, funds: Funds, shares: readonly Share[]): Promise<void> {
  for (const { id: invoiceId, amount } of shares) {
    await work.db
      .insertInto('allocations')
      .values({ ...funds, invoiceId, amount, date: work.today })
      .onConflict((clash) =>
        clash
          .columns(['companyId', 'invoiceId', 'paymentId', 'creditId'])
          .doUpdateSet((eb) => ({ amount: eb('allocations.amount', '+', amount) })),
      )
      .execute();
    await shift(work, funds, invoiceId, amount);
  }
}

/** Undoes the allocations of a payment, a credit or an invoice, newest first, up to `limit`. */
export async function release(
  work: Work,
  of: Funds | { invoiceId: string },
  limit = Infinity,
): Promise<void> {
  const { db } = work;
  const allocations = await db
    .selectFrom('allocations')
    .selectAll()
    .where((eb) => eb.and(of))
    .orderBy('position', 'desc')
    .execute();
  for (const [index, { id, amount }] of spread(limit, allocations).entries()) {
    const { paymentId, creditId, invoiceId, amount: whole } = allocations[index]!;
    if (amount === whole) await db.deleteFrom('allocations').where('id', '=', id).execute();
    else
      await db
        .updateTable('allocations')
        .set({ amount: whole - amount })
        .where('id', '=', id)
        .execute();
    await shift(work, paymentId ? { paymentId } : { creditId: creditId! }, invoiceId, -amount);
  }
}

/** What a customer still owes on each invoice, oldest first. */
export function owedBy({ db }: Work, customerId: string): Promise<Share[]> {
  return db
    .selectFrom('invoices')
    .select(['id', 'balance as amount'])
    .where((eb) => eb.and({ customerId, status: 'sent' }))
    .where('balance', '>', 0)
    .orderBy('dueDate')
    .orderBy('position')
    .execute();
}

/** Uses credit on account against the oldest invoices, so that nobody is chased for money that the hauler holds. */
export async function applyCredit(work: Work, customerId: string): Promise<void> {
  const { rows: credits } = await sql<{ id: string; isPayment: boolean; amount: number }>`
    select id, false as is_payment, -balance as amount, position from invoices
    where customer_id = ${customerId} and status = 'sent' and balance < 0
    union all
    select id, true, unapplied, position from payments where customer_id = ${customerId} and unapplied > 0
    order by is_payment, position`.execute(work.db);
  for (const { id, isPayment, amount } of credits) {
    const shares = spread(amount, await owedBy(work, customerId));
    if (shares.length === 0) return;
    await allocate(work, isPayment ? { paymentId: id } : { creditId: id }, shares);
  }
}
