import { mapsApi } from '@haulyard/core/maps/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { mapsFolderIn } from './maps';
import { mapRoutes } from './serve-map';
import { uploadRegion } from './upload-region';
import { uploadState } from './upload-state';

export const maps: Feature = {
  routes: [
    ...mapRoutes,
    route(mapsApi.geocode, async ({ services, company }, { q }) => ({
      results: await services.maps.geocode(q, company.yard),
    })),
    openRoute(mapsApi.region, async ({ services }) => ({
      upload: uploadState(mapsFolderIn(services.config.dataFolder)),
      region: services.maps.region().info,
    })),
    openRoute(mapsApi.upload, uploadRegion, { streams: true }),
  ],
};
