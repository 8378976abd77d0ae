import Big from 'big.js';
import { z } from 'zod';
import { METERS_PER_MILE } from '../company/format';
import { toTons } from '../tickets/weight';
import { emittedOver } from './emissions';
import type { Basis, Sums } from './sums';
import type { Unit } from './units';

type Formula<Value = number | null> = (sums: Sums, basis: Basis) => Value;

export interface Figure {
  name: string;
  unit: Unit;
  definition: string;
  /** Null where there is nothing to count. */
  of: Formula;
  /** Which way is good news, where one is. */
  better?: 'up' | 'down';
  /** A rate or a mean: a day without one is a gap in the chart, not a zero. */
  average?: boolean;
}

const round = (value: Big.BigSource, places: number): number =>
  Big(value).round(places, Big.roundHalfUp).toNumber() + 0;
const percent = (part: number, whole: number): number | null =>
  whole > 0 ? round(Big(part).times(100).div(whole), 1) : null;
const tons = (kg: number, { tonUnit }: Basis): number => Number(toTons(kg, tonUnit));

const where =
  (present: (sums: Sums) => unknown) =>
  (formula: Formula): Formula =>
  (sums, basis) =>
    present(sums) ? formula(sums, basis) : null;
const ofWork = where(({ entries }) => entries);
const ofWeighed = where(({ loads, unweighed }) => loads > unweighed);
const ofDriving = where(({ meters }) => meters);

const truckMinutes: Formula<number> = (sums, basis) =>
  sums.timedMinutes + sums.untimed * basis.untimedMinutes + sums.laterTips * basis.tippingMinutes;
const truckCost: Formula<number> = (sums, basis) =>
  Math.round((truckMinutes(sums, basis) * basis.hourlyCost) / 60);
const margin: Formula<number> = (sums, basis) =>
  sums.revenue + sums.drafted - sums.tipping - truckCost(sums, basis);
const isEstimated = ({ divertedKg, unestimatedKg }: Sums): boolean => divertedKg > unestimatedKg;

const DEFINED = {
  revenue: {
    name: 'Revenue',
    unit: 'money',
    better: 'up',
    definition:
      'Issued invoices less credit notes, before tax, on the day of the work. Drafts, void invoices, write-offs and opening balances are left out.',
    of: ofWork(({ revenue }) => revenue),
  },
  drafted: {
    name: 'In drafts',
    unit: 'money',
    definition: 'Charges before tax that wait in a draft invoice, on the day of the work.',
    of: ({ drafted }) => drafted || null,
  },
  tipping: {
    name: 'Tipping cost',
    unit: 'money',
    definition: "Each ticket at its facility's rate or minimum, as they stood when the ticket was recorded.",
    of: ofWork(({ tipping }) => tipping),
  },
  truckTime: {
    name: 'Truck time',
    unit: 'minutes',
    definition: 'From Start to Complete or Fail, plus the tipping allowance where the ticket came later.',
    of: where(({ jobs, failures }) => jobs + failures)(truckMinutes),
  },
  truckCost: {
    name: 'Truck cost',
    unit: 'money',
    definition:
      'Truck time at the hourly cost: from Start to Complete or Fail, plus the tipping allowance where the ticket came later. A job with no Start, or left open over 8 hours, takes the set time.',
    of: ofWork(truckCost),
  },
  margin: {
    name: 'Margin',
    unit: 'money',
    better: 'up',
    definition:
      'Revenue before tax, less tipping cost and truck cost. Charges in drafts count here, so that work invoiced at the end of the month does not look like a loss.',
    of: ofWork(margin),
  },
  marginRate: {
    name: 'Margin rate',
    unit: 'percent',
    better: 'up',
    average: true,
    definition: 'The margin as a share of revenue and charges in drafts.',
    of: (sums, basis) => percent(margin(sums, basis), sums.revenue + sums.drafted),
  },
  jobs: {
    name: 'Jobs completed',
    unit: 'count',
    better: 'up',
    definition: 'Deliveries, swaps, pickups and dump-and-returns, on the day that they were completed.',
    of: ofWork(({ jobs }) => jobs),
  },
  unpriced: {
    name: 'No price',
    unit: 'count',
    definition: 'Completed jobs that have not been given a price.',
    of: ofWork(({ unpriced }) => unpriced),
  },
  onTime: {
    name: 'On time',
    unit: 'percent',
    better: 'up',
    average: true,
    definition:
      "Completed jobs where the truck arrived within the window on the order's date. With no arrival recorded, the time of completion stands for it.",
    of: ({ onTime, jobs }) => percent(onTime, jobs),
  },
  failures: {
    name: 'Failed stops',
    unit: 'count',
    better: 'down',
    definition: 'Trips on which the job could not be done. Each counts, even if a later attempt succeeded.',
    of: ofWork(({ failures }) => failures),
  },
  untimed: {
    name: 'Untimed jobs',
    unit: 'count',
    definition: 'Stops with no Start, or left open over 8 hours.',
    of: ofWork(({ untimed }) => untimed),
  },
  onSite: {
    name: 'Time on site',
    unit: 'minutes',
    better: 'down',
    average: true,
    definition: 'The mean time from Arrived to Complete, for jobs with both that took under 8 hours.',
    of: ({ siteSeconds, siteVisits }) => (siteVisits ? round(siteSeconds / (siteVisits * 60), 1) : null),
  },
  distance: {
    name: 'Distance',
    unit: 'distance',
    definition: 'Driven by the trucks, from their GPS positions. A truck that sends none adds nothing.',
    of: ofDriving(({ meters }, { usesMiles }) => round(meters / (usesMiles ? METERS_PER_MILE : 1000), 1)),
  },
  containerUse: {
    name: 'Container use',
    unit: 'percent',
    better: 'up',
    average: true,
    definition:
      'The share of days that the containers you own now spent on a rental, counting the days of delivery and pickup. It runs from your first rental up to today.',
    of: ({ containerDays, idleDays }) => percent(containerDays - idleDays, containerDays),
  },
  daysOut: {
    name: 'Days out',
    unit: 'count',
    definition: 'Days on a rental, counting those of delivery and pickup.',
    of: ({ daysOut, containerDays }) => (daysOut || containerDays ? daysOut : null),
  },
  idleDays: {
    name: 'Idle days',
    unit: 'count',
    better: 'down',
    definition: 'For each day, the containers you own now that were on no rental, added up.',
    of: ({ containerDays, idleDays }) => (containerDays ? idleDays : null),
  },
  loads: {
    name: 'Loads',
    unit: 'count',
    definition: 'Completed swaps, pickups and dump-and-returns.',
    of: ofWork(({ loads }) => loads),
  },
  unweighed: {
    name: 'No weight',
    unit: 'count',
    better: 'down',
    definition: 'Loads whose scale ticket has not been recorded. They are in no tonnage or rate until it is.',
    of: ofWork(({ unweighed }) => unweighed),
  },
  uncosted: {
    name: 'No tipping cost',
    unit: 'count',
    definition: 'Loads with no ticket, or whose facility had no rate for the material.',
    of: ofWork(({ uncosted }) => uncosted),
  },
  tons: {
    name: 'Tonnage',
    unit: 'tons',
    definition:
      'The net weight on the scale tickets, as last corrected, on the day that the load was collected.',
    of: ofWeighed(({ kg }, basis) => tons(kg, basis)),
  },
  costPerTon: {
    name: 'Cost a ton',
    unit: 'money',
    average: true,
    definition: 'Tipping cost over the tons of the loads that have one.',
    of({ tipping, costedKg }, basis) {
      const costed = tons(costedKg, basis);
      return costed ? Math.round(tipping / costed) : null;
    },
  },
  diversion: {
    name: 'Diversion rate',
    unit: 'percent',
    better: 'up',
    average: true,
    definition: 'By material: tons of diversion materials over all tons, wherever they were tipped.',
    of: ({ materialKg, kg }) => percent(materialKg, kg),
  },
  byDestination: {
    name: 'By destination',
    unit: 'percent',
    better: 'up',
    average: true,
    definition:
      "By destination, as LEED v4 counts it: a load of one material that is recycled counts in full, and a mixed load at its sorter's own rate. Landfill cover is waste. Soil and land-clearing debris are left out.",
    of: ({ divertedKg, countedKg }) => percent(divertedKg, countedKg),
  },
  diverted: {
    name: 'Diverted',
    unit: 'tons',
    better: 'up',
    definition:
      "Tons kept out of landfill, by destination: recycled loads, and the sorter's share of mixed ones.",
    of: ofWeighed(({ divertedKg, countedKg }, basis) => (countedKg ? tons(divertedKg, basis) : null)),
  },
  leftOut: {
    name: 'Left out',
    unit: 'tons',
    definition: 'Tons of soil and land-clearing debris, which the rate by destination does not count.',
    of: ofWeighed(({ kg, countedKg }, basis) => tons(kg - countedKg, basis)),
  },
  emitted: {
    name: 'Truck emissions',
    unit: 'co2',
    better: 'down',
    definition: "An estimate: the distance driven, at the fleet's fuel economy and the fuel's CO₂ factor.",
    of: ofDriving(({ meters }, { fuel }) => round(emittedOver(meters, fuel), 3)),
  },
  avoided: {
    name: 'Avoided by recycling',
    unit: 'co2',
    better: 'up',
    definition:
      "An estimate: diverted tons times each material's factor for landfilling less that for recycling. It is negative where recycling emits more.",
    of: where(isEstimated)(({ avoided }) => round(avoided, 3)),
  },
  netSaving: {
    name: 'Net saving',
    unit: 'co2',
    better: 'up',
    definition: "An estimate: what recycling avoided, less the trucks' emissions. It can be negative.",
    of: where((sums) => sums.meters || isEstimated(sums))(({ avoided, meters }, { fuel }) =>
      round(avoided - emittedOver(meters, fuel), 3),
    ),
  },
  unestimated: {
    name: 'Not estimated',
    unit: 'tons',
    definition: 'Diverted tons of materials that have no emission factor. They add nothing to the saving.',
    of: ofWeighed(({ unestimatedKg }, basis) => tons(unestimatedKg, basis)),
  },
} satisfies Record<string, Figure>;

export type FigureName = keyof typeof DEFINED;
export const FIGURES: Record<FigureName, Figure> = DEFINED;
export const FigureName = z.enum(Object.keys(FIGURES) as FigureName[]);

/** Money is in minor units, weight in the company's tons, distance in its miles or km, and emissions in tonnes of CO2e. */
export const Figures = z.partialRecord(FigureName, z.number().nullable());
export type Figures = z.infer<typeof Figures>;

export const isFigure = (name: string): name is FigureName => Object.hasOwn(FIGURES, name);

export function figuresOf(names: readonly FigureName[], sums: Sums, basis: Basis): Figures {
  return Object.fromEntries(names.map((name) => [name, FIGURES[name].of(sums, basis)]));
}
