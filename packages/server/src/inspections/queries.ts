import type { OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { inspectionsApi } from '@haulyard/core/inspections/api';
import type { Inspection } from '@haulyard/core/inspections/inspection';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { paged } from '../database/paging';
import type { Database } from '../database/tables';
import type { Work } from '../runtime/work';

function selectInspections({
  db,
}: Work): SelectQueryBuilder<Database, 'inspections' | 'trucks' | 'users', Inspection> {
  return db
    .selectFrom('inspections')
    .innerJoin('trucks', 'trucks.id', 'inspections.truckId')
    .innerJoin('users', 'users.id', 'inspections.userId')
    .selectAll('inspections')
    .select(['trucks.name as truckName', 'users.name as driverName'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('defects')
          .leftJoin('users as repairer', 'repairer.id', 'defects.repairedBy')
          .selectAll('defects')
          .select('repairer.name as repairedByName')
          .whereRef('inspectionId', '=', 'inspections.id')
          .orderBy('part'),
      ).as('defects'),
    );
}

export function getInspection(work: Work, id: string): Promise<Inspection> {
  return selectInspections(work).where('inspections.id', '=', id).executeTakeFirstOrThrow();
}

export async function listInspections(
  work: Work,
  { truckId, needsRepair, ...page }: ParsedInputOf<typeof inspectionsApi.list>,
): Promise<OutputOf<typeof inspectionsApi.list>> {
  const open = work.db.selectFrom('defects').where('repair', 'is', null);
  let query = selectInspections(work);
  if (truckId) query = query.where('inspections.truckId', '=', truckId);
  if (needsRepair) query = query.where('inspections.id', 'in', open.select('inspectionId'));
  return {
    ...(await paged(query, { by: ['inspections.at', 'inspections.id'], direction: 'desc' }, page)),
    ...(await open.select((eb) => eb.fn.countAll<number>().as('openDefects')).executeTakeFirstOrThrow()),
  };
}
