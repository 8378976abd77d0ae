import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Nothing, ref } from '../contract/fields';
import { PriceRow } from './prices';

export const pricesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/prices',
    summary: "Get the company's price list, or with `customerId` that customer's overrides",
    access: OFFICE,
    topics: ['prices'],
    input: z.object({ customerId: ref('customers').optional() }),
    output: z.array(PriceRow),
  }),
  save: endpoint({
    method: 'PUT',
    path: '/api/prices',
    summary: 'Add or replace price rows. Orders already booked keep their prices',
    access: OFFICE,
    input: z.object({ customerId: ref('customers').optional(), rows: z.array(PriceRow).min(1).max(1000) }),
    output: Nothing,
  }),
};
