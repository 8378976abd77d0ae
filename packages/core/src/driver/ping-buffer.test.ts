import fc from 'fast-check';
import type { Call } from '../contract/client';
import { notFound, unavailable } from '../contract/errors';
import { MAX_PINGS } from '../fleet/api';
import { createPingBuffer, isWorthSending, type PingPorts, thinned, type TruckPing } from './ping-buffer';

const START = Date.parse('2027-03-01T12:00:00Z');
const ping = (seconds: number, metersNorth = 0, truckId = 'a'): TruckPing => ({
  truckId,
  lat: 39.8 + metersNorth / 111_000,
  lon: -89.64,
  recordedAt: new Date(START + seconds * 1000).toISOString(),
});
const secondsOf = (pings: TruckPing[]) =>
  pings.map(({ recordedAt }) => (Date.parse(recordedAt) - START) / 1000);

function phone() {
  const state = { disk: [] as TruckPing[], got: [] as TruckPing[], failure: undefined as Error | undefined };
  const call = async (_: unknown, { truckId, pings }: { truckId: string; pings: TruckPing[] }) => {
    if (state.failure) throw state.failure;
    state.got.push(...pings.map((one) => ({ ...one, truckId })));
  };
  const open = (ports?: Partial<PingPorts>) =>
    createPingBuffer({
      read: async () => state.disk,
      write: async (pings) => void (state.disk = pings),
      call: call as Call,
      ...ports,
    });
  return Object.assign(state, { open });
}

test('a moving truck reports every 10 s, and a parked one every 30 s', () => {
  const after = (seconds: number, meters: number) => isWorthSending(ping(seconds, meters), ping(0));
  expect([after(9, 150), after(10, 150), after(29, 5), after(30, 0)]).toEqual([false, true, false, true]);
});

test('a full buffer still covers the whole shift, with no long gap', () => {
  const kept = secondsOf(thinned(Array.from({ length: 3000 }, (_, at) => ping(at * 10))));
  expect(kept).toHaveLength(MAX_PINGS);
  expect([kept[0], kept.at(-1)]).toEqual([0, 29_990]);
  expect(Math.max(...kept.slice(1).map((second, at) => second - kept[at]!))).toBe(20);
});

test('thinning keeps the order, the first ping and the newest', () => {
  const times = fc.uniqueArray(fc.nat(50_000), { minLength: 1, maxLength: 60 });
  fc.assert(
    fc.property(times, fc.integer({ min: 2, max: 20 }), (unsorted, limit) => {
      const all = unsorted.sort((a, b) => a - b);
      const kept = secondsOf(all.reduce<TruckPing[]>((held, at) => thinned([...held, ping(at)], limit), []));
      expect(kept).toEqual(all.filter((at) => kept.includes(at)));
      expect([kept.length, kept[0], kept.at(-1)]).toEqual([Math.min(limit, all.length), all[0], all.at(-1)]);
    }),
    { seed: 1 },
  );
});

test('pings outlast no signal and a restart, and each goes to its own truck', async () => {
  const device = phone();
  const pings = [ping(0), ping(10), ping(20, 0, 'b')];
  device.failure = unavailable('down');
  const before = device.open();
  for (const one of pings) await before.add(one).then(before.flush);
  device.failure = undefined;
  await device.open().flush();
  expect(device).toMatchObject({ got: pings, disk: [] });
});

test('a full phone goes on sending its position', async () => {
  const device = phone();
  const buffer = device.open({ write: () => Promise.reject(new Error('full')) });
  await buffer.add(ping(0)).then(buffer.flush);
  expect(device.got).toEqual([ping(0)]);
});

test("a deleted truck's pings are let go", async () => {
  const device = phone();
  device.failure = notFound();
  const buffer = device.open();
  await buffer.add(ping(0)).then(buffer.flush);
  expect(device.disk).toEqual([]);
});
