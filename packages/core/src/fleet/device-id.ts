import { z } from 'zod';

const PRINTABLE = /^[^\p{Cc}\p{Cs}]*$/u;

/** What a device calls itself. Some send it as a number. */
export const DeviceId = z.union([
  z.string().trim().min(1).max(100).regex(PRINTABLE),
  z.int().min(0).transform(String),
]);

/** A name that the other system has for a device: a help when linking it, and never a reason to drop its data. */
export const DeviceName = z.string().max(200).regex(PRINTABLE).nullish().catch(null);

export const Imei = z
  .string('Enter the IMEI')
  .trim()
  .regex(/^\d{15}$/, "Enter the 15 digits of the IMEI on the tracker's label");
