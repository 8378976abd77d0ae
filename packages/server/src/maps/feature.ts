import { mapsApi } from '@haulyard/core/maps/api';
import { openRoute } from '../http/route';
import type { Feature } from '../runtime/feature';

export const maps: Feature = {
  routes: [
    openRoute(mapsApi.geocode, async ({ services }, { q }) => ({ results: await services.maps.geocode(q) })),
  ],
};
