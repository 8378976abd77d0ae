import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { Place } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Id, Nothing, Percent, Price, ref, text, Version } from '../contract/fields';

export const FacilityKind = z.enum(['landfill', 'transferStation', 'recycler', 'sorter']);
export type FacilityKind = z.infer<typeof FacilityKind>;

export const FACILITY_KIND_NAMES: Record<FacilityKind, string> = {
  landfill: 'Landfill',
  transferStation: 'Transfer station',
  recycler: 'Recycler',
  sorter: 'Sorter',
};

export const TippingRate = z.object({ material: text(60), perTon: Price, minimum: Price });
export type TippingRate = z.infer<typeof TippingRate>;

export const TimeOfDay = z.iso.time({ precision: -1, error: 'Enter a time' });
export const OpeningHours = z
  .object({ weekday: z.int().min(1).max(7), opens: TimeOfDay, closes: TimeOfDay })
  .refine(({ opens, closes }) => opens < closes, { path: ['closes'], error: 'This is not after it opens' });
export type OpeningHours = z.infer<typeof OpeningHours>;

export const FacilityFields = Place.extend({
  name: text(100),
  kind: FacilityKind,
  /** What it takes, and at what price. Empty takes anything. */
  rates: z.array(TippingRate).max(100),
  /** Monday is weekday 1. Empty is always open. */
  hours: z.array(OpeningHours).max(7),
  /** What a sorter reports as diverted from mixed loads, and how many of those points are landfill cover. */
  diversionPct: Percent.nullable(),
  coverPct: Percent.nullable(),
});
export const NewFacility = FacilityFields.partial({
  rates: true,
  hours: true,
  diversionPct: true,
  coverPct: true,
});
export type NewFacility = z.infer<typeof NewFacility>;

export const Facility = FacilityFields.extend({ id: Id, archived: z.boolean(), version: Version });
export type Facility = z.infer<typeof Facility>;

export const facilitiesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/facilities',
    summary: 'List the disposal facilities',
    access: OFFICE,
    topics: ['facilities'],
    input: Nothing,
    output: z.array(Facility),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/facilities',
    summary: 'Add a disposal facility',
    access: OFFICE,
    input: NewFacility,
    output: Facility,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/facilities/:id',
    summary: 'Change, archive or restore a facility. Tickets already recorded keep their cost',
    access: OFFICE,
    input: FacilityFields.extend({ archived: z.boolean(), version: Version })
      .partial()
      .extend({ id: ref('facilities') }),
    output: Facility,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/facilities/:id',
    summary: 'Delete a facility that has taken no loads',
    access: OFFICE,
    input: z.object({ id: ref('facilities') }),
    output: Nothing,
  }),
};
