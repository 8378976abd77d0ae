import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { Place } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Download, Id, Instant, Nothing, pageInput, pageOf, ref, text } from '../contract/fields';
import { ImportKind, MAX_IMPORT_BYTES } from './kinds';
import { Report } from './report';
import { ImportSettings } from './settings';

/** `checked`: its preview is ready. `failed`: the file could not be read, or the run broke off; nothing was saved. */
export const ImportStatus = z.enum(['checking', 'checked', 'importing', 'done', 'failed']);
export type ImportStatus = z.infer<typeof ImportStatus>;

export const ImportSummary = z.object({
  id: Id,
  kind: ImportKind,
  fileName: z.string(),
  status: ImportStatus,
  createdAt: Instant,
});
export type ImportSummary = z.infer<typeof ImportSummary>;

export const Import = ImportSummary.extend({
  /** From 0 to 1. */
  progress: z.number(),
  settings: ImportSettings,
  report: Report.nullable(),
  failure: z.string().nullable(),
});
export type Import = z.infer<typeof Import>;

export const WaitingSite = z.object({
  id: Id,
  customerName: z.string(),
  label: z.string(),
  address: z.string(),
  containers: z.int(),
  orders: z.int(),
});
export type WaitingSite = z.infer<typeof WaitingSite>;

const one = z.object({ id: ref('imports') });
const oneSite = z.object({ id: ref('waiting_sites') });

export const importsApi = {
  upload: endpoint({
    method: 'POST',
    path: '/api/imports',
    summary: 'Send a CSV or XLSX file to be checked. Nothing is imported yet',
    access: OFFICE,
    upload: { maxBytes: MAX_IMPORT_BYTES },
    input: z.object({ kind: ImportKind, fileName: text(255) }),
    output: ImportSummary,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/imports',
    summary: 'List the latest imports',
    access: OFFICE,
    topics: ['imports'],
    input: Nothing,
    output: z.array(ImportSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/imports/:id',
    summary: "Get an import's progress, and its preview or result",
    access: OFFICE,
    topics: ['imports'],
    input: one,
    output: Import,
  }),
  check: endpoint({
    method: 'POST',
    path: '/api/imports/:id/check',
    summary: 'Check the file again, with other columns or answers',
    access: OFFICE,
    input: one.extend({ settings: ImportSettings }),
    output: Nothing,
  }),
  run: endpoint({
    method: 'POST',
    path: '/api/imports/:id/run',
    summary: 'Import a checked file: all of it, or nothing',
    access: OFFICE,
    input: one,
    output: Nothing,
  }),
  discard: endpoint({
    method: 'DELETE',
    path: '/api/imports/:id',
    summary: 'Forget an import and its file. What it imported stays',
    access: OFFICE,
    input: one,
    output: Nothing,
  }),
  report: endpoint({
    method: 'GET',
    path: '/api/imports/:id/report',
    summary: "Get every one of an import's problems, notes and results as CSV",
    access: OFFICE,
    input: one,
    output: Download,
  }),
  template: endpoint({
    method: 'GET',
    path: '/api/import-templates/:kind',
    summary: 'Get an empty CSV with the headings for one kind of import',
    access: OFFICE,
    input: z.object({ kind: ImportKind }),
    output: Download,
  }),
  waitingSites: endpoint({
    method: 'GET',
    path: '/api/waiting-sites',
    summary: 'List the imported addresses that wait for a pin, first those with containers or orders',
    access: OFFICE,
    topics: ['imports'],
    input: z.object(pageInput),
    output: pageOf(WaitingSite).extend({ total: z.int(), withWork: z.int() }),
  }),
  pin: endpoint({
    method: 'POST',
    path: '/api/waiting-sites/:id/pin',
    summary: 'Make a waiting address a site, with the containers and orders that waited for it',
    access: OFFICE,
    input: oneSite.extend({ place: Place }),
    output: Nothing,
  }),
  findAgain: endpoint({
    method: 'POST',
    path: '/api/waiting-sites/find',
    summary: 'Look for every waiting address again, as after loading another map',
    access: OFFICE,
    input: Nothing,
    output: Nothing,
  }),
  dropSite: endpoint({
    method: 'DELETE',
    path: '/api/waiting-sites/:id',
    summary: 'Give up a waiting address and its orders. Its containers go to the yard',
    access: OFFICE,
    input: oneSite,
    output: Nothing,
  }),
};
