import { finishOf, type Haul, transfer } from './hauls';
import type { Network } from './network';

/** One way to have come as far as a node. */
export interface Way {
  clock: number;
  cost: number;
  /** How the node before was left, and the way to that node. */
  haul: Haul | null;
  before: Way | null;
}

/** Whether a route is on time by the very facilities that its arcs are priced by, as most are. */
export function cheapestHaulsFit(network: Network, next: Int32Array, truck: number): boolean {
  const { size, cost, cheapestHaul, hauls, opens, closes } = network;
  const end = network.endOf(truck);
  let clock = opens[end]!;
  for (let from = network.startOf(truck); from !== end; from = next[from]!) {
    const to = next[from]!;
    const haul = hauls[from]![cheapestHaul[from * size + to]!]!;
    const drive = cost[from * size + to]! - haul.toGate - haul.fromGate - haul.fee;
    clock = Math.max(finishOf(haul, clock) + drive, opens[to]!);
    if (clock > closes[to]!) return false;
  }
  return true;
}

/**
 * The cheapest choice of facilities along a truck's route that keeps every window and every facility's hours. A cheap
 * facility may be a slow one, so each node keeps all the ways to it that no other beats in both time and cost.
 */
export function chooseHauls(network: Network, next: Int32Array, truck: number): Way | undefined {
  const { problem, hauls, arrivals, opens, closes } = network;
  const [start, end] = [network.startOf(truck), network.endOf(truck)];
  let ways: Way[] = [{ clock: opens[start]!, cost: 0, haul: null, before: null }];
  for (let from = start; from !== end; from = next[from]!) {
    const to = next[from]!;
    const onward: Way[] = [];
    for (const haul of hauls[from]!) {
      const drive = transfer(problem, haul, arrivals[to]!);
      for (const before of ways) {
        const clock = Math.max(finishOf(haul, before.clock) + drive, opens[to]!);
        const cost = before.cost + haul.toGate + haul.fromGate + haul.fee + drive;
        if (clock <= closes[to]!) keepIfUnbeaten(onward, { clock, cost, haul, before });
      }
    }
    ways = onward;
  }
  return ways.sort((a, b) => a.cost - b.cost)[0];
}

function keepIfUnbeaten(ways: Way[], way: Way): void {
  let kept = 0;
  for (const other of ways) {
    if (other.clock <= way.clock && other.cost <= way.cost) return;
    if (other.clock < way.clock || other.cost < way.cost) ways[kept++] = other;
  }
  ways[kept] = way;
  if (ways.length > kept + 1) ways.length = kept + 1;
}
