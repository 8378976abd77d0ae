import { howToReach } from '@haulyard/core/company/reach';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import type { Customer } from '@haulyard/core/customers/api';
import type { NewOrder } from '@haulyard/core/orders/api';
import { checkMaterial, checkSize } from '../company/offered';
import { nextNumber } from '../database/counters';
import { offeredPrices } from '../prices/offered-prices';
import { checkInTurn } from '../rentals/order-of-work';
import { rentalForOrder } from '../rentals/rental-for-order';
import type { Work } from '../runtime/work';
import { recordStatus } from './move-order';
import { listQuote, withAgreedPrice } from './quote-order';
import type { OrderRow } from './tables';

export function checkNotPast(work: Work, requestedDate: string): void {
  if (requestedDate < work.today) throw invalid('requestedDate', 'This date is in the past.');
}

type Orderer = Pick<Customer, 'id' | 'name' | 'creditHold' | 'requiresPo' | 'archived'> & {
  siteArchived: boolean;
};

export function customerAt(work: Work, siteId: string): Promise<Orderer> {
  return work.db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customerId')
    .select([
      'customers.id',
      'name',
      'creditHold',
      'requiresPo',
      'customers.archived',
      'sites.archived as siteArchived',
    ])
    .where('sites.id', '=', siteId)
    .executeTakeFirstOrThrow();
}

export function checkPo(customer: Orderer, poNumber: string): void {
  if (customer.requiresPo && !poNumber) throw invalid('poNumber', `${customer.name} requires a PO number.`);
}

export async function createOrder(work: Work, { price, ...input }: NewOrder): Promise<OrderRow> {
  checkNotPast(work, input.requestedDate);
  checkSize(work, input.size);
  checkMaterial(work, input.material);
  const customer = await customerAt(work, input.siteId);
  if (customer.archived || customer.siteArchived)
    throw invalid('siteId', 'This customer or site is archived.');
  if (customer.creditHold && work.actor?.role === 'customer') {
    throw conflict(`Your account is on hold. To order, ${howToReach(work.company)}.`, 'creditHold');
  }

  const offered = await offeredPrices(work, customer.id);
  const rental = await rentalForOrder(work, input, customer.id, offered);
  const poNumber = input.poNumber || rental?.poNumber || '';
  checkPo(customer, poNumber);
  const quote = withAgreedPrice(work, listQuote(rental, offered, input), price);

  const order = await work.db
    .insertInto('orders')
    .values({
      ...input,
      number: await nextNumber(work, 'order'),
      customerId: customer.id,
      rentalId: rental?.id ?? null,
      containerId: rental?.containerId,
      poNumber,
      askedFor: input.requestedDate,
      status: 'requested',
      quote: quote && JSON.stringify(quote),
      createdBy: work.actor?.id,
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (input.rentalId) await checkInTurn(work, order);
  await recordStatus(work, null, order, { at: work.now });
  return order;
}
