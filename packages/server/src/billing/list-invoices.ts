import type { invoicesApi, InvoiceView } from '@haulyard/core/billing/api';
import { type Invoice, statusOn } from '@haulyard/core/billing/invoice';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { Page } from '@haulyard/core/contract/fields';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { type Keyset, paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';
import type { InvoiceRow } from './tables';

export type ListedInvoice = InvoiceRow & Omit<Invoice, 'status'>;

const processing = sql<boolean>`invoices.status = 'sent' and exists (
  select from payment_targets target where target.invoice_id = invoices.id
    and (select status = 'pending' and source = 'stripe' from payments where id = target.payment_id) offset 0
)`;

const closedBy = sql<Invoice['closedBy']>`(
  select case when bool_or(credit.kind = 'writeOff') then 'writeOff' when -sum(credit.total) = invoices.total then 'credit' end
  from invoices credit where invoices.status = 'paid' and credit.against_id = invoices.id and credit.status <> 'void'
)`;

/** Invoices with what the API shows beside their columns. Their status is as stored: see `statusOn`. */
export function selectInvoices({ db }: Work): SelectQueryBuilder<Database, 'invoices', ListedInvoice> {
  return db
    .selectFrom('invoices')
    .selectAll('invoices')
    .select((eb) => [
      sql<string>`(select name from customers where id = invoices.customer_id)`.as('customerName'),
      processing.as('processing'),
      closedBy.as('closedBy'),
      eb
        .selectFrom('mails')
        .select('mails.status')
        .whereRef('aboutId', '=', 'invoices.id')
        // Once any mail has gone through, the customer has it.
        .orderBy(sql`mails.status = 'sent'`, 'desc')
        .orderBy('createdAt', 'desc')
        .limit(1)
        .as('mailStatus'),
      jsonArrayFrom(
        eb
          .selectFrom('invoiceReviews')
          .selectAll('invoiceReviews')
          .select(
            sql<number | null>`(select number from orders where id = invoice_reviews.order_id)`.as(
              'orderNumber',
            ),
          )
          .whereRef('invoiceId', '=', 'invoices.id')
          .orderBy('message')
          .orderBy('orderNumber'),
      ).as('reviews'),
    ]);
}

/** As its reader may see it: the hauler's accounting is not the customer's business. */
export function shown<Row extends ListedInvoice>(work: Work, invoice: Row): Omit<Row, 'status'> & Invoice {
  const hidden = work.actor?.role === 'customer' && { accountingId: null, syncState: null, syncError: null };
  return { ...invoice, ...hidden, status: statusOn(work.today, invoice) };
}

export function inView(view: InvoiceView, today: string): RawBuilder<boolean> {
  const unpaid = sql`invoices.status = 'sent' and balance > 0`;
  const reviewed = sql`exists (select from invoice_reviews where invoice_id = invoices.id)`;
  return sql<boolean>`(${
    {
      draft: sql`invoices.status = 'draft'`,
      review: sql`invoices.status = 'draft' and (coalesce(collects_until <= ${today}, true) or ${reviewed})`,
      collecting: sql`invoices.status = 'draft' and collects_until > ${today}`,
      unpaid,
      sent: sql`${unpaid} and due_date >= ${today}`,
      overdue: sql`${unpaid} and due_date < ${today}`,
      paid: sql`invoices.status = 'paid' and total > 0`,
      void: sql`invoices.status = 'void'`,
      credits: sql`invoices.status <> 'draft' and total < 0`,
    }[view]
  })`;
}

const NEWEST: Keyset = { by: ['position'], direction: 'desc' };
const SOONEST_DUE: Keyset = { by: ['dueDate', 'position'], direction: 'asc' };

export async function listInvoices(
  work: Work,
  { status, orderId, rentalId, ...input }: ParsedInputOf<typeof invoicesApi.list>,
): Promise<Page<Invoice>> {
  const customerId = work.actor?.customerId ?? input.customerId;
  let query = selectInvoices(work);
  if (work.actor?.role === 'customer') query = query.where('status', '!=', 'draft');
  if (customerId) query = query.where('customerId', '=', customerId);
  if (status) query = query.where(inView(status, work.today));
  if (orderId) {
    query = query.where(sql<boolean>`id = any(array(
      select invoice_id from invoice_lines where order_id = ${orderId}
      union select invoice_id from invoice_reviews where order_id = ${orderId}))`);
  }
  if (rentalId)
    query = query.where(
      sql<boolean>`id = any(array(select invoice_id from invoice_lines where rental_id = ${rentalId}))`,
    );
  const isUnpaid = status === 'unpaid' || status === 'sent' || status === 'overdue';
  const page = await paged(query, isUnpaid ? SOONEST_DUE : NEWEST, input);
  return { ...page, items: page.items.map((invoice) => shown(work, invoice)) };
}
