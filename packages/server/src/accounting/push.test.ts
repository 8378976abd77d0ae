import { accountingApi } from '@haulyard/core/accounting/api';
import { invoicesApi } from '@haulyard/core/billing/api';
import { companyApi } from '@haulyard/core/company/api';
import { customersApi } from '@haulyard/core/customers/api';
import { sum } from '@haulyard/core/money/money';
import { paymentsApi } from '@haulyard/core/payments/api';
import fc from 'fast-check';
import type { Mishap } from './testing/stand-in';
import { quickBooksForFile } from './testing/syncing';

const { server, syncing } = quickBooksForFile();

test("a completed stop's invoice goes over with its customer, items, overage and tax", async () => {
  const { call, completed, invoices, books } = await syncing();
  await call(companyApi.update, { taxRate: '8.25' });
  await completed({ tons: '3.2' });
  expect(await invoices()).toMatchObject([{ syncState: 'pending' }]);
  await server.runJobs();

  const [there] = books.all('Invoice');
  expect(await invoices()).toMatchObject([{ total: 45_682, syncState: 'synced', accountingId: there!.Id }]);
  expect(there).toMatchObject({
    DocNumber: 'INV-1001',
    TxnDate: '2027-03-01',
    TotalAmt: 456.82,
    AllowOnlineACHPayment: false,
    Line: [
      { Amount: 350 },
      { Amount: 72, SalesItemLineDetail: { Qty: 1.2, UnitPrice: 60 } },
      { Amount: 422 },
    ],
  });
  expect(books.read('Customer', there!.CustomerRef!.value).DisplayName).toBe('Acme Roofing');
  expect(books.all('Item').slice(1)).toMatchObject(
    ['Haul', 'Overage'].map((Name) => ({ Name, IncomeAccountRef: { value: books.income.Id } })),
  );
});

test('a customer who is there already is matched by name, and only what changes here is sent', async () => {
  const { call, books } = await syncing();
  books.save('Customer', {
    DisplayName: "O'HARA & SONS \\ CO",
    PrimaryEmailAddr: { Address: 'theirs@ohara.test' },
  });
  const { id } = await call(customersApi.create, {
    name: "O'Hara & Sons \\ Co",
    billingEmail: 'ours@ohara.test',
  });
  await server.runJobs();
  await call(customersApi.update, { id, phone: '217-555-0103' });
  await server.runJobs();
  expect(books.all('Customer')).toMatchObject([
    { PrimaryEmailAddr: { Address: 'theirs@ohara.test' }, PrimaryPhone: { FreeFormNumber: '217-555-0103' } },
  ]);
});

test("a customer's town, state and ZIP arrive in their own fields", async () => {
  const { call, books } = await syncing();
  await call(customersApi.create, {
    name: 'Mill Co',
    billingAddress: '41 Elm Ave, Suite 4\nHolyoke, MA 01040',
  });
  await server.runJobs();
  expect(books.all('Customer')).toMatchObject([
    {
      BillAddr: {
        Line1: '41 Elm Ave',
        Line2: 'Suite 4',
        City: 'Holyoke',
        CountrySubDivisionCode: 'MA',
        PostalCode: '01040',
      },
    },
  ]);
});

test('a cheque pays the same invoices there, shrinks with a refund, and is voided when it bounces', async () => {
  const { call, issued, cheque, books, syncNow, payments } = await syncing();
  const balances = () => books.all('Invoice').map(({ Balance }) => Balance);
  await issued(45_000);
  await issued(50_000);
  const { id } = await cheque(100_000);
  await syncNow();
  expect(books.all('Payment')).toMatchObject([{ TotalAmt: 1000, UnappliedAmt: 50, PaymentRefNum: '4471' }]);
  expect(balances()).toEqual([0, 0]);

  await call(paymentsApi.refund, { id, amount: 15_000, reason: 'Overpaid' });
  await syncNow();
  expect(balances()).toEqual([0, 100]);
  await call(paymentsApi.bounce, { id, reason: 'No funds' });
  await syncNow();
  expect(books.all('Payment')).toMatchObject([{ TotalAmt: 0, PrivateNote: 'Voided' }]);
  expect(balances()).toEqual([450, 500]);
  expect(await payments()).toHaveLength(1);
});

test('a credit note lowers its invoice there, and a void undoes both', async () => {
  const { call, issued, books, syncNow, status } = await syncing();
  const { id, lines } = await issued(45_000);
  await call(invoicesApi.credit, { id, reason: 'Goodwill', lines: [{ id: lines[0]!.id, amount: 5400 }] });
  await syncNow();
  expect(books.all('CreditMemo')).toMatchObject([{ DocNumber: 'CN-1001', TotalAmt: 54, RemainingCredit: 0 }]);
  expect(books.all('Invoice')).toMatchObject([{ Balance: 396 }]);

  await call(invoicesApi.void, { id, reason: 'Wrong customer' });
  await syncNow();
  expect(books.all('Invoice')).toMatchObject([{ TotalAmt: 0, Balance: 0, PrivateNote: 'Voided' }]);
  expect(books.all('CreditMemo')).toEqual([]);
  expect(await status()).toMatchObject({ pending: 0, errors: 0 });
});

test('a change that QuickBooks forbids can be left to the bookkeeper', async () => {
  const { call, cheque, books, syncNow, problems } = await syncing();
  const { id } = await cheque(10_000);
  await syncNow();
  books.deposited.push(books.all('Payment')[0]!.Id);
  await call(paymentsApi.bounce, { id, reason: 'No funds' });
  await syncNow();
  expect(await problems()).toMatchObject([
    { title: 'Payment of $100.00', error: expect.stringContaining('bank deposit'), fix: 'byHand' },
  ]);
  await call(accountingApi.retry, { recordId: id, how: 'byHand' });
  await syncNow();
  expect(await problems()).toEqual([]);
});

test('whatever is billed, paid and undone, and however often calls fail, both books end with the same balances', async () => {
  const step = fc.record({
    action: fc.constantFrom('issue', 'issue', 'pay', 'pay', 'credit', 'void', 'refund', 'bounce'),
    amount: fc.integer({ min: 2, max: 50_000 }),
    thenSync: fc.boolean(),
  });
  const mishaps = fc.array(fc.constantFrom<Mishap>(undefined, undefined, undefined, 'loseReply', 'down'), {
    minLength: 40,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), mishaps, async (steps, trouble) => {
      const { call, issued, cheque, invoices, payments, books, realm, syncNow, status, balance } =
        await syncing();
      realm.interfere = () => trouble[realm.calls.length % trouble.length];
      for (const { action, amount, thenSync } of steps) {
        const invoice = (await invoices()).findLast(
          ({ kind, status }) => kind === 'invoice' && status !== 'void',
        );
        const payment = (await payments()).find(({ status }) => status === 'confirmed');
        const reason = action;
        if (action === 'issue') await issued(amount + 100);
        if (action === 'pay') await cheque(amount);
        if (action === 'void' && invoice) await call(invoicesApi.void, { id: invoice.id, reason });
        if (action === 'credit' && invoice)
          await call(invoicesApi.credit, {
            id: invoice.id,
            reason,
            lines: [{ id: invoice.lines[0]!.id, amount: 7 }],
          });
        if (action === 'refund' && payment)
          await call(paymentsApi.refund, { id: payment.id, amount: 1, reason });
        if (action === 'bounce' && payment) await call(paymentsApi.bounce, { id: payment.id, reason });
        if (thenSync) await syncNow();
      }
      realm.interfere = () => undefined;
      await syncNow();

      expect(await status()).toMatchObject({ pending: 0, errors: 0 });
      const cents = (entity: 'Invoice' | 'CreditMemo' | 'Payment') =>
        sum(books.all(entity).map(({ TotalAmt }) => Math.round(TotalAmt! * 100)));
      expect(cents('Invoice') - cents('CreditMemo') - cents('Payment')).toBe(await balance());
      for (const { accountingId, balance, total } of await invoices())
        if (accountingId && total > 0)
          expect(books.read('Invoice', accountingId).Balance).toBe(balance / 100);
    }),
    { seed: 8, numRuns: 2, endOnFailure: true },
  );
});
