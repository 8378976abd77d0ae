import { cheapestHaulsFit, chooseHauls } from './choose-hauls';
import type { Network } from './network';

export const NO_TRUCK = -1;

/**
 * Every truck's route, as linked lists. A change is some calls of `link`, then `settle` for each truck that they touched,
 * and lasts only if `commit` follows in place of `rollBack`.
 */
export class Routes {
  readonly next: Int32Array;
  readonly previous: Int32Array;
  readonly truckOf: Int32Array;
  /** The soonest that work at a node can start, and the latest that keeps the rest of its route on time. */
  readonly earliest: Float64Array;
  readonly latest: Float64Array;
  /** By truck. Infinity for a route that breaks a rule. */
  readonly costs: Float64Array;
  /** By truck: the part of its cost that its arcs leave out, where a best facility cannot be used. */
  readonly surcharges: Float64Array;

  /** Pairs of a node and what followed it. */
  private readonly journal: number[] = [];
  private readonly touched: number[] = [];
  private readonly committedCosts: Float64Array;

  /** At first each truck has its pinned jobs alone. */
  constructor(readonly network: Network) {
    const { size, trucks, problem } = network;
    this.next = new Int32Array(size).map((_, node) => node);
    this.previous = new Int32Array(size);
    this.truckOf = new Int32Array(size).fill(NO_TRUCK);
    this.earliest = network.opens.slice();
    this.latest = network.closes.slice();
    this.costs = new Float64Array(trucks);
    this.committedCosts = new Float64Array(trucks);
    this.surcharges = new Float64Array(trucks);
    problem.trucks.forEach(({ pinned = [] }, truck) => {
      const nodes = [network.startOf(truck), ...pinned.map((id) => network.nodeOf(id)), network.endOf(truck)];
      nodes.slice(1).forEach((node, at) => this.link(nodes[at]!, node));
      this.settle(truck);
    });
    this.commit();
  }

  link(from: number, to: number): void {
    this.journal.push(from, this.next[from]!);
    this.next[from] = to;
    this.previous[to] = from;
  }

  /** Brings a truck's times and cost up to date with its links, and gives the rise in its cost. */
  settle(truck: number): number {
    const { network, costs } = this;
    const before = costs[truck]!;
    if (!this.touched.includes(truck)) {
      this.touched.push(truck);
      this.committedCosts[truck] = before;
    }
    const least = this.time(truck);
    const exact = !network.rough || least === Infinity || cheapestHaulsFit(network, this.next, truck);
    costs[truck] = exact ? least : (chooseHauls(network, this.next, truck)?.cost ?? Infinity);
    this.surcharges[truck] = costs[truck] - least;
    return costs[truck] - before;
  }

  /** How long before the end of its shift a truck is home. */
  spare(truck: number): number {
    const end = this.network.endOf(truck);
    return this.latest[end]! - this.earliest[end]!;
  }

  commit(): void {
    while (this.journal.length > 0) this.journal.pop();
    while (this.touched.length > 0) this.touched.pop();
  }

  rollBack(): void {
    const { journal, next, truckOf } = this;
    for (let at = journal.length - 2; at >= 0; at -= 2) {
      next[journal[at]!] = journal[at + 1]!;
      truckOf[journal[at]!] = NO_TRUCK;
    }
    for (const truck of this.touched) {
      this.costs[truck] = this.committedCosts[truck]!;
      this.surcharges[truck] = this.costs[truck] - this.time(truck);
    }
    this.commit();
  }

  /** Goes back to a copy of `next`. */
  restore(next: Int32Array): void {
    this.next.set(next);
    this.truckOf.fill(NO_TRUCK);
    for (let truck = 0; truck < this.network.trucks; truck++) this.settle(truck);
    this.commit();
  }

  /** Times a route in both directions, and sums its arcs. */
  private time(truck: number): number {
    const { network, next, previous, truckOf, earliest, latest } = this;
    const { size, cost, seconds, opens, closes, pinRank } = network;
    const start = network.startOf(truck);
    const end = network.endOf(truck);
    let sum = 0;
    let broken = false;
    let clock = opens[start]!;
    truckOf[start] = truck;
    for (let from = start, pins = 0; from !== end;) {
      const to = next[from]!;
      sum += cost[from * size + to]!;
      clock += seconds[from * size + to]!;
      if (clock < opens[to]!) clock = opens[to]!;
      if (clock > closes[to]! || (pinRank[to] !== 0 && pinRank[to] !== ++pins)) broken = true;
      earliest[to] = clock;
      truckOf[to] = truck;
      previous[to] = from;
      from = to;
    }
    clock = closes[end]!;
    for (let to = end; to !== start;) {
      const from = previous[to]!;
      clock -= seconds[from * size + to]!;
      if (clock > closes[from]!) clock = closes[from]!;
      latest[from] = clock;
      to = from;
    }
    return broken ? Infinity : sum;
  }
}
