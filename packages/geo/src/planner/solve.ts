import { chooseHauls, type Way } from './choose-hauls';
import { Network } from './network';
import { obstacleTo } from './obstacle';
import { makeRoomForPins } from './pins';
import type { Plan, PlannedRoute, PlannedStop, Problem } from './problem';
import { search, type StopRule } from './search';

export type { StopRule };

/** The same problem, seed and count always give the same plan. */
export function afterIterations(count: number): StopRule {
  return (iterations) => iterations / count;
}

/** Stops when `performance.now()` reaches `deadline`. */
export function atTime(deadline: number): StopRule {
  let start: number | undefined;
  return () => {
    const now = performance.now();
    start ??= now;
    return now >= deadline ? 1 : (now - start) / (deadline - start);
  };
}

/** Picks each job's truck, place in the route and facility: as many jobs as fit, and then at the least cost. */
export function solve(problem: Problem, { seed, stop }: { seed: number; stop: StopRule }): Plan {
  const network = new Network(makeRoomForPins(problem));
  const next = search(network, network.freeJobs(), seed, stop);

  let cost = 0;
  const routes = problem.trucks.flatMap(({ id, start }, truck): PlannedRoute[] => {
    const stops: PlannedStop[] = [];
    for (let node = next[network.startOf(truck)]!; node < network.jobs; node = next[node]!)
      stops.push({ job: problem.jobs[node]!.id });
    if (stops.length === 0 && !start) return [];
    let way: Way = chooseHauls(network, next, truck)!;
    cost += way.cost;
    for (const stop of stops.toReversed()) {
      stop.facility = way.haul!.tip?.at;
      stop.tip = way.haul!.tip?.id;
      way = way.before!;
    }
    return [{ truck: id, stops }];
  });

  const planned = new Set(routes.flatMap(({ stops }) => stops.map(({ job }) => job)));
  const unplanned = problem.jobs
    .filter(({ id }) => !planned.has(id))
    .map((job) => ({ job: job.id, reason: obstacleTo(problem, job) }));
  return { routes, unplanned, cost };
}
