import type { Container } from '@haulyard/core/containers/api';
import { type DropReason, filterReport, misdated } from '@haulyard/core/fleet/filter';
import type { SensorReading } from '@haulyard/core/sensors/api';
import { fillOf, isBatteryLow, isOffline, isReady, type Measurement } from '@haulyard/core/sensors/fill';
import { raiseAlert, resolveAlert } from '../alerts/alerts';
import type { Work } from '../runtime/work';
import { DECODERS } from './decoders';
import type { SensorRow } from './tables';
import type { Uplink } from './uplinks';

/** The container that a sensor is on. */
export type Mount = Pick<Container, 'id' | 'code' | 'status' | 'movedAt'> &
  Record<'address' | 'customerName', string | null>;

export type NewReading = SensorReading & { containerId: string };

/** Brings `sensor` up to date with one message, alerting the office. It gives the reading, or why there is none. */
export async function applyUplink(
  work: Work,
  sensor: SensorRow,
  mount: Mount | undefined,
  uplink: Uplink & { at: number },
): Promise<NewReading | DropReason> {
  const { at } = uplink;
  const wrongDate = misdated(at, +work.now);
  // A sensor with a wrong clock is alive all the same.
  const seenAt = (wrongDate ? work.now : new Date(Math.min(at, +work.now))).toISOString();
  const newest = seenAt >= (sensor.lastSeenAt ?? '');
  if (newest) sensor.lastSeenAt = seenAt;
  if (!mount) return 'unknownDevice';
  if (sensor.flaggedOffline && !isOffline(seenAt, work.now)) {
    sensor.flaggedOffline = false;
    await resolveAlert(work, 'sensorOffline', mount.id);
  }
  if (wrongDate) return wrongDate;

  const measured = measurementIn(uplink, sensor);
  if (!measured) return 'unreadable';
  if (newest) {
    if (measured.distanceMm && !measured.tilted) sensor.lastDistanceMm = measured.distanceMm;
    await noteBattery(work, sensor, mount, measured);
  }
  const fillPct = fillOf(measured, sensor);
  if (typeof fillPct === 'string') return fillPct;
  const recordedAt = new Date(at).toISOString();
  if (recordedAt > (sensor.lastFillAt ?? '')) await noteFill(work, sensor, mount, fillPct, recordedAt);

  const fix = filterReport({ lat: measured.lat, lon: measured.lon, at }, at);
  const { lat, lon } = typeof fix === 'string' ? { lat: null, lon: null } : fix;
  const battery = measured.batteryPct ?? null;
  return { sensorId: sensor.id, containerId: mount.id, recordedAt, fillPct, battery, lat, lon };
}

function measurementIn({ frame, measurement }: Uplink, { make }: SensorRow): Measurement | null | undefined {
  if (!frame) return measurement;
  // The network's own housekeeping carries no payload.
  if (frame.payload.length === 0) return {};
  return make && make !== 'haulyard' ? DECODERS[make](frame.payload, frame.port) : null;
}

async function noteBattery(
  work: Work,
  sensor: SensorRow,
  { id, code }: Mount,
  measured: Measurement,
): Promise<void> {
  sensor.lastBattery = measured.batteryPct ?? sensor.lastBattery;
  const low = isBatteryLow(measured, sensor.batteryLow) ?? sensor.batteryLow;
  if (low === sensor.batteryLow) return;
  sensor.batteryLow = low;
  if (!low) return resolveAlert(work, 'lowBattery', id);
  await raiseAlert(work, {
    kind: 'lowBattery',
    subjectId: id,
    title: `Low sensor battery: container ${code}`,
    detail:
      measured.batteryPct == null ? 'Replace it soon.' : `${measured.batteryPct}% left. Replace it soon.`,
    link: `/containers/${id}`,
  });
}

export async function noteFill(
  work: Work,
  sensor: SensorRow,
  mount: Mount,
  fillPct: number,
  recordedAt: string,
): Promise<void> {
  const { id, code, status, movedAt } = mount;
  // A sensor that reports once a day can miss the emptying altogether, so each drop at a site starts a new filling.
  const droppedSince =
    status === 'deployed' && movedAt !== null && movedAt > (sensor.lastFillAt ?? '') && movedAt < recordedAt;
  const wasReady = sensor.ready && !droppedSince;
  const ready = isReady(wasReady, fillPct);
  if (sensor.ready && !(wasReady && ready)) await resolveAlert(work, 'readyForPickup', id);
  Object.assign(sensor, { ready, lastFillPct: fillPct, lastFillAt: recordedAt });
  // A reading from before its last move is of a load that has been hauled away.
  if (!ready || wasReady || status === 'inTransit' || recordedAt < (movedAt ?? '')) return;
  await raiseAlert(work, {
    kind: 'readyForPickup',
    subjectId: id,
    title: `Ready for pickup: container ${code}`,
    detail: [`${fillPct}% full`, mount.customerName, mount.address].filter(Boolean).join(' · '),
    link: `/containers/${id}`,
  });
}
