import Big from 'big.js';
import { z } from 'zod';
import { Decimal, Id, Instant, optionalText, ref, text, Version } from '../contract/fields';
import { WeightUnit } from './weight';

/** A scale ticket as it is typed in: the net weight, or the gross and the tare. */
export const TicketEntry = z
  .object({
    facilityId: ref('facilities').nullish(),
    /** For a place that is not among the facilities. */
    disposalSite: optionalText(100).optional(),
    number: optionalText(40).optional(),
    material: text(60).optional(),
    gross: Decimal.nullish(),
    tare: Decimal.nullish(),
    net: Decimal.nullish(),
    unit: WeightUnit,
    photoId: ref('files').nullish(),
    /** The person was asked about an unusually heavy load, and stands by it. */
    confirmed: z.boolean().optional(),
  })
  .superRefine(({ gross, tare, net }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (context.issues.length > 0) return;
    if (!gross || !tare) {
      if (!net) refuse('net', 'Enter the net weight, or the gross and the tare');
    } else if (Big(tare).gt(gross)) refuse('tare', 'The tare is more than the gross. Are they swapped?');
    else if (net && !Big(gross).minus(tare).eq(net))
      refuse('net', `Gross less tare is ${netOf({ gross, tare })}`);
  });
export type TicketEntry = z.infer<typeof TicketEntry>;

export function netOf({
  gross,
  tare,
  net,
}: {
  gross?: string | null;
  tare?: string | null;
  net?: string | null;
}): string {
  return (
    net ??
    Big(gross ?? 0)
      .minus(tare ?? 0)
      .toFixed()
  );
}

export const Ticket = z.object({
  id: Id,
  facilityId: Id.nullable(),
  disposalSite: z.string(),
  number: z.string(),
  material: z.string(),
  gross: z.string().nullable(),
  tare: z.string().nullable(),
  net: z.string(),
  unit: WeightUnit,
  /** In the company's tons. */
  netTons: z.string(),
  photoId: Id.nullable(),
  tippedAt: Instant,
  version: Version,
});
export type Ticket = z.infer<typeof Ticket>;
