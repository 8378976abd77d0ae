import { changedMeanwhile, conflict } from '@haulyard/core/contract/errors';
import type { PriceEdit } from '@haulyard/core/prices/api';
import { priceName } from '@haulyard/core/prices/prices';
import { audit, auditEdit } from '../audit/audit';
import { checkMaterial, checkSize } from '../company/offered';
import { lock } from '../database/locks';
import { deleteUnused } from '../database/records';
import type { Work } from '../runtime/work';
import { priceList } from './offered-prices';

/** A price's history is kept with whoever's list it is on. */
function owner(work: Work, customerId: string | null): [table: string, id: string] {
  return customerId ? ['customers', customerId] : ['companies', work.company.id];
}

function pricesChanged(work: Work, customerId: string | null): void {
  work.changed('prices', customerId ?? undefined, customerId ? { customerId } : { roles: ['customer'] });
}

export async function savePrices(
  work: Work,
  { customerId = null, rows }: { customerId?: string | null; rows: PriceEdit[] },
): Promise<void> {
  await lock(work, 'prices');
  const saved = new Map((await priceList(work, customerId)).map((row) => [priceName(row), row]));
  for (const { version: startedFrom, ...row } of rows) {
    const { serviceType: _, size, material, ...terms } = row;
    checkSize(work, size);
    if (material) checkMaterial(work, material);
    const before = saved.get(priceName(row));
    if (startedFrom === null && before)
      throw conflict(`${priceName(row)} already has a price. Change that one instead.`);
    if (startedFrom !== undefined && startedFrom !== (before?.version ?? null))
      throw changedMeanwhile('price');
    await work.db
      .insertInto('prices')
      .values({ ...row, customerId })
      .onConflict((clash) =>
        clash.constraint('prices_one_row').doUpdateSet({ ...terms, version: (before?.version ?? 0) + 1 }),
      )
      .execute();
    await auditEdit(
      work,
      ...owner(work, customerId),
      `Set the price of ${priceName(row)}`,
      before ?? {},
      before ? terms : { price: row.price },
    );
  }
  pricesChanged(work, customerId);
}

export async function removePrice(work: Work, { id }: { id: string }): Promise<void> {
  const row = await deleteUnused(work, 'prices', id);
  await audit(work, ...owner(work, row.customerId), `Removed the price of ${priceName(row)}`);
  pricesChanged(work, row.customerId);
}
