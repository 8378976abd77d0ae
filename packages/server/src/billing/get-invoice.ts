import { type InvoiceDetail, invoiceTitle, type Settlement } from '@haulyard/core/billing/invoice';
import { notFound } from '@haulyard/core/contract/errors';
import { paymentLabel } from '@haulyard/core/payments/payment';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';
import { addressee } from './issue';
import { selectInvoices, shown } from './list-invoices';
import { billedCustomer, creditsOn, linesOf } from './queries';
import type { InvoiceRow } from './tables';

const announced = sql<number>`(
  select coalesce(sum(target.amount), 0)::bigint from payment_targets target where target.invoice_id = invoices.id
    and (select status = 'pending' and source = 'bundled' from payments where id = target.payment_id)
)`;

export async function getInvoice(
  work: Work,
  id: string,
): Promise<InvoiceDetail & Pick<InvoiceRow, 'sealedPayToken'>> {
  const { db } = work;
  const invoice = await selectInvoices(work)
    .select(announced.as('announced'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());
  if (invoice.status === 'draft' && work.actor?.role === 'customer') throw notFound();
  const customer = await billedCustomer(work, invoice.customerId);
  const against = invoice.againstId
    ? await db
        .selectFrom('invoices')
        .select(['id', 'number'])
        .where('id', '=', invoice.againstId)
        .executeTakeFirstOrThrow()
    : null;
  return {
    ...shown(work, invoice),
    billTo: invoice.billTo || addressee(customer),
    voidReason: work.actor?.role === 'customer' ? null : invoice.voidReason,
    billingEmail: customer.billingEmail,
    lines: await linesOf(work, id),
    against: against && { ...against, number: against.number! },
    credits: (await creditsOn(work, id)).map((credit) => ({ ...credit, number: credit.number! })),
    settlements: await settlementsOf(work, invoice),
  };
}

async function settlementsOf({ db, company }: Work, { id, total }: InvoiceRow): Promise<Settlement[]> {
  const [own, other] =
    total > 0 ? (['invoiceId', 'creditId'] as const) : (['creditId', 'invoiceId'] as const);
  const rows = await db
    .selectFrom('allocations')
    .leftJoin('payments', 'payments.id', 'allocations.paymentId')
    .leftJoin('invoices', 'invoices.id', `allocations.${other}`)
    .select(['allocations.id', 'allocations.amount', 'paymentId', 'invoices.id as invoiceId'])
    .select(['method', 'reference', 'kind', 'number'])
    .select((eb) => eb.fn.coalesce('payments.date', 'allocations.date').as('date'))
    .where(`allocations.${own}`, '=', id)
    .orderBy('allocations.position')
    .execute();
  return rows.map(({ method, reference, kind, number, ...row }) => ({
    ...row,
    label: method
      ? paymentLabel({ method, reference: reference! }, company.country)
      : invoiceTitle({ kind: kind!, number }),
  }));
}
