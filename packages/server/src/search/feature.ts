import { searchApi } from '@haulyard/core/search/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { describeHits } from './describe-hits';
import { findRecords } from './find-records';

export const search: Feature = {
  routes: [
    route(searchApi.search, async (work, { q }) => ({
      hits: await describeHits(work, await findRecords(work, q)),
    })),
  ],
};
