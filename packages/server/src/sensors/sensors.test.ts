import { alertsApi } from '@haulyard/core/alerts/api';
import { fleetMapApi } from '@haulyard/core/fleet/map-api';
import { type SensorLink, sensorsApi } from '@haulyard/core/sensors/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { at } from '../fleet/testing/drive';
import { connectSource } from '../fleet/testing/sources';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { flagOfflineSensors } from './flag-offline';

const server = serverForFile();
const EUI = '24E1240000000001';
const MILESIGHT = { make: 'milesight', emptyMm: 2200, fullMm: 200 } as const;
const base64 = (hex: string) => Buffer.from(hex, 'hex').toString('base64');

async function withSensor(kind: 'sensorJson' | 'thingsStack' | 'chirpStack', link: Partial<SensorLink> = {}) {
  const hauler = await stockedHauler(server);
  const { call } = hauler.admin;
  const { id } = hauler.containers.find(({ code }) => code === '2017');
  const source = await connectSource(hauler, { kind });
  await call(sensorsApi.link, { id, deviceId: '24 e1 24 00 00 00 00 01', ...link });
  return {
    hauler,
    call,
    id,
    source,
    shown: () => call(sensorsApi.ofContainer, { id }),
    alerts: async (closed = false) => (await call(alertsApi.list, { closed })).items,
    read(time: string, reading: object) {
      server.setTime(at(time));
      return source.send({ deviceId: EUI, ...reading });
    },
    async drop() {
      const order = await hauler.assigned({ serviceType: 'delivery', material: 'Concrete' });
      await call(stopsApi.complete, { id: order.id, droppedCode: '2017' });
      return order;
    },
  };
}

test('each filling alerts once, and emptying closes its alert', async () => {
  const { read, alerts, shown } = await withSensor('sensorJson');
  for (const [hour, fillPct] of [90, 91, 88, 5, 86].entries()) await read(`1${hour}:00`, { fillPct });
  expect(await alerts()).toMatchObject([
    { title: 'Ready for pickup: container 2017', detail: '86% full', canOrder: false },
  ]);
  expect(await alerts(true)).toMatchObject([{ detail: '90% full', resolvedAt: at('13:00') }]);
  expect((await shown()).readings.map(({ fillPct }) => fillPct)).toEqual([90, 91, 88, 5, 86]);
});

test('a dismissed alert stays closed, and late, repeated or bad readings change nothing', async () => {
  const { call, source, read, alerts, shown } = await withSensor('sensorJson');
  await read('10:00', { fillPct: 90 });
  await call(alertsApi.dismiss, { ids: [(await alerts())[0].id] });
  const reading = (recordedAt: string, fillPct: number) => ({ deviceId: EUI, fillPct, recordedAt });
  expect(
    await source.send([
      reading(at('09:30'), 10),
      reading(at('10:00'), 90),
      reading('2037-01-01T00:00:00Z', 0),
      reading(at('10:01'), 250),
    ]),
  ).toEqual({ status: 200, accepted: 1, dropped: { repeat: 1, future: 1, unreadable: 1 } });
  await read('11:00', { fillPct: 92 });
  expect(await call(alertsApi.summary, {})).toEqual({ open: 0 });
  expect((await shown()).sensor).toMatchObject({ lastFillPct: 92, provider: 'builtin' });
});

test("one tap orders the haul on the container's own rental, once", async () => {
  const { call, id, drop, read, alerts, shown } = await withSensor('sensorJson');
  await expect(call(sensorsApi.orderHaul, { id, serviceType: 'swap' })).rejects.toThrow('not on a site');
  const { rentalId, siteId } = await drop();
  await read('10:00', { fillPct: 90 });
  expect(await alerts()).toMatchObject([{ canOrder: true, detail: expect.stringContaining('Acme Roofing') }]);

  const taps = await Promise.allSettled(
    [1, 2].map(() => call(sensorsApi.orderHaul, { id, serviceType: 'swap' })),
  );
  const orders = taps.flatMap((tap) => (tap.status === 'fulfilled' ? tap.value : []));
  expect(orders).toMatchObject([
    { rentalId, siteId, containerId: id, material: 'Concrete', requestedDate: '2027-03-01' },
  ]);
  expect(await alerts()).toEqual([]);
  expect((await shown()).haul.id).toBe(orders[0].id);
});

test('the alert names a haul that is already booked, in place of offering another', async () => {
  const { hauler, drop, read, alerts } = await withSensor('sensorJson');
  const { rentalId } = await drop();
  await read('10:00', { fillPct: 90 });
  const { id, number } = await hauler.order({ rentalId, material: 'Concrete', requestedDate: '2027-03-04' });
  expect(await alerts()).toMatchObject([
    { canOrder: false, haul: { id, number, requestedDate: '2027-03-04' } },
  ]);
});

test('collecting a container closes its alert, and its next drop is a new filling though no reading saw it empty', async () => {
  const { hauler, call, drop, read, alerts } = await withSensor('sensorJson');
  await drop();
  await read('10:00', { fillPct: 90 });
  server.setTime(at('11:00'));
  const pickup = await hauler.assigned({ serviceType: 'pickup' });
  await call(stopsApi.complete, { id: pickup.id, collectedCode: '2017', ticket: null });
  expect(await alerts()).toEqual([]);

  await drop();
  expect(await call(fleetMapApi.containers, {})).toMatchObject([
    { code: '2017', fillPct: null, ready: false },
  ]);
  await read('17:00', { fillPct: 87 });
  expect(await alerts()).toHaveLength(1);
  expect(await call(fleetMapApi.containers, {})).toMatchObject([{ fillPct: 87, ready: true }]);
});

test('a frame from The Things Stack is calibrated into a fill, and an error distance is seen but is no reading', async () => {
  const { source, alerts, shown } = await withSensor('thingsStack', MILESIGHT);
  const ids = { end_device_ids: { dev_eui: EUI } };
  const uplink = (time: string, hex: string) =>
    source.send({
      ...ids,
      received_at: `2027-03-01T${time}:00.000456789Z`,
      uplink_message: { f_port: 85, frm_payload: base64(hex) },
    });
  expect(await source.send({ ...ids, join_accept: {} })).toEqual({ status: 200, accepted: 0, dropped: {} });
  expect(await uplink('14:00', '01755004820000')).toMatchObject({ dropped: { noMeasurement: 1 } });
  expect(await shown()).toMatchObject({
    sensor: { lastSeenAt: at('08:00'), lastFillPct: null, lastBattery: 80 },
    readings: [],
  });
  expect(await alerts()).toEqual([]);

  await uplink('15:00', '04829001');
  expect((await shown()).sensor).toMatchObject({
    lastDistanceMm: 400,
    lastFillPct: 90,
    provider: 'external',
  });
  expect(await alerts()).toHaveLength(1);
});

test("ChirpStack's status warns of a low battery once, and its unknown devices are offered by name", async () => {
  const { call, source, alerts, shown } = await withSensor('chirpStack', { ...MILESIGHT, make: 'dragino' });
  const event = (kind: string, body: object, devEui = EUI.toLowerCase()) =>
    source.send({ deviceInfo: { devEui, deviceName: 'bin-12' }, ...body }, { query: `?event=${kind}` });
  await event('up', { fPort: 2, data: base64('0CE404B000010501') });
  for (const batteryLevel of [14, 17, 13]) await event('status', { batteryLevel });
  expect((await shown()).sensor).toMatchObject({ lastFillPct: 50, lastBattery: 13, batteryLow: true });
  await event('status', { batteryLevel: 100 });
  expect([await alerts(), await alerts(true)]).toMatchObject([[], [{ kind: 'lowBattery' }]]);

  expect(await event('up', {}, 'a840410000000002')).toMatchObject({ dropped: { unknownDevice: 1 } });
  const [stranger] = await call(sensorsApi.list, {});
  expect(stranger).toMatchObject({ deviceId: 'A840410000000002', name: 'bin-12', containerId: null });
  await call(sensorsApi.forget, { id: stranger.id });
  expect(await call(sensorsApi.list, {})).toHaveLength(1);
});

test('48 hours of silence flag a sensor offline, until it is heard again', async () => {
  const { source, read, alerts, shown } = await withSensor('sensorJson');
  await read('10:00', { fillPct: 20 });
  const checkAt = async (moment: string) => {
    server.setTime(moment);
    await flagOfflineSensors.run(server.services);
    return [(await shown()).sensor.offline, (await alerts()).length];
  };
  expect(await checkAt('2027-03-03T09:59-06:00')).toEqual([false, 0]);
  expect(await checkAt('2027-03-03T10:00-06:00')).toEqual([true, 1]);
  await source.send({ deviceId: EUI });
  expect(await checkAt('2027-03-03T10:15-06:00')).toEqual([false, 0]);
});

test('a sensor is on one container at a time, and leaves its fill behind when it moves', async () => {
  const { hauler, call, id, read, alerts, shown } = await withSensor('sensorJson');
  await read('10:00', { fillPct: 90 });
  const move = { id: hauler.containers.find(({ code }) => code === '2041').id, deviceId: EUI };
  await expect(call(sensorsApi.link, move)).rejects.toThrow('This sensor is on container 2017');
  await call(sensorsApi.unlink, { id });
  await expect(call(sensorsApi.link, { ...move, emptyMm: 500, fullMm: 2000 })).rejects.toThrow(
    'nearer to the sensor',
  );
  await call(sensorsApi.link, move);
  expect(await call(sensorsApi.ofContainer, { id: move.id })).toMatchObject({
    sensor: { lastFillPct: null },
    readings: [],
  });
  expect(await shown()).toMatchObject({ sensor: null, readings: [{ fillPct: 90 }] });
  expect(await alerts()).toEqual([]);
});

test('calibrating reads the last distance at once, and correcting it withdraws a false alert', async () => {
  const { call, id, read, alerts, shown } = await withSensor('sensorJson');
  await read('10:00', { distanceMm: 800 });
  const calibrated = async (fullMm: number) => {
    await call(sensorsApi.link, { id, deviceId: EUI, emptyMm: 2200, fullMm });
    return [(await shown()).sensor.lastFillPct, (await alerts()).length];
  };
  expect(await calibrated(2000)).toEqual([100, 1]);
  expect(await calibrated(200)).toEqual([70, 0]);
});

test("a late reading of the last customer's load raises no alert at the next one's site", async () => {
  const { drop, read, alerts } = await withSensor('sensorJson');
  server.setTime(at('11:00'));
  await drop();
  await read('12:00', { fillPct: 95, recordedAt: at('09:00') });
  expect(await alerts()).toEqual([]);
  await read('17:00', { fillPct: 90 });
  expect(await alerts()).toHaveLength(1);
});
