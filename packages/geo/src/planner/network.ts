import { arrivalFor, carries, type Haul, haulsOf, homeOf, stayAt, transfer } from './hauls';
import type { Problem, Standing } from './problem';

/** The cost of an arc that no plan can use. A few of them still add up to a small integer. */
export const NEVER = 2 ** 27;

/**
 * A day as a graph. Its nodes are the jobs, then each truck's start, then each truck's end. An arc is a job done by way
 * of its best facility for what follows, and the drive to the next node, so containers and the yard vanish into it.
 */
export class Network {
  readonly jobs: number;
  readonly trucks: number;
  readonly size: number;
  /** By `from * size + to`. Where facilities have hours or fees, both are lower bounds. */
  readonly cost: Int32Array;
  readonly seconds: Int32Array;
  /** The haul that gives each arc its cost. */
  readonly cheapestHaul: Uint16Array;
  /** Whether the arcs are only lower bounds. */
  readonly rough: boolean;
  /** When each node may be reached. */
  readonly opens: Float64Array;
  readonly closes: Float64Array;
  /** The ways to leave each job or start, and how each node is reached. */
  readonly hauls: Haul[][];
  readonly arrivals: Standing[];
  /** By `truck * size + node`: 1 where the truck may not go. */
  readonly barred: Uint8Array;
  /** A pinned job's place among those of its truck, from 1. */
  readonly pinRank: Int32Array;

  constructor(readonly problem: Problem) {
    const { jobs, trucks } = problem;
    const home = homeOf(problem);
    this.jobs = jobs.length;
    this.trucks = trucks.length;
    this.size = jobs.length + 2 * trucks.length;

    const shifts = trucks.map((truck) => truck.shift);
    const spans = [...jobs.map((job) => job.window), ...shifts, ...shifts];
    this.opens = Float64Array.from(spans, (span) => span[0]);
    this.closes = Float64Array.from(spans, (span) => span[1]);
    this.arrivals = spans.map((_, node) => (jobs[node] ? arrivalFor(jobs[node]) : home));
    this.hauls = [
      ...jobs.map((job) => haulsOf(problem, job)),
      ...trucks.map(({ start = home }) => [stayAt(start, 0)]),
    ];

    // A job that starts any later finds every facility shut.
    this.hauls.forEach((hauls, node) => {
      this.closes[node] = Math.min(
        this.closes[node]!,
        Math.max(...hauls.map((haul) => haul.closes - haul.toGate)),
      );
    });

    this.rough = jobs.some((job) => job.tips.some((tip) => tip.fee || tip.hours));
    [this.cost, this.cheapestHaul] = this.arcs(1);
    this.seconds = this.rough ? this.arcs(0)[0] : this.cost;

    this.pinRank = new Int32Array(this.size);
    for (const { pinned = [] } of trucks)
      pinned.forEach((id, at) => (this.pinRank[this.nodeOf(id)] = at + 1));
    this.barred = new Uint8Array(trucks.length * this.size);
    trucks.forEach((truck, at) =>
      jobs.forEach((job, node) => {
        const allowed = this.pinRank[node] ? truck.pinned?.includes(job.id) : carries(truck, job);
        this.barred[at * this.size + node] = Number(!allowed);
      }),
    );
  }

  nodeOf(jobId: string): number {
    return this.problem.jobs.findIndex(({ id }) => id === jobId);
  }

  startOf(truck: number): number {
    return this.jobs + truck;
  }

  endOf(truck: number): number {
    return this.jobs + this.trucks + truck;
  }

  /** Whether the windows of two nodes let one follow the other. */
  mayFollow(from: number, to: number): boolean {
    const seconds = this.seconds[from * this.size + to]!;
    return from !== to && seconds < NEVER && this.opens[from]! + seconds <= this.closes[to]!;
  }

  /** The jobs that the search has to place: not those that are pinned, or that nothing can lead to or follow. */
  freeJobs(): number[] {
    const jobs = [...this.problem.jobs.keys()];
    const trucks = [...this.problem.trucks.keys()];
    const sources = [...trucks.map((truck) => this.startOf(truck)), ...jobs];
    const targets = [...trucks.map((truck) => this.endOf(truck)), ...jobs];
    return jobs.filter(
      (job) =>
        !this.pinRank[job] &&
        sources.some((from) => this.mayFollow(from, job)) &&
        targets.some((to) => this.mayFollow(job, to)),
    );
  }

  private arcs(feeWeight: number): [least: Int32Array, haul: Uint16Array] {
    const { size, problem, arrivals } = this;
    const arcs = new Int32Array(this.hauls.length * size).fill(NEVER);
    const best = new Uint16Array(arcs.length);
    this.hauls.forEach((hauls, from) => {
      for (const [index, haul] of hauls.entries()) {
        const work = haul.toGate + haul.fromGate + feeWeight * haul.fee;
        for (let to = 0, arc = from * size; to < size; to++, arc++) {
          const total = work + transfer(problem, haul, arrivals[to]!);
          if (total >= arcs[arc]!) continue;
          arcs[arc] = total;
          best[arc] = index;
        }
      }
    });
    problem.trucks.forEach(({ start }, truck) => {
      if (!start) arcs[this.startOf(truck) * size + this.endOf(truck)] = 0;
    });
    return [arcs, best];
  }
}
