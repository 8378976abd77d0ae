// What a person does in QuickBooks itself.
import type { StandInBooks, Stored } from './stand-in-books';

export function typeInvoice(books: StandInBooks, customer: Stored, DocNumber: string, Amount: number) {
  const SalesItemLineDetail = { ItemRef: { value: books.all('Item')[0]!.Id }, Qty: 1, UnitPrice: Amount };
  return books.save('Invoice', {
    CustomerRef: { value: customer.Id },
    DocNumber,
    Line: [{ Amount, SalesItemLineDetail }],
  });
}

/** One payment for all that is open on these invoices. */
export function receivePayment(books: StandInBooks, ...invoices: Stored[]) {
  return books.save('Payment', {
    CustomerRef: invoices[0]!.CustomerRef,
    TotalAmt: invoices.reduce((total, { Balance }) => total + Balance!, 0),
    PaymentRefNum: String(7001 + books.all('Payment').length),
    Line: invoices.map(({ Id, Balance }) => ({
      Amount: Balance!,
      LinkedTxn: [{ TxnId: Id, TxnType: 'Invoice' }],
    })),
  });
}
