import { type Format, formatFor } from '@haulyard/core/company/format';
import { CONTAINER_STATUS_NAMES } from '@haulyard/core/containers/api';
import { STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import { type Hit, HitKind } from '@haulyard/core/search/api';
import { toTons } from '@haulyard/core/tickets/weight';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';
import type { Found } from './find-records';

type Row<Kind extends HitKind> = Selectable<Database[Kind]> & { id: string; customerName: string };
type Description = Pick<Hit, 'title' | 'link'> & { facts: (string | false | null)[] };
type Describers = { [Kind in HitKind]: (row: Row<Kind>, format: Format, work: Work) => Description };

const OF_A_CUSTOMER: HitKind[] = ['contacts', 'sites', 'orders', 'invoices'];

const DESCRIBE: Describers = {
  customers: ({ id, name, phone, billingEmail, archived, creditHold }) => ({
    title: name,
    facts: [archived && 'Archived', creditHold && 'Credit hold', phone, billingEmail],
    link: `/customers/${id}`,
  }),
  contacts: ({ name, customerId, customerName, phone, email }) => ({
    title: name,
    facts: [customerName, phone, email],
    link: `/customers/${customerId}`,
  }),
  sites: ({ address, label, customerId, customerName, contactPhone, archived }) => ({
    title: address,
    facts: [archived && 'Archived', customerName, label, contactPhone],
    link: `/customers/${customerId}?tab=sites`,
  }),
  orders: (order, format) => ({
    title: `Order ${order.number} · ${jobName(order)}`,
    facts: [order.customerName, format.date(order.requestedDate), STATUS_NAMES[order.status], order.poNumber],
    link: `/orders/${order.id}`,
  }),
  containers: ({ id, code, size, status, archived }) => ({
    title: `Container ${code}`,
    facts: [`${size} yd`, archived ? 'Archived' : CONTAINER_STATUS_NAMES[status]],
    link: `/containers/${id}`,
  }),
  tickets: ({ number, orderId, netKg, disposalSite, tippedAt }, format, { company }) => ({
    title: `Ticket ${number}`,
    facts: [format.tons(toTons(netKg, company.tonUnit)), disposalSite, format.date(tippedAt)],
    link: `/orders/${orderId}`,
  }),
  invoices: ({ id, number, customerName, total, issuedOn }, format) => ({
    title: number ?? 'Draft',
    facts: [customerName, format.money(total), issuedOn && format.date(issuedOn)],
    link: `/invoices/${id}`,
  }),
};

async function describe<Kind extends HitKind>(
  work: Work,
  kind: Kind,
  ids: string[],
): Promise<[string, Hit][]> {
  const customerName = OF_A_CUSTOMER.includes(kind)
    ? sql`(select name from customers where id = record.customer_id)`
    : sql`null`;
  const { rows } = await sql<Row<Kind>>`
    select *, ${customerName} as customer_name from ${sql.table(kind)} as record
    where id = any(${ids}::uuid[])`.execute(work.db);
  return rows.map((row) => {
    const { facts, ...hit } = DESCRIBE[kind](row, formatFor(work.company), work);
    return [row.id, { ...hit, kind, detail: facts.filter(Boolean).join(' · ') }];
  });
}

export async function describeHits(work: Work, found: Found[]): Promise<Hit[]> {
  const hits = new Map<string, Hit>();
  for (const kind of HitKind.options) {
    const ids = found.filter((one) => one.kind === kind).map(({ id }) => id);
    if (ids.length > 0) for (const [id, hit] of await describe(work, kind, ids)) hits.set(id, hit);
  }
  return found.flatMap(({ id }) => hits.get(id) ?? []);
}
