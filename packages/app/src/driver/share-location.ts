import { driverApi } from '@haulyard/core/driver/api';
import type { Shift } from '@haulyard/core/driver/day';
import {
  createPingBuffer,
  isWorthSending,
  type PingBuffer,
  type TruckPing,
} from '@haulyard/core/driver/ping-buffer';
import { endOf } from '@haulyard/core/driver/shifts';
import type { GpsPing } from '@haulyard/core/fleet/api';
import { filterReport } from '@haulyard/core/fleet/filter';
import type { Fix } from '@haulyard/core/fleet/fix';
import { isFor } from '@haulyard/core/outbox/command';
import { AppState } from 'react-native';
import { session } from '../api';
import { keepRunning, stopRunning } from '../device/background';
import { watchLocation } from '../device/location';
import { readRecords, writeRecord } from '../device/records';
import { callAs, currentOwner, ownOutbox } from '../outbox';
import { createStore } from '../store';

/** Undefined before the first fix. Null while location is switched off, or too rough for the server to take. */
export const position = createStore<Fix | null | undefined>(undefined);

const buffers = new Map<string, PingBuffer>();
let sharing: { shiftId: string; stop: () => void } | undefined;

function ownPings(): PingBuffer {
  const owner = currentOwner();
  const key = `pings ${owner}`;
  const buffer =
    buffers.get(owner) ??
    createPingBuffer({
      read: async () => (await readRecords<TruckPing[]>(key))[0] ?? [],
      write: (pings) => writeRecord(key, pings),
      call: callAs(owner),
    });
  buffers.set(owner, buffer);
  return buffer;
}

/** The server takes a phone's word for a truck only once it has heard of the shift. */
export function sendPings(): void {
  const commands = ownOutbox().commands.get();
  if (commands?.every((one) => !isFor(driverApi.startShift, one) || one.sentAt || one.refusal))
    void ownPings().flush();
}

/** Shares the phone's position for `shift`, or stops. No component holds it, since Android may close every screen. */
export function shareLocation(shift: Shift | undefined): void {
  if (sharing?.shiftId === shift?.id) return;
  sharing?.stop();
  sharing = shift && { shiftId: shift.id, stop: begin(shift) };
}

function begin(shift: Shift): () => void {
  const owner = currentOwner();
  const pings = ownPings();
  let last: GpsPing | undefined;
  let unwatch: (() => void) | undefined;

  function onFix(ping: GpsPing): void {
    if (Date.now() > endOf(shift)) return shareLocation(undefined);
    const fix = filterReport({ ...ping, at: Date.now() }, Date.now());
    position.set(typeof fix === 'string' ? null : fix);
    if (!position.get() || !isWorthSending(ping, last)) return;
    last = ping;
    void pings.add({ ...ping, truckId: shift.truckId }).then(sendPings);
  }

  // Out of sight, a browser drops its wake lock, iOS may pause its updates, and the driver may have switched GPS on.
  function resume(): void {
    const onFail = (): void => position.set(null);
    unwatch?.();
    unwatch = watchLocation({ onFix, onFail });
    keepRunning('On shift', 'Sharing your location until you end your shift.').catch(onFail);
  }

  resume();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const unsubscribe = session.subscribe(() => currentOwner() === owner || shareLocation(undefined));
  return () => {
    unwatch?.();
    appState?.remove();
    unsubscribe();
    position.set(undefined);
    void stopRunning();
  };
}
