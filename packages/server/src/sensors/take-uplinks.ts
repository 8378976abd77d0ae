import type { Receipt } from '@haulyard/core/fleet/api';
import { countDrop } from '@haulyard/core/fleet/filter';
import { sensorKey } from '@haulyard/core/sensors/api';
import { sql } from 'kysely';
import { MAX_UNLINKED } from '../fleet/pipeline/match-trucks';
import type { Pusher } from '../fleet/sources/authenticate';
import { tallySource } from '../fleet/sources/tally';
import type { Work } from '../runtime/work';
import { applyUplink, type Mount, type NewReading } from './apply-uplink';
import type { SensorRow } from './tables';
import type { Uplink, Uplinks } from './uplinks';

type Sender = Pick<Pusher, 'id' | 'kind'>;

/** What happens to sensors' messages, from any network. */
export async function takeUplinks(work: Work, source: Sender, sent: Uplinks): Promise<Receipt> {
  const uplinks = sent
    .filter((uplink) => uplink !== null)
    .map((uplink) => ({ ...uplink, deviceId: sensorKey(uplink.deviceId), at: uplink.at ?? +work.now }))
    .sort((one, other) => one.at - other.at);
  const receipt: Receipt = { accepted: 0, dropped: {} };
  countDrop(receipt.dropped, 'unreadable', sent.length - uplinks.length);

  if (uplinks.length > 0) {
    const sensors = await lockSensors(work, source, uplinks);
    const mounts = await mountsOf(work, [...sensors.values()]);
    const readings: NewReading[] = [];
    for (const uplink of uplinks) {
      const sensor = sensors.get(uplink.deviceId);
      const reading = sensor
        ? await applyUplink(work, sensor, mounts.get(sensor.id), uplink)
        : 'unknownDevice';
      if (typeof reading === 'string') countDrop(receipt.dropped, reading);
      else readings.push(reading);
    }
    receipt.accepted = await storeReadings(work, readings);
    countDrop(receipt.dropped, 'repeat', readings.length - receipt.accepted);
    for (const { companyId: _, id, ...state } of sensors.values())
      await work.db.updateTable('sensors').set(state).where('id', '=', id).execute();
    work.changed('sensors');
  }
  await tallySource(work, source.id, receipt);
  return receipt;
}

/** By device ID. A device that is new to us gets a row, so that it can be offered for linking. */
async function lockSensors(
  { db }: Work,
  { kind }: Sender,
  uplinks: Uplink[],
): Promise<Map<string, SensorRow>> {
  const names = new Map(uplinks.map(({ deviceId, deviceName }) => [deviceId, deviceName ?? null]));
  await sql`
    insert into sensors (device_id, name, provider)
    select device, name, ${kind === 'sensorJson' ? 'builtin' : 'external'}
    from unnest(${[...names.keys()]}::text[], ${[...names.values()]}::text[]) as heard (device, name)
    where not exists (select from sensors where device_id = device)
      and (select count(*) from sensors where linked_at is null and last_seen_at is not null) < ${MAX_UNLINKED}
    order by device
    on conflict do nothing`.execute(db);
  const sensors = await db
    .selectFrom('sensors')
    .selectAll()
    .where('deviceId', 'in', [...names.keys()])
    .orderBy('deviceId')
    .forNoKeyUpdate()
    .execute();
  return new Map(sensors.map((sensor) => [sensor.deviceId, sensor]));
}

export async function mountsOf({ db }: Work, sensors: SensorRow[]): Promise<Map<string | null, Mount>> {
  const sensorIds = sensors.map(({ id }) => id);
  const mounts = await db
    .selectFrom('containers')
    .leftJoin('sites', 'sites.id', 'containers.siteId')
    .leftJoin('customers', 'customers.id', 'sites.customerId')
    .select(['containers.id', 'sensorId', 'code', 'containers.status', 'movedAt'])
    .select(['sites.address', 'customers.name as customerName'])
    .where(sql<boolean>`sensor_id = any(${sensorIds})`)
    .where('containers.archived', '=', false)
    .execute();
  return new Map(mounts.map((mount) => [mount.sensorId, mount]));
}

/** Gives how many were new. A sensor has one reading for each moment. */
async function storeReadings({ db }: Work, readings: NewReading[]): Promise<number> {
  if (readings.length === 0) return 0;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('sensorReadings')
    .values(readings)
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}
