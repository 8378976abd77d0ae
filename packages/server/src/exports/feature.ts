import { archiveApi, listExport, type ListName, LISTS } from '@haulyard/core/exports/api';
import { features } from '../features';
import { openRoute, type Route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { archiveLink, downloadArchive } from './archive';
import { exportList } from './export-list';

const allRoutes = (): Route[] => features.flatMap((feature) => feature.routes ?? []);

export const exporting: Feature = {
  routes: [
    ...(Object.keys(LISTS) as ListName[]).map((name) =>
      openRoute(listExport(name), (exchange, filter) => exportList(exchange, allRoutes(), name, filter)),
    ),
    openRoute(archiveApi.link, archiveLink),
    openRoute(archiveApi.download, downloadArchive),
  ],
};
