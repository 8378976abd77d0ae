import { EventEmitter } from 'node:events';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Presence } from '../operations/presence';
import type { Feature, Stop } from '../runtime/feature';
import { repeat } from '../runtime/repeat';
import type { Services } from '../runtime/services';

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

/** A runner stops if the database is away when it has a result to record, so another then takes its place. */
export async function startJobs(services: Services, features: Feature[], presence: Presence): Promise<Stop> {
  const parsedCronItems = parseCronItems(
    features
      .flatMap((feature) => feature.schedules ?? [])
      .map(({ name, cron }) => ({
        task: name,
        match: cron,
        // A run that was missed while the server was down is made up once.
        options: { backfillPeriod: 25 * 3_600_000, jobKey: name, maxAttempts: 3 },
      })),
  );
  let runner: Runner | undefined;

  async function keepRunning(): Promise<void> {
    if (runner) return;
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => presence.runsJobsAs(workerPool.id));
    events.on('stop', () => (runner = undefined));
    events.on('job:failed', ({ job, error }) => {
      const { companyId } = job.payload as Envelope;
      services.log.error({ err: error, job: job.task_identifier, companyId }, 'A job failed for good');
    });
    runner = await run({
      ...runnerOptions(services, features),
      events,
      parsedCronItems,
      // Unbatched, a result that cannot be recorded is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  await keepRunning();
  const stopWatching = repeat(1000, keepRunning, (err) => services.log.warn({ err }, 'Jobs are not running'));
  return async () => {
    await stopWatching();
    await runner?.stop();
  };
}
