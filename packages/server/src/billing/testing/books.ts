import { invoicesApi } from '@haulyard/core/billing/api';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import type { InputOf } from '@haulyard/core/contract/endpoint';
import { paymentsApi } from '@haulyard/core/payments/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { stockedHauler } from '../../testing/hauler';

export type Books = Awaited<ReturnType<typeof haulerWithBooks>>;

/** A stocked hauler, with the bookkeeper's everyday steps. */
export async function haulerWithBooks(...given: Parameters<typeof stockedHauler>) {
  const hauler = await stockedHauler(...given);
  const { call } = hauler.admin;
  const customerId = hauler.customer.id;
  const invoice = (id: string) => call(invoicesApi.get, { id });
  return {
    ...hauler,
    call,
    customerId,
    invoice,
    /** In full, oldest first. */
    async invoices(filter: InputOf<typeof invoicesApi.list> = {}) {
      const { items } = await call(invoicesApi.list, { limit: 500, ...filter });
      return Promise.all(items.reverse().map(({ id }) => invoice(id)));
    },
    async issued(unitPrice: number, fields: { customerId?: string; siteId?: string } = {}) {
      const lines = [{ kind: 'other' as const, desc: 'Hauling', qty: '1', unitPrice }];
      const { id } = await call(invoicesApi.create, { customerId, lines, ...fields });
      return call(invoicesApi.issue, { id });
    },
    cheque: (amount: number, invoices: { id: string; amount?: number }[] = []) =>
      call(paymentsApi.record, { customerId, amount, method: 'cheque', reference: '4471', invoices }),
    weigh: (id: string, net: string) => call(stopsApi.saveTicket, { id, ticket: { net, unit: 'shortTon' } }),
    balance: async (id = customerId) => (await call(receivablesApi.account, { customerId: id })).balance,
  };
}
