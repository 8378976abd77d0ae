import { parentPort, workerData } from 'node:worker_threads';
import type { Job, Plan, Problem } from '@haulyard/geo/planner/problem';
import { afterIterations, atTime, solve } from '@haulyard/geo/planner/solve';
import type { Task } from './pose-problem';

/** Beyond this, a plan gains only a minute or two. */
const ITERATIONS_A_JOB = 60;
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
function planFor({ problem, mayBeLate }: Task): Plan {
  const first = search(problem, 0, FIRST_TRY);
  const missed = first.unplanned.filter(
    ({ job, reason }) => mayBeLate.has(job) && (reason === 'window' || reason === 'full'),
  );
  if (missed.length === 0) return first;
  const late = new Set(missed.map(({ job }) => job));
  const jobs = problem.jobs.map((job): Job =>
    late.has(job.id) ? { ...job, window: [job.window[0], Infinity] } : job,
  );
  const second = search({ ...problem, jobs }, FIRST_TRY, 1);

  const weights = new Map(jobs.map(({ id, truck }) => [id, truck ? jobs.length : 1]));
  const loss = ({ unplanned }: Plan): number =>
    unplanned.reduce((sum, { job }) => sum + weights.get(job)!, 0);
  return loss(second) < loss(first) ? second : first;
}

parentPort!.postMessage(planFor(workerData as Task));
