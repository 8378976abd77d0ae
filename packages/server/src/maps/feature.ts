import { mapsApi } from '@haulyard/core/maps/api';
import { openRoute } from '../http/route';
import type { Feature } from '../runtime/feature';
import { mapsFolderIn } from './maps';
import { mapRoutes } from './serve-map';
import { uploadRegion } from './upload-region';
import { uploadState } from './upload-state';

export const maps: Feature = {
  routes: [
    ...mapRoutes,
    // It runs at each key that is typed, so it does without a transaction.
    openRoute(mapsApi.geocode, async ({ services: { allCompanies, maps }, caller }, { q }) => {
      const company = allCompanies.selectFrom('companies').select('yard').where('id', '=', caller!.companyId);
      return { results: await maps.geocode(q, (await company.executeTakeFirstOrThrow()).yard) };
    }),
    openRoute(mapsApi.region, async ({ services }) => ({
      upload: uploadState(mapsFolderIn(services.config.dataFolder)),
      region: services.maps.region().info,
    })),
    openRoute(mapsApi.upload, uploadRegion, { streams: true }),
  ],
};
