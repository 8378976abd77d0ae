import { randomUUID } from 'node:crypto';
import { invoicesApi } from '@haulyard/core/billing/api';
import type { InvoiceDetail } from '@haulyard/core/billing/invoice';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { companyApi } from '@haulyard/core/company/api';
import type { Call } from '@haulyard/core/contract/client';
import { sum } from '@haulyard/core/money/money';
import { paymentsApi } from '@haulyard/core/payments/api';
import { onlinePaymentsApi } from '@haulyard/core/payments/online-api';
import type { Payment } from '@haulyard/core/payments/payment';
import { stopsApi } from '@haulyard/core/stops/api';
import fc from 'fast-check';
import { serverForFile } from '../testing/server';
import { type Books, haulerWithBooks } from './testing/books';

const server = serverForFile();

const KINDS = [
  'complete',
  'complete',
  'correct',
  'cheque',
  'online',
  'refund',
  'bounce',
  'void',
  'credit',
  'writeOff',
] as const;
const anyStep = fc.record({
  kind: fc.constantFrom(...KINDS),
  which: fc.nat(1000),
  amount: fc.integer({ min: 1, max: 60_000 }),
});
const anyHistory = fc.noBias(
  fc.array(fc.array(anyStep, { minLength: 3, maxLength: 6 }), { minLength: 9, maxLength: 9 }),
);

interface Seen {
  orders: string[];
  invoices: InvoiceDetail[];
  payments: Payment[];
}

/** Each write is sent twice at once under one key, as a retry would be. */
async function take(
  books: Books,
  seen: Seen,
  { kind, which, amount }: { kind: string; which: number; amount: number },
) {
  const twice: Call = async (endpoint, input) => {
    const options = { idempotencyKey: randomUUID() };
    const both = [books.call(endpoint, input, options), books.call(endpoint, input, options)] as const;
    await Promise.allSettled(both);
    return both[0];
  };
  const pick = <Item>(all: Item[]) => all[which % all.length];
  const [order, invoice, payment] = [pick(seen.orders), pick(seen.invoices), pick(seen.payments)];
  const ticket = { net: (1 + amount / 20_000).toFixed(2), unit: 'shortTon' as const };
  const reason = 'At random';
  const small = Math.ceil(amount / 4);

  if (kind === 'complete') {
    const { id } = await books.assigned();
    await twice(stopsApi.complete, { id, ticket });
    return seen.orders.push(id);
  }
  if (kind === 'correct') return order && twice(stopsApi.saveTicket, { id: order, ticket });
  if (kind === 'cheque')
    return twice(paymentsApi.record, { customerId: books.customerId, amount, method: 'cheque' });
  if (kind === 'refund')
    return payment && twice(paymentsApi.refund, { id: payment.id, amount: small, reason });
  if (kind === 'bounce') return payment && twice(paymentsApi.bounce, { id: payment.id, reason });
  if (!invoice) return undefined;
  const { id, lines } = invoice;
  if (kind === 'void') return twice(invoicesApi.void, { id, reason });
  if (kind === 'credit')
    return twice(invoicesApi.credit, { id, reason, lines: [{ id: lines[0]!.id, amount: small }] });
  if (kind === 'writeOff') return twice(invoicesApi.writeOff, { id, reason });
  const unpaid = pick(seen.invoices.filter(({ balance }) => balance > 0)) ?? invoice;
  const { paymentId, url } = await twice(onlinePaymentsApi.start, { invoiceIds: [unpaid.id] });
  await fetch(url!, {
    method: 'POST',
    body: new URLSearchParams({ method: 'transfer' }),
    redirect: 'manual',
  });
  return twice(paymentsApi.settle, { id: paymentId, received: true });
}

const printed = ({ number, issuedOn, dueDate, billTo, subtotal, taxes, total, lines }: InvoiceDetail) =>
  JSON.stringify([
    number,
    issuedOn,
    dueDate,
    billTo,
    subtotal,
    taxes,
    total,
    lines.map((line) => ({ ...line, credited: 0 })),
  ]);

test('whatever happens, repeated and at once, the balance is invoices less credits and net payments, and nothing issued changes', async () => {
  const done = new Set<string>();
  const property = fc.asyncProperty(anyHistory, async (history) => {
    const books = await haulerWithBooks(server);
    await books.call(companyApi.update, { taxRate: '9.975' });
    const seen: Seen = { orders: [], invoices: [], payments: [] };
    for (const steps of history) {
      await Promise.all(
        steps.map((step) =>
          take(books, seen, step).then(
            (result) => result && done.add(step.kind),
            (error) =>
              expect(error).toMatchObject({ code: expect.stringMatching(/invalid|conflict|changed/) }),
          ),
        ),
      );
      const invoices = await books.invoices();
      const { items: payments } = await books.call(paymentsApi.list, { limit: 500 });
      const { items: ledger } = await books.call(receivablesApi.ledger, {
        customerId: books.customerId,
        limit: 1,
      });
      const billed = sum(invoices.filter(({ status }) => status !== 'void').map(({ total }) => total));
      const paid = sum(
        payments
          .filter(({ status }) => status === 'confirmed')
          .map(({ amount, returned }) => amount - returned),
      );
      expect([await books.balance(), ledger[0]?.balance ?? 0]).toEqual([billed - paid, billed - paid]);
      const period = await books.call(receivablesApi.monthEnd, { from: books.today(), to: books.today() });
      const { invoice = 0, credit = 0 } = period.movements;
      expect(sum(Object.values(period.movements))).toBe(billed - paid);
      expect(sum([...Object.values(period.sales), ...period.taxes.map(({ amount }) => amount)])).toBe(
        invoice + credit,
      );
      expect(sum(period.receipts.map(({ received, returned }) => received - returned))).toBe(paid);
      expect(invoices.map(printed)).toEqual(expect.arrayContaining(seen.invoices.map(printed)));
      // Credit never lies idle beside a debt.
      expect(sum(invoices.map(({ balance }) => Math.max(0, balance)))).toBe(Math.max(0, billed - paid));
      Object.assign(seen, { invoices, payments });
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 3, endOnFailure: true });
  // Which steps are refused depends on who wins each race.
  expect(done.size).toBeGreaterThan(6);
}, 120_000);
