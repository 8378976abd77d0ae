/** Times are seconds, and places are indexes into `travel[from][to]`. */
export interface Problem {
  yard: number;
  /** For each drop or lift. */
  handling: number;
  tipping: number;
  trucks: Truck[];
  jobs: Job[];
  travel: number[][];
}

export type Span = [from: number, until: number];

/** Where a truck is, and the size of the empty container on it. */
export interface Standing {
  at: number;
  holds: number;
}

export const NOTHING = 0;

export interface Truck {
  id: string;
  /** It is back at the yard, with nothing, by the end. */
  shift: Span;
  /** By default at the yard, with nothing. */
  start?: Standing;
  /** By default, all. */
  sizes?: number[];
  /** The ids of jobs that stay on this truck, in this order, even where they are late. */
  pinned?: string[];
}

export const JOB_TYPES = ['delivery', 'pickup', 'swap', 'dumpAndReturn'] as const;
export type JobType = (typeof JOB_TYPES)[number];

/** A facility at which a job's load may be tipped. */
export interface Tip {
  /** Tells apart facilities that share a place. */
  id?: string;
  at: number;
  /** What tipping there costs, as the seconds of a truck's time that are worth as much. */
  fee?: number;
  /** When a truck may drive in. By default, always. */
  hours?: Span;
}

export interface Job {
  id: string;
  at: number;
  type: JobType;
  size: number;
  tips: Tip[];
  /** When the truck may reach the site. It waits if it is early. */
  window: Span;
  /** The truck that has it now. On a day that is too full, the jobs that have none are left out first. */
  truck?: string;
}

export interface PlannedStop {
  job: string;
  /** Its place, and its id if it has one. */
  facility?: number;
  tip?: string;
}

export interface PlannedRoute {
  truck: string;
  stops: PlannedStop[];
}

/** All but `full` would hold even if the job were the only one. */
export type Reason = 'noTruck' | 'noFacility' | 'window' | 'facilityClosed' | 'shift' | 'full';

export interface Plan {
  routes: PlannedRoute[];
  unplanned: { job: string; reason: Reason }[];
  /** Working seconds and fees. Waiting is free. */
  cost: number;
}
