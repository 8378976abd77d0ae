import { z } from 'zod';
import { ADMIN, OFFICE, STAFF } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Nothing, ref } from '../contract/fields';
import { Tax } from './charge';
import {
  BillingPreferences,
  BillingSettings,
  ExtraItem,
  NewExtraItem,
  SiteBilling,
  TaxRate,
} from './settings';

export const billingSettingsApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/billing/settings',
    summary: 'Get the rules for rent, fees, tax and reminders',
    access: OFFICE,
    topics: ['company'],
    input: Nothing,
    output: BillingSettings,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/billing/settings',
    summary: 'Change the rules for rent, fees, tax and reminders',
    access: ADMIN,
    input: BillingSettings.partial(),
    output: BillingSettings,
  }),
  setPreferences: endpoint({
    method: 'PATCH',
    path: '/api/customers/:customerId/billing',
    summary: 'Change how a customer is invoiced',
    access: OFFICE,
    input: BillingPreferences.partial().extend({ customerId: ref('customers') }),
    output: BillingPreferences,
  }),
  site: endpoint({
    method: 'GET',
    path: '/api/sites/:siteId/billing',
    summary: "Get a site's tax rates and invoice schedule",
    access: OFFICE,
    topics: ['customers'],
    input: z.object({ siteId: ref('sites') }),
    output: SiteBilling,
  }),
  setSite: endpoint({
    method: 'PUT',
    path: '/api/sites/:siteId/billing',
    summary: "Set a site's tax rates and invoice schedule",
    access: OFFICE,
    input: SiteBilling.extend({ siteId: ref('sites') }),
    output: SiteBilling,
  }),
};

export const taxRatesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/tax-rates',
    summary: 'List the tax rates that a site can be given',
    access: OFFICE,
    topics: ['prices'],
    input: Nothing,
    output: z.array(TaxRate),
  }),
  save: endpoint({
    method: 'POST',
    path: '/api/tax-rates',
    summary: 'Add a tax rate, or change one. Issued invoices keep theirs',
    access: ADMIN,
    input: Tax.extend({ id: ref('tax_rates').optional() }),
    output: TaxRate,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/tax-rates/:id',
    summary: 'Delete a tax rate that no site uses',
    access: ADMIN,
    input: z.object({ id: ref('tax_rates') }),
    output: Nothing,
  }),
};

export const extraItemsApi = {
  names: endpoint({
    method: 'GET',
    path: '/api/extra-items/names',
    summary: 'List the extra items that can be recorded at a stop, without prices',
    access: STAFF,
    topics: ['company'],
    input: Nothing,
    output: z.array(ExtraItem.omit({ price: true }).extend({ archived: z.boolean() })),
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/extra-items',
    summary: 'List extra items, such as mattresses and tyres, with their prices',
    access: OFFICE,
    topics: ['company'],
    input: Nothing,
    output: z.array(ExtraItem),
  }),
  save: endpoint({
    method: 'POST',
    path: '/api/extra-items',
    summary: 'Add an extra item, or change one',
    access: OFFICE,
    input: NewExtraItem.extend({ id: ref('extra_items').optional() }),
    output: ExtraItem,
  }),
  archive: endpoint({
    method: 'DELETE',
    path: '/api/extra-items/:id',
    summary: 'Stop offering an extra item. Stops that recorded it keep it',
    access: OFFICE,
    input: z.object({ id: ref('extra_items') }),
    output: Nothing,
  }),
};
