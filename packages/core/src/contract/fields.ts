import { z } from 'zod';

/** An id in an output, or one that the caller makes up for a new record. */
export const Id = z.uuid();

/**
 * An input's id of a row in `table`. Before any handler runs, the server answers 404 if the row is not in the caller's
 * company, and 403 if it is another customer's or driver's.
 */
export function ref(table: string, message = 'Choose one'): z.ZodUUID {
  return z.uuid(message).meta({ table });
}

/** Required text that a person types. */
export function text(max = 200): z.ZodString {
  return optionalText(max).min(1, 'Fill this in');
}

/** Text that may be left empty. */
export function optionalText(max = 200): z.ZodString {
  return z.string('Fill this in').trim().max(max, `Use at most ${max} characters`);
}

export const Email = z
  .string('Fill this in')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, like name@example.com'));

export const Phone = optionalText(40).regex(
  /^$|^\+?[\d\s().\-/]{5,}(\s*(x|ext\.?)\s*\d+)?$/i,
  'Enter a phone number',
);

function inThisEra(value: string): boolean {
  const year = new Date(value).getUTCFullYear();
  return !(year < 1990 || year >= 2200);
}

/** A day on the company's calendar, as YYYY-MM-DD. */
export const CalendarDate = z.iso.date('Choose a date').refine(inThisEra, 'Check the year');

/** A moment, in ISO 8601 with its offset. */
export const Instant = z.iso.datetime({ offset: true }).refine(inThisEra, 'Check the year');

/** A whole number of the currency's minor units: cents, or yen. */
export const Amount = z
  .int('Enter an amount')
  .min(-1e12, 'That amount is too large')
  .max(1e12, 'That amount is too large')
  .meta({ description: "In the minor units of the company's currency, such as cents" });

export const Price = Amount.min(0, 'Enter zero or more');

/** An exact quantity of zero or more, as text, so that no float rounds it. */
export const Decimal = z
  .string('Enter a number')
  .trim()
  .regex(/^\d{1,9}(\.\d{1,9})?$/, 'Enter a number, like 3.2');

export const Percent = Decimal.refine((value) => !(Number(value) > 100), 'Enter a percentage up to 100');

export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Point = z.object({ lat: Latitude, lon: Longitude });
export type Point = z.infer<typeof Point>;

/** Counts a record's edits. An edit names the version it started from, and is refused if that has moved on. */
export const Version = z.int32().min(1);

export const Nothing = z.object({});

/** A file, page or redirect in place of JSON. The client gives it as a Blob. */
export const Download = z.custom<Blob>().meta({ download: true });

export const pageInput = {
  cursor: z.string().max(1000).optional(),
  limit: z.int().min(1).max(500).default(50),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
