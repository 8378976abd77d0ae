import { NEVER, type Network } from './network';

export const DRAWS = 256;
const SAMPLES = 1000;
const ROUNDS = 60;
/** Very large days get fewer rounds, so that the search still gets most of the time. */
const MAX_CELL_VISITS = 4e7;

/** The median gap between the costs of two successors of a job: the scale of the day's choices. */
export function typicalDetour({ size, cost }: Network, jobs: number[], random: () => number): number {
  const any = (): number => jobs[Math.floor(random() * jobs.length)]!;
  const gaps = Float64Array.from({ length: SAMPLES }, () => {
    const row = any() * size;
    return Math.abs(cost[row + any()]! - cost[row + any()]!);
  })
    .filter((gap) => gap > 0)
    .sort();
  return gaps[gaps.length >> 1] ?? 1;
}

/**
 * For each job and start, `DRAWS` nodes that may follow it, each as often as it is likely to in a good plan.
 *
 * Nearness is a poor guide, since many jobs compete for the few successors that save a yard trip. Without its shifts
 * the day is an assignment of one successor to each node, and Sinkhorn's scaling gives that assignment's odds for each
 * arc. `blur` is the difference in seconds that makes an arc e times less likely.
 */
export function likelySuccessors(network: Network, blur: number): Int16Array {
  const { jobs, trucks, size, cost } = network;
  const side = jobs + trucks;
  const nodeOf = (column: number): number => (column < jobs ? column : column + trucks);
  const rows = Array.from({ length: side }, (_, from) => {
    const row = new Float64Array(side);
    let least = NEVER;
    for (let column = 0; column < side; column++) {
      const to = nodeOf(column);
      row[column] = network.mayFollow(from, to) ? cost[from * size + to]! : NEVER;
      least = Math.min(least, row[column]!);
    }
    for (let column = 0; column < side; column++)
      row[column] = Math.exp(-Math.min((row[column]! - least) / blur, 100));
    return row;
  });

  const scale = new Float64Array(side).fill(1);
  const demand = new Float64Array(side);
  for (let round = 0; round < Math.min(ROUNDS, MAX_CELL_VISITS / side ** 2); round++) {
    demand.fill(0);
    for (const row of rows) addTo(demand, row, 1 / dot(row, scale));
    for (let column = 0; column < side; column++) scale[column] = 1 / demand[column]!;
  }

  const draws = new Int16Array(side * DRAWS);
  rows.forEach((row, from) => {
    const share = DRAWS / dot(row, scale);
    for (let column = 0, sum = 0, filled = 0; column < side; column++) {
      sum += row[column]! * scale[column]! * share;
      while (filled < Math.round(sum)) draws[from * DRAWS + filled++] = nodeOf(column);
    }
  });
  return draws;
}

function dot(one: Float64Array, other: Float64Array): number {
  let sum = 0;
  for (let at = 0; at < one.length; at++) sum += one[at]! * other[at]!;
  return sum;
}

function addTo(sums: Float64Array, row: Float64Array, weight: number): void {
  for (let at = 0; at < row.length; at++) sums[at]! += row[at]! * weight;
}
