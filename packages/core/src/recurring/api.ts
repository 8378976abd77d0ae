import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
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
import { ServiceType } from '../orders/service';
import { Window } from '../orders/window';
import { RentalOrder } from '../rentals/api';
import { Holiday, Timetable } from './visits';

/** What each of its orders is made with. */
export const RecurringJob = z.object({
  serviceType: ServiceType.extract(['swap', 'dumpAndReturn'], 'Choose a swap, or a dump and return'),
  size: Size,
  material: text(60),
  window: Window,
  poNumber: optionalText(60),
  notes: optionalText(2000),
  /** Its orders go straight onto this truck. */
  truckId: ref('trucks').nullable(),
});
export type RecurringJob = z.infer<typeof RecurringJob>;

const RecurringFields = RecurringJob.extend(Timetable.shape);

export const NewRecurring = RecurringFields.partial({
  window: true,
  poNumber: true,
  notes: true,
  truckId: true,
  endsOn: true,
  pauses: true,
  onHoliday: true,
}).extend({ siteId: ref('sites', 'Choose a site') });
export type NewRecurring = z.infer<typeof NewRecurring>;

export const RecurringService = RecurringFields.extend({
  id: Id,
  customerId: Id,
  customerName: z.string(),
  siteId: Id,
  site: Site.pick({ label: true, address: true }),
  truckName: z.string().nullable(),
  nextOn: CalendarDate.nullable(),
  /** Why its orders are not being made. */
  problem: z.string().nullable(),
  version: Version,
});
export type RecurringService = z.infer<typeof RecurringService>;

const one = z.object({ id: ref('recurring_services') });

export const recurringApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/recurring',
    summary: 'List recurring services, newest first',
    access: OFFICE,
    topics: ['recurring', 'customers'],
    input: z.object({
      customerId: ref('customers').optional(),
      ended: z.boolean().default(false),
      ...pageInput,
    }),
    output: pageOf(RecurringService),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/recurring/:id',
    summary: 'Get a recurring service with its latest orders',
    access: OFFICE,
    topics: ['recurring', 'orders', 'customers'],
    input: one,
    output: RecurringService.extend({ orders: z.array(RentalOrder) }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/recurring',
    summary: 'Start a recurring service, and make its orders for the next two weeks',
    access: OFFICE,
    input: NewRecurring,
    output: z.object({ id: Id }),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/recurring/:id',
    summary: 'Change, pause or end a recurring service. Its orders that have not started follow',
    access: OFFICE,
    input: RecurringFields.partial().extend({ ...one.shape, version: Version.optional() }),
    output: Nothing,
  }),
  holidays: endpoint({
    method: 'GET',
    path: '/api/holidays',
    summary: "List the company's holidays",
    access: OFFICE,
    topics: ['recurring'],
    input: Nothing,
    output: z.array(Holiday.extend({ id: Id })),
  }),
  addHoliday: endpoint({
    method: 'POST',
    path: '/api/holidays',
    summary: 'Add a holiday. Recurring orders on that day move or are skipped',
    access: OFFICE,
    input: Holiday,
    output: Nothing,
  }),
  removeHoliday: endpoint({
    method: 'DELETE',
    path: '/api/holidays/:id',
    summary: 'Remove a holiday',
    access: OFFICE,
    input: z.object({ id: ref('holidays') }),
    output: Nothing,
  }),
};
