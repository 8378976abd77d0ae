import { invoicesApi } from '@haulyard/core/billing/api';
import { ordersApi } from '@haulyard/core/orders/api';
import type { Hauler } from '../../testing/hauler';

export const TICKET = { net: '3.2', unit: 'shortTon' } as const;

/** An order as the office sees it, with what came of its reports. */
export async function officeView({ admin }: Hauler, id: string) {
  const order = await admin.call(ordersApi.get, { id });
  return {
    ...order,
    steps: order.events.map(({ to }) => to).slice(order.events.findIndex(({ to }) => to === 'assigned') + 1),
    standings: order.results.map(({ standing }) => standing),
    invoices: (await admin.call(invoicesApi.list, { orderId: id })).items.length,
  };
}
