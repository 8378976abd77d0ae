import type { SiteStock } from '@haulyard/core/containers/api';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';

/** What stands at each site: the numbered containers, and the rentals whose container has no known number. */
export async function onSites({ db }: Work, { size }: { size?: number }): Promise<SiteStock[]> {
  const { rows } = await sql<SiteStock>`
    select sites.id, label, address, lat, lon, held
    from sites join (
      select site_id, json_agg(stock order by code) as held
      from (
        select site_id, size, code, id as container_id, null::uuid as rental_id from containers where status = 'deployed'
        union all
        select site_id, size, null, null, id from rentals where status = 'active' and container_id is null
      ) as stock
      where size = coalesce(${size ?? null}::int, size)
      group by site_id
    ) as stocked on stocked.site_id = sites.id`.execute(db);
  return rows;
}
