import { countDrop } from '@haulyard/core/fleet/filter';
import type { SourcedFix } from '@haulyard/core/fleet/fix';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../../runtime/work';
import type { Ping } from './delivery';

/** Numbers and ids need no quoting, and pg's own way to write an array takes several times as long. */
export function arrayOf(values: readonly (number | string | null)[]): string {
  return `{${values.map((value) => value ?? 'null').join()}}`;
}

/** The arguments of an `unnest` that gives truck_id, at, lat, lon, speed_kph, heading and origin. */
export function fixArrays(rows: readonly { truckId: string; fix: SourcedFix }[]): RawBuilder<unknown> {
  const each = (field: keyof SourcedFix): string => arrayOf(rows.map(({ fix }) => fix[field]));
  return sql`${arrayOf(rows.map(({ truckId }) => truckId))}::uuid[], ${each('at')}::float8[], ${each('lat')}::float8[],
    ${each('lon')}::float8[], ${each('speedKph')}::real[], ${each('heading')}::smallint[], ${each('origin')}::text[]`;
}

/** Adds to the history in one statement, and gives the pings that were new. A truck has one for each moment. */
export async function storePings({ db }: Work, pings: Ping[]): Promise<Ping[]> {
  const { rows } = await sql<{ place: number }>`
    with sent as (
      select *, to_timestamp(at / 1000) as recorded_at
      from unnest(${fixArrays(pings)}) with ordinality as ping (truck_id, at, lat, lon, speed_kph, heading, origin, place)
    ), stored as (
      insert into gps_pings (company_id, truck_id, recorded_at, lat, lon, speed_kph, heading, origin)
      select (select current_company()), truck_id, recorded_at, lat, lon, speed_kph, heading, origin from sent
      on conflict do nothing
      returning truck_id, recorded_at
    )
    select place from (
      select place from sent
      except select min(place) from sent join stored using (truck_id, recorded_at) group by truck_id, recorded_at
    ) as repeats
    where (select count(*) from stored) < ${pings.length}`.execute(db);

  const repeats = new Set(rows.map(({ place }) => place - 1));
  return pings.filter(({ receipt }, at) => {
    if (repeats.has(at)) countDrop(receipt.dropped, 'repeat');
    else receipt.accepted++;
    return !repeats.has(at);
  });
}
