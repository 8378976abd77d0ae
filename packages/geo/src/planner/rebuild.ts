import { NO_TRUCK, type Routes } from './routes';
import { DRAWS } from './successors';

/** What leaving a job out costs: more than any route does. */
const LEFT_OUT = 2 ** 30;
const PROMISE_BROKEN = 2 ** 40;
const MAX_RUNS = 4;
const MAX_RUN_LENGTH = 4;
/** How many of the jobs that were already left out each rebuild tries again. */
const RETRIES = 3;
/** The share of places that an insertion overlooks, so that the same ruin can be rebuilt in several ways. */
const BLINK = 0.02;

/** Ruin and recreate: a few related runs of stops come off their trucks, and each goes back where it costs least. */
export class Rebuild {
  /** The jobs on no truck. */
  readonly waiting: number[];
  /** By how much the last attempt raised the cost. */
  rise = 0;
  private readonly penalties: Float64Array;
  private readonly grudges: Float64Array;

  constructor(
    private readonly routes: Routes,
    private readonly successors: Int16Array,
    private readonly random: () => number,
    jobs: number[],
  ) {
    const { problem, closes } = routes.network;
    this.penalties = Float64Array.from(problem.jobs, (job) => (job.truck ? PROMISE_BROKEN : LEFT_OUT));
    this.grudges = new Float64Array(problem.jobs.length);
    this.waiting = jobs
      .toSorted((a, b) => this.penalties[b]! - this.penalties[a]! || closes[a]! - closes[b]!)
      .filter((job) => !this.insert(job, 0));
    routes.commit();
  }

  /**
   * Keeps the result if it raises the cost by less than `allowance`. Cost alone would leave the longest job out for good,
   * so each job that stays out gains `impatience`, until it changes places with one that may be easier to fit.
   */
  attempt(allowance: number, impatience: number): boolean {
    const { routes, waiting, penalties, grudges } = this;
    this.rise = 0;
    const loose = this.ruin();
    const retried = Math.min(RETRIES, waiting.length);
    this.shuffle(waiting, retried);
    for (let at = 0; at < retried; at++) {
      loose.push(waiting[at]!);
      if (impatience > 0) allowance += grudges[waiting[at]!]! += impatience;
    }
    this.shuffle(loose, loose.length);

    // The most that the jobs still to be placed can take off the cost.
    let hope = 0;
    for (const job of loose) hope += penalties[job]!;
    const left: number[] = [];
    for (const job of loose) {
      if (this.rise - hope >= allowance) break;
      hope -= penalties[job]!;
      if (this.insert(job, BLINK)) continue;
      left.push(job);
      if (impatience > 0) allowance -= grudges[job]!;
    }
    if (this.rise >= allowance) {
      routes.rollBack();
      return false;
    }
    routes.commit();
    if (retried > 0 || left.length > 0) waiting.splice(0, retried, ...left);
    return true;
  }

  private ruin(): number[] {
    const { routes, successors } = this;
    const { next, previous, truckOf } = routes;
    const { jobs, pinRank } = routes.network;
    const movable = (node: number): boolean => node < jobs && pinRank[node] === 0;
    const loose: number[] = [];
    let seed = this.below(jobs);
    for (let runs = 1 + this.below(MAX_RUNS); runs > 0; runs--) {
      const truck = truckOf[seed]!;
      if (truck !== NO_TRUCK && movable(seed)) {
        let length = 1 + this.below(MAX_RUN_LENGTH);
        let node = seed;
        for (let back = this.below(length); back > 0 && movable(previous[node]!); back--)
          node = previous[node]!;
        const before = previous[node]!;
        for (; length > 0 && movable(node); length--, node = next[node]!) {
          loose.push(node);
          truckOf[node] = NO_TRUCK;
          this.rise += this.penalties[node]!;
        }
        routes.link(before, node);
        this.rise += routes.settle(truck);
        // A shorter route can take longer, where the stop that went had saved a trip to the yard.
        if (this.rise === Infinity) break;
      }
      seed =
        loose.length > 0
          ? successors[loose[this.below(loose.length)]! * DRAWS + this.below(DRAWS)]!
          : this.below(jobs);
    }
    return loose;
  }

  private insert(job: number, blink: number): boolean {
    const { routes } = this;
    let refused: number[] | undefined;
    for (;;) {
      const after = this.cheapestPlace(job, blink, refused);
      if (after < 0) return false;
      const truck = routes.truckOf[after]!;
      const follower = routes.next[after]!;
      routes.link(after, job);
      routes.link(job, follower);
      const rise = routes.settle(truck);
      if (rise < Infinity) {
        this.rise += rise - this.penalties[job]!;
        return true;
      }
      // The arcs know nothing of facilities' hours.
      routes.link(after, follower);
      routes.truckOf[job] = NO_TRUCK;
      routes.settle(truck);
      (refused ??= []).push(after);
    }
  }

  /** The node after which `job` adds least and keeps every window, or -1. Each place is checked in constant time. */
  private cheapestPlace(job: number, blink: number, refused: number[] | undefined): number {
    const { next, truckOf, earliest, latest, network } = this.routes;
    const { jobs, trucks, size, cost, seconds, barred } = network;
    const opens = network.opens[job]!;
    const closes = network.closes[job]!;
    let best = -1;
    let least = LEFT_OUT - 1;
    for (let from = 0; from < jobs + trucks; from++) {
      const to = next[from]!;
      const rise = cost[from * size + job]! + cost[job * size + to]! - cost[from * size + to]!;
      if (rise >= least || truckOf[from] === NO_TRUCK || barred[truckOf[from]! * size + job] === 1) continue;
      const arrives = earliest[from]! + seconds[from * size + job]!;
      if (arrives > closes || (arrives < opens ? opens : arrives) + seconds[job * size + to]! > latest[to]!)
        continue;
      if (this.random() < blink || refused?.includes(from)) continue;
      best = from;
      least = rise;
    }
    return best;
  }

  /** Draws the first `count` items at random from the whole list. */
  private shuffle(items: number[], count: number): void {
    for (let at = 0; at < count; at++) {
      const other = at + this.below(items.length - at);
      const item = items[other]!;
      items[other] = items[at]!;
      items[at] = item;
    }
  }

  private below(limit: number): number {
    return (this.random() * limit) | 0;
  }
}
