import { accountingApi } from '@haulyard/core/accounting/api';
import { importsApi } from '@haulyard/core/imports/api';
import { outcomeOf, setUpSync, signInToQuickBooks } from './testing/connected';
import { quickBooksForFile } from './testing/syncing';

const { server, standIn, unconnected, syncing } = quickBooksForFile();

test("a sign-in's state works once, and not after half an hour", async () => {
  const { call, status, realm } = await unconnected();
  const begin = async () => standIn.consent((await call(accountingApi.connect, {})).url);
  const late = await begin();
  server.setTime('2027-03-01T15:31:00Z');
  expect(await outcomeOf(late)).toBe('stale');
  expect((await status()).connection).toBeNull();

  const callback = await begin();
  expect([await outcomeOf(callback), await outcomeOf(callback)]).toEqual(['connected', 'stale']);
  expect((await status()).connection).toMatchObject({ status: 'connected', name: 'Sample Books' });
  const { rows } = await server.services.pool.query('select * from accounting_tokens');
  expect(JSON.stringify([rows, await status()])).not.toContain(realm.grant!.refresh);
});

test("a phone's sign-in ends on a page of its own", async () => {
  const { call } = await unconnected();
  const page = await fetch(await standIn.consent((await call(accountingApi.connect, { inApp: true })).url));
  expect(await page.text()).toContain('QuickBooks is connected.');
});

test('the set-up sends invoices from its start date on, and nothing goes before it', async () => {
  const hauler = await unconnected();
  const earlier = await hauler.issued(10_000);
  server.setTime('2027-03-02T15:00:00Z');
  await signInToQuickBooks(hauler, standIn);
  await hauler.issued(20_000);
  await hauler.syncNow();
  expect(hauler.books.all('Invoice')).toEqual([]);

  await setUpSync(hauler, hauler.realm);
  await server.runJobs();
  expect(hauler.books.all('Invoice')).toMatchObject([{ TotalAmt: 200 }]);
  expect(await hauler.invoice(earlier.id)).toMatchObject({ syncState: null });
});

test('books in another currency are refused', async () => {
  const hauler = await unconnected();
  hauler.books.currency = 'CAD';
  await signInToQuickBooks(hauler, standIn);
  await expect(setUpSync(hauler, hauler.realm)).rejects.toThrow('kept in CAD');
});

test('five calls that get 401 together refresh once; a dead token asks to reconnect and keeps the queue', async () => {
  const hauler = await syncing();
  const { realm, books, call, callsOf, issued, invoices, status } = hauler;
  for (const refreshes of [1, 2]) {
    realm.grant!.access = null;
    await Promise.all(Array.from({ length: 5 }, () => call(accountingApi.findCustomers, {})));
    expect(callsOf('refresh_token')).toBe(refreshes);
  }

  realm.grant = null;
  for (let made = 0; made < 5; made++) await issued(10_000);
  await server.runJobs();
  expect(await status()).toMatchObject({ connection: { status: 'expired' }, errors: 5 });
  expect((await hauler.problems())[0]).toMatchObject({ fix: 'reconnect' });

  await signInToQuickBooks(hauler, standIn);
  await server.runJobs();
  expect(await invoices()).toMatchObject(Array(5).fill({ syncState: 'synced' }));
  expect(books.all('Invoice')).toHaveLength(5);
});

test('disconnecting revokes access, and other books can be connected only once these are forgotten', async () => {
  const hauler = await syncing();
  const { call, realm, issued, invoice } = hauler;
  const { id } = await issued(10_000);
  await server.runJobs();
  expect(await call(accountingApi.disconnect, {})).toEqual({ revoked: true });
  expect(realm.grant).toBeNull();

  const other = standIn.addRealm('Other Books');
  expect(await signInToQuickBooks(hauler, standIn)).toBe('otherCompany');
  await call(accountingApi.forget, {});
  expect(await invoice(id)).toMatchObject({ accountingId: null, syncState: null });
  await signInToQuickBooks(hauler, standIn);
  await setUpSync(hauler, other);
  await server.runJobs();
  expect(other.books.all('Invoice')).toHaveLength(1);
});

test('customers who are only in QuickBooks are imported with their jobs, and their balances are not sent back', async () => {
  const { call, books, invoices, syncNow, addCustomer } = await syncing();
  books.save('Customer', { DisplayName: 'ACME ROOFING' });
  const pena = books.store('Customer', {
    DisplayName: 'Peña',
    FullyQualifiedName: 'Peña',
    Active: true,
    BalanceWithJobs: 1250.5,
  });
  books.save('Customer', {
    DisplayName: 'Mill job',
    ParentRef: { value: pena.Id },
    ShipAddr: { Line1: '8 Mill St', City: 'Springfield' },
  });
  await addCustomer('Only Here');
  expect(await call(accountingApi.compareCustomers, {})).toMatchObject({
    matched: 1,
    onlyThere: 1,
    onlyHere: [{ name: 'Only Here' }],
  });

  const { id } = await call(accountingApi.importCustomers, {});
  await server.runJobs();
  await call(importsApi.run, { id });
  await syncNow();
  expect((await call(importsApi.get, { id })).report!.groups).toMatchObject([
    { first: [{ title: 'Peña', detail: '1 site' }] },
  ]);
  expect(await call(accountingApi.compareCustomers, {})).toEqual({ matched: 3, onlyThere: 0, onlyHere: [] });
  expect(await invoices()).toMatchObject([{ kind: 'opening', total: 125_050, syncState: null }]);
  expect(books.all('Invoice')).toEqual([]);
});
