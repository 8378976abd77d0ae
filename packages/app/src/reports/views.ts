import type { SheetQuery, SheetRow } from '@haulyard/core/reports/api';
import type { FigureName } from '@haulyard/core/reports/figures';
import type { Range } from '@haulyard/core/reports/range';
import { type SheetName, SHEETS } from '@haulyard/core/reports/sheets';
import { urlOf } from '../navigation/urls';

/** Where the rows behind each figure are listed. */
const BEHIND = {
  revenue: { sheet: 'jobs', only: 'revenue' },
  drafted: { sheet: 'jobs', only: 'drafted' },
  unpriced: { sheet: 'jobs', only: 'unpriced' },
  margin: { sheet: 'jobs' },
  marginRate: { sheet: 'jobs' },
  truckCost: { sheet: 'jobs' },
  untimed: { sheet: 'jobs', only: 'untimed' },
  tipping: { sheet: 'loads' },
  jobs: { sheet: 'stops', only: 'jobs' },
  onTime: { sheet: 'stops', only: 'late' },
  failures: { sheet: 'stops', only: 'failures' },
  onSite: { sheet: 'stops', only: 'siteVisits' },
  distance: { sheet: 'distances' },
  containerUse: { sheet: 'rentals' },
  idleDays: { sheet: 'containers' },
  tons: { sheet: 'loads' },
  diversion: { sheet: 'loads' },
  byDestination: { sheet: 'loads' },
  diverted: { sheet: 'loads' },
  unweighed: { sheet: 'loads', only: 'unweighed' },
  uncosted: { sheet: 'loads', only: 'uncosted' },
  emitted: { sheet: 'distances' },
  avoided: { sheet: 'savings' },
  netSaving: { sheet: 'savings' },
  unestimated: { sheet: 'savings' },
} satisfies Partial<Record<FigureName, Pick<SheetQuery, 'sheet' | 'only'>>>;
export type Headline = keyof typeof BEHIND;

export interface ReportView {
  /** In the URL. */
  value: string | undefined;
  label: string;
  figures: Headline[];
  /** What the figures leave out or assume, shown when there is any. */
  caveats: Caveat[];
  /** Rows of tables, side by side where there is room. */
  sheets: SheetName[][];
}
export type Caveat = 'drafted' | 'unpriced' | 'untimed' | 'uncosted' | 'unweighed';

export const VIEWS: ReportView[] = [
  {
    value: undefined,
    label: 'Overview',
    figures: ['revenue', 'margin', 'jobs', 'onTime', 'tons', 'diversion'],
    caveats: ['drafted', 'unpriced', 'unweighed'],
    sheets: [['customerRevenue', 'tonnage'], ['periods']],
  },
  {
    value: 'margin',
    label: 'Margin',
    figures: ['margin', 'marginRate', 'revenue', 'drafted', 'tipping', 'truckCost'],
    caveats: ['unpriced', 'uncosted', 'untimed'],
    sheets: [['jobs'], ['customerMargins'], ['sizeMargins'], ['truckMargins']],
  },
  {
    value: 'operations',
    label: 'Operations',
    figures: ['jobs', 'failures', 'onSite', 'distance', 'containerUse', 'idleDays'],
    caveats: [],
    sheets: [['truckHauls'], ['driverHauls', 'reasons'], ['facilities'], ['containers', 'idle']],
  },
  {
    value: 'diversion',
    label: 'Diversion',
    figures: ['diversion', 'byDestination', 'tons', 'diverted'],
    caveats: ['unweighed'],
    sheets: [['materialDiversion'], ['customerDiversion']],
  },
  {
    value: 'emissions',
    label: 'Emissions',
    figures: ['emitted', 'avoided', 'netSaving', 'unestimated'],
    caveats: ['unweighed'],
    sheets: [['savings'], ['truckEmissions']],
  },
];

export const rowsBehind = (figure: Headline, range: Range): string =>
  urlOf('/reports/rows', { ...BEHIND[figure], ...range });

const OPENS: Partial<Record<SheetName, Pick<SheetQuery, 'sheet' | 'by'>>> = {
  periods: { sheet: 'jobs' },
  customerRevenue: { sheet: 'jobs' },
  customerMargins: { sheet: 'jobs' },
  sizeMargins: { sheet: 'jobs' },
  truckMargins: { sheet: 'jobs' },
  truckHauls: { sheet: 'stops' },
  driverHauls: { sheet: 'stops' },
  reasons: { sheet: 'stops' },
  containers: { sheet: 'rentals', by: 'size' },
  truckEmissions: { sheet: 'distances' },
};

/** A row opens its record, or the rows that it sums. */
export function urlOfRow({ sheet, from, to }: SheetQuery, { id, link, cells }: SheetRow): string {
  if (link) return link;
  if (sheet === 'customerDiversion') return urlOf(`/customers/${id}`, { tab: 'diversion', from, to });
  const rows = { by: SHEETS[sheet].by, ...(OPENS[sheet] ?? { sheet: 'loads' }) };
  const group = rows.by ? { from, to, group: id, name: cells.name } : { from: cells.from, to: cells.to };
  return urlOf('/reports/rows', { ...rows, ...group });
}
