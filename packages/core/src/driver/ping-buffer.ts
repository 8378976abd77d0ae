import type { Call } from '../contract/client';
import { ApiError } from '../contract/errors';
import { fleetApi, type GpsPing, MAX_PINGS } from '../fleet/api';
import { metersBetween } from '../fleet/fix';
import { oneAtATime } from '../outbox/outbox';

export type TruckPing = GpsPing & { truckId: string };

/** Small enough to get through on one bar of signal. */
const BATCH = 250;
const timeOf = ({ recordedAt }: GpsPing): number => Date.parse(recordedAt);

/** A phone gives a fix every second. A parked truck still reports, so that it arrives and does not turn stale. */
export function isWorthSending(ping: GpsPing, last: GpsPing | undefined): boolean {
  if (!last) return true;
  const seconds = Math.abs(timeOf(ping) - timeOf(last)) / 1000;
  const meters = metersBetween(last, ping);
  return seconds >= 30 || meters >= 200 || (seconds >= 10 && meters >= 15);
}

/** Past the limit, drops the pings whose loss leaves the shortest gap, so that the trail still covers the whole day. */
export function thinned<Ping extends GpsPing>(pings: readonly Ping[], limit = MAX_PINGS): Ping[] {
  const kept = [...pings];
  const times = kept.length > limit ? kept.map(timeOf) : [];
  const gapWithout = (at: number): number => times[at + 1]! - times[at - 1]!;
  while (kept.length > limit) {
    let least = 1;
    for (let at = 2; at < kept.length - 1; at++) if (gapWithout(at) < gapWithout(least)) least = at;
    kept.splice(least, 1);
    times.splice(least, 1);
  }
  return kept;
}

export interface PingPorts {
  read(): Promise<TruckPing[]>;
  write(pings: TruckPing[]): Promise<void>;
  call: Call;
}

export interface PingBuffer {
  add(ping: TruckPing): Promise<void>;
  /** Sends what it can, oldest first, and keeps the rest. */
  flush(): Promise<void>;
}

export function createPingBuffer({ read, write, call }: PingPorts): PingBuffer {
  const inTurn = oneAtATime();
  let held: TruckPing[] | undefined;
  let flushing: Promise<void> | undefined;

  const change = (edit?: (pings: TruckPing[]) => TruckPing[]): Promise<TruckPing[]> =>
    inTurn(async () => {
      held ??= await read();
      // A full phone goes on sharing its position, from memory.
      if (edit) await write((held = edit(held))).catch(() => {});
      return held;
    });

  async function flush(): Promise<void> {
    for (let pings = await change(); pings.length > 0;) {
      const { truckId } = pings[0]!;
      const batch = pings.filter((ping) => ping.truckId === truckId).slice(0, BATCH);
      try {
        await call(fleetApi.postPings, { truckId, pings: batch });
      } catch (error) {
        if (!(error instanceof ApiError) || error.transient || error.status === 401) return;
      }
      pings = await change((all) => all.filter((ping) => !batch.includes(ping)));
    }
  }

  return {
    add: async (ping) => void (await change((pings) => thinned([...pings, ping]))),
    flush: () => (flushing ??= flush().finally(() => (flushing = undefined))),
  };
}
