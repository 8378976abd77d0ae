import { arrivalFor, carries, finishOf, haulsOf, homeOf, transfer } from './hauls';
import type { Job, Problem, Reason } from './problem';

/** Why a job was left out: the first rule that no truck could keep even with nothing else to do, or else a full day. */
export function obstacleTo(problem: Problem, job: Job): Reason {
  const home = homeOf(problem);
  const hauls = haulsOf(problem, job);
  const able = problem.trucks.filter((truck) => carries(truck, job));
  if (able.length === 0) return 'noTruck';
  if (hauls.length === 0) return 'noFacility';

  const visits = able
    .map(({ shift, start = home }) => ({
      arrives: Math.max(shift[0] + transfer(problem, start, arrivalFor(job)), job.window[0]),
      until: shift[1],
    }))
    .filter(({ arrives }) => arrives <= job.window[1]);
  if (visits.length === 0) return 'window';

  const overtimes = visits.flatMap(({ arrives, until }) =>
    hauls.map((haul) => finishOf(haul, arrives) + transfer(problem, haul, home) - until),
  );
  if (overtimes.some((overtime) => overtime <= 0)) return 'full';
  const inShift = visits.some(({ arrives, until }) => arrives < until);
  return inShift && overtimes.every((overtime) => overtime === Infinity) ? 'facilityClosed' : 'shift';
}
