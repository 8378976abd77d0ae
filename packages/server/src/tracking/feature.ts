import { trackingApi } from '@haulyard/core/tracking/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { latestLink, revokeLink } from './links';
import { resendLink } from './resend-link';
import { servePage } from './serve-page';
import { activeTracking, openLink } from './views';

export const tracking: Feature = {
  routes: [
    openRoute(trackingApi.open, ({ services }, { slug }) => openLink(services, slug)),
    route(trackingApi.active, activeTracking),
    route(trackingApi.link, async (work, { id }) => ({ link: await latestLink(work, id) })),
    route(trackingApi.resend, resendLink),
    route(trackingApi.revoke, revokeLink),
  ],
  plugin: servePage,
};
