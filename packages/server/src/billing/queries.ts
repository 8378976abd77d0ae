import { invalid } from '@haulyard/core/contract/errors';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';
import type { InvoiceRow, LineRow } from './tables';

export type Line = LineRow & { credited: number };

const credited = sql<number>`(
  select coalesce(-sum(credit.amount), 0)::bigint from invoice_lines credit
  where credit.credits_id = invoice_lines.id and (select status from invoices where id = credit.invoice_id) <> 'void'
)`;

export function selectLines({ db }: Work): SelectQueryBuilder<Database, 'invoiceLines', Line> {
  return db.selectFrom('invoiceLines').selectAll('invoiceLines').select(credited.as('credited'));
}

export function linesOf(work: Work, invoiceId: string): Promise<Line[]> {
  return selectLines(work)
    .where('invoiceId', '=', invoiceId)
    .orderBy('serviceDate')
    .orderBy('position')
    .execute();
}

/** The credit notes and write-offs that stand against an invoice. */
export function creditsOn({ db }: Work, invoiceId: string): Promise<InvoiceRow[]> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where('againstId', '=', invoiceId)
    .where('status', '!=', 'void')
    .orderBy('position')
    .execute();
}

export type BilledCustomer = Selectable<Database['customers']>;

export function billedCustomer({ db }: Work, id: string): Promise<BilledCustomer> {
  return db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function siteAsPrinted({ db }: Work, customerId: string, id: string): Promise<string> {
  const { label, address } = await db
    .selectFrom('sites')
    .select(['label', 'address'])
    .where((eb) => eb.and({ id, customerId }))
    .executeTakeFirstOrThrow(() => invalid('siteId', "This is another customer's site."));
  return label && label !== address ? `${label}, ${address}` : address;
}
