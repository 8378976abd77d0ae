import { fork } from 'node:child_process';
import { once } from 'node:events';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import type { Import, ImportSummary } from '@haulyard/core/imports/api';
import { isClear } from '@haulyard/core/imports/report';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import { sql } from 'kysely';
import { enqueue, type Job, type Schedule } from '../jobs/job';
import { workerScript } from '../paths';
import type { Config } from '../runtime/config';
import type { UserWork, Work } from '../runtime/work';
import { isWorkbook } from './read-file';
import { failTurn, takeTurn, type Turn } from './take-turn';

export interface Errand {
  config: Config;
  now: string;
  companyId: string;
  turn: Turn;
}

const SUMMARY = ['id', 'kind', 'fileName', 'status', 'createdAt'] as const;
const LIGHT_BYTES = 200_000;
const KEPT_DAYS = 30;

/** A heavy file gets a process of its own, whose time and memory the server does not share. */
export const importJob: Job<Turn & { heavy: boolean }> = {
  name: 'import',
  attempts: 2,
  async run({ services, companyId }, { heavy, ...turn }) {
    if (!heavy) return takeTurn(services, companyId, turn);
    const child = fork(workerScript('import'), { execArgv: ['--max-old-space-size=1536'] });
    child.send({
      config: services.config,
      now: services.clock.now().toISOString(),
      companyId,
      turn,
    } satisfies Errand);
    const [code] = await once(child, 'exit');
    if (code !== 0)
      await failTurn(
        services,
        companyId,
        turn,
        'Reading the file broke off. If that happens again, split it or save it as CSV.',
      );
  },
};

export async function uploadImport(
  work: UserWork,
  file: Pick<Import, 'kind' | 'fileName'>,
  content: Buffer,
): Promise<ImportSummary> {
  if (content.length === 0) throw invalid('file', 'The file is empty.');
  // A workbook's size says little about what it unpacks to.
  const heavy = content.length > LIGHT_BYTES || isWorkbook(content);
  // A corrected file, or next month's, need not have its columns chosen again.
  const last = await work.db
    .selectFrom('imports')
    .select('settings')
    .where('kind', '=', file.kind)
    .where(sql<boolean>`settings ? 'forHeadings'`)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const settings = JSON.stringify({
    columns: last?.settings.columns,
    forHeadings: last?.settings.forHeadings,
  });
  const added = await work.db
    .insertInto('imports')
    .values({ ...file, heavy, settings, createdAt: work.now })
    .returning([...SUMMARY, 'turn'])
    .executeTakeFirstOrThrow();
  await work.db.insertInto('importFiles').values({ importId: added.id, content }).execute();
  await enqueue(work, importJob, { id: added.id, turn: added.turn, heavy, actor: work.actor });
  work.changed('imports', added.id);
  return added;
}

export function listImports({ db }: Work): Promise<ImportSummary[]> {
  return db.selectFrom('imports').select(SUMMARY).orderBy('createdAt', 'desc').limit(20).execute();
}

export function getImport({ db }: Work, { id }: { id: string }, { locked = false } = {}): Promise<Import> {
  return db
    .selectFrom('imports')
    .select([...SUMMARY, 'progress', 'settings', 'report', 'failure'])
    .where('id', '=', id)
    .$if(locked, (query) => query.forUpdate())
    .executeTakeFirstOrThrow();
}

async function nextTurn(
  work: UserWork,
  id: string,
  status: 'checking' | 'importing',
  settings: ImportSettings,
): Promise<void> {
  const turn = await work.db
    .updateTable('imports')
    .set((eb) => ({
      status,
      settings: JSON.stringify(settings),
      progress: 0,
      failure: null,
      turn: eb('turn', '+', 1),
    }))
    .where('id', '=', id)
    .returning(['id', 'turn', 'heavy'])
    .executeTakeFirstOrThrow();
  await enqueue(work, importJob, { ...turn, actor: work.actor });
  work.changed('imports', id);
}

export async function checkAgain(
  work: UserWork,
  { id, settings }: { id: string; settings: ImportSettings },
): Promise<void> {
  const { status } = await getImport(work, { id }, { locked: true });
  if (status === 'done') throw conflict('This file has been imported.');
  await nextTurn(work, id, 'checking', settings);
}

export async function runImport(work: UserWork, { id }: { id: string }): Promise<void> {
  const { status, report, settings } = await getImport(work, { id }, { locked: true });
  if (status === 'importing' || status === 'done') return;
  if (status !== 'checked') throw conflict('This file has not been checked yet.');
  if (!isClear(report!)) throw conflict("Settle the file's problems and questions first.");
  await nextTurn(work, id, 'importing', settings);
}

export async function discardImport(work: Work, { id }: { id: string }): Promise<void> {
  await work.db.deleteFrom('imports').where('id', '=', id).execute();
  work.changed('imports', id);
}

export const forgetOldImports: Schedule = {
  name: 'forgetOldImports',
  cron: '40 4 * * *',
  async run({ allCompanies, clock }) {
    const before = new Date(+clock.now() - KEPT_DAYS * 86_400_000).toISOString();
    await allCompanies.deleteFrom('imports').where('createdAt', '<', before).execute();
  },
};
