import { jobName } from '@haulyard/core/orders/service';
import type { PriceRow } from '@haulyard/core/prices/prices';
import { audit } from '../audit/audit';
import { checkSize } from '../company/offered';
import type { Work } from '../runtime/work';

export async function savePrices(
  work: Work,
  { customerId, rows }: { customerId?: string; rows: PriceRow[] },
): Promise<void> {
  for (const row of rows) {
    checkSize(work, row.size);
    await work.db
      .insertInto('prices')
      .values({ ...row, customerId })
      .onConflict((clash) => clash.constraint('prices_one_row').doUpdateSet(row))
      .execute();
  }
  await audit(
    work,
    customerId ? 'customers' : 'companies',
    customerId ?? work.company.id,
    `Set the price of ${rows.map(jobName).join(', ')}`,
  );
  work.changed('prices', customerId, customerId ? { customerId } : { roles: ['customer'] });
}
