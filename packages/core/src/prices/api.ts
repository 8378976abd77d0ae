import { z } from 'zod';
import { ADMIN, OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Nothing, ref, Version } from '../contract/fields';
import { FirstPrices } from './first-list';
import { OfferedPrice, PriceRow } from './prices';

export const SavedPrice = PriceRow.extend({ id: Id, version: Version });
export type SavedPrice = z.infer<typeof SavedPrice>;

/** `version` is that of the row which it replaces, or null where there should be none yet. */
export const PriceEdit = PriceRow.extend({ version: Version.nullish() });
export type PriceEdit = z.infer<typeof PriceEdit>;

export const pricesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/prices',
    summary: "Get the company's price list, or with `customerId` that customer's overrides",
    access: OFFICE,
    topics: ['prices', 'company'],
    input: z.object({ customerId: ref('customers').optional() }),
    output: z.array(SavedPrice),
  }),
  offered: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/prices',
    summary: "Get the prices that a customer is quoted from: their own and the company's",
    access: OFFICE_OR_CUSTOMER,
    topics: ['prices', 'company'],
    input: z.object({ customerId: ref('customers') }),
    output: z.array(OfferedPrice),
  }),
  save: endpoint({
    method: 'PUT',
    path: '/api/prices',
    summary: 'Add or replace price rows. Orders already booked keep their prices',
    access: OFFICE,
    input: z.object({ customerId: ref('customers').optional(), rows: z.array(PriceEdit).min(1).max(1000) }),
    output: Nothing,
  }),
  saveOne: endpoint({
    method: 'POST',
    path: '/api/prices',
    summary: 'Add or replace one price row',
    access: OFFICE,
    input: PriceEdit.extend({ customerId: ref('customers').optional() }),
    output: Nothing,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/prices/:id',
    summary: 'Remove a price row. Orders already booked keep their prices',
    access: OFFICE,
    input: z.object({ id: ref('prices') }),
    output: Nothing,
  }),
  setUp: endpoint({
    method: 'POST',
    path: '/api/prices/first',
    summary: "Offer some sizes and make the company's first price list for them",
    access: ADMIN,
    input: FirstPrices,
    output: Nothing,
  }),
};
