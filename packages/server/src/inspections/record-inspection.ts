import { type NewInspection, PART_NAMES } from '@haulyard/core/inspections/inspection';
import { raiseAlert } from '../alerts/alerts';
import { phoneTime } from '../driver/phone-time';
import type { UserWork } from '../runtime/work';

export async function recordInspection(
  work: UserWork,
  { defects, ...inspection }: NewInspection,
): Promise<{ id: string }> {
  const { db, actor } = work;
  const safeToDrive = inspection.safeToDrive || defects.length === 0;
  const { id } = await db
    .insertInto('inspections')
    .values({ ...inspection, safeToDrive, userId: actor.id, at: phoneTime(work, inspection.at) })
    .returning('id')
    .executeTakeFirstOrThrow();
  // Whoever takes the truck next must know of its defects.
  work.changed('inspections', id, defects.length > 0 ? { roles: ['driver'] } : { userIds: [actor.id] });
  if (defects.length === 0) return { id };

  await db
    .insertInto('defects')
    .values(defects.map((defect) => ({ ...defect, inspectionId: id })))
    .execute();
  const truck = await db
    .selectFrom('trucks')
    .select('name')
    .where('id', '=', inspection.truckId)
    .executeTakeFirstOrThrow();
  await raiseAlert(work, {
    kind: 'vehicleDefect',
    subjectId: id,
    title: `${truck.name} ${safeToDrive ? 'needs a repair' : 'is not safe to drive'}`,
    detail: defects.map(({ part, note }) => `${PART_NAMES[part]}: ${note}`).join('; '),
    link: `/inspections/${id}`,
  });
  return { id };
}
