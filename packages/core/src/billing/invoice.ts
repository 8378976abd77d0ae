import { z } from 'zod';
import { count } from '../company/format';
import { Amount, Id, Version } from '../contract/fields';
import { MailStatus } from '../mail/api';
import { ChargeKind, Tax } from './charge';
import { taxLabel, TaxTotal } from './totals';
import { Review } from './work-charges';

/** A credit note, a write-off and an opening balance in the customer's favour have negative amounts. */
export const InvoiceKind = z.enum(['invoice', 'credit', 'writeOff', 'opening']);
export type InvoiceKind = z.infer<typeof InvoiceKind>;

export const INVOICE_KIND_NAMES: Record<InvoiceKind, string> = {
  invoice: 'Invoice',
  credit: 'Credit note',
  writeOff: 'Write-off',
  opening: 'Opening balance',
};

export const NUMBER_PREFIXES: Record<InvoiceKind, string> = {
  invoice: 'INV',
  credit: 'CN',
  writeOff: 'WO',
  opening: 'OB',
};

export const InvoiceStatus = z.enum(['draft', 'sent', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof InvoiceStatus>;

export const SyncState = z.enum(['pending', 'synced', 'error']);
export type SyncState = z.infer<typeof SyncState>;

export const Invoice = z.object({
  id: Id,
  kind: InvoiceKind,
  /** Given at issue. */
  number: z.string().nullable(),
  status: InvoiceStatus,
  customerId: Id,
  customerName: z.string(),
  /** Null unless it bills exactly one order. */
  orderId: Id.nullable(),
  /** What it is for, in a few words. */
  summary: z.string(),
  poNumber: z.string(),
  issuedOn: z.string().nullable(),
  dueDate: z.string().nullable(),
  /** For a weekly or monthly draft: the day on which it stops collecting work. */
  collectsUntil: z.string().nullable(),
  subtotal: Amount,
  tax: Amount,
  total: Amount,
  /** What is still owed; for a credit, what is still to be used. */
  balance: Amount,
  /** An online payment is on its way, so no other can be started. */
  processing: z.boolean(),
  /** For a `paid` invoice whose rest was written off, or that was credited in full. */
  closedBy: InvoiceKind.extract(['writeOff', 'credit']).nullable(),
  /** Null where it has not been mailed. */
  mailStatus: MailStatus.nullable(),
  reviews: z.array(Review.extend({ id: Id, orderNumber: z.int().nullable() })),
  accountingId: z.string().nullable(),
  /** Null for what has not been given to accounting. */
  syncState: SyncState.nullable(),
  syncError: z.string().nullable(),
  version: Version,
});
export type Invoice = z.infer<typeof Invoice>;

export const InvoiceLine = z.object({
  id: Id,
  kind: ChargeKind,
  desc: z.string(),
  qty: z.string(),
  unitPrice: Amount,
  amount: Amount,
  /** How much of it credit notes have given back. */
  credited: Amount,
  taxes: z.array(Tax),
  serviceDate: z.string(),
  orderId: Id.nullable(),
  orderNumber: z.int().nullable(),
  site: z.string(),
  poNumber: z.string(),
});
export type InvoiceLine = z.infer<typeof InvoiceLine>;

/** Money or credit set against an invoice. On a credit, the invoice that it was set against. */
export const Settlement = z.object({
  id: Id,
  label: z.string(),
  date: z.string(),
  amount: Amount,
  paymentId: Id.nullable(),
  invoiceId: Id.nullable(),
});
export type Settlement = z.infer<typeof Settlement>;

export const InvoiceDetail = Invoice.extend({
  billTo: z.string(),
  billingEmail: z.string().nullable(),
  lines: z.array(InvoiceLine),
  taxes: z.array(TaxTotal),
  /** Printed on it. */
  note: z.string(),
  voidReason: z.string().nullable(),
  /** The invoice that a credit note or write-off lowers. */
  against: z.object({ id: Id, number: z.string() }).nullable(),
  credits: z.array(z.object({ id: Id, kind: InvoiceKind, number: z.string(), total: Amount })),
  settlements: z.array(Settlement),
  /** What the customer has said is on its way by cheque or transfer. */
  announced: Amount,
});
export type InvoiceDetail = z.infer<typeof InvoiceDetail>;

/** "Overdue" is never stored: it starts the day after the due date, on the company's calendar. */
export function statusOn(
  today: string,
  { status, dueDate, balance }: Pick<Invoice, 'status' | 'dueDate' | 'balance'>,
): InvoiceStatus {
  return status === 'sent' && balance > 0 && dueDate !== null && dueDate < today ? 'overdue' : status;
}

export function invoiceTitle({ kind, number }: Pick<Invoice, 'kind' | 'number'>): string {
  return number ? `${INVOICE_KIND_NAMES[kind]} ${number}` : 'Draft invoice';
}

export type Sums = Pick<InvoiceDetail, 'status' | 'subtotal' | 'taxes' | 'total' | 'balance'>;

/** The sums beneath an invoice's lines: the same on screen, on the pay page and in the PDF. */
export function sumsOf({
  status,
  subtotal,
  taxes,
  total,
  balance,
}: Sums): { label: string; amount: number; strong?: boolean }[] {
  const isPartSettled = total > 0 && status !== 'draft' && status !== 'void' && balance !== total;
  return [
    ...(taxes.length > 0 ? [{ label: 'Subtotal', amount: subtotal }] : []),
    ...taxes.map((tax) => ({ label: taxLabel(tax), amount: tax.amount })),
    { label: 'Total', amount: total, strong: !isPartSettled },
    ...(isPartSettled
      ? [
          { label: 'Paid or credited', amount: balance - total },
          { label: 'Balance due', amount: balance, strong: true },
        ]
      : []),
  ];
}

/** "PO 778", with no second "PO" for a number that is written "PO-778". */
export function poLabel(poNumber: string): string {
  return !poNumber || /^P\.?O(?![a-z])/i.test(poNumber) ? poNumber : `PO ${poNumber}`;
}

/** Heads the lines of one job: "Order 1042 · 120 Quarry Rd · PO 778". */
export function jobHeading({
  orderNumber,
  site,
  poNumber,
}: Pick<InvoiceLine, 'orderNumber' | 'site' | 'poNumber'>): string {
  return [orderNumber && `Order ${orderNumber}`, site, poLabel(poNumber)].filter(Boolean).join(' · ');
}

/** Lines in runs that belong to the same job. */
export function byJob(lines: readonly InvoiceLine[]): { heading: string; lines: InvoiceLine[] }[] {
  const jobs = new Map<string, InvoiceLine[]>();
  for (const line of lines) {
    const heading = jobHeading(line);
    if (!jobs.get(heading)?.push(line)) jobs.set(heading, [line]);
  }
  return [...jobs].map(([heading, own], index) => ({
    heading: heading || (index > 0 ? 'Other charges' : ''),
    lines: own,
  }));
}

/** What an invoice is for, in a few words. */
export function summaryOf(lines: readonly Pick<InvoiceLine, 'kind' | 'desc' | 'orderId' | 'site'>[]): string {
  const [first] = lines;
  if (!first) return '';
  const orders = new Set(lines.flatMap(({ orderId }) => orderId ?? [])).size;
  const sites = [...new Set(lines.map(({ site }) => site).filter(Boolean))];
  const what = orders > 1 ? count(orders, 'order') : first.kind === 'rent' ? 'Daily rent' : first.desc;
  return [what, sites.length > 1 ? count(sites.length, 'site') : sites[0]].filter(Boolean).join(' · ');
}
