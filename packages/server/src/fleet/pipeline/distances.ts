import { dateIn } from '@haulyard/core/calendar/dates';
import { sql } from 'kysely';
import { enqueue } from '../../jobs/job';
import type { Work } from '../../runtime/work';
import { recountDistance } from '../history';
import type { Ping } from './delivery';
import type { Marker, Move } from './markers';
import { arrayOf } from './store-pings';

/** A fix this far behind the marker is part of a backlog, which fills a gap that was counted as a straight line. */
const BACKLOG_MS = 2 * 60_000;
/** Every time zone's days start on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * 60_000;

interface TruckDay {
  truckId: string;
  date: string;
}

/** Keeps each truck's distance for the day up to date. */
export async function addDistances(
  work: Work,
  moves: Move[],
  markers: Map<string, Marker>,
  stored: Ping[],
): Promise<void> {
  const dates = new Map([[Math.floor(+work.now / QUARTER_HOUR_MS), work.today]]);
  const dateOf = (at: number): string => {
    const quarter = Math.floor(at / QUARTER_HOUR_MS);
    if (!dates.has(quarter)) dates.set(quarter, dateIn(work.company.timezone, new Date(at)));
    return dates.get(quarter)!;
  };

  const driven: (TruckDay & { meters: number })[] = [];
  for (const { truckId, steps } of moves) {
    for (const { fix, meters } of steps) {
      const [date, last] = [dateOf(fix.at), driven.at(-1)];
      if (last?.truckId === truckId && last.date === date) last.meters += meters;
      else if (meters > 0) driven.push({ truckId, date, meters });
    }
  }
  if (driven.length > 0) {
    const each = (field: 'truckId' | 'date' | 'meters'): string => arrayOf(driven.map((day) => day[field]));
    await sql`
      insert into truck_distances (truck_id, date, meters)
      select * from unnest(${each('truckId')}::uuid[], ${each('date')}::date[], ${each('meters')}::float8[])
      on conflict (company_id, date, truck_id) do update set meters = truck_distances.meters + excluded.meters`.execute(
      work.db,
    );
  }

  const filledIn = new Map<string, TruckDay>();
  for (const { truckId, fix } of stored) {
    if (fix.at > (markers.get(truckId)!.fix?.at ?? 0) - BACKLOG_MS) continue;
    filledIn.set(`${truckId} ${dateOf(fix.at)}`, { truckId, date: dateOf(fix.at) });
  }
  for (const [key, day] of filledIn)
    await enqueue(work, recountDistance, day, { key, runAt: new Date(+work.now + BACKLOG_MS) });
}
