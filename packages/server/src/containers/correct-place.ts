import { CONTAINER_STATUS_NAMES } from '@haulyard/core/containers/api';
import type { movesApi } from '@haulyard/core/containers/moves-api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { checkVersion } from '../database/versions';
import { passContainerOn } from '../rentals/advance-rental';
import type { Work } from '../runtime/work';
import { moveContainer } from './move-container';
import { lockContainer } from './queries';

export async function correctPlace(work: Work, input: ParsedInputOf<typeof movesApi.correct>): Promise<void> {
  const { id, status } = input;
  const container = await lockContainer(work, id);
  checkVersion('container', container, input.version);
  const siteId = (status === 'deployed' && input.siteId) || null;
  const truckId = (status === 'inTransit' && input.truckId) || null;
  if (status === 'deployed' && !siteId) throw invalid('siteId', 'Choose a site');
  if (status === 'inTransit' && !truckId) throw invalid('truckId', 'Choose a truck');

  // A phone with a fast clock may have dated the last move in the future, and a correction must still come after it.
  const at = new Date(Math.max(+work.now, +new Date(container.movedAt ?? 0)));
  await moveContainer(work, id, { kind: 'corrected', status, siteId, truckId, at });
  if (siteId !== container.siteId) await changeRentals(work, container, siteId);
  await audit(
    work,
    'containers',
    id,
    `Corrected container ${container.code} to “${CONTAINER_STATUS_NAMES[status]}”`,
  );
}

/** The rental that it leaves goes on with no known container, and one at its new site that has none takes it. */
async function changeRentals(
  work: Work,
  { id, size }: { id: string; size: number },
  siteId: string | null,
): Promise<void> {
  const out = work.db.updateTable('rentals').where('status', '=', 'active').returning(['id', 'customerId']);
  const vacant = work.db
    .selectFrom('rentals')
    .select('id')
    .where((eb) => eb.and({ size, status: 'active' }))
    .where('containerId', 'is', null)
    .limit(1);
  const left = await out.set({ containerId: null }).where('containerId', '=', id).execute();
  const joined = siteId
    ? await out
        .set({ containerId: id })
        .where('id', '=', vacant.where('siteId', '=', siteId))
        .execute()
    : [];
  for (const rental of [...left, ...joined]) {
    await passContainerOn(work, rental.id);
    work.changed('rentals', rental.id, { customerId: rental.customerId });
  }
}
