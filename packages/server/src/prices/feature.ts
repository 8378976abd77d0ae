import { pricesApi } from '@haulyard/core/prices/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { savePrices } from './save-prices';

export const prices: Feature = {
  routes: [
    route(pricesApi.list, ({ db }, { customerId = null }) =>
      db
        .selectFrom('prices')
        .selectAll()
        .where('customerId', customerId ? '=' : 'is', customerId)
        .orderBy('size')
        .orderBy('serviceType')
        .execute(),
    ),
    route(pricesApi.save, savePrices),
  ],
};
