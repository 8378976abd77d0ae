import { bookingApi, bookingOfficeApi } from '@haulyard/core/booking/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { inCompany } from '../runtime/work';
import { book } from './book';
import { isServed, offersFor } from './offers';
import { onPage, publicHauler, publicLogo } from './page';
import { prepay, releaseUnpaid } from './prepay';
import { bookingOf, findByKey, ownBooking } from './queries';
import { getSettings, saveSettings } from './settings';

export const booking: Feature = {
  jobs: [releaseUnpaid],
  routes: [
    openRoute(bookingApi.page, ({ services }, { slug }) =>
      onPage(services, slug, async (work, settings) => ({
        ...settings,
        hauler: publicHauler(work, settings),
      })),
    ),
    openRoute(bookingApi.logo, ({ services }, { slug }) => onPage(services, slug, publicLogo)),
    openRoute(bookingApi.geocode, ({ services }, { slug, q }) =>
      onPage(services, slug, async ({ company }) => ({
        results: await services.maps.geocode(q, company.yard),
      })),
    ),
    openRoute(bookingApi.offers, ({ services }, { slug, material, ...point }) =>
      onPage(services, slug, async (work, settings) => {
        const served = isServed(work, settings, point);
        return { served, offers: served ? await offersFor(work, settings, material) : [] };
      }),
    ),
    openRoute(bookingApi.book, ({ services, request }, input) =>
      onPage(services, input.slug, async (work, settings) =>
        ownBooking(work, await book(work, settings, input, request.ip)),
      ),
    ),
    openRoute(bookingApi.get, async ({ services }, { key }) => {
      const { companyId, orderId } = await findByKey(services, key);
      return inCompany(services, companyId, (work) => ownBooking(work, orderId));
    }),
    openRoute(bookingApi.pay, ({ services }, { key }) => prepay(services, key)),
    route(bookingOfficeApi.settings, getSettings),
    route(bookingOfficeApi.saveSettings, saveSettings),
    route(bookingOfficeApi.ofOrder, async (work, { id }) => ({ booking: await bookingOf(work, id) })),
  ],
};
