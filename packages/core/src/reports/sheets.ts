import { z } from 'zod';
import { FigureName, FIGURES } from './figures';
import type { Range } from './range';
import type { Unit } from './units';

const DETAILS = {
  name: { name: 'Name', unit: 'text' },
  date: { name: 'Date', unit: 'date' },
  from: { name: 'From', unit: 'date' },
  to: { name: 'To', unit: 'date' },
  number: { name: 'Number', unit: 'code' },
  job: { name: 'Job', unit: 'text' },
  customer: { name: 'Customer', unit: 'text' },
  site: { name: 'Site', unit: 'text' },
  size: { name: 'Size', unit: 'text' },
  truck: { name: 'Truck', unit: 'text' },
  driver: { name: 'Driver', unit: 'text' },
  result: { name: 'Result', unit: 'text' },
  ticket: { name: 'Ticket', unit: 'code' },
  material: { name: 'Material', unit: 'text' },
  facility: { name: 'Facility', unit: 'text' },
  fate: { name: 'Fate', unit: 'text' },
  source: { name: 'Source of the factor', unit: 'text' },
  owned: { name: 'Owned', unit: 'count' },
} as const;

export type Field = FigureName | keyof typeof DETAILS;
export const FIELDS: Record<Field, { name: string; unit: Unit }> = { ...FIGURES, ...DETAILS };
export const Field = z.enum(Object.keys(FIELDS) as Field[]);

export const Cells = z.partialRecord(Field, z.union([z.number(), z.string(), z.null()]));
export type Cells = z.infer<typeof Cells>;

/** What work can be grouped and narrowed by. */
export const Dimension = z.enum([
  'customer',
  'site',
  'size',
  'truck',
  'driver',
  'reason',
  'material',
  'facility',
]);
export type Dimension = z.infer<typeof Dimension>;

/** The key of the group of work that has no truck, no size and so on. */
export const NO_KEY = '-';

/** Narrows a list of work to the rows that add to one figure. */
export const Only = z.enum([
  'revenue',
  'drafted',
  'unpriced',
  'jobs',
  'late',
  'failures',
  'untimed',
  'siteVisits',
  'unweighed',
  'uncosted',
]);
export type Only = z.infer<typeof Only>;

/** One table of a report: the same on screen and as CSV. */
export interface Sheet {
  title: string;
  fields: readonly Field[];
  /** The heading of the `name` field. */
  of?: string;
  /** Each row sums the work that shares this. */
  by?: Dimension;
  /** Largest first, unless the reader chooses another order. */
  sort: Field;
  /** For a list that the database pages: the only fields it sorts by. */
  sortable?: readonly Field[];
}

const MONEY = ['revenue', 'drafted', 'tipping', 'truckCost', 'margin'] as const;
const margins = { fields: ['name', 'jobs', ...MONEY, 'marginRate'], sort: 'margin' } as const;
const HAULS = ['name', 'jobs', 'failures', 'onTime', 'onSite'] as const;
const dated = { sort: 'date', sortable: ['date'] } as const;
const customers = { of: 'Customer', by: 'customer' } as const;
const trucks = { of: 'Truck', by: 'truck' } as const;
const materials = { of: 'Material', by: 'material' } as const;

const DEFINED = {
  figures: { title: 'Figures', fields: ['from', 'to', ...FigureName.options], sort: 'from' },
  periods: {
    title: 'Over time',
    of: 'Period',
    fields: ['name', 'revenue', 'margin', 'jobs', 'onTime', 'tons', 'diversion'],
    sort: 'name',
  },
  customerRevenue: {
    title: 'Revenue by customer',
    ...customers,
    fields: ['name', 'revenue', 'jobs'],
    sort: 'revenue',
  },
  tonnage: { title: 'Tonnage by material', ...materials, fields: ['name', 'tons', 'loads'], sort: 'tons' },
  customerMargins: { title: 'Margin by customer', ...customers, ...margins },
  sizeMargins: { title: 'Margin by size', of: 'Size', by: 'size', ...margins },
  truckMargins: { title: 'Margin by truck', ...trucks, ...margins },
  truckHauls: { title: 'Hauls by truck', ...trucks, fields: [...HAULS, 'distance'], sort: 'jobs' },
  driverHauls: { title: 'Hauls by driver', of: 'Driver', by: 'driver', fields: HAULS, sort: 'jobs' },
  reasons: {
    title: 'Failures by reason',
    of: 'Reason',
    by: 'reason',
    fields: ['name', 'failures'],
    sort: 'failures',
  },
  facilities: {
    title: 'Tons and cost by facility',
    of: 'Facility',
    by: 'facility',
    fields: ['name', 'tons', 'loads', 'tipping', 'costPerTon'],
    sort: 'tons',
  },
  containers: {
    title: 'Container use by size',
    of: 'Size',
    fields: ['name', 'containerUse', 'owned', 'daysOut', 'idleDays'],
    sort: 'containerUse',
  },
  idle: {
    title: 'Longest in the yard today',
    of: 'Container',
    fields: ['name', 'size', 'idleDays'],
    sort: 'idleDays',
  },
  materialDiversion: {
    title: 'Diversion by material',
    ...materials,
    fields: ['name', 'tons', 'loads', 'unweighed', 'diverted', 'diversion', 'byDestination'],
    sort: 'tons',
  },
  customerDiversion: {
    title: 'Diversion by customer',
    ...customers,
    fields: ['name', 'tons', 'loads', 'unweighed', 'diverted', 'diversion', 'byDestination'],
    sort: 'tons',
  },
  savings: {
    title: 'Estimated savings by material',
    ...materials,
    fields: ['name', 'source', 'diverted', 'avoided'],
    sort: 'avoided',
  },
  truckEmissions: {
    title: 'Estimated emissions by truck',
    ...trucks,
    fields: ['name', 'emitted', 'distance'],
    sort: 'emitted',
  },
  jobs: {
    title: 'Margin by job',
    fields: ['date', 'number', 'customer', 'job', ...MONEY],
    sort: 'date',
    sortable: ['date', 'revenue', 'tipping', 'margin'],
  },
  stops: {
    title: 'Stops',
    fields: ['date', 'number', 'customer', 'job', 'truck', 'driver', 'result', 'onSite'],
    ...dated,
  },
  loads: {
    title: 'Loads',
    fields: [
      'date',
      'number',
      'customer',
      'ticket',
      'material',
      'facility',
      'fate',
      'tipping',
      'diverted',
      'tons',
    ],
    ...dated,
  },
  distances: { title: 'Days driven', fields: ['date', 'truck', 'emitted', 'distance'], ...dated },
  rentals: {
    title: 'Rentals',
    fields: ['from', 'to', 'customer', 'site', 'size', 'daysOut'],
    sort: 'from',
    sortable: ['from'],
  },
} satisfies Record<string, Sheet>;

export type SheetName = keyof typeof DEFINED;
export const SHEETS: Record<SheetName, Sheet> = DEFINED;
export const SheetName = z.enum(Object.keys(SHEETS) as SheetName[]);

export const sheetFileName = ({ sheet, from, to }: Range & { sheet: SheetName }): string =>
  `${SHEETS[sheet].title} ${from} to ${to}`;

export function headingOf(field: Field, { of, fields }: Pick<Sheet, 'of' | 'fields'>): string {
  if (of && field === 'name') return of;
  // Beside the diverted tons, "Diversion rate" would be taken for their share.
  if (of && field === 'diversion' && fields.includes('byDestination')) return 'By material';
  return FIELDS[field].name;
}
