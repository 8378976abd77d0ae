import { trucksApi } from '@haulyard/core/trucks/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { createTruck } from './create-truck';

export const trucks: Feature = {
  routes: [
    route(trucksApi.list, ({ db }) => db.selectFrom('trucks').selectAll().orderBy('name').execute()),
    route(trucksApi.create, createTruck),
  ],
};
