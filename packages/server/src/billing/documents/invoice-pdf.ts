import { byJob, INVOICE_KIND_NAMES, type InvoiceDetail, sumsOf } from '@haulyard/core/billing/invoice';
import { type Format, formatFor } from '@haulyard/core/company/format';
import { toTons } from '@haulyard/core/tickets/weight';
import { sql } from 'kysely';
import { CAPTION, heading, INK, paragraph, type Pdf, STRONG } from '../../pdf/document';
import { type Fact, facts } from '../../pdf/letterhead';
import { imageFor, type Issuer, onLetterhead, type Paper, passage } from '../../pdf/paper';
import { type Picture, PICTURE_HEIGHT, pictures } from '../../pdf/pictures';
import { type Row, table, totals } from '../../pdf/table';
import type { Transact } from '../../runtime/transact';
import type { Work } from '../../runtime/work';
import { getInvoice } from '../get-invoice';
import { standingPayLink } from '../pay-links';
import { billingSettings } from '../settings';

/** Keeps a month's invoice within what mail servers accept. */
const MAX_PHOTOS = 60;

interface PrintedTicket {
  cells: string[];
  photoId: string | null;
  caption: string;
}

export async function invoicePdf(transact: Transact, id: string): Promise<Paper> {
  const { issuer, invoice, settings, tickets, payLink } = await transact(async (work) => {
    const invoice = await getInvoice(work, id);
    return {
      issuer: { services: work.services, company: work.company },
      invoice,
      settings: await billingSettings(work),
      tickets: await ticketsOf(work, invoice),
      payLink: standingPayLink(work, invoice),
    };
  });
  const photos = await photosOf(issuer, tickets);
  const format = formatFor(issuer.company);
  const number = invoice.number ?? 'Draft';
  const head = { title: INVOICE_KIND_NAMES[invoice.kind], subtitle: number, filename: `${number}.pdf` };

  return onLetterhead(issuer, head, (pdf) => {
    facts(pdf, factsOf(invoice, format));
    drawLines(pdf, invoice, format);
    totals(
      pdf,
      sumsOf(invoice).map(({ amount, ...line }) => ({ ...line, value: format.money(amount) })),
    );
    passage(pdf, invoice.against ? 'Reason' : 'Note', invoice.note);
    if (invoice.balance > 0 && (payLink || settings.payInstructions)) {
      heading(pdf, 'How to pay', 30);
      if (payLink) paragraph(pdf, `Pay online: ${payLink}`, STRONG, payLink);
      paragraph(pdf, settings.payInstructions);
    }
    if (settings.invoiceFooter) paragraph(pdf.moveDown(), settings.invoiceFooter, CAPTION);
    drawTickets(pdf, tickets, photos);
  });
}

function factsOf(invoice: InvoiceDetail, { date, money }: Format): Fact[] {
  const { status, issuedOn, dueDate, total, closedBy } = invoice;
  const stamp = status === 'void' ? 'Void' : status === 'paid' && total > 0 && !closedBy ? 'Paid' : '';
  return [
    { label: 'Bill to', value: invoice.billTo, grow: 2.1 },
    { label: 'Date', value: issuedOn ? date(issuedOn) : 'Not issued' },
    { label: 'Due', value: dueDate ? date(dueDate) : '', style: STRONG },
    { label: 'Against', value: invoice.against?.number ?? '' },
    { label: 'PO number', value: invoice.poNumber },
    {
      label: 'Amount due',
      value: invoice.balance > 0 ? money(invoice.balance) : '',
      style: STRONG,
      grow: 1.1,
    },
    { label: 'Status', value: stamp, style: { ...STRONG, color: status === 'void' ? INK.red : INK.green } },
  ];
}

function drawLines(pdf: Pdf, { lines }: InvoiceDetail, { date, money, number }: Format): void {
  const rows = byJob(lines).flatMap((job): Row[] => [
    ...(job.heading ? [{ band: job.heading }] : []),
    ...job.lines.map((line) => [
      date(line.serviceDate),
      line.desc,
      number(line.qty, 9),
      money(line.unitPrice),
      money(line.amount),
    ]),
  ]);
  table(
    pdf,
    [
      { title: 'Date', width: 78 },
      { title: 'Description' },
      { title: 'Qty', width: 50, align: 'right' },
      { title: 'Price', width: 80, align: 'right' },
      { title: 'Amount', width: 88, align: 'right' },
    ],
    rows,
  );
}

function drawTickets(pdf: Pdf, tickets: PrintedTicket[], photos: Picture[]): void {
  if (tickets.length === 0) return;
  heading(pdf, 'Scale tickets');
  table(
    pdf,
    [
      { title: 'Order', width: 78 },
      { title: 'Ticket', width: 110 },
      { title: 'Facility' },
      { title: 'Material' },
      { title: 'Net weight', width: 70, align: 'right' },
    ],
    tickets.map(({ cells }) => cells),
  );
  if (photos.length === 0) return;
  heading(
    pdf,
    photos.length === MAX_PHOTOS ? `The first ${MAX_PHOTOS} ticket photos` : 'Ticket photos',
    PICTURE_HEIGHT + 28,
  );
  pictures(pdf, photos);
}

async function ticketsOf({ db, company }: Work, { lines }: InvoiceDetail): Promise<PrintedTicket[]> {
  const hauled = lines.filter(({ kind, orderId }) => orderId && (kind === 'haul' || kind === 'overage'));
  const numbers = new Map(hauled.map(({ orderId, orderNumber }) => [orderId, orderNumber]));
  const tickets = await db
    .selectFrom('tickets')
    .selectAll()
    .where(sql<boolean>`order_id = any(${[...numbers.keys()]}::uuid[])`)
    .orderBy('tippedAt')
    .execute();
  return tickets.map(({ orderId, number, disposalSite, material, netKg, photoId, version }) => {
    const tons = formatFor(company).tons(toTons(netKg, company.tonUnit));
    const order = String(numbers.get(orderId));
    return {
      cells: [order, version > 1 ? `${number} (corrected)`.trim() : number, disposalSite, material, tons],
      photoId,
      caption: `Order ${order} · ${tons}`,
    };
  });
}

async function photosOf(issuer: Issuer, tickets: PrintedTicket[]): Promise<Picture[]> {
  const shown = tickets.filter(({ photoId }) => photoId).slice(0, MAX_PHOTOS);
  const images = await Promise.all(shown.map(({ photoId }) => imageFor(issuer, photoId!)));
  return images.flatMap((image, index) => (image ? { image, caption: shown[index]!.caption } : []));
}
