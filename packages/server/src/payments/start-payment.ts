import { type Share, spread } from '@haulyard/core/billing/receivables';
import { count, formatFor } from '@haulyard/core/company/format';
import { conflict, invalid, notFound, unavailable } from '@haulyard/core/contract/errors';
import { sum } from '@haulyard/core/money/money';
import { lockAccounts } from '../billing/ledger';
import { selectInvoices } from '../billing/list-invoices';
import { billedCustomer } from '../billing/queries';
import { messageOf } from '../runtime/operator-error';
import { fingerprint } from '../runtime/secrets';
import type { Transact } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { closePage, type OpenPage, openPages } from './close-pages';
import { type AuthorisationRequest, isRecent, type PaymentProvider, ProviderRefusal } from './provider';
import { providerOf } from './providers';
import { addPayment } from './record-payment';

export interface PaymentWish {
  customerId: string;
  /** With none it is a prepayment, which needs an amount and becomes credit. */
  invoiceIds: string[];
  amount?: number;
  description?: string;
}

type Step<Result> = { inTheWay: OpenPage[] } | { done: Result };

interface Reserved {
  provider: PaymentProvider;
  request: AuthorisationRequest;
  url: string | null;
}

const TRY_AGAIN = "The payment page couldn't be opened, and nothing was charged. Try again in a moment.";

/** Locks the account, and works out what a payment would pay. */
export async function planPayment(
  work: Work,
  { customerId, invoiceIds, ...wish }: PaymentWish,
): Promise<{ amount: number; targets: Share[]; description: string }> {
  await lockAccounts(work, customerId);
  const invoices =
    invoiceIds.length > 0
      ? await selectInvoices(work)
          .where('id', 'in', invoiceIds)
          .orderBy('dueDate')
          .orderBy('position')
          .execute()
      : [];
  if (invoices.some(({ status }) => status === 'draft')) throw notFound();
  if (invoices.some((invoice) => invoice.customerId !== customerId))
    throw invalid('invoiceIds', "One payment pays only one customer's invoices.");
  const busy = invoices.find(({ processing }) => processing);
  if (busy) throw conflict(`A payment for ${busy.number} is already processing.`, 'processing');

  const open = invoices.filter(({ balance }) => balance > 0);
  const owed = sum(open.map(({ balance }) => balance));
  const amount = wish.amount ?? owed;
  if (invoices.length > 0 && owed === 0) throw conflict('Nothing is left to pay.');
  if (invoices.length > 0 && amount > owed)
    throw invalid('amount', `Only ${formatFor(work.company).money(owed)} is due.`);
  const shares = open.map(({ id, balance }) => ({ id, amount: balance }));
  const description = wish.description ?? describeInvoices(open.map(({ number }) => number!));
  return { amount, targets: spread(amount, shares), description };
}

export function describeInvoices(numbers: string[]): string {
  if (numbers.length > 5) return count(numbers.length, 'invoice');
  return `${numbers.length === 1 ? 'Invoice' : 'Invoices'} ${numbers.join(', ')}`;
}

export function pagesFor(pages: OpenPage[], invoiceIds: string[]): OpenPage[] {
  const chosen = new Set(invoiceIds.map((id) => id.toLowerCase()));
  return pages.filter(({ targets }) => targets.some(({ id }) => chosen.has(id)));
}

/** An invoice has one way to pay open at most, so that it cannot be paid twice: older pages are closed first. */
export async function withPagesClosed<Result>(
  transact: Transact,
  attempt: (work: Work) => Promise<Step<Result>>,
): Promise<Result> {
  const first = await transact(attempt);
  if ('done' in first) return first.done;
  for (const page of first.inTheWay)
    await closePage(transact, page).catch((error) => refuse(transact, error));
  const second = await transact(attempt);
  if ('done' in second) return second.done;
  throw conflict('Someone else is paying this right now.');
}

/** Opens the provider's page. Asking again gives the same page. */
export async function startPayment(
  transact: Transact,
  wish: PaymentWish & { returnPath: string },
): Promise<{ paymentId: string; url: string }> {
  const step = await withPagesClosed(transact, (work) => reserve(work, wish));
  const { paymentId } = step.request;
  if (step.url) return { paymentId, url: step.url };

  const page = await step.provider.createAuthorisation(step.request).catch(async (error: unknown) => {
    // Stripe answers a repeated request as it did the first, failures too, so the next try is a new payment.
    await transact(({ db }) =>
      db
        .updateTable('payments')
        .set({ status: 'abandoned' })
        .where((eb) => eb.and({ id: paymentId, status: 'started' }))
        .where('authorisationId', 'is', null)
        .execute(),
    );
    return refuse(transact, error);
  });
  await transact(({ db, services }) =>
    db
      .updateTable('payments')
      .set({ authorisationId: page.id, sealedUrl: services.secrets.seal(page.url) })
      .where((eb) => eb.and({ id: paymentId, status: 'started' }))
      .returning('id')
      .executeTakeFirstOrThrow(() => unavailable(TRY_AGAIN)),
  );
  return { paymentId, url: page.url };
}

async function reserve(work: Work, wish: PaymentWish & { returnPath: string }): Promise<Step<Reserved>> {
  const { customerId, invoiceIds } = wish;
  const { amount, targets, description } = await planPayment(work, wish);
  const provider = await providerOf(work);
  const request = {
    amount,
    currency: work.company.currency,
    description,
    email: (await billedCustomer(work, customerId)).billingEmail,
    returnUrl: work.services.publicUrl + wish.returnPath,
  };
  const requestHash = fingerprint(JSON.stringify([provider.name, request, targets]));
  const pages = await openPages(work, customerId);
  const same = pages.find((page) => page.requestHash === requestHash && isRecent(page.createdAt, work.now));
  const inTheWay = pagesFor(pages, invoiceIds).filter((page) => page !== same);
  if (inTheWay.length > 0) return { inTheWay };

  const fields = { customerId, amount, requestHash, source: provider.name, date: work.today };
  const payment =
    same ?? (await addPayment(work, { ...fields, status: 'started', method: 'other' }, targets));
  const url = payment.sealedUrl && work.services.secrets.unseal(payment.sealedUrl);
  return { done: { provider, request: { ...request, paymentId: payment.id }, url } };
}

/** A provider's failure, in words for whoever is paying. */
export async function refuse(transact: Transact, error: unknown): Promise<never> {
  await transact(async ({ services, company }) =>
    services.log.warn(
      { reason: messageOf(error), companyId: company.id },
      'A payment page could not be opened',
    ),
  );
  throw error instanceof ProviderRefusal ? conflict(error.message) : unavailable(TRY_AGAIN);
}
