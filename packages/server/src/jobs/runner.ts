import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Feature, Stop } from '../runtime/feature';
import type { Services } from '../runtime/services';

export function runnerOptions(services: Services, features: Feature[]): RunnerOptions {
  const taskList: Record<string, Task> = {};
  for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
    taskList[job.name] = (envelope, { job: { attempts, max_attempts } }) => {
      const { companyId, payload } = envelope as { companyId: string; payload: never };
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

export async function startJobs(services: Services, features: Feature[]): Promise<Stop> {
  const schedules = features.flatMap((feature) => feature.schedules ?? []);
  const runner = await run({
    ...runnerOptions(services, features),
    parsedCronItems: parseCronItems(
      schedules.map(({ name, cron }) => ({
        task: name,
        match: cron,
        // A run that was missed while the server was down is made up once.
        options: { backfillPeriod: 25 * 3_600_000, jobKey: name, maxAttempts: 3 },
      })),
    ),
  });
  runner.promise.catch((err: unknown) => services.log.error({ err }, 'The job runner stopped'));
  return () => runner.stop();
}
