import { NO_TRUCK, type Routes } from './routes';

/**
 * Small changes that put one node straight after another, by moving or swapping runs of stops. A run is written as the
 * node before it and its last node, so the two are the same for an empty run.
 */
export class Exchange {
  /** By how much a change may raise the cost, and by how much the last one did. */
  private allowance = 0;
  rise = 0;
  /** A second aim for a pair of routes, in seconds. What a change loses of it comes off the allowance. */
  merit: ((truck: number, other: number) => number) | null = null;

  constructor(private readonly routes: Routes) {}

  /** Makes the first change that it finds with `b` after `a` and a rise under `allowance`. */
  join(a: number, b: number, allowance: number, forwards: boolean): boolean {
    const { truckOf, next } = this.routes;
    if (next[a] === b || truckOf[a] === NO_TRUCK || truckOf[b] === NO_TRUCK) return false;
    this.allowance = allowance;
    return truckOf[a] === truckOf[b] ? this.reorder(a, b) : this.cross(a, b, forwards);
  }

  /** Two trucks swap their whole routes. */
  trade(truck: number, other: number, allowance: number): void {
    const { previous, network } = this.routes;
    this.allowance = allowance;
    this.swap(
      network.startOf(truck),
      previous[network.endOf(truck)]!,
      network.startOf(other),
      previous[network.endOf(other)]!,
    );
  }

  /**
   * A run that starts with `b` comes to the truck of `a`, perhaps in return for a run that followed `a`. Backwards, it is
   * the mirror image: routes and arcs are read from their ends, and a run that ends with `a` goes to the truck of `b`.
   */
  private cross(a: number, b: number, forwards: boolean): boolean {
    const { next, previous, network } = this.routes;
    const { jobs, size, cost } = network;
    const onward = forwards ? next : previous;
    const from = forwards ? size : 1;
    const to = forwards ? 1 : size;
    const host = forwards ? a : b;
    const afterHost = onward[host]!;
    const beforeRun = forwards ? previous[b]! : next[a]!;
    const room = this.roomFor(a, b);
    const swapRoom = room - cost[beforeRun * from + afterHost * to]!;
    for (let last = forwards ? b : a; last < jobs; last = onward[last]!) {
      const after = onward[last]!;
      const cut = cost[last * from + after * to]!;
      const moved = cost[last * from + afterHost * to]! + cost[beforeRun * from + after * to]! - cut;
      if (moved < room && this.swapAround(a, b, host, last, forwards)) return true;
      if (swapRoom <= 0) continue;
      for (let own = afterHost; own < jobs; own = onward[own]!) {
        const beyond = onward[own]! * to;
        const swapped =
          cost[last * from + beyond]! + cost[own * from + after * to]! - cut - cost[own * from + beyond]!;
        if (swapped < swapRoom && this.swapAround(a, b, own, last, forwards)) return true;
      }
    }
    return false;
  }

  private swapAround(a: number, b: number, own: number, last: number, forwards: boolean): boolean {
    const { previous } = this.routes;
    return forwards
      ? this.swap(a, own, previous[b]!, last)
      : this.swap(previous[last]!, a, previous[own]!, previous[b]!);
  }

  /** Within one route, two runs that lie side by side change places. */
  private reorder(a: number, b: number): boolean {
    const { next, previous, network } = this.routes;
    const { jobs } = network;
    const beforeB = previous[b]!;
    let node = next[a]!;
    while (node !== b && node < jobs) node = next[node]!;
    if (node === b) {
      for (let last = b; last < jobs; last = next[last]!) if (this.rotate(a, beforeB, last)) return true;
      for (let first = a; first < jobs; first = previous[first]!)
        if (this.rotate(previous[first]!, a, beforeB)) return true;
    } else
      for (let middle = b; middle !== a; middle = next[middle]!)
        if (this.rotate(beforeB, middle, a)) return true;
    return false;
  }

  /** What is left of the allowance once the arc from `a` to `b` replaces the two that it cuts. */
  private roomFor(a: number, b: number): number {
    const { next, previous, truckOf, surcharges } = this.routes;
    const saved = this.arc(a, next[a]!) + this.arc(previous[b]!, b) - this.arc(a, b);
    return this.allowance + saved + surcharges[truckOf[a]!]! + surcharges[truckOf[b]!]!;
  }

  private arc(from: number, to: number): number {
    const { cost, size } = this.routes.network;
    return cost[from * size + to]!;
  }

  private rotate(before: number, middle: number, last: number): boolean {
    const { routes } = this;
    const truck = routes.truckOf[before]!;
    const first = routes.next[before]!;
    const second = routes.next[middle]!;
    const after = routes.next[last]!;
    const added = this.arc(before, second) + this.arc(last, first) + this.arc(middle, after);
    const cut = this.arc(before, first) + this.arc(middle, second) + this.arc(last, after);
    if (added - cut >= this.allowance + routes.surcharges[truck]!) return false;
    const leaves = this.reach(before, routes.earliest[before]!, middle, last, truck);
    if (!this.makes(middle, this.reach(last, leaves, before, middle, truck), after)) return false;
    const merit = this.meritOf(truck, truck);
    routes.link(before, second);
    routes.link(last, first);
    routes.link(middle, after);
    return this.decide(routes.settle(truck), merit - this.meritOf(truck, truck));
  }

  private swap(beforeOne: number, one: number, beforeOther: number, other: number): boolean {
    const { routes } = this;
    const { next, truckOf } = routes;
    const afterOne = next[one]!;
    const afterOther = next[other]!;
    if (
      !this.fits(beforeOne, beforeOther, other, afterOne) ||
      !this.fits(beforeOther, beforeOne, one, afterOther)
    )
      return false;
    const truck = truckOf[beforeOne]!;
    const otherTruck = truckOf[beforeOther]!;
    const merit = this.meritOf(truck, otherTruck);
    const firstOne = next[beforeOne]!;
    routes.link(beforeOne, next[beforeOther]!);
    routes.link(beforeOther, firstOne);
    routes.link(other === beforeOther ? beforeOne : other, afterOne);
    routes.link(one === beforeOne ? beforeOther : one, afterOther);
    const rise = routes.settle(truck) + routes.settle(otherTruck);
    return this.decide(rise, merit - this.meritOf(truck, otherTruck));
  }

  /** Whether a run of another truck's can be done between `from` and `to`. */
  private fits(from: number, before: number, last: number, to: number): boolean {
    const { earliest, truckOf } = this.routes;
    return this.makes(
      last === before ? from : last,
      this.reach(from, earliest[from]!, before, last, truckOf[from]!),
      to,
    );
  }

  private makes(from: number, clock: number, to: number): boolean {
    const { seconds, size } = this.routes.network;
    return clock + seconds[from * size + to]! <= this.routes.latest[to]!;
  }

  /** When a truck that starts work at `from` at `clock` can start the last job of a run. Infinity if it cannot. */
  private reach(from: number, clock: number, before: number, last: number, truck: number): number {
    const { next, network } = this.routes;
    const { size, seconds, opens, closes, barred } = network;
    for (let node = before; node !== last; from = node) {
      node = next[node]!;
      clock += seconds[from * size + node]!;
      if (clock > closes[node]! || barred[truck * size + node] === 1) return Infinity;
      if (clock < opens[node]!) clock = opens[node]!;
    }
    return clock;
  }

  private meritOf(truck: number, other: number): number {
    return this.merit ? this.merit(truck, other) : 0;
  }

  private decide(rise: number, meritLost: number): boolean {
    const accepted = rise + Math.max(0, meritLost) < this.allowance;
    this.rise = rise;
    if (accepted) this.routes.commit();
    else this.routes.rollBack();
    return accepted;
  }
}
