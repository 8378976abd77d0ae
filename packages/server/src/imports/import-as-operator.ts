import { ApiError } from '@haulyard/core/contract/errors';
import { nameKey } from '@haulyard/core/imports/words';
import { readConfig } from '../runtime/config';
import { withServices } from '../runtime/open-services';
import { OperatorError } from '../runtime/operator-error';
import type { Services } from '../runtime/services';
import { inCompany } from '../runtime/work';
import { importFile, type ImportRequest, type ImportResult } from './import-file';

/** Imports from the command line, whether or not the server is running. */
export function importAsOperator(request: ImportRequest, company?: string): Promise<ImportResult> {
  let shownAt = performance.now();
  function progress(share: number): void {
    if (performance.now() - shownAt < 1000) return;
    shownAt = performance.now();
    console.error(`Importing… ${Math.floor(share * 100)}%`);
  }
  return withServices(readConfig(), async (services) =>
    inCompany(services, await companyIdOf(services, company), (work) => importFile(work, request, progress)),
  ).catch((error: unknown) => {
    throw error instanceof ApiError ? new OperatorError(`${error.message} Nothing was imported.`) : error;
  });
}

async function companyIdOf({ allCompanies }: Services, wanted?: string): Promise<string> {
  const all = await allCompanies.selectFrom('companies').select(['id', 'name']).orderBy('name').execute();
  if (all.length === 0) throw new OperatorError('There is no company yet. Start Haulyard and sign up first.');
  const named = all.filter(({ id, name }) => !wanted || id === wanted || nameKey(name) === nameKey(wanted));
  if (named.length === 1) return named[0]!.id;
  const choices = all.map(({ id, name }) => `  ${id}  ${name}`).join('\n');
  throw new OperatorError(`Say which company, with --company and its name or id:\n${choices}`);
}
