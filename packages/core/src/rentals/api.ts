import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import {
  CalendarDate,
  Id,
  Nothing,
  optionalText,
  pageInput,
  pageOf,
  ref,
  text,
  Version,
} from '../contract/fields';
import { Site } from '../customers/api';
import { Order } from '../orders/api';
import { OfferedPrice, PriceRow } from '../prices/prices';
import { RentalStatus } from './rental';

const RentalTerms = PriceRow.pick({ includedDays: true, dailyRent: true }).extend({
  poNumber: optionalText(60),
});

export const RentalOrder = Order.pick({
  id: true,
  number: true,
  serviceType: true,
  requestedDate: true,
  status: true,
});
export type RentalOrder = z.infer<typeof RentalOrder>;

export const Rental = RentalTerms.extend({
  id: Id,
  customerId: Id,
  customerName: z.string(),
  siteId: Id,
  site: Site,
  size: z.int(),
  material: z.string(),
  status: RentalStatus,
  containerId: Id.nullable(),
  containerCode: z.string().nullable(),
  startedOn: CalendarDate.nullable(),
  endedOn: CalendarDate.nullable(),
  /** The day of the drop is day 0. Null until then. */
  daysOut: z.int().nullable(),
  /** Included days left while it is out, below zero once they are used up. Null where none were agreed. */
  daysLeft: z.int().nullable(),
  /** Past its included days, with no pickup booked. */
  overdue: z.boolean(),
  /** Its orders that are still to be done, soonest first. */
  openOrders: z.array(RentalOrder),
  version: Version,
});
export type Rental = z.infer<typeof Rental>;

export const rentalsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/rentals',
    summary:
      'List rentals: those that are out, longest first, or those booked or ended. A customer gets their own',
    access: OFFICE_OR_CUSTOMER,
    topics: ['rentals', 'orders', 'customers'],
    input: z.object({
      status: RentalStatus.exclude(['cancelled']).default('active'),
      /** Words of its customer, its site or its container's number. */
      q: optionalText(200).optional(),
      overdue: z.boolean().optional(),
      customerId: ref('customers').optional(),
      siteId: ref('sites').optional(),
      size: Size.optional(),
      ...pageInput,
    }),
    output: pageOf(Rental),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/api/rentals/counts',
    summary: 'Count the rentals that are out, overdue and booked',
    access: OFFICE,
    topics: ['rentals', 'orders'],
    input: Nothing,
    output: z.object({ active: z.int(), overdue: z.int(), booked: z.int() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/rentals/:id',
    summary: 'Get a rental with its orders, and the prices frozen at its booking',
    access: OFFICE_OR_CUSTOMER,
    topics: ['rentals', 'orders', 'customers'],
    input: z.object({ id: ref('rentals') }),
    output: Rental.extend({ orders: z.array(RentalOrder), prices: z.array(OfferedPrice) }),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/rentals/:id',
    summary: "Change a rental's included days, daily rent or PO number, until it ends",
    access: OFFICE,
    input: RentalTerms.partial().extend({
      id: ref('rentals'),
      version: Version.optional(),
      /** Quotes its next orders from today's price list. */
      reprice: z.boolean().optional(),
    }),
    output: Nothing,
  }),
  addExisting: endpoint({
    method: 'POST',
    path: '/api/rentals',
    summary: 'Record a container that is already on a site. Its delivery is not billed',
    access: OFFICE,
    input: RentalTerms.partial({ poNumber: true }).extend({
      siteId: ref('sites', 'Choose a site'),
      size: Size,
      material: text(60),
      startedOn: CalendarDate,
      containerId: ref('containers').nullish(),
    }),
    output: z.object({ id: Id }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/rentals/:id',
    summary: 'Delete a rental that was recorded by mistake, and has no orders or charges',
    access: OFFICE,
    input: z.object({ id: ref('rentals') }),
    output: Nothing,
  }),
};
