import { containersApi } from '@haulyard/core/containers/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addContainers } from './add-containers';
import { availabilityOn, setOwned } from './availability';
import { listContainers, selectContainers } from './queries';

export const containers: Feature = {
  routes: [
    route(containersApi.list, listContainers),
    route(containersApi.choices, ({ db }) =>
      db.selectFrom('containers').selectAll().where('archived', '=', false).orderBy('sortCode').execute(),
    ),
    route(containersApi.availability, (work, { date }) => availabilityOn(work, date)),
    route(containersApi.setOwned, setOwned),
    route(containersApi.get, (work, { id }) =>
      selectContainers(work).where('id', '=', id).executeTakeFirstOrThrow(),
    ),
    route(containersApi.add, addContainers),
  ],
};
