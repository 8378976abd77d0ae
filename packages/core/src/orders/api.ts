import { z } from 'zod';
import { OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import {
  CalendarDate,
  Id,
  Instant,
  optionalText,
  pageInput,
  pageOf,
  ref,
  text,
  Version,
} from '../contract/fields';
import { Site } from '../customers/api';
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
});
export type NewOrder = z.infer<typeof NewOrder>;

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
};
