import { z } from 'zod';
import { Decimal, text } from '../contract/fields';
import { PlannerSettings } from '../planner/api';

/** How the rate by destination treats a material. */
export const Stream = z.enum(['single', 'mixed', 'leftOut']);
export type Stream = z.infer<typeof Stream>;
export const STREAM_NAMES: Record<Stream, string> = {
  single: 'One material',
  mixed: 'Mixed',
  leftOut: 'Soil or land clearing',
};

const Factor = z
  .string('Enter a number')
  .trim()
  .regex(/^-?\d{1,2}(\.\d{1,6})?$/, 'Enter a number between -100 and 100');

export const MaterialRule = z
  .object({
    material: text(60),
    stream: Stream,
    /** Tonnes of CO2e for each short ton. Without them the material is not estimated. */
    recycled: Factor.nullable(),
    landfilled: Factor.nullable(),
  })
  .refine(({ recycled, landfilled }) => (recycled === null) === (landfilled === null), {
    path: ['landfilled'],
    error: 'Enter both factors, or neither',
  });
export type MaterialRule = z.infer<typeof MaterialRule>;

const UpTo1000 = Decimal.refine((value) => !(Number(value) > 1000), 'Enter at most 1000');

export const Fuel = z.object({
  /** `us` is miles to the gallon and kg of CO2 a gallon; `metric` is litres per 100 km and kg a litre. */
  units: z.enum(['us', 'metric']),
  economy: UpTo1000.refine((value) => !(Number(value) < 0.1), 'Enter 0.1 or more'),
  kgCo2: UpTo1000,
});
export type Fuel = z.infer<typeof Fuel>;

export const ReportSettings = z.object({
  /** Of a truck and its driver. Route planning uses the same one. */
  hourlyCost: PlannerSettings.shape.hourlyCost,
  /** The truck time of a job that nobody timed. */
  untimedMinutes: z.int('Enter a whole number').min(0, 'Enter 0 to 480').max(480, 'Enter 0 to 480'),
  fuel: Fuel,
  materials: z.array(MaterialRule).max(200),
});
export type ReportSettings = z.infer<typeof ReportSettings>;

export const DEFAULT_UNTIMED_MINUTES = 60;
