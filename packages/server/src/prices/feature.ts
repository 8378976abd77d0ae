import { pricesApi } from '@haulyard/core/prices/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { offeredPrices, priceList } from './offered-prices';
import { removePrice, savePrices } from './save-prices';
import { setUpPrices } from './set-up-prices';

export const prices: Feature = {
  routes: [
    route(pricesApi.list, (work, { customerId = null }) => priceList(work, customerId)),
    route(pricesApi.offered, (work, { customerId }) => offeredPrices(work, customerId)),
    route(pricesApi.save, savePrices),
    route(pricesApi.saveOne, (work, { customerId, ...row }) => savePrices(work, { customerId, rows: [row] })),
    route(pricesApi.remove, removePrice),
    route(pricesApi.setUp, setUpPrices),
  ],
};
