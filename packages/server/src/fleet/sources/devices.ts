import { invalid } from '@haulyard/core/contract/errors';
import { Imei } from '@haulyard/core/fleet/device-id';
import type { DeviceLink, GpsDevice } from '@haulyard/core/fleet/sources-api';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import { onViolation } from '../../database/errors';
import type { Work } from '../../runtime/work';

export function listDevices({ db }: Work, { truckId }: { truckId?: string }): Promise<GpsDevice[]> {
  return db
    .selectFrom('gpsDevices')
    .leftJoin('sources', 'sources.id', 'gpsDevices.sourceId')
    .leftJoin('trucks', 'trucks.id', 'gpsDevices.truckId')
    .selectAll('gpsDevices')
    .select(['sources.name as sourceName', 'trucks.name as truckName'])
    .$if(truckId !== undefined, (query) => query.where('truckId', '=', truckId!))
    .orderBy('trucks.name', (by) => by.nullsFirst())
    .orderBy('deviceId')
    .execute();
}

function imeiIn(typed: string): string {
  const imei = Imei.safeParse(typed.replace(/[\s-]/g, ''));
  if (!imei.success) throw invalid('deviceId', imei.error.issues[0]!.message);
  return imei.data;
}

export async function linkDevice(
  work: Work,
  { sourceId, truckId, deviceId: typed }: DeviceLink,
): Promise<void> {
  const deviceId = sourceId ? typed : imeiIn(typed);
  const known = await work.db
    .updateTable('gpsDevices')
    .set({ truckId })
    .where('deviceId', '=', deviceId)
    .where('sourceId', sourceId ? '=' : 'is', sourceId)
    .returning('id')
    .executeTakeFirst();
  if (!known) {
    await work.db
      .insertInto('gpsDevices')
      .values({ sourceId, deviceId, truckId })
      .execute()
      .catch(
        onViolation('gps_devices_imei_taken', () =>
          invalid('deviceId', 'Another company has this tracker. Check the number, or have them remove it.'),
        ),
      );
  }
  await audit(work, 'trucks', truckId, `Linked the GPS device ${deviceId}`);
  await noteTruckSources(work);
}

export async function removeDevice(work: Work, { id }: { id: string }): Promise<void> {
  const { truckId, deviceId } = await work.db
    .deleteFrom('gpsDevices')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (truckId) await audit(work, 'trucks', truckId, `Removed the GPS device ${deviceId}`);
  await noteTruckSources(work);
}

/** A truck's GPS is external while another system reports for it. Phones and our own trackers are built in. */
export async function noteTruckSources(work: Work): Promise<void> {
  await sql`
    with external as materialized (
      select truck_id, min(device_id) as device_id from gps_devices where source_id is not null group by truck_id
    ), unlinked as (
      update trucks set gps_source = 'builtin', external_device_id = null
      where gps_source = 'external' and id not in (select truck_id from external where truck_id is not null)
    )
    update trucks set gps_source = 'external', external_device_id = device_id
    from external where trucks.id = truck_id and external_device_id is distinct from device_id`.execute(
    work.db,
  );
  work.changed('trucks');
  work.changed('integrations');
}
