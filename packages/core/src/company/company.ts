import { codes as currencyCodes } from 'currency-codes';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { Id, Latitude, Longitude, Percent, text, Version } from '../contract/fields';
import { TonUnit } from '../tickets/weight';

export const NewCompany = z.object({
  name: text(100),
  country: z.string('Choose a country').regex(/^[A-Z]{2}$/, 'Choose a country, as a two-letter code like US'),
  timezone: z
    .string('Choose a time zone')
    .max(60)
    .refine(IANAZone.isValidZone, 'Choose a time zone, like America/Chicago'),
  currency: z
    .string('Choose a currency')
    .refine((code) => currencyCodes().includes(code), 'Choose a currency, like USD'),
});

/** A container's size, in cubic yards. */
export const Size = z.int('Choose a size').min(1, 'Enter 1 to 200').max(200, 'Enter 1 to 200');

export const Place = z.object({ address: text(300), lat: Latitude, lon: Longitude });
export type Place = z.infer<typeof Place>;

/** What every signed-in user may know of the company. */
export const CompanyProfile = z.object({
  id: Id,
  name: z.string(),
  country: z.string(),
  timezone: z.string(),
  currency: z.string(),
  tonUnit: TonUnit,
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  logoFileId: Id.nullable(),
  yard: Place.nullable(),
  /** Container sizes, in cubic yards. */
  sizes: z.array(z.int()),
  materials: z.array(z.string()),
  diversionMaterials: z.array(z.string()),
  /** False for a hauler whose containers carry no numbers. */
  numbersContainers: z.boolean(),
});
export type CompanyProfile = z.infer<typeof CompanyProfile>;

export const Company = CompanyProfile.extend({
  taxRate: Percent,
  termsDays: z.int(),
  autoSend: z.boolean(),
  /** Minutes for each drop or lift, and for tipping: what ETAs and plans allow. */
  handlingMinutes: z.int(),
  tippingMinutes: z.int(),
  version: Version,
});
export type Company = z.infer<typeof Company>;

export const DEFAULT_MATERIALS = [
  'Mixed waste',
  'Construction debris',
  'Concrete',
  'Wood',
  'Metal',
  'Cardboard',
  'Roofing',
  'Soil',
];
export const DEFAULT_DIVERSION_MATERIALS = ['Concrete', 'Wood', 'Metal', 'Cardboard'];
