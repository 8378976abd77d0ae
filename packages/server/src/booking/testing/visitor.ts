import { randomUUID } from 'node:crypto';
import { bookingApi, type NewBooking, type OwnBooking } from '@haulyard/core/booking/api';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import { anonymous, QUARRY_ROAD, type Target } from '../../testing/hauler';

let visitors = 0;

/** Someone on a booking page. Each comes through the proxy from an address of their own, with their own rate limit. */
export function visit(server: Target, { slug, terms }: BookingSettings) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': `203.0.113.${++visitors}` };
  const material = 'Mixed waste';
  const offers = (point: { lat: number; lon: number } = QUARRY_ROAD) =>
    anonymous(server)(bookingApi.offers, { slug, material, lat: point.lat, lon: point.lon });
  return {
    offers,
    dates: async () => (await offers()).offers[0]!.dates,
    async book(fields: Partial<NewBooking> = {}) {
      const booking = {
        key: randomUUID(),
        place: QUARRY_ROAD,
        material,
        size: 20,
        requestedDate: '2027-03-02',
        name: 'Test Homeowner',
        email: 'home@example.test',
        phone: '217-555-0177',
        acceptedTerms: terms,
        total: 70_000,
        ...fields,
      };
      const reply = await fetch(`${server.url}/api/book/${slug}`, {
        method: 'POST',
        headers,
        body: JSON.stringify(booking),
      });
      return {
        key: booking.key,
        status: reply.status,
        body: (await reply.json()) as OwnBooking & { message?: string },
      };
    },
  };
}
