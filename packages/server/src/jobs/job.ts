import { sql } from 'kysely';
import type { Services } from '../runtime/services';
import type { Work } from '../runtime/work';

export interface JobRun {
  services: Services;
  companyId: string;
  /** Counts from 1. */
  attempt: number;
  lastAttempt: boolean;
}

/**
 * Work for later, tried again with growing waits if it throws. It may run twice after a crash, so it must be safe to
 * repeat. It opens its own transactions with `inCompany`, and holds none while it calls an outside service.
 */
export interface Job<Payload> {
  name: string;
  attempts: number;
  run(context: JobRun, payload: Payload): Promise<void>;
}

/** Runs once across all processes at each match of `cron`, in UTC. */
export interface Schedule {
  name: string;
  cron: string;
  run(services: Services): Promise<void>;
}

export interface JobOptions {
  /** The company's jobs with the same queue name run one at a time. */
  queue?: string;
  /** Replaces the company's waiting job of this name with the same key. */
  key?: string;
  runAt?: Date;
}

/** The job exists only if this transaction commits. */
export async function enqueue<Payload>(
  work: Work,
  job: Job<Payload>,
  payload: Payload,
  options: JobOptions = {},
): Promise<void> {
  const queue = options.queue ? `${work.company.id} ${options.queue}` : null;
  const key = options.key ? `${work.company.id} ${job.name} ${options.key}` : null;
  await sql`select enqueue_job(
    ${job.name}, ${JSON.stringify(payload)}, ${queue}, ${options.runAt ?? null}, ${job.attempts}, ${key}
  )`.execute(work.db);
}

/** For a schedule. One company's failure is logged, and the others go on. */
export async function forEachCompany(
  services: Services,
  run: (companyId: string) => Promise<unknown>,
): Promise<void> {
  for (const { id } of await services.allCompanies.selectFrom('companies').select('id').execute()) {
    await run(id).catch((err: unknown) =>
      services.log.error({ err, companyId: id }, 'Scheduled work failed'),
    );
  }
}
