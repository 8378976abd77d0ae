import type { Container } from '@haulyard/core/containers/api';
import { conflict } from '@haulyard/core/contract/errors';
import type { Order } from '@haulyard/core/orders/api';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import type { EmptyingService, OpenHaul } from '@haulyard/core/sensors/api';
import { resolveAlert } from '../alerts/alerts';
import { createOrder } from '../orders/create-order';
import { getOrder } from '../orders/queries';
import type { Work } from '../runtime/work';

/** The open order that will empty a container: one that names it, or else one for its size at its site. */
export function openHaulOf(
  { db }: Work,
  { id, siteId, size }: Pick<Container, 'id' | 'siteId' | 'size'>,
): Promise<OpenHaul | undefined> {
  return db
    .selectFrom('orders')
    .select(['id', 'number', 'requestedDate'])
    .where('siteId', '=', siteId)
    .where('size', '=', size)
    .where('status', 'in', OPEN)
    .where('serviceType', '<>', 'delivery')
    .where((eb) => eb('containerId', '=', id).or('containerId', 'is', null))
    .orderBy('requestedDate')
    .executeTakeFirst();
}

export async function orderHaul(
  work: Work,
  { id, serviceType }: { id: string; serviceType: EmptyingService },
): Promise<Order> {
  // Locked, so that two dispatchers who answer one alert send one truck.
  const container = await work.db
    .selectFrom('containers')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const { code, siteId, size } = container;
  if (!siteId) throw conflict(`Container ${code} is not on a site.`);
  const booked = await openHaulOf(work, container);
  if (booked)
    throw conflict(
      `Order ${booked.number} is already booked to empty container ${code}. Change its date to go sooner.`,
    );

  const rental = await work.db
    .selectFrom('rentals')
    .select(['id', 'material'])
    .where((eb) => eb.and({ siteId, size, status: 'active' }))
    .where((eb) => eb('containerId', '=', id).or('containerId', 'is', null))
    .orderBy('containerId', (by) => by.nullsLast())
    .executeTakeFirst();
  const order = await createOrder(work, {
    siteId,
    size,
    serviceType,
    rentalId: rental?.id,
    material: rental?.material ?? work.company.materials[0]!,
    requestedDate: work.today,
    window: 'any',
    poNumber: '',
    notes: `Container ${code} is full, by its sensor.`,
  });
  await resolveAlert(work, 'readyForPickup', id);
  return getOrder(work, order.id);
}
