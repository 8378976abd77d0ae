import { z } from 'zod';
import { CUSTOMER, OFFICE } from '../accounts/roles';
import { CompanyProfile, Place } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { CalendarDate, Id, Instant, Nothing, ref } from '../contract/fields';
import { TrailPoint } from '../fleet/api';
import { EtaSource } from '../fleet/eta';
import { MailStatus } from '../mail/api';
import { OrderStatus } from '../orders/lifecycle';

/** What a customer may know of an order's progress. */
export const Tracking = z.object({
  number: z.int(),
  /** "Swap 20 yd". */
  job: z.string(),
  status: OrderStatus,
  requestedDate: CalendarDate,
  address: z.string(),
  /** The two places are given only while the order is en route or on site. */
  site: Place.omit({ address: true }).nullable(),
  truck: TrailPoint.omit({ speedKph: true }).nullable(),
  /** Null unless the truck is en route, with a fresh position. */
  eta: z.object({ at: Instant, source: EtaSource }).nullable(),
  startedAt: Instant.nullable(),
  arrivedAt: Instant.nullable(),
  endedAt: Instant.nullable(),
});
export type Tracking = z.infer<typeof Tracking>;

export const ActiveTracking = Tracking.extend({ orderId: Id, truckId: Id });
export type ActiveTracking = z.infer<typeof ActiveTracking>;

export const PublicTracking = Tracking.extend({
  company: CompanyProfile.pick({ name: true, phone: true, country: true, timezone: true }),
  /** The server's time, since the reader's clock may be wrong. */
  now: Instant,
});
export type PublicTracking = z.infer<typeof PublicTracking>;

export const TrackingLink = z.object({
  id: Id,
  orderId: Id,
  /** These two are null for a link that can no longer be opened. */
  slug: z.string().nullable(),
  url: z.string().nullable(),
  expiresAt: Instant.nullable(),
  revoked: z.boolean(),
  /** The last mail that carried it. */
  mail: z.object({ recipients: z.array(z.string()), status: MailStatus, createdAt: Instant }).nullable(),
});
export type TrackingLink = z.infer<typeof TrackingLink>;

const onOrder = z.object({ id: ref('orders') });

export const trackingApi = {
  open: endpoint({
    method: 'GET',
    path: '/api/track/:slug',
    summary: 'Get what a tracking link shows. A link that is unknown, revoked or expired gives 404',
    access: 'public',
    input: z.object({ slug: z.string() }),
    output: PublicTracking,
  }),
  active: endpoint({
    method: 'GET',
    path: '/api/tracking',
    summary: 'List your orders that are en route or on site, each with its truck and ETA',
    access: CUSTOMER,
    topics: ['orders'],
    input: Nothing,
    output: z.array(ActiveTracking),
  }),
  link: endpoint({
    method: 'GET',
    path: '/api/orders/:id/tracking-link',
    summary: "Get an order's latest tracking link",
    access: OFFICE,
    topics: ['orders', 'mail'],
    input: onOrder,
    output: z.object({ link: TrackingLink.nullable() }),
  }),
  resend: endpoint({
    method: 'POST',
    path: '/api/orders/:id/tracking-link/resend',
    summary: 'Send the tracking link again, or a new one if it was revoked',
    access: OFFICE,
    input: onOrder,
    output: TrackingLink,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/api/orders/:id/tracking-link',
    summary: "Revoke an order's tracking link",
    access: OFFICE,
    input: onOrder,
    output: Nothing,
  }),
};
