import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { forbidden } from '@haulyard/core/contract/errors';
import type { onlinePaymentsApi, payLinkApi } from '@haulyard/core/payments/online-api';
import { getInvoice } from '../billing/get-invoice';
import { lockInvoice } from '../billing/ledger';
import { behindPayLink } from '../billing/pay-links';
import type { Exchange } from '../http/route';
import { chargeSavedMethod } from './charge-saved-method';
import { savedMethodOf } from './saved-methods';
import { startPayment } from './start-payment';

type Started = OutputOf<typeof onlinePaymentsApi.start>;

export async function payInvoices(
  { asCaller }: Exchange,
  { useSavedMethod, ...chosen }: ParsedInputOf<typeof onlinePaymentsApi.start>,
): Promise<Started> {
  const [first, second] = chosen.invoiceIds;
  const wish = await asCaller(async (work) => {
    const { customerId } = await lockInvoice(work, first!);
    if (useSavedMethod && work.actor.role !== 'customer' && !(await savedMethodOf(work, customerId))?.autopay)
      throw forbidden('The office can charge a saved method only while the customer has autopay on.');
    return { ...chosen, customerId };
  });
  if (useSavedMethod) return { paymentId: await chargeSavedMethod(asCaller, wish), url: null };
  return startPayment(asCaller, { ...wish, returnPath: second ? '/invoices' : `/invoices/${first}` });
}

export async function payByLink(
  { services }: Exchange,
  { token, amount }: ParsedInputOf<typeof payLinkApi.start>,
): Promise<Started> {
  const { id, customerId, transact } = await behindPayLink(services, token);
  return startPayment(transact, { customerId, invoiceIds: [id], amount, returnPath: `/pay/${token}` });
}

export async function readPayLink(
  { services }: Exchange,
  { token }: { token: string },
): Promise<OutputOf<typeof payLinkApi.get>> {
  const { id, transact } = await behindPayLink(services, token);
  return transact(async (work) => ({ company: work.company, invoice: await getInvoice(work, id) }));
}
