import { trucksApi } from '@haulyard/core/trucks/api';
import { withStatus } from '../fleet/queries';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { createTruck } from './create-truck';
import { deleteTruck, updateTruck } from './edit-truck';
import { BY_TRUCK_NAME } from './queries';

export const trucks: Feature = {
  routes: [
    route(trucksApi.list, async (work) =>
      withStatus(work, await work.db.selectFrom('trucks').selectAll().orderBy(BY_TRUCK_NAME).execute()),
    ),
    route(trucksApi.create, createTruck),
    route(trucksApi.update, updateTruck),
    route(trucksApi.remove, deleteTruck),
  ],
};
