import { inspectionsApi } from '@haulyard/core/inspections/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { getInspection, listInspections } from './queries';
import { recordInspection } from './record-inspection';
import { recordRepair } from './record-repair';

export const inspections: Feature = {
  routes: [
    route(inspectionsApi.record, recordInspection),
    route(inspectionsApi.list, listInspections),
    route(inspectionsApi.get, (work, { id }) => getInspection(work, id)),
    route(inspectionsApi.repair, recordRepair),
  ],
};
