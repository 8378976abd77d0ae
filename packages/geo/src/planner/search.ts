import { seededRandom } from '../seeded-random';
import { Exchange } from './exchange';
import type { Network } from './network';
import { Rebuild } from './rebuild';
import { Routes } from './routes';
import { DRAWS, likelySuccessors, typicalDetour } from './successors';
import { tidy } from './tidy';

// These are shares of the day's typical detour, so that they suit a town of any size.
const HOT = 0.2;
const COLD = 0.005;
const BLUR = 0.1;
const IMPATIENCE = 0.002;

/** For each rebuild. Only a rebuild can place a job that was left out, so there are fewer while any is. */
const EXCHANGES = 80;
const EXCHANGES_WHEN_FULL = 20;
const SQUEEZE = 0.7;
/** The first part of each cooling also works to fit more jobs in. The rest looks to cost alone. */
const PACKING_SHARE = 0.7;
/** A small day freezes long before its time is up, so it is heated and cooled several times. */
const JOBS_FOR_ONE_COOLING = 250;
const MAX_COOLINGS = 6;
const ITERATIONS_A_CHECK = 16;

/** Told how many iterations are done, it gives the share of the search that is over. The search ends at 1. */
export type StopRule = (iterations: number) => number;

/** Simulated annealing over exchanges and rebuilds. It gives the best routes that it met, as each node's successor. */
export function search(network: Network, jobs: number[], seed: number, stop: StopRule): Int32Array {
  const routes = new Routes(network);
  if (jobs.length === 0 || network.trucks === 0) return routes.next;
  const random = seededRandom(seed);
  const detour = typicalDetour(network, jobs, random);
  const successors = likelySuccessors(network, BLUR * detour);
  const rebuild = new Rebuild(routes, successors, random, jobs);
  const exchange = new Exchange(routes);
  const best = routes.next.slice();
  let aboveBest = 0;

  /** Larger the more of two trucks' spare time lies with one of them, where a job that was left out may then fit. */
  const gathered = (truck: number, other: number): number =>
    SQUEEZE * Math.sqrt(routes.spare(truck) ** 2 + routes.spare(other) ** 2);

  function note(rise: number): void {
    aboveBest += rise;
    if (aboveBest >= 0) return;
    aboveBest = 0;
    best.set(routes.next);
  }

  function iterate(temperature: number, packing: boolean): void {
    const impatience = packing ? IMPATIENCE * detour : 0;
    if (rebuild.attempt(-temperature * Math.log(1 - random()), impatience)) note(rebuild.rise);
    const full = rebuild.waiting.length > 0;
    exchange.merit = full && packing ? gathered : null;
    for (let tries = full ? EXCHANGES_WHEN_FULL : EXCHANGES; tries > 0; tries--) {
      const draw = (random() * successors.length) | 0;
      const allowance = -temperature * Math.log(1 - random());
      if (exchange.join((draw / DRAWS) | 0, successors[draw]!, allowance, tries % 2 === 0))
        note(exchange.rise);
    }
  }

  const coolings = Math.min(MAX_COOLINGS, Math.max(1, Math.floor(JOBS_FOR_ONE_COOLING / jobs.length)));
  for (let done = 0, share = stop(0); share < 1; share = stop((done += ITERATIONS_A_CHECK))) {
    const cooled = (share * coolings) % 1;
    const temperature = detour * HOT * (COLD / HOT) ** cooled;
    for (let at = 0; at < ITERATIONS_A_CHECK; at++) iterate(temperature, cooled < PACKING_SHARE);
  }
  routes.restore(best);
  tidy(routes, random);
  return routes.next;
}
