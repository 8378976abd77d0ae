import { containersApi } from '@haulyard/core/containers/api';
import { movesApi } from '@haulyard/core/containers/moves-api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addContainers } from './add-containers';
import { availabilityOn, setOwned } from './availability';
import { correctPlace } from './correct-place';
import { deleteContainer, updateContainer } from './edit-container';
import { listMismatches, listMoves } from './list-moves';
import { onSites } from './on-sites';
import { printLabels } from './print-labels';
import { listContainers, selectContainers } from './queries';
import { settleMismatch } from './settle-mismatch';

export const containers: Feature = {
  routes: [
    route(containersApi.list, listContainers),
    route(containersApi.choices, ({ db }) =>
      db.selectFrom('containers').selectAll().where('archived', '=', false).orderBy('sortCode').execute(),
    ),
    route(containersApi.availability, (work, { date }) => availabilityOn(work, date)),
    route(containersApi.onSites, onSites),
    route(containersApi.setOwned, setOwned),
    route(containersApi.get, (work, { id }) =>
      selectContainers(work).where('id', '=', id).executeTakeFirstOrThrow(),
    ),
    route(containersApi.add, addContainers),
    route(containersApi.update, updateContainer),
    route(containersApi.remove, deleteContainer),
    route(containersApi.labels, printLabels),
    route(movesApi.list, listMoves),
    route(movesApi.correct, correctPlace),
    route(movesApi.mismatches, listMismatches),
    route(movesApi.settle, settleMismatch),
  ],
};
