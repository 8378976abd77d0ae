import type { Credentials, PolledKind } from '@haulyard/core/fleet/sources';
import { raiseAlert, resolveAlert } from '../../alerts/alerts';
import { enqueue, type Job, type Schedule } from '../../jobs/job';
import type { Services } from '../../runtime/services';
import { inCompany, type Work } from '../../runtime/work';
import { receive } from '../pipeline/receive';
import { pollGeotab } from '../providers/geotab';
import { pollMotive } from '../providers/motive';
import { type Fetch, type Poll, type Poller, ProviderError } from '../providers/provider';
import { pollSamsara } from '../providers/samsara';
import type { SourceRow } from '../tables';

const POLLERS = { samsara: pollSamsara, motive: pollMotive, geotab: pollGeotab };
/** Motive has no feed, so each poll fetches the whole fleet. */
const EVERY_SECONDS: Record<PolledKind, number> = { samsara: 10, motive: 30, geotab: 10 };
const AFTER_FAILURE_SECONDS = 60;
const AFTER_REFUSAL_SECONDS = 15 * 60;
const LONGEST_WAIT_SECONDS = 3600;
const OVERDUE_MS = 2 * 60_000;

/** Each poll books the next. The queue keeps real time, whatever the server's clock says. */
export async function pollIn(work: Work, id: string, seconds: number): Promise<void> {
  const runAt = new Date(Date.now() + seconds * 1000);
  await work.db.updateTable('sources').set({ nextPollAt: runAt }).where('id', '=', id).execute();
  await enqueue(work, pollProvider, { id }, { key: id, runAt });
}

async function readPage(
  { secrets, clock }: Services,
  source: SourceRow,
  fetch: Fetch,
): Promise<Poll<unknown>> {
  const opened = (sealed: string | null): unknown => JSON.parse((sealed && secrets.unseal(sealed)) ?? 'null');
  const credentials = opened(source.sealedCredentials) as Credentials | null;
  if (!credentials)
    throw new ProviderError("The saved key can't be read on this server. Enter it again.", { status: 401 });
  const poll = POLLERS[credentials.kind] as Poller<Credentials, unknown>;
  return poll(fetch, credentials, opened(source.sealedState), clock.now());
}

/** Takes one page. The cursor is saved after its positions, so a crash between them repeats a page and loses none. */
export async function pollOnce(
  services: Services,
  companyId: string,
  id: string,
  fetch: Fetch,
): Promise<void> {
  const read = ({ db }: Work): Promise<SourceRow | undefined> =>
    db.selectFrom('sources').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  const source = await inCompany(services, companyId, read);
  if (!source) return;

  const outcome = await readPage(services, source, fetch).catch((error: unknown) => {
    if (error instanceof ProviderError) return error;
    throw error;
  });
  if ('messages' in outcome && outcome.messages.length > 0)
    await receive(services, companyId, {
      sender: { kind: 'source', sourceId: id },
      messages: outcome.messages,
    });

  await inCompany(services, companyId, async (work) => {
    // A key that was replaced meanwhile has started polls of its own.
    if ((await read(work))?.sealedCredentials !== source.sealedCredentials) return;
    await (outcome instanceof ProviderError
      ? noteFailure(work, source, outcome)
      : notePage(work, source, outcome));
  });
}

async function notePage(
  work: Work,
  { id, kind, error }: SourceRow,
  { state, more }: Poll<unknown>,
): Promise<void> {
  await work.db
    .updateTable('sources')
    .set({ sealedState: work.services.secrets.seal(JSON.stringify(state)), error: null, errorAt: null })
    .where('id', '=', id)
    .execute();
  if (error) work.changed('integrations');
  await resolveAlert(work, 'gpsRefused', id);
  await pollIn(work, id, more ? 0 : EVERY_SECONDS[kind as PolledKind]);
}

async function noteFailure(
  work: Work,
  { id, name, error }: SourceRow,
  { message, details }: ProviderError,
): Promise<void> {
  const refused = details.status === 401 || details.status === 403;
  await work.db
    .updateTable('sources')
    .set({ error: message, errorAt: work.now })
    .where('id', '=', id)
    .execute();
  work.changed('integrations');
  if (refused && error !== message) {
    await raiseAlert(work, {
      kind: 'gpsRefused',
      subjectId: id,
      title: `No positions from ${name}`,
      detail: message,
      link: '/integrations/gps',
    });
  }
  const wait = details.retryAfterSeconds ?? (refused ? AFTER_REFUSAL_SECONDS : AFTER_FAILURE_SECONDS);
  await pollIn(work, id, Math.min(Math.max(1, wait), LONGEST_WAIT_SECONDS));
}

export const pollProvider: Job<{ id: string }> = {
  name: 'pollProvider',
  attempts: 3,
  run: ({ services, companyId }, { id }) => pollOnce(services, companyId, id, fetch),
};

/** Starts again the polls that a crash or a restore has cut off. */
export const resumePolls: Schedule = {
  name: 'resumePolls',
  cron: '*/2 * * * *',
  async run(services) {
    const overdue = await services.allCompanies
      .selectFrom('sources')
      .select(['companyId', 'id'])
      .where('nextPollAt', '<', new Date(Date.now() - OVERDUE_MS).toISOString())
      .execute();
    for (const { companyId, id } of overdue)
      await inCompany(services, companyId, (work) => pollIn(work, id, 0));
  },
};
