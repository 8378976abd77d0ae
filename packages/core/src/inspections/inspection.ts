import { z } from 'zod';
import { Id, Instant, ref, text } from '../contract/fields';

export const InspectionKind = z.enum(['preTrip', 'postTrip']);
export type InspectionKind = z.infer<typeof InspectionKind>;

export const INSPECTION_NAMES: Record<InspectionKind, string> = {
  preTrip: 'Pre-trip',
  postTrip: 'Post-trip',
};

/** In the order of a walk around a roll-off truck, ending in the cab. */
export const PART_NAMES = {
  tires: 'Tires',
  wheels: 'Wheels and rims',
  lights: 'Lights and reflectors',
  hoist: 'Hoist, cable and hook',
  hydraulics: 'Hydraulics and leaks',
  locks: 'Container locks and couplings',
  tarp: 'Tarp',
  mirrors: 'Mirrors and glass',
  wipers: 'Wipers',
  horn: 'Horn and backup alarm',
  steering: 'Steering',
  brakes: 'Service brakes',
  parkingBrake: 'Parking brake',
  emergency: 'Emergency equipment',
  other: 'Something else',
} as const;
export type Part = keyof typeof PART_NAMES;
export const Part = z.enum(Object.keys(PART_NAMES) as Part[]);

export const NewInspection = z.object({
  truckId: ref('trucks'),
  kind: InspectionKind,
  at: Instant,
  odometer: z
    .int('Enter the reading')
    .min(0, 'Enter the reading')
    .max(9_999_999, 'Check the reading')
    .nullish(),
  defects: z
    .array(z.object({ part: Part, note: text(500), photoId: ref('files').nullish() }))
    .max(Part.options.length),
  safeToDrive: z.boolean('Say whether the truck is safe to drive'),
});
export type NewInspection = z.infer<typeof NewInspection>;

export const Repair = z.enum(['repaired', 'notNeeded'], 'Choose one');
export type Repair = z.infer<typeof Repair>;

export const REPAIR_NAMES: Record<Repair, string> = { repaired: 'Repaired', notNeeded: 'No repair needed' };

export const Defect = z.object({
  id: Id,
  part: Part,
  note: z.string(),
  photoId: Id.nullable(),
  /** Null while it is open. */
  repair: Repair.nullable(),
  repairNote: z.string(),
  repairedAt: Instant.nullable(),
  repairedByName: z.string().nullable(),
});
export type Defect = z.infer<typeof Defect>;

export const Inspection = z.object({
  id: Id,
  truckId: Id,
  truckName: z.string(),
  driverName: z.string(),
  kind: InspectionKind,
  at: Instant,
  odometer: z.int().nullable(),
  safeToDrive: z.boolean(),
  defects: z.array(Defect),
});
export type Inspection = z.infer<typeof Inspection>;

export type Verdict = 'passed' | 'unsafe' | 'needsRepair' | 'settled';

export function verdictOf({ defects, safeToDrive }: Inspection): Verdict {
  if (defects.length === 0) return 'passed';
  if (defects.every(({ repair }) => repair)) return 'settled';
  return safeToDrive ? 'needsRepair' : 'unsafe';
}
