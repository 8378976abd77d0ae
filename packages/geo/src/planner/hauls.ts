import { type Job, NOTHING, type Problem, type Standing, type Tip, type Truck } from './problem';

/** One way to do a job, from reaching its site. It leaves the truck `at` a place, holding `holds`. */
export interface Haul extends Standing {
  tip: Tip | undefined;
  fee: number;
  /** The facility's hours. */
  opens: number;
  closes: number;
  /** Seconds until the facility's gate, and from there until the job is over. */
  toGate: number;
  fromGate: number;
}

export function haulsOf({ travel, handling, tipping }: Problem, job: Job): Haul[] {
  const returns = job.type === 'dumpAndReturn';
  if (job.type === 'delivery') return [stayAt({ at: job.at, holds: NOTHING }, Math.ceil(handling))];
  return job.tips.map((tip) => ({
    at: returns ? job.at : tip.at,
    holds: returns ? NOTHING : job.size,
    tip,
    fee: Math.round(tip.fee ?? 0),
    opens: tip.hours?.[0] ?? -Infinity,
    closes: tip.hours?.[1] ?? Infinity,
    toGate: Math.ceil((job.type === 'swap' ? 2 : 1) * handling + travel[job.at]![tip.at]!),
    fromGate: Math.ceil(tipping + (returns ? travel[tip.at]![job.at]! + handling : 0)),
  }));
}

/** Work that needs no facility. */
export function stayAt({ at, holds }: Standing, seconds: number): Haul {
  return {
    at,
    holds,
    tip: undefined,
    fee: 0,
    opens: -Infinity,
    closes: Infinity,
    toGate: 0,
    fromGate: seconds,
  };
}

/** Where a job starts, and what the truck must bring. */
export function arrivalFor({ at, type, size }: Job): Standing {
  return { at, holds: type === 'delivery' || type === 'swap' ? size : NOTHING };
}

export function homeOf({ yard }: Problem): Standing {
  return { at: yard, holds: NOTHING };
}

/** A truck that holds what is needed drives straight there. Any other goes by the yard. */
export function transfer({ travel, yard, handling }: Problem, from: Standing, to: Standing): number {
  if (from.holds === to.holds) return Math.ceil(travel[from.at]![to.at]!);
  const lifts = Number(from.holds !== NOTHING) + Number(to.holds !== NOTHING);
  return Math.ceil(travel[from.at]![yard]! + lifts * handling + travel[yard]![to.at]!);
}

export function carries({ sizes }: Truck, { size }: Job): boolean {
  return !sizes || sizes.includes(size);
}

/** When a haul that starts at `clock` is over, with any wait at the gate. Infinity if the facility has shut. */
export function finishOf(haul: Haul, clock: number): number {
  const atGate = clock + haul.toGate;
  return atGate > haul.closes ? Infinity : Math.max(atGate, haul.opens) + haul.fromGate;
}
