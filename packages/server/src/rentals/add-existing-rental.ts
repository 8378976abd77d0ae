import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { siteName } from '@haulyard/core/customers/site';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import type { rentalsApi } from '@haulyard/core/rentals/api';
import { audit } from '../audit/audit';
import { checkMaterial, checkSize } from '../company/offered';
import { moveContainer } from '../containers/move-container';
import { lockContainer } from '../containers/queries';
import { siteInUse } from '../customers/queries';
import { saveOrder } from '../orders/save-order';
import { offeredPrices } from '../prices/offered-prices';
import type { Work } from '../runtime/work';
import { passContainerOn } from './advance-rental';
import { frozenPrices } from './rental-for-order';

type Existing = ParsedInputOf<typeof rentalsApi.addExisting>;

export async function addExistingRental(work: Work, fields: Existing): Promise<{ id: string }> {
  const { siteId, size, containerId } = fields;
  checkSize(work, size);
  checkMaterial(work, fields.material);
  if (fields.startedOn > work.today)
    throw invalid('startedOn', 'This date is in the future. Order a delivery instead.');
  const { customerId, ...site } = await siteInUse(work, siteId);
  if (containerId) await place(work, containerId, fields);

  const prices = frozenPrices(await offeredPrices(work, customerId), size);
  const rental = await work.db
    .insertInto('rentals')
    .values({ ...fields, customerId, prices, status: 'active', createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await adoptOrders(work, rental.id, fields);
  await audit(work, 'rentals', rental.id, `Recorded a ${size} yd already out at ${siteName(site)}`);
  work.changed('rentals', rental.id, { customerId });
  return rental;
}

/** What was booked before the container was on record is for it, up to its pickup, which must end the rent. */
async function adoptOrders(work: Work, rentalId: string, { siteId, size }: Existing): Promise<void> {
  const loose = await work.db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ siteId, size }))
    .where('rentalId', 'is', null)
    .where('status', 'in', OPEN)
    .orderBy('requestedDate')
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
  for (const order of loose) {
    await saveOrder(work, order, { rentalId });
    if (order.serviceType === 'pickup') break;
  }
  await passContainerOn(work, rentalId);
}

async function place(work: Work, id: string, { size, siteId }: Existing): Promise<void> {
  const container = await lockContainer(work, id);
  if (container.size !== size) throw invalid('containerId', `${container.code} is a ${container.size} yd.`);
  // A rental can still name a container that a driver has since reported elsewhere. That one lets it go.
  const earlier = await work.db
    .updateTable('rentals')
    .set({ containerId: null })
    .where((eb) => eb.and({ status: 'active', containerId: id }))
    .returning('siteId')
    .execute();
  if (earlier.some((rental) => rental.siteId === container.siteId))
    throw invalid('containerId', `${container.code} is already out on another rental.`);
  if (container.siteId !== siteId)
    await moveContainer(work, id, { kind: 'corrected', status: 'deployed', siteId, at: work.now });
}
