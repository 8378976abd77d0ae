import { accountingApi } from '@haulyard/core/accounting/api';
import { invoicesApi } from '@haulyard/core/billing/api';
import { companyApi } from '@haulyard/core/company/api';
import { QuickBooks } from './quickbooks/client';
import { typeInvoice } from './testing/bookkeeper';
import { setUpSync } from './testing/connected';
import { quickBooksForFile } from './testing/syncing';

const { server, syncing } = quickBooksForFile();

test.each([
  ['remembers', false],
  ['has forgotten', true],
])('a lost reply makes one invoice and one payment, when QuickBooks %s the request', async (_, forgets) => {
  const { issued, cheque, once, books, realm, status, payments, syncNow } = await syncing();
  for (const [call, make] of [
    ['POST invoice', issued],
    ['POST payment', cheque],
  ] as const) {
    once(call, () => 'loseReply');
    await make(10_000);
    await server.runJobs();
    expect(await status()).toMatchObject({ pending: 1 });
    if (forgets) realm.replies.clear();
    await syncNow();
  }
  expect(books.all('Invoice')).toMatchObject([{ Balance: 0 }]);
  expect([books.all('Payment').length, (await payments()).length]).toEqual([1, 1]);
  expect(await status()).toMatchObject({ pending: 0, errors: 0 });
});

test.each([
  ['down', [15, 30, 60, 120, 240, 480]],
  ['throttle', [60, 60, 60, 120, 240, 480]],
] as const)(
  'when the answer is %s, it waits longer each of six times, then asks for a retry',
  async (mishap, waits) => {
    const { issued, invoice, realm, status, call } = await syncing();
    realm.interfere = () => mishap;
    realm.calls = [];
    const { id } = await issued(10_000);
    for (const seconds of waits) {
      const before = Date.now();
      await server.runJobs();
      const triedAt = Date.parse((await status()).connection!.retryAt!) - seconds * 1000;
      expect([before <= triedAt, triedAt <= Date.now()]).toEqual([true, true]);
    }
    await server.runJobs();
    await server.runJobs();
    expect(realm.calls).toHaveLength(7);
    expect(await invoice(id)).toMatchObject({
      status: 'sent',
      syncState: 'error',
      syncError: expect.stringContaining('6 more times'),
    });

    realm.interfere = () => undefined;
    await call(accountingApi.retry, { recordId: id });
    await server.runJobs();
    expect(await invoice(id)).toMatchObject({ syncState: 'synced', syncError: null });
  },
);

test.each([200, 400] as const)(
  'a name that QuickBooks refuses with HTTP %d waits for a person, while other invoices go on',
  async (faultStatus) => {
    const { addCustomer, issued, books, realm, problems, call, callsOf } = await syncing();
    Object.assign(realm, { faultStatus });
    books.vendors.push('Ace Metals');
    const theirs = books.save('Customer', { DisplayName: "O'Hara East" });
    const { customer: ace } = await addCustomer('Ace Metals');
    const { customer: ohara } = await addCustomer("O'Hara & Sons: East");
    for (const fields of [{ customerId: ace.id }, { customerId: ohara.id }, {}]) await issued(10_000, fields);
    await server.runJobs();
    const creates = callsOf('POST customer');
    await server.runJobs();
    expect(callsOf('POST customer')).toBe(creates);
    expect(books.all('Invoice')).toMatchObject([{ DocNumber: 'INV-1003' }]);
    expect((await problems()).filter(({ kind }) => kind === 'invoice')).toMatchObject([
      { fix: 'customer', error: expect.stringContaining('A vendor') },
      { fix: 'customer', error: expect.stringContaining('a colon') },
    ]);

    await call(accountingApi.linkCustomer, { id: ace.id, name: 'Ace Metals (customer)' });
    expect(await call(accountingApi.findCustomers, { search: "o'hara" })).toEqual([
      { id: theirs.Id, name: "O'Hara East" },
    ]);
    await call(accountingApi.linkCustomer, { id: ohara.id, remoteId: theirs.Id });
    await server.runJobs();
    expect(await problems()).toEqual([]);
    expect(
      books.all('Invoice').map(({ CustomerRef }) => books.read('Customer', CustomerRef!.value).DisplayName),
    ).toEqual(['Acme Roofing', 'Ace Metals (customer)', "O'Hara East"]);
  },
);

test('a total that differs by a cent is shown until it is put right', async () => {
  const hauler = await syncing();
  const { call, issued, invoice, books, syncNow } = hauler;
  Object.assign(books, { country: 'CA', taxPercent: '12.1' });
  await call(companyApi.update, { taxRate: '12.0975' });
  await setUpSync(hauler, hauler.realm);
  const { id } = await issued(40_000);
  await server.runJobs();
  await syncNow();
  expect(await invoice(id)).toMatchObject({
    syncState: 'error',
    syncError: expect.stringContaining(
      'QuickBooks has $448.40 and Haulyard has $448.39, a difference of $0.01.',
    ),
  });

  books.taxPercent = '12.0975';
  await call(accountingApi.retry, { recordId: id, how: 'resend' });
  await server.runJobs();
  expect(await invoice(id)).toMatchObject({ syncState: 'synced' });
  expect(books.all('Invoice')).toMatchObject([{ TotalAmt: 448.39 }]);
});

test('an invoice that was typed in by hand is adopted, and a different one with our number is left alone', async () => {
  const { issued, invoices, books } = await syncing();
  const acme = books.save('Customer', { DisplayName: 'Acme Roofing' });
  const same = typeInvoice(books, acme, 'INV-1001', 100);
  typeInvoice(books, acme, 'INV-1002', 999);
  await issued(10_000);
  await issued(10_000);
  await server.runJobs();
  expect(await invoices()).toMatchObject([
    { syncState: 'synced', accountingId: same.Id },
    { syncState: 'error', accountingId: null, syncError: expect.stringContaining('a different INV-1002') },
  ]);
  expect(books.all('Invoice')).toMatchObject([{ SyncToken: '0' }, { SyncToken: '0' }]);
});

test('an invoice that is deleted there is noticed, and sent again only when asked', async () => {
  const { issued, problems, books, syncNow, call } = await syncing();
  const { id } = await issued(10_000);
  await syncNow();
  books.delete('Invoice', books.all('Invoice')[0]!);
  await syncNow();
  await syncNow();
  expect(await problems()).toMatchObject([{ fix: 'resend', error: expect.stringContaining('deleted') }]);
  await call(accountingApi.retry, { recordId: id, how: 'resend' });
  await server.runJobs();
  expect([await problems(), books.all('Invoice').length]).toEqual([[], 1]);
});

test('a void that meets a stale SyncToken reads the invoice again', async () => {
  const { issued, books, call, once } = await syncing();
  const { id } = await issued(10_000);
  await server.runJobs();
  const { Id, SyncToken } = books.all('Invoice')[0]!;
  once(
    'POST invoice',
    () => void books.save('Invoice', { Id, SyncToken, sparse: true, DueDate: '2027-05-01' }),
  );
  await call(invoicesApi.void, { id, reason: 'Mistake' });
  await server.runJobs();
  expect(books.all('Invoice')).toMatchObject([{ TotalAmt: 0, DueDate: '2027-05-01' }]);
});

test('after a refusal is put right, the retry is a new request', async () => {
  const { issued, problems, books, syncNow } = await syncing();
  books.closedThrough = '2027-03-31';
  await issued(10_000);
  await syncNow();
  expect(await problems()).toMatchObject([{ error: expect.stringContaining('closed in QuickBooks') }]);
  books.closedThrough = '';
  await syncNow();
  expect(books.all('Invoice')).toHaveLength(1);
});

test('a record that fails in a way that nobody foresaw does not hold up the next', async () => {
  const { issued, books, syncNow } = await syncing();
  await issued(10_000);
  await issued(20_000);
  const broken = jest.spyOn(QuickBooks.prototype, 'write').mockRejectedValueOnce(new TypeError('Unforeseen'));
  await server.runJobs().catch(() => {});
  broken.mockRestore();
  await syncNow();
  expect(books.all('Invoice').map(({ TotalAmt }) => TotalAmt)).toEqual([200, 100]);
});
