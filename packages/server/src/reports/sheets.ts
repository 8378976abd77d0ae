import { formatFor } from '@haulyard/core/company/format';
import { invalid } from '@haulyard/core/contract/errors';
import type { Page } from '@haulyard/core/contract/fields';
import type { SheetQuery, SheetRow } from '@haulyard/core/reports/api';
import { ruleFor } from '@haulyard/core/reports/diversion';
import { factorSource } from '@haulyard/core/reports/emissions';
import { isFigure } from '@haulyard/core/reports/figures';
import { rangeName, usualStep } from '@haulyard/core/reports/range';
import { type Field, SHEETS } from '@haulyard/core/reports/sheets';
import { containerUseBySize, idleContainers } from './container-use';
import { groupsOf } from './groups';
import { listDistances, listRentals } from './list-sources';
import { listWork, type PageQuery } from './list-work';
import type { Reading } from './reading';
import { seriesOf } from './series';

const collator = new Intl.Collator('en', { numeric: true });

export async function readSheet(reading: Reading, query: PageQuery): Promise<Page<SheetRow>> {
  const { sheet, ascending, cursor = '0', limit } = query;
  const { fields, sortable, sort: usual } = SHEETS[sheet];
  const sort = query.sort ?? usual;
  if (!(sortable ?? fields).includes(sort))
    throw invalid('sort', `Sort by one of: ${(sortable ?? fields).join(', ')}.`);
  if (sheet === 'distances') return listDistances(reading, query);
  if (sheet === 'rentals') return listRentals(reading, query);
  if (sortable) return listWork(reading, query);

  if (!/^\d{1,9}$/.test(cursor)) throw invalid('cursor', 'Use the nextCursor of the page before.');
  const rows = await summedRows(reading, query);
  const end = Number(cursor) + limit;
  return {
    items: sorted(rows, sheet === 'periods' && sort === 'name' ? 'from' : sort, ascending).slice(
      Number(cursor),
      end,
    ),
    nextCursor: end < rows.length ? String(end) : null,
  };
}

async function summedRows(reading: Reading, query: SheetQuery): Promise<SheetRow[]> {
  const { sheet, step = usualStep(query) } = query;
  const { by, fields } = SHEETS[sheet];
  const names = fields.filter(isFigure);
  if (sheet === 'containers') return containerUseBySize(reading, query);
  if (sheet === 'idle') return idleContainers(reading);

  const saysSomething = ({ cells }: SheetRow): boolean => names.some((name) => cells[name]);
  if (by) {
    const groups = (await groupsOf(reading, query, by, names)).filter(saysSomething);
    if (sheet === 'savings')
      for (const { id, cells } of groups) {
        cells.source = factorSource(ruleFor(id, reading.basis.materials));
        cells.avoided ??= 'Not estimated';
      }
    return groups;
  }
  const format = formatFor(reading.company);
  const periods = (await seriesOf(reading, query, step, names)).steps.map(({ figures, ...days }) => ({
    id: days.from,
    cells: { name: rangeName(days, format), ...days, ...figures },
  }));
  return sheet === 'figures' ? periods : periods.filter(saysSomething);
}

/** Rows that lack the figure come last, whichever way it runs. */
function sorted(rows: SheetRow[], field: Field, ascending = false): SheetRow[] {
  return rows.sort(({ cells: first }, { cells: second }) => {
    const [a, b] = [first[field], second[field]];
    if (typeof a !== typeof b) return Number(typeof b === 'number') - Number(typeof a === 'number');
    const order = typeof a === 'number' ? a - Number(b) : collator.compare(String(a), String(b));
    return (ascending ? order : -order) || collator.compare(String(first.name), String(second.name));
  });
}
