import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { stockedHauler } from '../../testing/hauler';
import { serverForFile } from '../../testing/server';
import { at, northOfSite, pingAt } from '../testing/drive';
import { connectSource, markerOf } from '../testing/sources';

const server = serverForFile();
const place = (time: string, meters = 0) => ({
  ...northOfSite(meters),
  speedKph: 40,
  heading: 90,
  recordedAt: at(time),
});
const ping = (time: string, meters = 0) => ({ deviceId: 'unit-7', ...place(time, meters) });

async function linked(settings: Parameters<typeof connectSource>[1]) {
  const hauler = await stockedHauler(server);
  const source = await connectSource(hauler, settings);
  await source.link('unit-7', hauler.truck.id);
  return { hauler, source };
}

test('an unknown device is offered to the company whose key it came with, and moves its truck once linked', async () => {
  const { hauler: other } = await linked({ kind: 'json' });
  const hauler = await stockedHauler(server);
  const source = await connectSource(hauler, { kind: 'json' });
  expect(await source.send(ping('08:59'))).toEqual({
    status: 200,
    accepted: 0,
    dropped: { unknownDevice: 1 },
  });
  expect(await hauler.admin.call(sourcesApi.devices, {})).toMatchObject([
    { deviceId: 'unit-7', truckId: null, lastHeardAt: at('09:00') },
  ]);

  await source.link('unit-7', hauler.truck.id);
  await source.send(ping('09:00'));
  expect(await markerOf(hauler)).toMatchObject(place('09:00'));
  expect(await markerOf(other)).toBeUndefined();
  expect(await source.shown()).toMatchObject({
    accepted: 1,
    dropped: { unknownDevice: 1 },
    lastDataAt: at('09:00'),
  });
  const truck = async () => (await hauler.admin.call(trucksApi.list, {}))[0];
  expect(await truck()).toMatchObject({ gpsSource: 'external', externalDeviceId: 'unit-7', status: 'idle' });

  await hauler.admin.call(sourcesApi.remove, { id: source.id });
  expect(await truck()).toMatchObject({ gpsSource: 'builtin', externalDeviceId: null });
  expect(await source.send(ping('09:01'))).toMatchObject({ status: 401 });
});

test("a replaced key stops at once, and one source's key opens no other kind of address", async () => {
  const { hauler, source } = await linked({ kind: 'json' });
  const sensors = await connectSource(hauler, { kind: 'chirpStack' });
  const { key } = await hauler.admin.call(sourcesApi.replaceKey, { id: source.id });
  for (const authorization of ['', `Bearer ${source.key}`, `Bearer ${sensors.key}`])
    expect(await source.send(ping('09:00'), { authorization })).toMatchObject({ status: 401 });
  const authorization = `Basic ${btoa(`anyone:${key}`)}`;
  expect(await source.send(ping('09:00'), { authorization })).toMatchObject({ accepted: 1 });
});

test('bad messages are counted and hold up none of the rest, and an outsize batch is refused', async () => {
  const { source } = await linked({ kind: 'json' });
  const batch = [
    { ...ping('08:58'), deviceId: 'nul\0' },
    { ...ping('08:59'), recordedAt: 'noon' },
    7,
    ping('09:00'),
  ];
  expect(await source.send(`\uFEFF${JSON.stringify(batch)}`)).toEqual({
    status: 200,
    accepted: 1,
    dropped: { unreadable: 3 },
  });
  expect(await source.send('{"deviceId":')).toEqual({ status: 200, accepted: 0, dropped: { unreadable: 1 } });
  expect(await source.send(Array(2001).fill(0))).toMatchObject({
    status: 413,
    message: expect.stringContaining('2000'),
  });
});

test('requests that come together are each acknowledged for their own pings, and a repeat is stored once', async () => {
  const { hauler, source } = await linked({ kind: 'json' });
  const minutes = Array.from({ length: 40 }, (_, index) => `08:${10 + (index % 20)}`);
  const receipts = await Promise.all(minutes.map((time) => source.send(ping(time))));
  expect(receipts.filter(({ accepted }) => accepted === 1)).toHaveLength(20);
  expect(receipts.filter(({ dropped }) => dropped.repeat === 1)).toHaveLength(20);
  expect((await markerOf(hauler)).recordedAt).toBe(at('08:29'));
});

test('OsmAnd gets an empty 200 for every point, and a heartbeat moves and freshens nothing', async () => {
  const { hauler, source } = await linked({ kind: 'osmand', speedUnit: 'metersPerSecond' });
  const replies = [await fetch(`${source.url}?id=unit-7&lat=39.8&lon=-89.64&speed=10`)];
  server.setTime(at('09:30'));
  for (const body of ['id=unit-7&batt=80', 'id=unit-7&lat=north&lon=1'])
    replies.push(await fetch(source.url, { method: 'POST', body: new URLSearchParams(body) }));
  replies.push(await fetch(`${source.url}?id=unit-7`, { method: 'POST' }));
  for (const reply of replies) expect([reply.status, await reply.text()]).toEqual([200, '']);
  expect(await markerOf(hauler)).toMatchObject({ speedKph: 36, recordedAt: at('09:00') });
  expect(await source.shown()).toMatchObject({
    lastDataAt: at('09:30'),
    dropped: { noFix: 2, unreadable: 1 },
  });
});

test("a truck that Traccar forwards for does not jump to its driver's phone", async () => {
  const { hauler, source } = await linked({ kind: 'traccar' });
  const position = { fixTime: at('09:00'), valid: true, latitude: 39.81, longitude: -89.64, speed: 20 };
  await source.send({ position, device: { uniqueId: 'unit-7' } });
  await pingAt(server, hauler, '09:00:30', northOfSite(0));
  expect(await markerOf(hauler)).toMatchObject({ lat: 39.81 });
  await pingAt(server, hauler, '09:03', northOfSite(0));
  expect(await markerOf(hauler)).toMatchObject(northOfSite(0));
});
