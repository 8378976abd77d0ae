import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Presence } from '../operations/presence';
import type { Feature, Stop } from '../runtime/feature';
import { repeat } from '../runtime/repeat';
import type { Services } from '../runtime/services';

const SIGNS_OF_OUTAGE = ['pool:fatalError', 'pool:listen:error', 'worker:getJob:error', 'stop'] as const;
const RECORDING_MS = 2000;

interface Envelope {
  companyId: string;
  payload: never;
}

export function runnerOptions(services: Services, features: Feature[]): RunnerOptions {
  const taskList: Record<string, Task> = {};
  for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
    taskList[job.name] = (envelope, { job: { attempts, max_attempts } }) => {
      const { companyId, payload } = envelope as Envelope;
      return job.run(
        { services, companyId, attempt: attempts, lastAttempt: attempts >= max_attempts },
        payload,
      );
    };
  }
  for (const schedule of features.flatMap((feature) => feature.schedules ?? [])) {
    taskList[schedule.name] = () => schedule.run(services);
  }
  const logger = new Logger(
    () => (level, message) => services.log[level === 'error' ? 'warn' : 'debug'](message),
  );
  return { pgPool: services.pool, taskList, logger, noHandleSignals: true, concurrency: 6 };
}

interface JobRunner {
  /** It lost the database, so it may hold locks that it no longer knows of, or have stopped itself. */
  spoiled: boolean;
  end: Stop;
}

async function startRunner(services: Services, features: Feature[], presence: Presence): Promise<JobRunner> {
  const events: WorkerEvents = new EventEmitter();
  const state: JobRunner = { spoiled: false, end };
  let running = 0;
  events.on('pool:create', ({ workerPool }) => presence.runsJobsAs(workerPool.id));
  for (const sign of SIGNS_OF_OUTAGE) events.on(sign, () => (state.spoiled = true));
  events.on('job:start', () => running++).on('job:complete', () => running--);
  events.on('job:failed', ({ job, error }) => {
    const { companyId } = job.payload as Envelope;
    services.log.error({ err: error, job: job.task_identifier, companyId }, 'A job failed for good');
  });

  const runner = await run({
    ...runnerOptions(services, features),
    events,
    parsedCronItems: parseCronItems(
      features
        .flatMap((feature) => feature.schedules ?? [])
        .map(({ name, cron }) => ({
          task: name,
          match: cron,
          // A run that was missed while the server was down is made up once.
          options: { backfillPeriod: 25 * 3_600_000, jobKey: name, maxAttempts: 3 },
        })),
    ),
    // Unbatched, a result that cannot be recorded is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  /** After an outage the runner's own promise may never settle, so this waits on its jobs. */
  async function end(): Promise<void> {
    const stopping = runner.stop().catch(() => {});
    while (running > 0) await setTimeout(20);
    await Promise.race([stopping, setTimeout(RECORDING_MS, null, { ref: false })]);
  }
  return state;
}

/** Replaces the runner after each outage. `Presence` then frees whatever the old one had locked. */
export async function startJobs(services: Services, features: Feature[], presence: Presence): Promise<Stop> {
  let runner = await startRunner(services, features, presence);
  async function replaceIfSpoiled(): Promise<void> {
    if (!runner.spoiled) return;
    await runner.end();
    runner = await startRunner(services, features, presence);
  }
  const stopWatching = repeat(1000, replaceIfSpoiled, (err) =>
    services.log.warn({ err }, 'Jobs are not running'),
  );
  return async () => {
    await stopWatching();
    await runner.end();
  };
}
