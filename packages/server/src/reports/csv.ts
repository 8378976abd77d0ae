import type { Company } from '@haulyard/core/company/company';
import { formatFor } from '@haulyard/core/company/format';
import { toDecimal } from '@haulyard/core/money/money';
import type { SheetQuery } from '@haulyard/core/reports/api';
import {
  type Cells,
  FIELDS,
  headingOf,
  type Sheet,
  sheetFileName,
  SHEETS,
} from '@haulyard/core/reports/sheets';
import { symbolOf, type Unit } from '@haulyard/core/reports/units';
import { type CsvCell, pagedCsv } from '../exports/csv';
import type { Exchange, Sendable } from '../http/route';
import { inCompany } from '../runtime/work';
import { read } from './reading';
import { readSheet } from './sheets';

type Layout = Pick<Sheet, 'fields' | 'of'>;

const PAGE_ROWS = 2000;

/** Cells are plain numbers that a spreadsheet can add, so each heading names its unit. */
export function csvHeadings(company: Company, layout: Layout): string[] {
  const spelt: Partial<Record<Unit, string>> = {
    money: company.currency,
    tons: company.tonUnit === 'shortTon' ? 'short tons' : 'tonnes',
    co2: 'estimated tonnes CO2e',
  };
  return layout.fields.map((field) => {
    const { unit } = FIELDS[field];
    const symbol = spelt[unit] ?? symbolOf(unit, formatFor(company));
    return headingOf(field, layout) + (symbol ? ` (${symbol})` : '');
  });
}

export function csvCells({ currency }: Company, { fields }: Layout, cells: Cells): CsvCell[] {
  return fields.map((field) => {
    const value = cells[field];
    return FIELDS[field].unit === 'money' && typeof value === 'number' ? toDecimal(value, currency) : value;
  });
}

export async function sheetCsv(exchange: Exchange, query: SheetQuery): Promise<Sendable> {
  const sheet = SHEETS[query.sheet];
  const { company, basis, treatments } = await read(exchange, query, async (reading) => reading);
  const limit = sheet.sortable ? PAGE_ROWS : Infinity;
  return pagedCsv(sheetFileName(query), csvHeadings(company, sheet), async (cursor) => {
    const page = await inCompany(exchange.services, company.id, (work) =>
      readSheet({ ...work, basis, treatments }, { ...query, cursor, limit }),
    );
    return { ...page, items: page.items.map(({ cells }) => csvCells(company, sheet, cells)) };
  });
}
