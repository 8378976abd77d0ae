import { facilitiesApi } from '@haulyard/core/facilities/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { createFacility } from './create-facility';
import { deleteFacility, updateFacility } from './edit-facility';

export const facilities: Feature = {
  routes: [
    route(facilitiesApi.list, ({ db }) => db.selectFrom('facilities').selectAll().orderBy('name').execute()),
    route(facilitiesApi.create, createFacility),
    route(facilitiesApi.update, updateFacility),
    route(facilitiesApi.remove, deleteFacility),
  ],
};
