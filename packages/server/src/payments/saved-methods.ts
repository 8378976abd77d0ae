import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { conflict, forbidden } from '@haulyard/core/contract/errors';
import { Id } from '@haulyard/core/contract/fields';
import type { onlinePaymentsApi } from '@haulyard/core/payments/online-api';
import { autopayConsent } from '@haulyard/core/payments/payment';
import type { Selectable } from 'kysely';
import { audit } from '../audit/audit';
import { lockAccounts } from '../billing/ledger';
import { billedCustomer } from '../billing/queries';
import type { Exchange } from '../http/route';
import { enqueue, type Job } from '../jobs/job';
import { inCompany, type UserWork, type Work } from '../runtime/work';
import type { MethodSavedEvent } from './provider';
import { processorOf, takesCards } from './providers';
import { refuse } from './start-payment';
import type { PaymentTables } from './tables';

export function savedMethodOf(
  { db }: Work,
  customerId: string,
): Promise<Selectable<PaymentTables['savedMethods']> | undefined> {
  return db.selectFrom('savedMethods').selectAll().where('customerId', '=', customerId).executeTakeFirst();
}

export async function getSavedMethod(
  work: Work,
  { customerId }: { customerId: string },
): Promise<OutputOf<typeof onlinePaymentsApi.savedMethod>> {
  return { canSave: await takesCards(work), method: (await savedMethodOf(work, customerId)) ?? null };
}

export async function openSetupPage(
  { asCaller }: Exchange,
  { customerId }: { customerId: string },
): Promise<{ url: string }> {
  const { processor, request } = await asCaller(async (work) => {
    const { id, name, billingEmail: email } = await billedCustomer(work, customerId);
    const back = work.actor.role === 'customer' ? '/invoices' : `/customers/${id}?tab=billing`;
    return {
      processor: await processorOf(work),
      request: {
        customer: { id, name, email },
        providerCustomerId: (await savedMethodOf(work, id))?.providerCustomerId,
        currency: work.company.currency,
        returnUrl: work.services.publicUrl + back,
      },
    };
  });
  if (!processor) throw conflict('A card or bank account can be saved only while Stripe is connected.');
  return processor.createSetup(request).catch((error: unknown) => refuse(asCaller, error));
}

/** The newest method replaces the one before it, whichever webhook comes first. */
export async function keepMethod(work: Work, event: MethodSavedEvent): Promise<void> {
  const { type: _, ...method } = event;
  const { customerId, providerMethodId } = method;
  const customer = work.db.selectFrom('customers').select('id').where('id', '=', customerId);
  if (!Id.safeParse(customerId).success || !(await customer.executeTakeFirst())) return;
  await lockAccounts(work, customerId);
  const before = await savedMethodOf(work, customerId);
  if (before?.providerMethodId === providerMethodId) return;
  if (before && new Date(before.savedAt) > method.savedAt)
    return enqueue(work, forgetMethod, { providerMethodId });
  if (before) await enqueue(work, forgetMethod, { providerMethodId: before.providerMethodId });
  await work.db
    .insertInto('savedMethods')
    .values(method)
    .onConflict((clash) => clash.columns(['companyId', 'customerId']).doUpdateSet(method))
    .execute();
  await noteMandate(work, customerId, providerMethodId, `Saved ${method.label} as the payment method`);
}

export async function removeMethod(work: Work, { customerId }: { customerId: string }): Promise<void> {
  await lockAccounts(work, customerId);
  const removed = await work.db
    .deleteFrom('savedMethods')
    .where('customerId', '=', customerId)
    .returningAll()
    .executeTakeFirst();
  if (!removed) return;
  await enqueue(work, forgetMethod, { providerMethodId: removed.providerMethodId });
  await noteMandate(work, customerId, null, `Removed ${removed.label} as the payment method`);
}

async function noteMandate(
  work: Work,
  customerId: string,
  paymentMandateId: string | null,
  summary: string,
): Promise<void> {
  await work.db.updateTable('customers').set({ paymentMandateId }).where('id', '=', customerId).execute();
  await audit(work, 'customers', customerId, summary);
  work.changed('payments', undefined, { customerId });
}

export async function setAutopay(
  work: UserWork,
  { customerId, on }: { customerId: string; on: boolean },
): Promise<void> {
  const { id: userId, name, role } = work.actor;
  if (on && role !== 'customer') throw forbidden('Only the customer can agree to autopay, in their portal.');
  const wording = autopayConsent(work.company.name);
  await work.db
    .updateTable('savedMethods')
    .set({ autopay: on ? JSON.stringify({ userId, name, at: work.now, wording }) : null })
    .where('customerId', '=', customerId)
    .returning('customerId')
    .executeTakeFirstOrThrow(() => conflict('Save a card or bank account first.'));
  await audit(work, 'customers', customerId, on ? `Agreed to autopay: “${wording}”` : 'Turned autopay off');
  work.changed('payments', undefined, { customerId });
}

export const forgetMethod: Job<{ providerMethodId: string }> = {
  name: 'forgetPaymentMethod',
  attempts: 8,
  async run({ services, companyId }, { providerMethodId }) {
    await (await inCompany(services, companyId, processorOf))?.forgetMethod(providerMethodId);
  },
};
