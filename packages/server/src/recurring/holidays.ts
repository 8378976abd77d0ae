import { invalid, notFound } from '@haulyard/core/contract/errors';
import type { Holiday } from '@haulyard/core/recurring/visits';
import { audit } from '../audit/audit';
import { onViolation } from '../database/errors';
import type { Work } from '../runtime/work';
import { followTimetables } from './follow-timetable';

export async function addHoliday(work: Work, holiday: Holiday): Promise<void> {
  await work.db
    .insertInto('holidays')
    .values(holiday)
    .execute()
    .catch(onViolation('holidays_one_a_day', () => invalid('date', 'This day is already a holiday.')));
  await holidaysChanged(work, `Added the holiday ${holiday.name}`);
}

export async function removeHoliday(work: Work, { id }: { id: string }): Promise<void> {
  const { name } = await work.db
    .deleteFrom('holidays')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(() => notFound());
  await holidaysChanged(work, `Removed the holiday ${name}`);
}

async function holidaysChanged(work: Work, summary: string): Promise<void> {
  await audit(work, 'companies', work.company.id, summary);
  await followTimetables(work);
  work.changed('recurring');
}
