import { ApiError } from '@haulyard/core/contract/errors';
import { UnreadableFile } from '@haulyard/core/imports/kinds';
import type { Updateable } from 'kysely';
import type { Services } from '../runtime/services';
import { type Actor, inCompany, type Work } from '../runtime/work';
import { importFile } from './import-file';
import type { Progress } from './plan';
import { fullReportOf, reportOf } from './report';
import type { ImportTables } from './tables';

/** One check or run of an uploaded file. */
export interface Turn {
  id: string;
  turn: number;
  actor: Actor;
}

const PROGRESS_EVERY_MS = 300;
const UNDER_WAY = ['checking', 'importing'] as const;

/** The import was discarded, or checked again with other settings. */
class Overtaken extends Error {}

async function save(
  work: Work,
  { id, turn }: Turn,
  edit: Updateable<ImportTables['imports']>,
): Promise<boolean> {
  const { numUpdatedRows } = await work.db
    .updateTable('imports')
    .set(edit)
    .where((eb) => eb.and({ id, turn }))
    .where('status', 'in', UNDER_WAY)
    .executeTakeFirst();
  work.changed('imports', id);
  return numUpdatedRows > 0;
}

export async function failTurn(
  services: Services,
  companyId: string,
  turn: Turn,
  failure: string,
): Promise<void> {
  await inCompany(services, companyId, (work) => save(work, turn, { status: 'failed', failure }));
}

export async function takeTurn(services: Services, companyId: string, turn: Turn): Promise<void> {
  let shownAt = performance.now();
  // In a transaction of its own, since the import's is seen by nobody until it ends.
  const progress: Progress = async (share) => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    if (!(await inCompany(services, companyId, (work) => save(work, turn, { progress: share }))))
      throw new Overtaken();
    shownAt = performance.now();
  };
  try {
    await inCompany(services, companyId, (work) => checkOrRun(work, turn, progress), { actor: turn.actor });
  } catch (error) {
    if (error instanceof Overtaken) return;
    const isExplained = error instanceof UnreadableFile || error instanceof ApiError;
    if (!isExplained) services.log.error({ err: error, companyId }, 'An import failed');
    await failTurn(
      services,
      companyId,
      turn,
      isExplained ? error.message : 'Something went wrong on the server.',
    );
  }
}

async function checkOrRun(work: Work, turn: Turn, progress: Progress): Promise<void> {
  const { status, content, ...file } = await work.db
    .selectFrom('imports')
    .innerJoin('importFiles', 'importId', 'id')
    .select(['kind', 'fileName', 'content', 'settings', 'status', 'lookups'])
    .where((eb) => eb.and({ id: turn.id, turn: turn.turn }))
    .where('status', 'in', UNDER_WAY)
    .executeTakeFirstOrThrow(() => new Overtaken());
  const lookups = new Map(file.lookups);
  const result = await importFile(
    work,
    { ...file, content: content!, dryRun: status === 'checking' },
    progress,
    lookups,
  );
  const isSaved = await save(work, turn, {
    status: result.imported ? 'done' : 'checked',
    progress: 1,
    report: JSON.stringify(reportOf(result)),
  });
  if (!isSaved) throw new Overtaken();
  await work.db
    .updateTable('importFiles')
    .set({
      fullReport: fullReportOf(result),
      ...(result.imported ? { content: null, lookups: '[]' } : { lookups: JSON.stringify([...lookups]) }),
    })
    .where('importId', '=', turn.id)
    .execute();
}
