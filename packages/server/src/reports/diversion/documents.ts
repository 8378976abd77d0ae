import type { Company } from '@haulyard/core/company/company';
import { formatFor } from '@haulyard/core/company/format';
import { invalid } from '@haulyard/core/contract/errors';
import { DiversionLoad, type DiversionQuery, type DiversionReport } from '@haulyard/core/reports/api';
import { diversionFileName, methodNotes, unweighedNote } from '@haulyard/core/reports/diversion-notes';
import { rangeName } from '@haulyard/core/reports/range';
import { type Cells, type Field, FIELDS, headingOf } from '@haulyard/core/reports/sheets';
import { isNumeric, written } from '@haulyard/core/reports/units';
import { csvDownload } from '../../exports/csv';
import type { Exchange, Sendable } from '../../http/route';
import { heading, INK, paragraph, type Pdf, STRONG, type TextStyle } from '../../pdf/document';
import { facts } from '../../pdf/letterhead';
import { onLetterhead } from '../../pdf/paper';
import { type Row, table } from '../../pdf/table';
import { csvCells, csvHeadings } from '../csv';
import { read } from '../reading';
import { DIVERSION_FIGURES, diversionReport } from './report';

/** About 70 pages. The server does nothing else while it lays them out. */
const MAX_PDF_LOADS = 2000;

const LARGE: TextStyle = { font: 'bold', size: 18 };
const SMALL: TextStyle = { size: 8.5 };

/** Each column's width in points. Zero shares what is left. */
type Widths = Partial<Record<Field, number>>;
const GROUP_COLUMNS: Widths = {
  name: 0,
  loads: 38,
  unweighed: 52,
  tons: 56,
  leftOut: 52,
  diverted: 56,
  diversion: 64,
  byDestination: 66,
};
const LOAD_COLUMNS: Widths = {
  date: 66,
  ticket: 54,
  material: 0,
  facility: 0,
  fate: 104,
  tons: 46,
  diverted: 46,
};

function prepare(
  exchange: Exchange,
  query: DiversionQuery,
): Promise<{ company: Company; report: DiversionReport }> {
  return read(exchange, query, async (reading) => ({
    company: reading.company,
    report: await diversionReport(reading, query),
  }));
}

/** The loads come first under one header, so that the file opens as a table. */
export async function diversionCsv(exchange: Exchange, query: DiversionQuery): Promise<Sendable> {
  const { company, report } = await prepare(exchange, query);
  const loads = { fields: DiversionLoad.keyof().options };
  const total = { fields: ['customer', 'site', 'from', 'to', ...DIVERSION_FIGURES] as const };
  const about = {
    customer: report.customerName,
    site: report.siteName ?? 'All sites',
    from: query.from,
    to: query.to,
  };
  return csvDownload(diversionFileName(query), [
    csvHeadings(company, loads),
    ...report.loads.map(({ cells }) => csvCells(company, loads, cells)),
    [],
    csvHeadings(company, total),
    csvCells(company, total, { ...about, ...report.total }),
    [],
    [`Hauled by ${company.name}`],
    ...methodNotes(company, report).map((note) => [note]),
  ]);
}

export async function diversionPdf(exchange: Exchange, query: DiversionQuery): Promise<Sendable> {
  const { company, report } = await prepare(exchange, query);
  const { total, materials, sites, loads } = report;
  if (loads.length > MAX_PDF_LOADS)
    throw invalid(
      'from',
      `A PDF holds at most ${MAX_PDF_LOADS} loads. Choose one site or a shorter period, or download the CSV.`,
    );
  const format = formatFor(company);
  const cell = (cells: Cells, field: Field): string => written(cells[field], FIELDS[field].unit, format);

  function section(
    pdf: Pdf,
    title: string,
    of: string,
    widths: Widths,
    rows: (Cells | string)[],
    sum?: Cells,
  ): void {
    const fields = Object.keys(widths) as Field[];
    const row = (cells: Cells | string, style = SMALL): Row =>
      typeof cells === 'string'
        ? { band: cells }
        : { cells: fields.map((field) => cell(cells, field)), style };
    heading(pdf, title);
    table(
      pdf,
      fields.map((field) => ({
        title: headingOf(field, { of, fields }),
        width: widths[field] || undefined,
        align: isNumeric(FIELDS[field].unit) ? 'right' : 'left',
      })),
      [
        ...rows.map((one) => row(one)),
        ...(sum ? [row({ ...sum, name: 'Total' }, { ...SMALL, ...STRONG })] : []),
      ],
    );
  }

  const head = {
    title: 'Diversion report',
    subtitle: rangeName(query, format),
    filename: `${diversionFileName(query)}.pdf`,
  };
  return onLetterhead({ services: exchange.services, company }, head, (pdf) => {
    facts(pdf, [
      { label: 'Customer', value: report.customerName, style: STRONG },
      { label: 'Site', value: report.siteName ?? 'All sites', style: STRONG },
    ]);
    facts(pdf, [
      { label: 'Diversion rate by material', value: cell(total, 'diversion'), style: LARGE },
      { label: 'By destination (LEED v4)', value: cell(total, 'byDestination'), style: LARGE },
      { label: 'Hauled', value: cell(total, 'tons'), style: LARGE },
      { label: 'Diverted', value: cell(total, 'diverted'), style: LARGE },
    ]);
    if (total.unweighed) paragraph(pdf, unweighedNote(total.unweighed), STRONG);
    if (loads.length === 0) return paragraph(pdf, 'No loads were collected in this period.');

    section(
      pdf,
      'Materials',
      'Material',
      GROUP_COLUMNS,
      materials.map(({ cells }) => cells),
      total,
    );
    if (sites.length > 1)
      section(
        pdf,
        'Sites',
        'Site',
        GROUP_COLUMNS,
        sites.map(({ cells }) => cells),
      );
    heading(pdf, 'How the rates are counted');
    for (const note of methodNotes(company, report)) {
      paragraph(pdf, note, { ...SMALL, color: INK.muted });
      pdf.y += 3;
    }
    const bySite = new Map<string, Cells[]>(sites.map(({ cells }) => [cells.name, []]));
    for (const { cells } of loads) bySite.get(cells.site)!.push(cells);
    section(pdf, 'Loads', '', LOAD_COLUMNS, [...bySite].flat(2));
  });
}
