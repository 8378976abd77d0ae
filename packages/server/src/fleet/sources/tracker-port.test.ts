import { once } from 'node:events';
import { connect } from 'node:net';
import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import fc from 'fast-check';
import { eventually } from '../../testing/eventually';
import { type Hauler, stockedHauler } from '../../testing/hauler';
import { serverForFile } from '../../testing/server';
import { at, northOfSite } from '../testing/drive';
import { markerOf } from '../testing/sources';
import { encodeFrame, encodeGreeting, framed } from '../testing/teltonika-frames';
import { trackerAddress } from './tracker-port';

const server = serverForFile(() => ({ TRACKER_PORT: '0' }));
const record = (time: string, satellites = 9) => ({
  ...northOfSite(0),
  at: Date.parse(at(time)),
  satellites,
});
const link = ({ admin, truck }: Hauler, deviceId: string) =>
  admin.call(sourcesApi.linkDevice, { sourceId: null, deviceId, truckId: truck.id });
let serial = 350_000_000_000_000;

async function withTracker() {
  const hauler = await stockedHauler(server);
  const imei = String(++serial);
  await link(hauler, imei);
  const device = async () => (await hauler.admin.call(sourcesApi.devices, {}))[0];
  return { hauler, imei, greeting: encodeGreeting(imei), device };
}

function dial() {
  const socket = connect({ host: '127.0.0.1', port: trackerAddress(server.services).port, noDelay: true });
  const line = { socket, heard: '', closed: new Promise((resolve) => socket.on('close', resolve)) };
  socket.on('data', (bytes) => (line.heard += bytes.toString('hex'))).on('error', () => {});
  return line;
}

/** Sends each chunk, hangs up, and gives all that the server answered. */
async function exchange(...chunks: Uint8Array[]) {
  const line = dial();
  await once(line.socket, 'connect');
  for (const chunk of chunks) await new Promise((sent) => line.socket.write(chunk, () => setImmediate(sent)));
  line.socket.end();
  await line.closed;
  return line.heard;
}

test('frames are stored and acknowledged alike, whether joined or split byte by byte', async () => {
  const { hauler, greeting, device } = await withTracker();
  const stream = Buffer.concat([
    greeting,
    encodeFrame([record('08:59'), record('08:58'), record('09:00', 0)]),
    Buffer.of(0xff),
    encodeFrame([record('08:57')], true),
  ]);
  expect(await exchange(stream)).toBe('010000000300000001');
  expect((await markerOf(hauler)).recordedAt).toBe(at('08:59'));
  expect(await exchange(...[...stream].map((byte) => Buffer.of(byte)))).toBe('010000000300000001');
  expect((await device()).dropped).toEqual({ noFix: 2, repeat: 3 });
});

test('a damaged frame is asked for once more, and no bad frame blocks those behind it', async () => {
  const { hauler, greeting, device } = await withTracker();
  const damaged = encodeFrame([record('08:50')]);
  damaged[20] ^= 1;
  const otherCodec = framed(Buffer.of(0x10, 2, 2));
  const answers = await exchange(greeting, damaged, damaged, otherCodec, encodeFrame([record('09:00')]));
  expect(answers.slice(2).match(/.{8}/g).map(Number)).toEqual([0, 1, 2, 1]);
  expect((await markerOf(hauler)).recordedAt).toBe(at('09:00'));

  expect(await exchange(greeting, Buffer.from('000000007fffffff', 'hex'))).toBe('01');
  await eventually(async () => expect((await device()).dropped).toEqual({ unreadable: 4 }));
});

test('a frame that could not be stored is not acknowledged', async () => {
  const { greeting } = await withTracker();
  const { pool } = server.services;
  await pool.query('alter table truck_positions add constraint refuse check (false) not valid');
  const answers = await exchange(greeting, encodeFrame([record('09:00')]));
  await pool.query('alter table truck_positions drop constraint refuse');
  expect(answers).toBe('01');
});

test('an IMEI belongs to one company, and is cut off when that company removes it', async () => {
  const { hauler, imei, greeting, device } = await withTracker();
  const other = await stockedHauler(server);
  await expect(link(other, imei)).rejects.toThrow('Another company has this tracker');
  await expect(link(other, '12345')).rejects.toThrow('15 digits');

  const line = dial();
  line.socket.write(greeting);
  await once(line.socket, 'data');
  await hauler.admin.call(sourcesApi.removeDevice, { id: (await device()).id });
  line.socket.write(encodeFrame([record('09:00')]));
  await line.closed;
  expect(line.heard).toBe('01');
  expect(await exchange(greeting)).toBe('00');
  await link(other, imei.replace(/(\d{6})/g, '$1 '));
  expect(await exchange(greeting)).toBe('01');
});

test('noise on the port places no truck, and leaves it serving', async () => {
  const { hauler, greeting } = await withTracker();
  for (const noise of fc.sample(fc.uint8Array({ maxLength: 80, size: 'max' }), { seed: 5, numRuns: 20 })) {
    await exchange(noise);
    await exchange(greeting, framed(Buffer.from(noise)), noise);
  }
  expect(await markerOf(hauler)).toBeUndefined();
  expect(await exchange(greeting, encodeFrame([record('09:00')]))).toBe('0100000001');
});
