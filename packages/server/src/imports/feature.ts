import { conflict } from '@haulyard/core/contract/errors';
import { importsApi } from '@haulyard/core/imports/api';
import { fieldsOf } from '@haulyard/core/imports/fields';
import { CSV_CONTENT_TYPE, csvDownload } from '../exports/csv';
import { route } from '../http/route';
import { enqueue } from '../jobs/job';
import type { Feature } from '../runtime/feature';
import {
  checkAgain,
  discardImport,
  forgetOldImports,
  getImport,
  importJob,
  listImports,
  runImport,
  uploadImport,
} from './uploads';
import { dropSite, findWaitingSites, listWaitingSites, pinSite } from './waiting-sites';

export const imports: Feature = {
  routes: [
    route(importsApi.upload, uploadImport),
    route(importsApi.list, listImports),
    route(importsApi.get, (work, input) => getImport(work, input)),
    route(importsApi.check, checkAgain),
    route(importsApi.run, runImport),
    route(importsApi.discard, discardImport),
    route(importsApi.report, async ({ db }, { id }) => {
      const { fullReport } = await db
        .selectFrom('importFiles')
        .select('fullReport')
        .where('importId', '=', id)
        .executeTakeFirstOrThrow();
      if (!fullReport) throw conflict('This file has not been checked yet.');
      return { body: fullReport, contentType: CSV_CONTENT_TYPE, filename: 'import-report.csv' };
    }),
    route(importsApi.template, async (_work, { kind }) =>
      csvDownload(kind, [fieldsOf(kind).flatMap(({ label, rare }) => (rare ? [] : label))]),
    ),
    route(importsApi.waitingSites, listWaitingSites),
    route(importsApi.pin, pinSite),
    route(importsApi.findAgain, (work) => enqueue(work, findWaitingSites, null, { key: 'all' })),
    route(importsApi.dropSite, dropSite),
  ],
  jobs: [importJob, findWaitingSites],
  schedules: [forgetOldImports],
};
