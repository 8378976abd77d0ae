import type { SyncKind } from '@haulyard/core/accounting/api';
import { enqueue, type Job, type Schedule } from '../jobs/job';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';
import { failPending, endConnection } from './problems';
import { pullChanges } from './pull-changes';
import { pushCustomer } from './push-customer';
import { pushCreditUse, pushPayment } from './push-payment';
import { pushSale } from './push-sale';
import { startSync } from './queue';
import { Disconnected, NeedsPerson, NoAnswer } from './quickbooks/faults';
import { connectionOf, openSession, saveConnection, type Session, syncsChanged } from './session';
import type { SyncRow } from './tables';

const RETRIES = 6;
const FIRST_WAIT_MS = 15_000;
const THROTTLED_WAIT_MS = 60_000;
/** A long queue gives other jobs their turn. */
const RECORDS_PER_RUN = 50;

/** Sends what is pending, oldest first, then reads what has changed in QuickBooks if that is due. */
export const syncJob: Job<{ retryAt: string | null }> = {
  name: 'syncAccounting',
  attempts: 3,
  run: ({ services, companyId }, { retryAt }) =>
    alone(services, companyId, retryAt, async () => {
      try {
        const session = await openSession(services, companyId);
        // A back-off that began after this was queued has a job of its own.
        if ((session.connection.retryAt ?? retryAt) === retryAt) await sync(session);
      } catch (error) {
        if (error instanceof NoAnswer) await inCompany(services, companyId, (work) => backOff(work, error));
        else if (error instanceof Disconnected)
          await inCompany(services, companyId, (work) => endConnection(work, 'expired'));
        else throw error;
      }
    }),
};

/** The lock ends with its connection, so a process that is killed holds nothing up, as it would a job queue. */
async function alone(
  services: Services,
  companyId: string,
  retryAt: string | null,
  run: () => Promise<void>,
): Promise<void> {
  const client = await services.pool.connect();
  try {
    const { rows } = await client.query('select pg_try_advisory_lock(hashtextextended($1, 0)) as taken', [
      `${companyId} accounting`,
    ]);
    if (rows[0].taken) await run();
    else
      await inCompany(services, companyId, (work) =>
        enqueue(work, syncJob, { retryAt }, { key: `after ${retryAt}`, runAt: after(1000) }),
      );
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}

/** Jobs fall due by the real time, whatever the server's clock says. */
const after = (ms: number): Date => new Date(Date.now() + ms);

async function sync(session: Session): Promise<void> {
  const { transact, connection } = session;
  if (!connection.settings) return;
  if (connection.retryAt) await transact((work) => saveConnection(work, { retryAt: null }));
  for (let done = 0; done < RECORDS_PER_RUN; done++) {
    // One that got no answer goes to the back, so that it cannot hold up the others.
    const row = await transact(({ db }) =>
      db
        .selectFrom('accountingSyncs')
        .selectAll()
        .where('state', '=', 'pending')
        .orderBy('misses')
        .orderBy('position')
        .limit(1)
        .executeTakeFirst(),
    );
    if (!row) return connection.wantsChanges ? pullChanges(session) : undefined;
    await push(session, row);
  }
  await transact((work) => startSync(work, { retryAt: null }));
}

async function push(session: Session, row: SyncRow): Promise<void> {
  const pushers = {
    customer: pushCustomer,
    invoice: pushSale,
    creditUse: pushCreditUse,
    payment: pushPayment,
  } satisfies Record<SyncKind, unknown>;
  const { kind, recordId, turn } = row;
  const settle = (outcome: Partial<SyncRow>): Promise<void> =>
    session.transact(async (work) => {
      await work.db
        .updateTable('accountingSyncs')
        .set(outcome)
        .where((eb) => eb.and({ kind, recordId, turn }))
        .execute();
      if (outcome.state === 'synced') await saveConnection(work, { misses: 0, syncedAt: work.now });
      syncsChanged(work);
    });
  try {
    if (!row.keptByHand) await pushers[kind](session, row);
  } catch (error) {
    if (error instanceof NeedsPerson) return settle({ state: 'error', error: error.message, fix: error.fix });
    // Whatever else went wrong counts as a miss too, or this record would head the queue for ever.
    if (!(error instanceof Disconnected))
      await settle(
        row.misses < RETRIES
          ? { misses: row.misses + 1 }
          : { state: 'error', error: gaveUp(error), fix: 'retry' },
      );
    throw error;
  }
  await settle({ state: 'synced', error: null, fix: null, misses: 0 });
}

function gaveUp(error: unknown): string {
  if (!(error instanceof NoAnswer)) return "Haulyard couldn't send this. The server's log says why.";
  return `${error.message} Haulyard tried ${RETRIES} more times, then stopped. Retry when it is back.`;
}

async function backOff(work: Work, error: NoAnswer): Promise<void> {
  const { misses = 0 } = (await connectionOf(work)) ?? {};
  if (misses >= RETRIES) {
    await failPending(work, gaveUp(error), 'retry');
    return saveConnection(work, { misses: 0, failure: error.message });
  }
  const retryAt = after(
    Math.max(FIRST_WAIT_MS * 2 ** misses, error.isThrottled ? THROTTLED_WAIT_MS : 0),
  ).toISOString();
  await saveConnection(work, { misses: misses + 1, retryAt });
  await startSync(work, { retryAt });
}

/** Intuit meters reads across all of an app's companies, which rules out looking much more often. */
export const lookForChanges: Schedule = {
  name: 'lookForAccountingChanges',
  cron: '*/15 * * * *',
  async run(services) {
    const connections = await services.allCompanies
      .updateTable('accountingConnections')
      .set({ wantsChanges: true })
      .where('status', '=', 'connected')
      .returning(['companyId', 'retryAt'])
      .execute();
    for (const connection of connections)
      await inCompany(services, connection.companyId, (work) => startSync(work, connection));
  },
};
