import { z } from 'zod';
import { ADMIN, OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Download, Nothing, pageInput, pageOf, ref, text } from '../contract/fields';
import type { Topic } from '../contract/realtime';
import { FigureName, Figures } from './figures';
import { Range, Step } from './range';
import { ReportSettings } from './settings';
import { Cells, Dimension, Field, Only, SheetName } from './sheets';

const LOAD_TOPICS: Topic[] = ['tickets', 'customers', 'facilities', 'company'];
const TOPICS: Topic[] = [...LOAD_TOPICS, 'invoices', 'rentals', 'containers'];

const Period = z.object({ from: z.iso.date(), to: z.iso.date(), figures: Figures });
export type Period = z.infer<typeof Period>;

const Series = Period.extend({ steps: z.array(Period) });
export type Series = z.infer<typeof Series>;

export const SheetQuery = Range.safeExtend({
  sheet: SheetName,
  step: Step.optional(),
  /** For a list of work: only that of the group whose `id` is `key`. */
  by: Dimension.optional(),
  key: text(300).optional(),
  only: Only.optional(),
  sort: Field.optional(),
  ascending: z.boolean().optional(),
});
export type SheetQuery = z.infer<typeof SheetQuery>;

/** `link` is the screen of the record that the row stands for. */
export const SheetRow = z.object({ id: z.string(), link: z.string().optional(), cells: Cells });
export type SheetRow = z.infer<typeof SheetRow>;

export const reportsApi = {
  summary: endpoint({
    method: 'GET',
    path: '/api/reports/summary',
    summary: 'Get figures for a range of days and for the period before, in all and by day, week or month',
    access: OFFICE,
    topics: TOPICS,
    input: Range.safeExtend({
      step: Step.optional(),
      figures: z.array(FigureName).max(40).default(['revenue', 'jobs', 'onTime', 'tons', 'diversion']),
    }),
    output: z.object({ current: Series, before: Series }),
  }),
  sheet: endpoint({
    method: 'GET',
    path: '/api/reports/sheets/:sheet',
    summary: 'List a breakdown, or the rows behind a figure',
    access: OFFICE,
    topics: TOPICS,
    input: SheetQuery.safeExtend(pageInput),
    output: pageOf(SheetRow),
  }),
  csv: endpoint({
    method: 'GET',
    path: '/api/reports/sheets/:sheet/csv',
    summary: 'Get the whole of a breakdown, or of the rows behind a figure, as CSV',
    access: OFFICE,
    input: SheetQuery,
    output: Download,
  }),
  settings: endpoint({
    method: 'GET',
    path: '/api/reports/settings',
    summary: 'Get the truck cost, emission factors and treatment of materials that reports use',
    access: OFFICE,
    topics: ['company'],
    input: Nothing,
    output: ReportSettings,
  }),
  saveSettings: endpoint({
    method: 'PUT',
    path: '/api/reports/settings',
    summary: 'Set the truck cost, emission factors and treatment of materials. Past periods follow',
    access: ADMIN,
    input: ReportSettings,
    output: ReportSettings,
  }),
};

export const DiversionQuery = Range.safeExtend({
  customerId: ref('customers'),
  siteId: ref('sites').optional(),
});
export type DiversionQuery = z.infer<typeof DiversionQuery>;

const Quantity = z.number().nullable();

/** A customer reads these, so they have no room for the hauler's costs. */
export const DiversionFigures = z.object({
  loads: Quantity,
  unweighed: Quantity,
  tons: Quantity,
  leftOut: Quantity,
  diverted: Quantity,
  diversion: Quantity,
  byDestination: Quantity,
});
export type DiversionFigures = z.infer<typeof DiversionFigures>;

export const DiversionLoad = z.object({
  date: z.iso.date(),
  number: z.string(),
  site: z.string(),
  ticket: z.string().nullable(),
  material: z.string(),
  facility: z.string().nullable(),
  fate: z.string(),
  tons: Quantity,
  diverted: Quantity,
});
export type DiversionLoad = z.infer<typeof DiversionLoad>;

const DiversionGroups = z.array(SheetRow.extend({ cells: DiversionFigures.extend({ name: z.string() }) }));

export const DiversionReport = z.object({
  customerName: z.string(),
  siteName: z.string().nullable(),
  total: DiversionFigures,
  materials: DiversionGroups,
  sites: DiversionGroups,
  /** The facilities whose own rate was applied. */
  sorters: z.array(z.object({ name: z.string(), diversionPct: z.string(), coverPct: z.string().nullable() })),
  loads: z.array(SheetRow.extend({ cells: DiversionLoad })),
});
export type DiversionReport = z.infer<typeof DiversionReport>;

const ofCustomer = { method: 'GET', access: OFFICE_OR_CUSTOMER, input: DiversionQuery } as const;

export const diversionApi = {
  get: endpoint({
    ...ofCustomer,
    path: '/api/customers/:customerId/diversion',
    summary: 'Get the diversion rates and every load of a customer, or of one site',
    topics: LOAD_TOPICS,
    output: DiversionReport,
  }),
  pdf: endpoint({
    ...ofCustomer,
    path: '/api/customers/:customerId/diversion/pdf',
    summary: "Get a customer's or a site's diversion report as a PDF",
    output: Download,
  }),
  csv: endpoint({
    ...ofCustomer,
    path: '/api/customers/:customerId/diversion/csv',
    summary: "Get a customer's or a site's diversion report as CSV",
    output: Download,
  }),
};
