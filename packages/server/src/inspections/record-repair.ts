import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import type { inspectionsApi } from '@haulyard/core/inspections/api';
import { type Inspection, PART_NAMES, REPAIR_NAMES, verdictOf } from '@haulyard/core/inspections/inspection';
import { resolveAlert } from '../alerts/alerts';
import { audit } from '../audit/audit';
import { lock } from '../database/locks';
import type { UserWork } from '../runtime/work';
import { getInspection } from './queries';

export async function recordRepair(
  work: UserWork,
  { id, repair, note }: ParsedInputOf<typeof inspectionsApi.repair>,
): Promise<Inspection> {
  // Two people closing an inspection's last two defects at once would each see the other's as open.
  await lock(work, 'repairs');
  const { inspectionId, part } = await work.db
    .updateTable('defects')
    .set({ repair, repairNote: note, repairedAt: work.now, repairedBy: work.actor.id })
    .where('id', '=', id)
    .where('repair', 'is', null)
    .returning(['inspectionId', 'part'])
    .executeTakeFirstOrThrow(() => conflict('This defect has already been closed.'));

  const inspection = await getInspection(work, inspectionId);
  if (verdictOf(inspection) === 'settled') await resolveAlert(work, 'vehicleDefect', inspectionId);
  const result = `${PART_NAMES[part]}, ${REPAIR_NAMES[repair]}`.toLowerCase();
  await audit(work, 'trucks', inspection.truckId, `Closed a defect on ${inspection.truckName}: ${result}`);
  work.changed('inspections', inspectionId, { roles: ['driver'] });
  return inspection;
}
