import type { Share } from '@haulyard/core/billing/receivables';
import { ProviderName } from '@haulyard/core/payments/payment';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { enqueue, type Job } from '../jobs/job';
import { type Transact, transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { movePayment } from './apply-events';
import { ProviderRefusal } from './provider';
import { providerNamed } from './providers';
import { lockPayment } from './queries';
import { isAllOwed } from './record-payment';
import type { PaymentRow } from './tables';

export type OpenPage = PaymentRow & { targets: Share[] };

export function openPages({ db }: Work, customerId: string): Promise<OpenPage[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('paymentTargets')
          .select(['paymentTargets.invoiceId as id', 'paymentTargets.amount'])
          .whereRef('paymentId', '=', 'payments.id'),
      ).as('targets'),
    )
    .where((eb) => eb.and({ customerId, status: 'started' }))
    .execute();
}

/** If the customer turns out to have paid on the page, the payment is pending until its webhook comes. */
export async function closePage(
  transact: Transact,
  { id, source, authorisationId }: PaymentRow,
): Promise<void> {
  const provider = await transact((work) => providerNamed(work, ProviderName.parse(source)));
  const closed =
    !authorisationId ||
    !provider ||
    (await provider.cancelAuthorisation(authorisationId).catch((error: unknown) => {
      // The page belongs to an account that is no longer connected.
      if (error instanceof ProviderRefusal) return true;
      throw error;
    }));
  await transact(async (work) => {
    const payment = await lockPayment(work, id);
    if (payment.authorisationId === authorisationId)
      await movePayment(work, payment, closed ? 'abandoned' : 'pending');
  });
}

/** After a payment, credit or void, an open page may ask for money that is no longer owed. */
export async function owesLess(work: Work, customerId: string): Promise<void> {
  if ((await openPages(work, customerId)).length > 0)
    await enqueue(work, closeStalePages, { customerId }, { key: customerId });
}

export const closeStalePages: Job<{ customerId: string }> = {
  name: 'closeStalePaymentPages',
  attempts: 10,
  async run({ services, companyId }, { customerId }) {
    const transact = transactIn(services, companyId);
    for (const page of await transact((work) => openPages(work, customerId))) {
      if (!(await transact((work) => isAllOwed(work, customerId, page.targets))))
        await closePage(transact, page);
    }
  },
};
