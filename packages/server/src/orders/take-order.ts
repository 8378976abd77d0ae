import { invalid } from '@haulyard/core/contract/errors';
import type { PhoneOrder } from '@haulyard/core/orders/api';
import { addSite } from '../customers/add-site';
import { createCustomer } from '../customers/create-customer';
import type { Work } from '../runtime/work';
import { createOrder, customerAt } from './create-order';
import { saveSiteAccess } from './site-access';
import type { OrderRow } from './tables';

/** One transaction, so that a refused order leaves no customer or site behind to be made again on the next try. */
export async function takeOrder(work: Work, input: PhoneOrder): Promise<OrderRow> {
  const { customerId: knownId, newCustomer, siteId, newSite, access, ...order } = input;
  const customerId = newCustomer ? (await createCustomer(work, newCustomer)).id : knownId!;
  if (newSite) {
    const site = await addSite(work, { ...newSite, ...access, customerId });
    return createOrder(work, { ...order, siteId: site.id });
  }
  if (!siteId || (await customerAt(work, siteId)).id !== customerId)
    throw invalid('siteId', "Choose one of this customer's sites");
  if (access) await saveSiteAccess(work, siteId, access);
  return createOrder(work, { ...order, siteId });
}
