import type { companyApi, SetUpSteps } from '@haulyard/core/company/api';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';

/** A step is done once its records exist, however they came to: an import counts too. */
export async function checklist({ db }: Work): Promise<OutputOf<typeof companyApi.checklist>> {
  const { rows } = await sql<SetUpSteps & { hidden: boolean }>`
    select
      checklist_hidden as hidden,
      yard is not null as yard,
      exists (select from prices where customer_id is null) as prices,
      exists (select from trucks) as truck,
      exists (select from containers) or exists (select from container_counts) as containers,
      exists (select from users where role = 'driver') or exists (select from invites where role = 'driver') as driver
    from companies`.execute(db);
  const { hidden, ...done } = rows[0]!;
  return { done, hidden };
}
