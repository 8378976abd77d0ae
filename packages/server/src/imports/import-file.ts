import { SIGNED_IN } from '@haulyard/core/accounts/roles';
import { IMPORT_KIND_NAMES, type ImportKind } from '@haulyard/core/imports/kinds';
import type { Outcome } from '@haulyard/core/imports/report';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import { Sheet } from '@haulyard/core/imports/sheet';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import { lock } from '../database/locks';
import type { Work } from '../runtime/work';
import type { Lookups } from './find-address';
import { BATCH, type Planner, type Progress } from './plan';
import { planContainers } from './plan-containers';
import { planCustomers } from './plan-customers';
import { planOrders } from './plan-orders';
import { planPrices } from './plan-prices';
import { planTickets } from './plan-tickets';
import { type FileTable, readTable } from './read-file';

export interface ImportRequest<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  fileName: string;
  content: Buffer;
  settings: ImportSettings;
  /** Only works out what would happen. */
  dryRun: boolean;
}

export interface ImportResult extends Outcome {
  table: FileTable;
  sheet: Omit<Sheet, 'rows'>;
  imported: boolean;
}

const PLANNERS: { [Kind in ImportKind]: Planner<Kind> } = {
  customers: planCustomers,
  prices: planPrices,
  containers: planContainers,
  orders: planOrders,
  tickets: planTickets,
};

/** Every write is in the one transaction of `work`, and none is made while a problem or a question stands. */
export async function importFile<Kind extends ImportKind>(
  work: Work,
  { kind, fileName, content, settings, dryRun }: ImportRequest<Kind>,
  progress: Progress,
  lookups: Lookups = new Map(),
): Promise<ImportResult> {
  const table = await readTable(kind, content, settings.sheet);
  const sheet = new Sheet(kind, table.grid, settings, work.company.currency);
  if (!dryRun) await lockImports(work);
  const planning = dryRun ? 1 : 0.3;
  const { steps, ...outcome } = await PLANNERS[kind](
    work,
    sheet,
    (share) => progress(share * planning),
    lookups,
  );

  const imported = !dryRun && sheet.clear;
  if (imported && steps.length > 0) {
    for (const [at, step] of steps.entries()) {
      await progress(planning + ((1 - planning) * at) / steps.length);
      await step();
      if (sheet.rows.length > BATCH) await sql`call analyze_filled_tables()`.execute(work.db);
    }
    await audit(
      work,
      'companies',
      work.company.id,
      `Imported ${IMPORT_KIND_NAMES[kind].toLowerCase()} from ${fileName}`,
    );
    recordsImported(work);
  }
  return { ...outcome, table, sheet, imported };
}

/** Two at once would each find the other's records missing, and add them again. */
export function lockImports(work: Work): Promise<void> {
  return lock(work, 'imports');
}

export function recordsImported(work: Work): void {
  work.changed('imports');
  for (const topic of ['customers', 'prices', 'containers', 'rentals'] as const)
    work.changed(topic, undefined, { roles: SIGNED_IN });
}
