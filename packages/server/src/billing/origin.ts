import { dateIn } from '@haulyard/core/calendar/dates';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import type { NewInvoiceLine } from './drafts';
import { siteAsPrinted } from './queries';
import type { LineRow } from './tables';

export type Origin = Pick<
  NewInvoiceLine,
  'serviceDate' | 'orderId' | 'orderNumber' | 'rentalId' | 'siteId' | 'site' | 'poNumber' | 'source'
>;

/** The work that a line bills. */
export function originOf(line: LineRow): Origin {
  const { serviceDate, orderId, orderNumber, rentalId, siteId, site, poNumber, source } = line;
  return { serviceDate, orderId, orderNumber, rentalId, siteId, site, poNumber, source };
}

export async function originOfOrder(work: Work, order: OrderRow): Promise<Origin & { siteId: string }> {
  const { customerId, siteId, rentalId, poNumber } = order;
  return {
    serviceDate: order.endedAt ? dateIn(work.company.timezone, order.endedAt) : order.requestedDate,
    orderId: order.id,
    orderNumber: order.number,
    rentalId,
    siteId,
    site: await siteAsPrinted(work, customerId, siteId),
    poNumber,
  };
}
