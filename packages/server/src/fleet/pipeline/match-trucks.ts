import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import { endOf, LONGEST_SHIFT_MS } from '@haulyard/core/driver/shifts';
import { misdated } from '@haulyard/core/fleet/filter';
import { sql } from 'kysely';
import type { Work } from '../../runtime/work';
import type { Message } from '../protocols/message';
import { type Delivery, originOf, type Sender } from './delivery';

/** Past this many, a key that has leaked or a sender gone wrong adds no more to the list. */
export const MAX_UNLINKED = 5000;
/** "Last heard" is shown in minutes, so it need not be written with every ping. */
const HEARD_EVERY_MS = 60_000;

export type TruckOf = (sender: Sender, message: NonNullable<Message>) => string | null | undefined;

interface Heard {
  sender: Sender;
  deviceId: string;
  name: string | null;
}

function keyOf(sender: Sender, deviceId: string): string {
  return (sender.kind === 'phone' ? sender.driverId : originOf(sender)) + deviceId;
}

/** Finds the truck that each device may report for. */
export async function matchTrucks(work: Work, deliveries: Delivery[]): Promise<TruckOf> {
  const phones = new Map<string, Heard>();
  const devices = new Map<string, Heard>();
  let earliest = work.now.getTime();
  for (const { sender, messages } of deliveries) {
    for (const message of messages) {
      if (!message) continue;
      const heard = { sender, deviceId: message.deviceId, name: message.deviceName ?? null };
      (sender.kind === 'phone' ? phones : devices).set(keyOf(sender, message.deviceId), heard);
      if (message.at < earliest && !misdated(message.at, +work.now)) earliest = message.at;
    }
  }
  const turns = phones.size > 0 ? await turnsAtTheWheel(work, [...phones.values()], earliest) : null;
  const trucks = devices.size > 0 ? await linkedTrucks(work, devices) : null;
  return (sender, { deviceId, at }) => {
    const key = keyOf(sender, deviceId);
    if (sender.kind !== 'phone') return trucks!.get(key);
    return turns!.get(key)?.some(([from, until]) => at >= from && at <= until) ? deviceId : null;
  };
}

type Turn = [from: number, until: number];

/**
 * When each driver had each truck. A phone speaks for the truck that its driver has today. It may also still hold pings
 * from yesterday, or from an earlier shift, for one that has since gone to someone else.
 */
async function turnsAtTheWheel(
  { db, today, company }: Work,
  heard: Heard[],
  since: number,
): Promise<Map<string, Turn[]>> {
  const truckIds = heard.map(({ deviceId }) => deviceId);
  const yesterday = addDays(today, -1);
  const { rows } = await sql<{ key: string; day: string | null; startedAt: string; endedAt: string | null }>`
    select driver_id::text || truck_id as key, day, null as started_at, null as ended_at
    from unnest(${truckIds}::uuid[]) as truck_id, unnest(${[today, yesterday]}::date[]) as day,
      driver_on(truck_id, day) as driver_id
    where driver_id is not null
    union all
    select user_id::text || truck_id, null, started_at, ended_at from shifts
    where truck_id = any(${truckIds}) and started_at >= ${new Date(since - LONGEST_SHIFT_MS)}`.execute(db);

  const days: Record<string, Turn> = {
    [today]: [-Infinity, Infinity],
    [yesterday]: [+momentAt(company.timezone, yesterday), +momentAt(company.timezone, today)],
  };
  const turns = new Map<string, Turn[]>(rows.map(({ key }) => [key, []]));
  for (const { key, day, ...shift } of rows)
    turns.get(key)!.push(day ? days[day]! : [Date.parse(shift.startedAt), endOf(shift)]);
  return turns;
}

async function linkedTrucks(work: Work, heard: Map<string, Heard>): Promise<Map<string, string | null>> {
  const { rows } = await sql<{ id: string; key: string; truckId: string | null; fresh: boolean | null }>`
    select id, coalesce(source_id::text, 'tracker') || device_id as key, truck_id,
      last_heard_at > ${new Date(+work.now - HEARD_EVERY_MS)} as fresh
    from gps_devices
    where device_id = any(${[...heard.values()].map(({ deviceId }) => deviceId)})`.execute(work.db);
  const known = rows.filter(({ key }) => heard.has(key));
  const trucks = new Map(known.map(({ key, truckId }) => [key, truckId]));

  const due = known.filter(({ fresh }) => !fresh).map(({ id }) => id);
  if (due.length > 0) {
    await sql`
      update gps_devices set last_heard_at = ${work.now}
      where id = any(array(select id from gps_devices where id = any(${due}) for no key update skip locked))`.execute(
      work.db,
    );
  }
  const unknown = [...heard].filter(([key]) => !trucks.has(key)).map(([, device]) => device);
  if (unknown.length > 0) await offerForLinking(work, unknown);
  return trucks;
}

async function offerForLinking(work: Work, unknown: Heard[]): Promise<void> {
  const devices = unknown.flatMap(({ sender, deviceId, name }) =>
    sender.kind === 'source' ? [{ source: sender.sourceId, device: deviceId, name }] : [],
  );
  const { numAffectedRows } = await sql`
    insert into gps_devices (source_id, device_id, name, last_heard_at)
    select source, device, name, ${work.now}
    from json_to_recordset(${JSON.stringify(devices)}) as heard (source uuid, device text, name text)
    where source in (select id from sources)
    order by source, device
    limit (select greatest(0, ${MAX_UNLINKED} - count(*)) from gps_devices where truck_id is null)
    on conflict do nothing`.execute(work.db);
  if (numAffectedRows) work.changed('integrations');
}
