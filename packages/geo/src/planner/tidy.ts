import { Exchange } from './exchange';
import type { Routes } from './routes';

/** Costs are whole numbers, so this allows no rise at all. */
const FREE = 0.5;
const ROUNDS = 12;
const MAX_TRIES = 150_000;
/** A job moves off the truck that has it only to bring the day's end forward by more than this. */
const LOYALTY_SECONDS = 2400;

/**
 * Many plans cost the same, since a trip from the yard and back can go on any truck. Of those, this moves towards one in
 * which jobs stay on the trucks that have them, and the trucks share the work and finish early.
 */
export function tidy(routes: Routes, random: () => number): void {
  const { network, next, earliest } = routes;
  const { jobs, trucks, problem } = network;
  const dawn = Math.min(...problem.trucks.map(({ shift }) => shift[0]));
  const owners = problem.jobs.map((job) => problem.trucks.findIndex(({ id }) => id === job.truck));
  const length = (truck: number): number => earliest[network.endOf(truck)]! - dawn;

  function kept(truck: number): number {
    let count = 0;
    for (let node = next[network.startOf(truck)]!; node < jobs; node = next[node]!)
      if (owners[node] === truck) count++;
    return count;
  }

  const exchange = new Exchange(routes);
  exchange.merit = (one, other) =>
    LOYALTY_SECONDS * (kept(one) + kept(other)) - Math.sqrt(length(one) ** 2 + length(other) ** 2);
  const side = jobs + trucks;
  for (let round = 0; round < ROUNDS; round++) {
    if (round < 2)
      for (let one = 0; one < trucks; one++)
        for (let other = 0; other < one; other++) exchange.trade(one, other, FREE);
    for (let tries = Math.min(side * jobs, MAX_TRIES / ROUNDS); tries > 0; tries--)
      exchange.join((random() * side) | 0, (random() * jobs) | 0, FREE, tries % 2 === 0);
  }
}
