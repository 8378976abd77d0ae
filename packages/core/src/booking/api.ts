import { z } from 'zod';
import { ADMIN, OFFICE } from '../accounts/roles';
import { CompanyProfile, Place, Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import {
  Amount,
  CalendarDate,
  Download,
  Email,
  Instant,
  Nothing,
  optionalText,
  Phone,
  Point,
  ref,
  text,
} from '../contract/fields';
import { mapsApi } from '../maps/api';
import { Order } from '../orders/api';
import { FullPrice } from './offer';
import { BookingSettings } from './settings';

/** How long a container is held for a booking that is still to be paid. */
export const HOLD_MINUTES = 60;

const page = z.object({ slug: z.string().max(60).toLowerCase() });
/** Made up by the browser. It opens the booking's own page, and sending it again books nothing more. */
const own = z.object({ key: z.uuid() });

export const PublicHauler = CompanyProfile.pick({
  name: true,
  phone: true,
  country: true,
  timezone: true,
  currency: true,
}).extend({ logoPath: z.string().nullable() });
export type PublicHauler = z.infer<typeof PublicHauler>;

export const BookingPage = BookingSettings.pick({ materials: true, terms: true, prepay: true }).extend({
  hauler: PublicHauler,
});
export type BookingPage = z.infer<typeof BookingPage>;

export const Offer = FullPrice.extend({ size: z.int(), dates: z.array(CalendarDate) });
export type Offer = z.infer<typeof Offer>;

export const NewBooking = z.object({
  ...page.shape,
  ...own.shape,
  place: Place,
  material: text(60),
  size: Size,
  requestedDate: CalendarDate,
  name: text(100),
  email: Email,
  phone: Phone.min(1, 'Fill this in'),
  placementNotes: optionalText(1000).default(''),
  /** The terms and the total that the person saw. If either has changed, nothing is booked. */
  acceptedTerms: z.string('Accept the terms to book').min(1, 'Accept the terms to book').max(10_000),
  total: Amount,
});
export type NewBooking = z.infer<typeof NewBooking>;

export const Prepayment = z.enum(['notAsked', 'due', 'processing', 'paid', 'refunded']);
export type Prepayment = z.infer<typeof Prepayment>;

export const Booking = z.object({
  total: Amount,
  prepayment: Prepayment,
  payBy: Instant.nullable(),
  acceptedTerms: z.string(),
  createdAt: Instant,
});
export type Booking = z.infer<typeof Booking>;

export const OwnBooking = Booking.extend({
  ...Order.pick({ number: true, status: true, size: true, material: true, requestedDate: true }).shape,
  address: z.string(),
  /** A prepayment is due, and its delivery is still to come. Afterwards the invoices are paid instead. */
  payable: z.boolean(),
  /** While the truck is on its way or there. */
  trackingUrl: z.string().nullable(),
  hauler: PublicHauler,
});
export type OwnBooking = z.infer<typeof OwnBooking>;

export const bookingApi = {
  page: endpoint({
    method: 'GET',
    path: '/api/book/:slug',
    summary: "Get a hauler's booking page. One that is turned off gives 404",
    access: 'public',
    perMinute: 120,
    input: page,
    output: BookingPage,
  }),
  logo: endpoint({
    method: 'GET',
    path: '/api/book/:slug/logo',
    summary: "Get the logo on a hauler's booking page",
    access: 'public',
    perMinute: 60,
    input: page,
    output: Download,
  }),
  geocode: endpoint({
    method: 'GET',
    path: '/api/book/:slug/addresses',
    summary: 'Suggest addresses on a booking page',
    access: 'public',
    perMinute: 240,
    input: page.extend(mapsApi.geocode.input.shape),
    output: mapsApi.geocode.output,
  }),
  offers: endpoint({
    method: 'GET',
    path: '/api/book/:slug/offers',
    summary: 'List the sizes for a place, each with its full price and the dates on which one is free',
    access: 'public',
    perMinute: 60,
    input: page.extend({ ...Point.shape, material: text(60) }),
    output: z.object({ served: z.boolean(), offers: z.array(Offer) }),
  }),
  book: endpoint({
    method: 'POST',
    path: '/api/book/:slug',
    summary: 'Book a delivery, always as a new customer',
    access: 'public',
    perMinute: 10,
    input: NewBooking,
    output: OwnBooking,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/bookings/:key',
    summary: 'Get how a booking stands',
    access: 'public',
    perMinute: 120,
    input: own,
    output: OwnBooking,
  }),
  pay: endpoint({
    method: 'POST',
    path: '/api/bookings/:key/pay',
    summary: "Start a booking's prepayment. Asking again gives the same payment",
    access: 'public',
    perMinute: 20,
    input: own,
    output: z.object({ url: z.string() }),
  }),
};

export const bookingOfficeApi = {
  settings: endpoint({
    method: 'GET',
    path: '/api/booking-settings',
    summary: 'Get the settings of online booking, and what keeps any size from being offered',
    access: ADMIN,
    topics: ['company', 'prices', 'containers', 'integrations'],
    input: Nothing,
    output: z.object({
      settings: BookingSettings,
      url: z.string(),
      takesCards: z.boolean(),
      gaps: z.array(z.string()),
    }),
  }),
  saveSettings: endpoint({
    method: 'PUT',
    path: '/api/booking-settings',
    summary: 'Change the settings of online booking, or turn it on or off',
    access: ADMIN,
    input: BookingSettings,
    output: Nothing,
  }),
  ofOrder: endpoint({
    method: 'GET',
    path: '/api/orders/:id/booking',
    summary: 'Get the online booking behind an order, if it has one',
    access: OFFICE,
    topics: ['payments'],
    input: z.object({ id: ref('orders') }),
    output: z.object({ booking: Booking.nullable() }),
  }),
};
