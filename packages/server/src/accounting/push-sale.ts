import { ITEM_NAMES, type ItemKind } from '@haulyard/core/accounting/settings';
import { jobHeading, poLabel } from '@haulyard/core/billing/invoice';
import { sql } from 'kysely';
import { linesOf } from '../billing/queries';
import type { InvoiceRow } from '../billing/tables';
import { markOf, mirror } from './mirror';
import { customerRef } from './push-customer';
import { moneyMoved } from './queue';
import { quoted } from './quickbooks/client';
import type { Line, Ref, Sale } from './quickbooks/entities';
import { CODES, isFault, NeedsPerson } from './quickbooks/faults';
import type { Session } from './session';
import type { SyncRow, SyncSettings } from './tables';

/** An invoice goes over as one, and a credit note or write-off as a credit memo. */
export async function pushSale(session: Session, row: SyncRow): Promise<void> {
  const { books, transact } = session;
  const invoice = await transact(({ db }) =>
    db.selectFrom('invoices').selectAll().where('id', '=', row.recordId).executeTakeFirstOrThrow(),
  );
  const entity = invoice.total < 0 ? 'CreditMemo' : 'Invoice';
  const total = Math.abs(invoice.total);
  const fields = invoice.status === 'void' ? null : await saleOf(session, invoice);
  // One that a bookkeeper typed in by hand is the same sale if the customer, date and total agree.
  const isSame = (sale: Sale): boolean =>
    sale.PrivateNote?.includes(markOf(invoice.id)) ||
    (sale.CustomerRef.value === fields?.CustomerRef?.value &&
      sale.TxnDate === invoice.issuedOn &&
      session.toMinor(sale.TotalAmt) === total);
  const find = async (): Promise<Sale | undefined> =>
    (await books.query(entity, `DocNumber = ${quoted(invoice.number!)}`)).find(isSame);
  const sale = { entity, total, fields, find } as const;

  try {
    await mirror(session, row, sale);
  } catch (error) {
    if (!isFault(error, CODES.numberTaken)) throw error;
    const twin = await find();
    if (!twin)
      throw new NeedsPerson(
        `QuickBooks already has a different ${invoice.number}. Give that one another number there, then retry.`,
      );
    await mirror(session, { ...row, remoteId: twin.Id, sent: JSON.stringify(fields) }, sale);
  } finally {
    await relinkSettlements(session, row);
  }
}

/** Payments and credits that went over before their invoice had arrived can now be set against it. */
function relinkSettlements({ transact }: Session, { recordId, remoteId }: SyncRow): Promise<void> {
  return transact(async (work) => {
    const { db } = work;
    const { accountingId } = await db
      .selectFrom('invoices')
      .select('accountingId')
      .where('id', '=', recordId)
      .executeTakeFirstOrThrow();
    if (accountingId === remoteId) return;
    const allocations = db.selectFrom('allocations').select(['paymentId', 'creditId']);
    await moneyMoved(
      work,
      await allocations.where((eb) => eb.or({ invoiceId: recordId, creditId: recordId })).execute(),
    );
  });
}

async function saleOf(session: Session, invoice: InvoiceRow): Promise<Partial<Sale>> {
  const settings = session.connection.settings!;
  const isInvoice = invoice.total >= 0;
  // A credit memo's amounts are positive.
  const amountOf = (amount: number): number => session.toMajor(isInvoice ? amount : -amount);
  const CustomerRef = await customerRef(session, invoice.customerId);
  const lines: Line[] = [];
  for (const line of await session.transact((work) => linesOf(work, invoice.id))) {
    lines.push({
      DetailType: 'SalesItemLineDetail',
      Amount: amountOf(line.amount),
      Description: [line.desc, jobHeading(line)].filter(Boolean).join(' · '),
      SalesItemLineDetail: {
        TaxCodeRef: taxCodeRef(settings, line.taxes.length > 0),
        ItemRef: await itemRef(session, invoice.kind === 'writeOff' ? 'writeOff' : line.kind),
        Qty: Number(line.qty),
        UnitPrice: amountOf(line.unitPrice),
        ServiceDate: line.serviceDate,
      },
    });
  }
  const memo = [poLabel(invoice.poNumber), invoice.note].filter(Boolean).join('\n');
  return {
    CustomerRef,
    DocNumber: invoice.number!,
    TxnDate: invoice.issuedOn!,
    PrivateNote: markOf(invoice.id),
    Line: lines,
    ...(memo && { CustomerMemo: { value: memo.slice(0, 1000) } }),
    // Left out, both are on, and the customer would have a second place to pay.
    ...(isInvoice && {
      DueDate: invoice.dueDate!,
      AllowOnlineCreditCardPayment: false,
      AllowOnlineACHPayment: false,
    }),
    ...(settings.taxStyle === 'byLine' && { GlobalTaxCalculation: 'TaxExcluded' }),
    ...(settings.taxStyle === 'us' &&
      invoice.tax !== 0 && {
        TxnTaxDetail: { TxnTaxCodeRef: { value: settings.taxCodeId! }, TotalTax: amountOf(invoice.tax) },
      }),
  };
}

function taxCodeRef({ taxStyle, taxCodeId, exemptCodeId }: SyncSettings, isTaxed: boolean): Ref | undefined {
  if (isTaxed && taxStyle === 'off')
    throw new NeedsPerson(
      'This has sales tax, which is turned off in QuickBooks. Turn it on there, then choose a tax code in the set-up.',
      'setUp',
    );
  if (isTaxed && !taxCodeId)
    throw new NeedsPerson('This has sales tax. Choose its tax code in the set-up.', 'setUp');
  if (taxStyle === 'us') return { value: isTaxed ? 'TAX' : 'NON' };
  return taxStyle === 'byLine' ? { value: (isTaxed ? taxCodeId : exemptCodeId)! } : undefined;
}

async function itemRef({ books, connection, transact }: Session, kind: ItemKind): Promise<Ref> {
  const { items, incomeAccountId } = connection.settings!;
  if (items[kind]) return { value: items[kind] };
  const Name = ITEM_NAMES[kind];
  const [existing] = await books.query('Item', `Name = ${quoted(Name)}`);
  const { Id } =
    existing ??
    (await books.write('Item', { Name, Type: 'Service', IncomeAccountRef: { value: incomeAccountId } }));
  await transact(({ db }) =>
    db
      .updateTable('accountingConnections')
      .set({ settings: sql`jsonb_set(settings, ${['items', kind]}, ${JSON.stringify(Id)})` })
      .execute(),
  );
  items[kind] = Id;
  return { value: Id };
}
