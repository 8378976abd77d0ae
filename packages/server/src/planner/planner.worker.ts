import { parentPort, workerData } from 'node:worker_threads';
import type { Job, Plan, Problem } from '@haulyard/geo/planner/problem';
import { afterIterations, atTime, solve } from '@haulyard/geo/planner/solve';

const ITERATIONS_A_JOB = 200;
/** A very large day, or a slow server, stops by the clock. */
const LONGEST_MS = 20_000;
const REPORT_EVERY_MS = 200;
const FIRST_TRY = 0.85;

function search(problem: Problem, from: number, to: number): Plan {
  let reportedAt = performance.now();
  const counted = afterIterations(ITERATIONS_A_JOB * problem.jobs.length);
  const timed = atTime(reportedAt + LONGEST_MS);
  return solve(problem, {
    seed: 1,
    stop(iterations) {
      const share = Math.max(counted(iterations), timed(iterations));
      if (performance.now() > reportedAt + REPORT_EVERY_MS) {
        reportedAt = performance.now();
        parentPort!.postMessage(from + (to - from) * share);
      }
      return share;
    },
  });
}

/** A morning stop that cannot be reached by noon is better done late than not at all. */
function withLateStops(problem: Problem, plan: Plan): Plan {
  const missed = new Set(
    plan.unplanned.filter(({ reason }) => reason === 'window' || reason === 'full').map(({ job }) => job),
  );
  const mayBeLate = ({ id, window }: Job): boolean => missed.has(id) && window[1] < Infinity;
  if (!problem.jobs.some(mayBeLate)) return plan;
  const jobs = problem.jobs.map((job): Job =>
    mayBeLate(job) ? { ...job, window: [job.window[0], Infinity] } : job,
  );
  const second = search({ ...problem, jobs }, FIRST_TRY, 1);
  return second.unplanned.length < plan.unplanned.length ? second : plan;
}

parentPort!.postMessage(withLateStops(workerData as Problem, search(workerData as Problem, 0, FIRST_TRY)));
