import { customersApi } from '@haulyard/core/customers/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { addSite } from './add-site';
import { addContact, contactsOf, removeContact, updateContact } from './contacts';
import { createCustomer } from './create-customer';
import { deleteCustomer, updateCustomer } from './edit-customer';
import { deleteSite, updateSite } from './edit-site';
import { mergeCustomers } from './merge-customers';
import { getCustomer, listCustomers } from './queries';

export const customers: Feature = {
  routes: [
    route(customersApi.list, listCustomers),
    route(customersApi.get, getCustomer),
    route(customersApi.create, createCustomer),
    route(customersApi.update, updateCustomer),
    route(customersApi.remove, deleteCustomer),
    route(customersApi.merge, mergeCustomers),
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
    route(customersApi.updateSite, updateSite),
    route(customersApi.removeSite, deleteSite),
    route(customersApi.contacts, contactsOf),
    route(customersApi.addContact, addContact),
    route(customersApi.updateContact, updateContact),
    route(customersApi.removeContact, removeContact),
  ],
};
