import { invalid } from '@haulyard/core/contract/errors';
import {
  DiversionFigures,
  type DiversionQuery,
  DiversionReport,
  type SheetRow,
} from '@haulyard/core/reports/api';
import { figuresOf } from '@haulyard/core/reports/figures';
import type { Dimension } from '@haulyard/core/reports/sheets';
import { NO_SUMS } from '@haulyard/core/reports/sums';
import { sql } from 'kysely';
import { lock } from '../../database/locks';
import { groupsOf, SITE_NAME } from '../groups';
import { listWork } from '../list-work';
import type { Reading } from '../reading';

const MAX_LOADS = 5000;
export const DIVERSION_FIGURES = DiversionFigures.keyof().options;

export async function diversionReport(reading: Reading, query: DiversionQuery): Promise<DiversionReport> {
  const { db, basis, treatments } = reading;
  const { customerId, siteId, from, to } = query;
  const customer = await db
    .selectFrom('customers')
    .select('name')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  const site = siteId
    ? await db
        .selectFrom('sites')
        .select(SITE_NAME.as('name'))
        .where((eb) => eb.and({ id: siteId, customerId }))
        .executeTakeFirstOrThrow(() => invalid('siteId', `This is not a site of ${customer.name}.`))
    : null;

  // No day is counted again meanwhile, so the totals are those of the loads listed.
  await lock(reading, 'reports');
  const theirs = sql<boolean>`loads > 0 and customer_id = ${customerId} ${siteId ? sql`and site_id = ${siteId}` : sql``}`;
  const loads = await listWork(
    reading,
    { sheet: 'loads', from, to, ascending: true, limit: MAX_LOADS },
    theirs,
  );
  if (loads.nextCursor)
    throw invalid(
      'from',
      `A diversion report holds at most ${MAX_LOADS} loads. Choose one site, or a shorter period.`,
    );
  const by = async (dimension: Dimension): Promise<SheetRow[]> =>
    (await groupsOf(reading, query, dimension, DIVERSION_FIGURES, theirs)).sort(
      (a, b) => Number(b.cells.tons) - Number(a.cells.tons),
    );
  const sorters = treatments.filter(
    ({ sorted, material, facility }) =>
      sorted &&
      loads.items.some(({ cells }) => cells.material === material && cells.facility === facility?.name),
  );
  // Parsing leaves the hauler's costs behind.
  return DiversionReport.parse({
    customerName: customer.name,
    siteName: site && site.name,
    total: (await by('customer'))[0]?.cells ?? figuresOf(DIVERSION_FIGURES, NO_SUMS, basis),
    materials: await by('material'),
    sites: await by('site'),
    sorters: [...new Set(sorters.map(({ facility }) => facility))],
    loads: loads.items,
  });
}
