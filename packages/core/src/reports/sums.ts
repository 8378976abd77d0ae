import type { Company } from '../company/company';
import type { ReportSettings } from './settings';

/** What is stored for each piece of work, and for each day. None depends on a setting other than the time zone. */
export const MEASURES = [
  'entries',
  'jobs',
  'unpriced',
  'onTime',
  'failures',
  'revenue',
  'drafted',
  'tipping',
  'timedMinutes',
  'untimed',
  // Timed jobs whose load was tipped after Complete.
  'laterTips',
  'siteSeconds',
  'siteVisits',
  'loads',
  'unweighed',
  'uncosted',
  'kg',
  'costedKg',
] as const;
export type Measure = (typeof MEASURES)[number];

const AT_READING = [
  'materialKg',
  'countedKg',
  'divertedKg',
  'unestimatedKg',
  'avoided',
  'meters',
  'containerDays',
  'daysOut',
  'idleDays',
] as const;

/** Plain totals, from which every figure follows. */
export type Sums = Record<Measure | (typeof AT_READING)[number], number>;

export const NO_SUMS = Object.fromEntries([...MEASURES, ...AT_READING].map((name) => [name, 0])) as Sums;

/** The settings by which sums become figures. */
export interface Basis extends ReportSettings, Pick<Company, 'tonUnit' | 'tippingMinutes'> {
  usesMiles: boolean;
}
