import { z } from 'zod';
import type { CompanyProfile } from '../company/company';
import { formatFor, METERS_PER_MILE } from '../company/format';
import { text } from '../contract/fields';

export const BookingSettings = z.object({
  enabled: z.boolean(),
  slug: text(60)
    .toLowerCase()
    .regex(/^[a-z0-9-]+$/, 'Use letters, digits and hyphens'),
  /** From the yard, as the crow flies. */
  radiusMeters: z.int('Enter a distance').min(1, 'Enter a distance').max(1_000_000, 'That is too far'),
  /** A day is closed once it has this many orders, however they came. */
  dailyLimit: z.int('Enter a number').min(1, 'Enter 1 or more').max(10_000, 'Enter at most 10,000'),
  leadDays: z.int('Enter days').min(0, 'Enter zero or more').max(60, 'Enter at most 60'),
  /** Monday is 1. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose a day').max(7),
  materials: z.array(text(60)).min(1, 'Choose a material').max(100),
  /** Applies only while a payment provider is connected. */
  prepay: z.boolean(),
  terms: text(10_000),
});
export type BookingSettings = z.infer<typeof BookingSettings>;

const FIRST_TERMS = [
  'No paint, oil, chemicals, asbestos, batteries or tires.',
  'Load no higher than the sides.',
  'Keep the way in clear on the days of delivery and pickup.',
  'Extra days and extra weight are billed at the prices shown.',
].join('\n');

export function defaultBookingSettings(company: CompanyProfile): BookingSettings {
  const words = company.name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f']/g, '')
    .match(/[a-z0-9]+/g);
  return {
    enabled: false,
    slug: words?.join('-').slice(0, 60) ?? 'containers',
    radiusMeters: formatFor(company).usesMiles ? Math.round(25 * METERS_PER_MILE) : 40_000,
    dailyLimit: 20,
    leadDays: 1,
    weekdays: [1, 2, 3, 4, 5],
    materials: company.materials.slice(0, 2),
    prepay: true,
    terms: FIRST_TERMS,
  };
}
