import { paymentsApi } from '@haulyard/core/payments/api';
import { lines } from '../imports/testing/files';
import { importer } from '../imports/testing/importer';
import { lookForChanges } from './sync';
import { receivePayment, typeInvoice } from './testing/bookkeeper';
import { quickBooksForFile } from './testing/syncing';

const { server, syncing } = quickBooksForFile();

/** Two invoices, of which the newer has been paid in QuickBooks. */
async function paidThere() {
  const hauler = await syncing();
  await hauler.issued(10_000);
  await hauler.issued(20_000);
  await server.runJobs();
  return { ...hauler, theirs: receivePayment(hauler.books, hauler.books.all('Invoice')[1]!) };
}

test('a payment entered in QuickBooks comes back by itself, once, and never echoes', async () => {
  const { payments, invoices, books, syncNow, callsOf, theirs } = await paidThere();
  await lookForChanges.run(server.services);
  await server.runJobs();
  expect(await invoices()).toMatchObject([{ status: 'sent' }, { status: 'paid' }]);

  books.save('Payment', { Id: theirs.Id, SyncToken: '0', sparse: true, PrivateNote: 'Deposited' });
  await syncNow();
  expect(await payments()).toMatchObject([
    { amount: 20_000, source: 'accounting', status: 'confirmed', reference: '7001' },
  ]);
  expect(callsOf('POST payment')).toBe(0);
});

test('one that is corrected or deleted there follows here', async () => {
  const { balance, books, syncNow, theirs, status, callsOf } = await paidThere();
  await syncNow();
  const corrected = books.save('Payment', {
    Id: theirs.Id,
    SyncToken: '0',
    sparse: true,
    TotalAmt: 20,
    Line: [{ ...theirs.Line![0], Amount: 20 }],
  });
  await syncNow();
  expect(await balance()).toBe(28_000);
  books.delete('Payment', corrected);
  await syncNow();
  expect(await balance()).toBe(30_000);
  expect([callsOf('POST payment'), (await status()).errors]).toEqual([0, 0]);
});

test('one that is set against another invoice there moves here, and is not taken back', async () => {
  const { books, syncNow, theirs, invoices, payments } = await paidThere();
  await syncNow();
  const Line = [{ Amount: 100, LinkedTxn: [{ TxnId: books.all('Invoice')[0]!.Id, TxnType: 'Invoice' }] }];
  books.save('Payment', { Id: theirs.Id, SyncToken: '0', sparse: true, Line });
  await syncNow();
  expect(await invoices()).toMatchObject([{ balance: 0 }, { balance: 10_000 }]);
  expect(await payments()).toMatchObject([{ status: 'confirmed', returned: 0 }]);
});

test('one that bounces here is not taken in again, and the bookkeeper is told to record that there', async () => {
  const { call, payments, syncNow, problems } = await paidThere();
  await syncNow();
  await call(paymentsApi.bounce, { id: (await payments())[0]!.id, reason: 'No funds' });
  await syncNow();
  expect(await payments()).toMatchObject([{ status: 'failed' }]);
  expect(await problems()).toMatchObject([{ fix: 'byHand' }]);
});

test('a payment is still found after a gap longer than the change feed reaches', async () => {
  const { balance, syncNow } = await paidThere();
  server.setTime('2027-05-01T15:00:00Z');
  await syncNow();
  expect(await balance()).toBe(10_000);
});

test("a payment for a job's old invoice pays the opening balance, and one for other sales makes no credit", async () => {
  const { admin, books, syncNow, payments, balance } = await syncing();
  const acme = books.save('Customer', { DisplayName: 'Acme Roofing' });
  const job = books.save('Customer', { DisplayName: 'Oak School', ParentRef: { value: acme.Id } });
  await importer(server, admin).bringIn('customers', lines('Name,Balance', 'Acme Roofing,450'));
  receivePayment(books, typeInvoice(books, job, '901', 450), typeInvoice(books, job, 'Gravel', 80));
  await syncNow();
  expect(await payments()).toMatchObject([{ amount: 45_000 }]);
  expect(await balance()).toBe(0);
});
