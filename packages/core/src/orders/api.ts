import { z } from 'zod';
import { OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { Place, Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import {
  CalendarDate,
  Id,
  Instant,
  Nothing,
  optionalText,
  pageInput,
  pageOf,
  Price,
  ref,
  text,
  Version,
} from '../contract/fields';
import { NewCustomer, Site, SiteFields } from '../customers/api';
import { EtaSource } from '../fleet/eta';
import { Quote } from '../prices/prices';
import { StopResult } from '../stops/report';
import { Ticket } from '../tickets/ticket';
import { OrderStatus } from './lifecycle';
import { ServiceType } from './service';
import { Window } from './window';

export const NewOrder = z.object({
  siteId: ref('sites', 'Choose a site'),
  /** For a service on a container that is out. Left out, it is the site's oldest rental of that size. */
  rentalId: ref('rentals').nullish(),
  serviceType: ServiceType,
  size: Size,
  material: text(60),
  requestedDate: CalendarDate,
  window: Window.default('any'),
  poNumber: optionalText(60).default(''),
  notes: optionalText(2000).default(''),
  /** A price agreed for this order alone, in place of the list's. Only the office may give one. */
  price: Price.nullish(),
});
export type NewOrder = z.infer<typeof NewOrder>;

/** What a driver needs to know at a site. It is kept with the site, for its next order too. */
export const SiteAccess = SiteFields.pick({
  contactName: true,
  contactPhone: true,
  gateNotes: true,
  placementNotes: true,
}).partial();
export type SiteAccess = z.infer<typeof SiteAccess>;

/** Reported beside any other faults, where a refinement would wait until those are fixed. */
function required(field: string, error: string): z.core.$ZodCustomParams {
  return { path: [field], error, when: ({ value }) => typeof value === 'object' && value !== null };
}

/** An order as the office takes it on the phone: its customer and its site may each be new. */
export const PhoneOrder = NewOrder.extend({
  customerId: ref('customers', 'Choose a customer').nullish(),
  newCustomer: NewCustomer.nullish(),
  siteId: NewOrder.shape.siteId.nullish(),
  newSite: Place.nullish(),
  access: SiteAccess.optional(),
})
  .refine((order) => order.customerId || order.newCustomer, required('customerId', 'Choose a customer'))
  .refine((order) => order.siteId || order.newSite, required('siteId', 'Choose a site, or enter an address'));
export type PhoneOrder = z.infer<typeof PhoneOrder>;

/** Whether the customer wanted the new date. Rent can end on the date they asked for, however late the hauler comes. */
const AskedByCustomer = z.boolean().optional();

export const OrderEdit = z
  .object({
    ...NewOrder.omit({ rentalId: true }).shape,
    window: Window,
    poNumber: NewOrder.shape.poNumber.unwrap(),
    notes: NewOrder.shape.notes.unwrap(),
    facilityId: ref('facilities').nullable(),
    access: SiteAccess,
    askedByCustomer: AskedByCustomer,
    version: Version,
  })
  .partial()
  .extend({ id: ref('orders') });
export type OrderEdit = z.infer<typeof OrderEdit>;

export const NewDate = z.object({
  orderIds: z.array(ref('orders')).min(1).max(500),
  requestedDate: CalendarDate,
  window: Window.optional(),
  askedByCustomer: AskedByCustomer,
});
export type NewDate = z.infer<typeof NewDate>;

export const Order = z.object({
  id: Id,
  companyId: Id,
  number: z.int(),
  customerId: Id,
  customerName: z.string(),
  siteId: Id,
  site: Site,
  rentalId: Id.nullable(),
  serviceType: ServiceType,
  size: z.int(),
  material: z.string(),
  requestedDate: CalendarDate,
  window: Window,
  status: OrderStatus,
  truckId: Id.nullable(),
  truckName: z.string().nullable(),
  sequence: z.int().nullable(),
  facilityId: Id.nullable(),
  containerId: Id.nullable(),
  poNumber: z.string(),
  notes: z.string(),
  quote: Quote.nullable(),
  etaAt: Instant.nullable(),
  etaSource: EtaSource.nullable(),
  startedAt: Instant.nullable(),
  arrivedAt: Instant.nullable(),
  endedAt: Instant.nullable(),
  version: Version,
  createdBy: Id.nullable(),
  createdAt: Instant,
});
export type Order = z.infer<typeof Order>;

export const StatusEvent = z.object({
  orderId: Id,
  from: OrderStatus.nullable(),
  to: OrderStatus,
  reason: z.string(),
  byUserId: Id.nullable(),
  byName: z.string().nullable(),
  at: Instant,
});
export type StatusEvent = z.infer<typeof StatusEvent>;

export const OrderDetail = Order.extend({
  events: z.array(StatusEvent),
  results: z.array(StopResult),
  ticket: Ticket.nullable(),
  containerCode: z.string().nullable(),
  facilityName: z.string().nullable(),
});
export type OrderDetail = z.infer<typeof OrderDetail>;

export const ordersApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/orders',
    summary: 'List orders by date. A customer gets their own',
    access: OFFICE_OR_CUSTOMER,
    topics: ['orders'],
    input: z.object({
      status: z.array(OrderStatus).max(8).optional(),
      customerId: ref('customers').optional(),
      siteId: ref('sites').optional(),
      rentalId: ref('rentals').optional(),
      truckId: ref('trucks').optional(),
      serviceType: ServiceType.optional(),
      from: CalendarDate.optional(),
      to: CalendarDate.optional(),
      direction: z.enum(['asc', 'desc']).default('desc'),
      ...pageInput,
    }),
    output: pageOf(Order),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/orders/:id',
    summary: 'Get an order with its timeline, reports and ticket',
    access: OFFICE_OR_CUSTOMER,
    topics: ['orders'],
    input: z.object({ id: ref('orders') }),
    output: OrderDetail,
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/orders',
    summary: 'Take an order',
    access: OFFICE_OR_CUSTOMER,
    input: NewOrder,
    output: Order,
  }),
  take: endpoint({
    method: 'POST',
    path: '/api/orders/take',
    summary: 'Take an order together with its new customer or site, all or nothing',
    access: OFFICE,
    input: PhoneOrder,
    output: Order,
  }),
  quote: endpoint({
    method: 'GET',
    path: '/api/order-quote',
    summary: 'Get the terms that an order would be booked on',
    access: OFFICE_OR_CUSTOMER,
    topics: ['prices', 'rentals'],
    input: NewOrder.pick({ serviceType: true, size: true, material: true }).extend({
      customerId: ref('customers').optional(),
      siteId: ref('sites').optional(),
      rentalId: ref('rentals').optional(),
      requestedDate: CalendarDate.optional(),
    }),
    output: z.object({ quote: Quote.nullable(), rentalId: Id.nullable() }),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/orders/:id',
    summary: 'Change an order. A customer can until the truck starts. A new date takes it off its truck',
    access: OFFICE_OR_CUSTOMER,
    input: OrderEdit,
    output: Order,
  }),
  schedule: endpoint({
    method: 'POST',
    path: '/api/orders/schedule',
    summary: 'Confirm or move the date of orders, or rebook failed and cancelled ones',
    access: OFFICE,
    input: NewDate,
    output: Nothing,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/api/orders/:id/cancel',
    summary: 'Cancel an order. A customer can until the truck starts',
    access: OFFICE_OR_CUSTOMER,
    input: z.object({ id: ref('orders'), reason: optionalText(300).optional() }),
    output: Nothing,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/orders/:id',
    summary: 'Delete an unassigned order on which no work was done',
    access: OFFICE,
    input: z.object({ id: ref('orders') }),
    output: Nothing,
  }),
};
