import { conflict } from '@haulyard/core/contract/errors';
import { enqueue } from '../jobs/job';
import type { Transact } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { movePayment } from './apply-events';
import { openPages } from './close-pages';
import { movingMoney } from './move-money';
import { ProviderRefusal } from './provider';
import { invoicesOf, lockPayment } from './queries';
import { addPayment, isAllOwed } from './record-payment';
import { savedMethodOf } from './saved-methods';
import { describeInvoices, pagesFor, type PaymentWish, planPayment, withPagesClosed } from './start-payment';

export async function chargeSavedMethod(transact: Transact, wish: PaymentWish): Promise<string> {
  return withPagesClosed<string>(transact, async (work) => {
    await planPayment(work, wish);
    const inTheWay = pagesFor(await openPages(work, wish.customerId), wish.invoiceIds);
    return inTheWay.length > 0 ? { inTheWay } : { done: await startCharge(work, wish) };
  });
}

/** The payment is pending from here on, which keeps any other from starting. Gives its id. */
async function startCharge(work: Work, wish: PaymentWish): Promise<string> {
  const { customerId } = wish;
  const { amount, targets } = await planPayment(work, wish);
  const saved = await savedMethodOf(work, customerId);
  if (!saved) throw conflict('No card or bank account is saved.');
  const { id } = await addPayment(
    work,
    {
      customerId,
      amount,
      status: 'pending',
      source: 'stripe',
      method: saved.method,
      authorisationId: saved.providerCustomerId,
      date: work.today,
    },
    targets,
  );
  await enqueue(work, makeCharge, { id, askedAt: work.now.toISOString() });
  return id;
}

/** For an invoice that has just been issued, less any credit that it used. */
export async function autopay(
  work: Work,
  { id, customerId }: { id: string; customerId: string },
): Promise<void> {
  if (
    (await savedMethodOf(work, customerId))?.autopay &&
    (await isAllOwed(work, customerId, [{ id, amount: 1 }]))
  )
    await startCharge(work, { customerId, invoiceIds: [id] });
}

export const makeCharge = movingMoney('chargeSavedMethod', {
  async ask(processor, transact, id) {
    const request = await transact(async (work) => {
      const { status, customerId, amount, authorisationId } = await lockPayment(work, id);
      if (status !== 'pending') return null;
      const targets = await invoicesOf(work, id);
      const saved = await savedMethodOf(work, customerId);
      // After a merge the account may have another's card, whose holder never agreed to this charge.
      if (saved?.providerCustomerId !== authorisationId)
        throw new ProviderRefusal('The saved payment method was removed.');
      // If an earlier try did go through, its webhook still confirms the payment.
      if (!(await isAllOwed(work, customerId, targets)))
        throw new ProviderRefusal('The amount due changed before it was charged.');
      return {
        paymentId: id,
        amount,
        currency: work.company.currency,
        description: describeInvoices(targets.map(({ number }) => number)),
        providerCustomerId: saved.providerCustomerId,
        providerMethodId: saved.providerMethodId,
      };
    });
    if (request) await processor.chargeSavedMethod(request);
  },
  giveUp: async (work, id, failure) => movePayment(work, await lockPayment(work, id), 'failed', { failure }),
});
