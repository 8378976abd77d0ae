import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { Stop } from '../runtime/feature';
import { OperatorError } from '../runtime/operator-error';
import { repeat } from '../runtime/repeat';
import type { Services } from '../runtime/services';

const BEAT_MS = 3000;
const LATELY = sql<string>`now() - interval '20 seconds'`;

/** Tells the other processes on the database that this one is alive. */
export interface Presence {
  runsJobsAs(jobRunner: string): void;
  stop: Stop;
}

export function liveProcesses(db: Db): Promise<{ secretCheck: string; jobRunner: string | null }[]> {
  return db
    .selectFrom('processes')
    .select(['secretCheck', 'jobRunner'])
    .where('seenAt', '>', LATELY)
    .execute();
}

/** graphile-worker alone would leave a killed process's jobs, and the queues behind them, locked for four hours. */
async function freeAbandonedJobs(db: Db): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
    where locked_at < ${LATELY} and pg_postmaster_start_time() < ${LATELY}
      and not exists (select from processes where job_runner = locked_by and seen_at > ${LATELY})
    having count(*) > 0`.execute(db);
}

export async function announceProcess({ allCompanies: db, secrets, config }: Services): Promise<Presence> {
  const own = {
    id: randomUUID(),
    secretCheck: secrets.sign('secret check', ''),
    jobRunner: null as string | null,
  };
  // The data folder's lock already keeps a private database to one process.
  await db
    .deleteFrom('processes')
    .$if(Boolean(config.databaseUrl), (all) => all.where('seenAt', '<', LATELY))
    .execute();
  if ((await liveProcesses(db)).some(({ secretCheck }) => secretCheck !== own.secretCheck)) {
    throw new OperatorError(
      "Another process on this database has a different secret. Set HAULYARD_SECRET on all of them to the text of the first one's secret.key.",
    );
  }
  const beat = async (): Promise<void> => {
    await db
      .insertInto('processes')
      .values(own)
      .onConflict((clash) => clash.column('id').doUpdateSet({ jobRunner: own.jobRunner, seenAt: sql`now()` }))
      .execute();
    if (own.jobRunner) await freeAbandonedJobs(db);
  };
  await beat();
  // A beat fails only while the database is away, which is logged elsewhere.
  const stopBeating = repeat(BEAT_MS, beat, () => {});
  return {
    runsJobsAs(jobRunner) {
      own.jobRunner = jobRunner;
      beat().catch(() => {});
    },
    async stop() {
      await stopBeating();
      await db
        .deleteFrom('processes')
        .where('id', '=', own.id)
        .execute()
        .catch(() => {});
    },
  };
}
