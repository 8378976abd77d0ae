import { conflict, invalid } from '@haulyard/core/contract/errors';
import { sensorKey, type SensorLink } from '@haulyard/core/sensors/api';
import { fillOf, READY_PCT } from '@haulyard/core/sensors/fill';
import { resolveAlert } from '../alerts/alerts';
import { audit } from '../audit/audit';
import type { Work } from '../runtime/work';
import { noteFill } from './apply-uplink';
import type { SensorRow } from './tables';
import { mountsOf } from './take-uplinks';

/** What a sensor measured in one container says nothing of the next. */
const UNMEASURED = {
  lastDistanceMm: null,
  lastFillPct: null,
  lastFillAt: null,
  ready: false,
  batteryLow: false,
  flaggedOffline: false,
};

function checkCalibration({ emptyMm, fullMm }: SensorLink): void {
  if (emptyMm === null && fullMm === null) return;
  if (emptyMm === null || fullMm === null)
    throw invalid(emptyMm === null ? 'emptyMm' : 'fullMm', 'Enter both distances, or neither');
  if (fullMm >= emptyMm) throw invalid('fullMm', 'A full load is nearer to the sensor than the floor is');
}

function containerWith({ db }: Work, sensorId: string): Promise<{ id: string; code: string } | undefined> {
  return db
    .selectFrom('containers')
    .select(['id', 'code'])
    .where('sensorId', '=', sensorId)
    .executeTakeFirst();
}

async function putOn(work: Work, id: string, sensorId: string | null, summary: string): Promise<void> {
  await work.db.updateTable('containers').set({ sensorId }).where('id', '=', id).execute();
  for (const kind of ['readyForPickup', 'sensorOffline', 'lowBattery'] as const)
    await resolveAlert(work, kind, id);
  await audit(work, 'containers', id, summary);
  work.changed('containers', id);
}

/** The next message may be a day away, so the last distance is read again with the new calibration. */
async function readAgain(work: Work, sensor: SensorRow): Promise<void> {
  const fillPct = fillOf({ distanceMm: sensor.lastDistanceMm }, sensor);
  const mount = (await mountsOf(work, [sensor])).get(sensor.id);
  if (!mount || typeof fillPct === 'string' || fillPct === sensor.lastFillPct) return;
  if (fillPct < READY_PCT) {
    sensor.ready = false;
    await resolveAlert(work, 'readyForPickup', mount.id);
  }
  await noteFill(work, sensor, mount, fillPct, sensor.lastFillAt ?? sensor.lastSeenAt!);
  const { id, ready, lastFillPct, lastFillAt } = sensor;
  await work.db.updateTable('sensors').set({ ready, lastFillPct, lastFillAt }).where('id', '=', id).execute();
}

export async function linkSensor(work: Work, link: SensorLink): Promise<void> {
  checkCalibration(link);
  const { id, make, emptyMm, fullMm } = link;
  const deviceId = sensorKey(link.deviceId);
  const settings = { make, emptyMm, fullMm, provider: make === 'haulyard' ? 'builtin' : 'external' } as const;
  const sensor = await work.db
    .insertInto('sensors')
    .values({ deviceId, ...settings })
    .onConflict((clash) => clash.columns(['companyId', 'deviceId']).doUpdateSet(settings))
    .returningAll()
    .executeTakeFirstOrThrow();
  work.changed('sensors', sensor.id);

  const holder = await containerWith(work, sensor.id);
  if (holder?.id === id.toLowerCase()) {
    await readAgain(work, sensor);
    return audit(work, 'containers', id, `Calibrated the sensor ${deviceId}`);
  }
  if (holder) throw invalid('deviceId', `This sensor is on container ${holder.code}. Unlink it there first.`);
  await work.db
    .updateTable('sensors')
    .set({ ...UNMEASURED, linkedAt: work.now.toISOString() })
    .where('id', '=', sensor.id)
    .execute();
  await putOn(work, id, sensor.id, `Linked the sensor ${deviceId}`);
}

export function unlinkSensor(work: Work, { id }: { id: string }): Promise<void> {
  return putOn(work, id, null, 'Unlinked the sensor');
}

/** Its row stays, since the fill history of the containers that it was on refers to it. */
export async function forgetSensor(work: Work, { id }: { id: string }): Promise<void> {
  const holder = await containerWith(work, id);
  if (holder) throw conflict(`This sensor is on container ${holder.code}. Unlink it there first.`);
  await work.db.updateTable('sensors').set({ lastSeenAt: null }).where('id', '=', id).execute();
  work.changed('sensors', id);
}
