import type { Availability, containersApi } from '@haulyard/core/containers/api';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { OPEN } from '@haulyard/core/orders/lifecycle';
import { sql } from 'kysely';
import { audit } from '../audit/audit';
import { checkSize } from '../company/offered';
import type { Work } from '../runtime/work';

/**
 * For each date, and each size on offer. A container is taken from the day of its delivery, and free again the day after its pickup.
 * A site holds as many as its rentals or the inventory say, whichever is more, since a driver may give no number.
 */
export async function availabilityOver(
  work: Work,
  dates: string[],
): Promise<(Availability & { date: string })[]> {
  const owned = work.company.numbersContainers
    ? sql`select size, count(*) filter (where status <> 'maintenance') as owned from containers where not archived group by size`
    : sql`select size, owned from container_counts`;
  const { rows } = await sql<Omit<Availability, 'free'> & { date: string }>`
    with on_sites as (
      select size, site_id, count(*) as held from rentals where status = 'active' group by size, site_id
      union all
      select size, site_id, count(*) from containers
      where status = 'deployed' and ${work.company.numbersContainers} group by size, site_id
    ), taken as (
      select size, max(held) as held, '-infinity'::date as since from on_sites group by size, site_id
      union all
      select size, 1, requested_date from orders where status = any(${OPEN}) and service_type = 'delivery'
      union all
      select size, -1, greatest(requested_date, ${work.today}) + 1 from orders
      where status = any(${OPEN}) and service_type = 'pickup'
        and (rental_id is not null or (size, site_id) in (select size, site_id from on_sites))
    ), changes as materialized (
      select size, since, sum(held) as held from taken group by size, since
    )
    select date, size, owned,
      (select greatest(sum(held), 0)::int from changes where changes.size = sizes.size and since <= date) as "out"
    from unnest(${work.company.sizes}::int[]) as sizes (size) left join (${owned}) as stock using (size)
      cross join unnest(${dates}::date[]) as dates (date)
    order by date, size`.execute(work.db);
  return rows.map((row) => ({ ...row, free: row.owned === null ? null : row.owned - row.out }));
}

export function availabilityOn(work: Work, date: string): Promise<Availability[]> {
  return availabilityOver(work, [date]);
}

export async function setOwned(
  work: Work,
  { counts }: ParsedInputOf<typeof containersApi.setOwned>,
): Promise<void> {
  for (const { size, owned } of counts) {
    checkSize(work, size);
    await work.db
      .insertInto('containerCounts')
      .values({ size, owned })
      .onConflict((clash) => clash.columns(['companyId', 'size']).doUpdateSet({ owned }))
      .execute();
  }
  const stock = counts.map(({ size, owned }) => `${owned} of ${size} yd`).join(', ');
  await audit(work, 'companies', work.company.id, `Counted the containers: ${stock}`);
  work.changed('containers');
}
