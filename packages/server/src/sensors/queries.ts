import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { FILL_HISTORY_DAYS, type Sensor, type sensorsApi } from '@haulyard/core/sensors/api';
import { isOffline } from '@haulyard/core/sensors/fill';
import type { Work } from '../runtime/work';
import { openHaulOf } from './order-haul';

const MAX_READINGS_SHOWN = 5000;

/** A sensor on no container may be on a shelf, and is never offline. */
export function isSilent(
  { linkedAt, lastSeenAt }: Pick<Sensor, 'linkedAt' | 'lastSeenAt'>,
  now: Date,
): boolean {
  return linkedAt !== null && isOffline(lastSeenAt ?? linkedAt, now);
}

export async function listSensors({ db, now }: Work, containerId?: string): Promise<Sensor[]> {
  const sensors = await db
    .selectFrom('sensors')
    .leftJoin('containers', 'containers.sensorId', 'sensors.id')
    .selectAll('sensors')
    .select(['containers.id as containerId', 'code as containerCode'])
    .where((eb) =>
      containerId
        ? eb('containers.id', '=', containerId)
        : eb('containers.id', 'is not', null).or('lastSeenAt', 'is not', null),
    )
    .orderBy('sortCode', (by) => by.nullsFirst())
    .orderBy('deviceId')
    .execute();
  return sensors.map((sensor) => ({
    ...sensor,
    offline: sensor.containerId !== null && isSilent(sensor, now),
  }));
}

export async function sensorOf(
  work: Work,
  { id }: { id: string },
): Promise<OutputOf<typeof sensorsApi.ofContainer>> {
  const [sensor = null] = await listSensors(work, id);
  const container = await work.db
    .selectFrom('containers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const readings = await work.db
    .selectFrom('sensorReadings')
    .selectAll()
    .where('containerId', '=', id)
    .where('recordedAt', '>', new Date(+work.now - FILL_HISTORY_DAYS * 86_400_000).toISOString())
    .orderBy('recordedAt', 'desc')
    .limit(MAX_READINGS_SHOWN)
    .execute();
  return {
    sensor,
    readings: readings.reverse(),
    onSite: container.siteId !== null,
    haul: (await openHaulOf(work, container)) ?? null,
  };
}
