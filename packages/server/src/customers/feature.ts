import { customersApi } from '@haulyard/core/customers/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addSite } from './add-site';
import { createCustomer } from './create-customer';

export const customers: Feature = {
  routes: [
    route(customersApi.create, createCustomer),
    route(customersApi.sites, ({ db }, { customerId }) =>
      db
        .selectFrom('sites')
        .selectAll()
        .where('customerId', '=', customerId)
        .orderBy('label')
        .orderBy('address')
        .execute(),
    ),
    route(customersApi.addSite, addSite),
  ],
};
