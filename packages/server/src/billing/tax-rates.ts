import type { Tax } from '@haulyard/core/billing/charge';
import type { TaxRate } from '@haulyard/core/billing/settings';
import { count } from '@haulyard/core/company/format';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import { onViolation } from '../database/errors';
import type { Work } from '../runtime/work';
import { taxChanged } from './retax-drafts';

export async function saveTaxRate(work: Work, { id, ...tax }: Tax & { id?: string }): Promise<TaxRate> {
  const saved = await work.db
    .insertInto('taxRates')
    .values({ id, ...tax })
    .onConflict((clash) => clash.columns(['companyId', 'id']).doUpdateSet(tax))
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onViolation('tax_rates_name_taken', () => invalid('name', 'Another tax rate has this name.')));
  await audit(work, 'companies', work.company.id, `Set the tax rate ${tax.name} to ${tax.rate}%`);
  if (id) await taxChanged(work);
  work.changed('prices');
  return saved;
}

export async function removeTaxRate(work: Work, { id }: { id: string }): Promise<void> {
  const sites = await work.db
    .selectFrom('siteBilling')
    .select('siteId')
    .where(sql<boolean>`${id} = any(tax_rate_ids)`)
    .execute();
  if (sites.length > 0)
    throw conflict(`This rate is used at ${count(sites.length, 'site')}. Take it off there first.`);
  const { name } = await work.db
    .deleteFrom('taxRates')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow();
  await audit(work, 'companies', work.company.id, `Deleted the tax rate ${name}`);
  work.changed('prices');
}
