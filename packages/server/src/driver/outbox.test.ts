// The app's outbox against the real server.
import { randomUUID } from 'node:crypto';
import { type Call, createClient } from '@haulyard/core/contract/client';
import type { Endpoint } from '@haulyard/core/contract/endpoint';
import { ApiError } from '@haulyard/core/contract/errors';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import { filesApi } from '@haulyard/core/files/api';
import { inspectionsApi } from '@haulyard/core/inspections/api';
import type { Shelf } from '@haulyard/core/outbox/outbox';
import fc from 'fast-check';
import sharp from 'sharp';
import { type Hauler, signedIn, stockedHauler } from '../testing/hauler';
import { serverForFile, TEST_START } from '../testing/server';
import { officeView, TICKET } from './testing/outcomes';
import { phone } from './testing/phone';

const server = serverForFile();
const at = TEST_START;
const failure = (status: number) => new ApiError(status, { code: 'test', message: `HTTP ${status}` });
const about = (id: string, photoIds: string[] = []) => ({ lane: id, label: id, orderId: id, photoIds });
let hauler: Hauler;

beforeAll(async () => void (hauler = await stockedHauler(server)));

/** Strokes 3 px wide, as thin as a ticket's print in a phone's photo. */
const FINE_PRINT = { width: 2048, height: 1536, channels: 1 } as const;
const inkAt = (pixel: number) => Math.floor((pixel % FINE_PRINT.width) / 3) % 2 === 0;

test('two photos and a completion outlast a killed app, 72 hours and an expired token', async () => {
  const { id } = await hauler.assigned();
  const device = phone();
  const pixels = new Uint8Array(FINE_PRINT.width * FINE_PRINT.height).map((_, pixel) =>
    inkAt(pixel) ? 0 : 255,
  );
  const photoId = await device.takePhoto(
    await sharp(pixels, { raw: FINE_PRINT }).jpeg({ quality: 80 }).toBuffer(),
  );
  const sitePhoto = await device.takePhoto();
  const doneAt = '2027-03-01T16:30:00.000Z';
  const expired = createClient({ baseUrl: server.url, accessToken: hauler.driver.tokens.accessToken });
  const report = { id, at: doneAt, photoIds: [sitePhoto], ticket: { ...TICKET, photoId } };
  await device.startApp(expired).add(stopCommands.complete, report, about(id, [sitePhoto, photoId]));

  server.setTime('2027-03-04T16:30:00.000Z');
  expect(await device.startApp(expired).flush()).toBe(false);
  expect(await device.startApp((await signedIn(server, hauler.driver.email)).call).flush()).toBe(true);

  expect(await officeView(hauler, id)).toMatchObject({
    endedAt: doneAt,
    results: [{ completedAt: doneAt, photoIds: [sitePhoto] }],
    ticket: { photoId },
  });
  const stored = await (await hauler.admin.call(filesApi.download, { id: photoId })).arrayBuffer();
  const read = await sharp(Buffer.from(stored)).greyscale().raw().toBuffer();
  expect(read).toHaveLength(pixels.length);
  expect(read.every((shade, pixel) => Math.abs(shade - pixels[pixel]!) < 48)).toBe(true);
  expect(device.photos.size).toBe(0);
});

test('a completion whose reply is lost gives the same result again, and one invoice', async () => {
  const { id } = await hauler.assigned();
  const device = phone();
  const deaf = device.startApp((...request) =>
    hauler.driver.call(...request).then(() => Promise.reject(failure(0))),
  );
  await deaf.add(stopCommands.complete, { id, at, ticket: TICKET }, about(id));
  expect(await deaf.flush()).toBe(false);
  expect((await officeView(hauler, id)).status).toBe('completed');

  await device.startApp(hauler.driver.call).flush();
  expect(await device.shelf.list()).toMatchObject([{ reply: { outcome: 'applied' } }]);
  expect(await officeView(hauler, id)).toMatchObject({ standings: ['accepted'], invoices: 1 });
});

test.each([0, 401, 429, 500, 503])(
  'a command that meets status %i is kept, to be tried again',
  async (status) => {
    const device = phone();
    const outbox = device.startApp(() => Promise.reject(failure(status)));
    const command = await outbox.add(stopCommands.start, { id: randomUUID(), at }, about('a'));
    expect(await outbox.flush()).toBe(false);
    expect(await device.unsent()).toEqual([command]);
  },
);

test('a refusal holds back its own order, and no other', async () => {
  const [{ id }, other] = [await hauler.assigned(), await hauler.assigned()];
  const device = phone();
  const outbox = device.startApp(hauler.driver.call);
  const refused = await outbox.add(
    stopCommands.complete,
    { id, at, ticket: { ...TICKET, net: '6480' } },
    about(id),
  );
  const second = await outbox.add(stopCommands.complete, { id, at, ticket: TICKET }, about(id));
  await outbox.add(stopCommands.complete, { id: other.id, at }, about(other.id));
  await outbox.flush();
  expect(await device.unsent()).toEqual([
    { ...refused, refusal: expect.stringContaining('6480 lb') },
    second,
  ]);
  expect((await officeView(hauler, other.id)).status).toBe('completed');

  await outbox.retry(refused.id);
  expect(await device.unsent()).toEqual([refused, second]);
  await outbox.discard(refused.id).then(outbox.flush);
  expect((await officeView(hauler, id)).ticket?.netTons).toBe('3.2');
});

test('work whose photo cannot be read is sent without that photo, and with the others', async () => {
  const { id } = await hauler.assigned();
  const device = phone();
  const outbox = device.startApp(hauler.driver.call);
  const spoilt = () => device.takePhoto(Buffer.from('GIF89a'));
  const [bad, good, photoId] = [await spoilt(), await device.takePhoto(), await spoilt()];
  const report = { id, at, photoIds: [bad, good], ticket: { ...TICKET, photoId } };
  const command = await outbox.add(stopCommands.complete, report, about(id, [bad, good, photoId]));
  for (const refusedPhotoId of [bad, photoId]) {
    await outbox.flush();
    expect(await device.unsent()).toMatchObject([{ refusedPhotoId }]);
    await outbox.retry(command.id);
  }
  await outbox.flush();
  expect(await officeView(hauler, id)).toMatchObject({
    results: [{ photoIds: [good] }],
    ticket: { netTons: '3.2', photoId: null },
  });
});

test('a full phone refuses new work, and still sends what it holds', async () => {
  const { id } = await hauler.assigned();
  const device = phone();
  for (const step of [stopCommands.start, stopCommands.arrive])
    await device.startApp(hauler.driver.call).add(step, { id, at }, about(id));
  const full = device.startApp(hauler.driver.call, {
    ...device.shelf,
    put: () => Promise.reject(new Error('full')),
  });
  await expect(full.add(stopCommands.complete, { id, at }, about(id))).rejects.toThrow('full');
  await full.flush();
  expect((await officeView(hauler, id)).steps).toEqual(['enRoute', 'onSite']);
});

const FAULTS = ['cut', 'busy', 'lostReply', 'killedBefore', 'killedAfter'] as const;
const KILLED = new Error('The app was killed');

/** One run of the app. Each request and each write meets the next of `faults`, and a killed app does nothing more. */
function unluckyApp(device: ReturnType<typeof phone>, faults: ((typeof FAULTS)[number] | null)[]) {
  let alive = true;
  async function meet<Result>(act: () => Promise<Result>, network = false) {
    const fault = alive && faults.shift();
    if (network && (fault === 'cut' || fault === 'busy')) throw failure(fault === 'cut' ? 0 : 503);
    if (!(alive &&= fault !== 'killedBefore')) throw KILLED;
    const result = await act();
    if (!(alive &&= fault !== 'killedAfter')) throw KILLED;
    if (network && fault === 'lostReply') throw failure(0);
    return result;
  }
  const shelf: Shelf = {
    ...device.shelf,
    put: (command) => meet(() => device.shelf.put(command)),
    remove: (id) => meet(() => device.shelf.remove(id)),
    removePhoto: (id) => meet(() => device.shelf.removePhoto(id)),
  };
  const call: Call = (...request) => meet(() => hauler.driver.call(...request), true);
  return device.startApp(call, shelf);
}

test('every command takes effect exactly once, wherever the network is cut, a reply lost or the app killed', async () => {
  const truckId = hauler.truck.id;
  const mishaps = fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), {
    minLength: 90,
    maxLength: 90,
  });
  let shifts = 0;
  await fc.assert(
    fc.asyncProperty(mishaps, fc.infiniteStream(fc.boolean()), async ([...faults], hasSignal) => {
      const [swap, dryRun] = [(await hauler.assigned()).id, (await hauler.assigned()).id];
      const device = phone();
      const photoIds = [await device.takePhoto(), await device.takePhoto()];
      const shift = randomUUID();
      const steps: [Endpoint, Record<string, unknown> & { id?: string; photoIds?: string[] }][] = [
        [driverApi.startShift, { id: shift, truckId }],
        [inspectionsApi.record, { truckId, kind: 'preTrip', defects: [], safeToDrive: true }],
        [stopCommands.start, { id: swap }],
        [stopCommands.arrive, { id: swap }],
        [stopCommands.complete, { id: swap, photoIds }],
        [stopCommands.ticket, { id: swap, ticket: TICKET }],
        [stopCommands.start, { id: dryRun }],
        [stopCommands.fail, { id: dryRun, failReason: 'Locked gate' }],
        [driverApi.endShift, { id: shift }],
      ];

      let app = unluckyApp(device, faults);
      function restart(error: unknown) {
        if (error !== KILLED) throw error;
        app = unluckyApp(device, faults);
      }
      for (const [done, [endpoint, input]] of steps.entries()) {
        const envelope = {
          lane: input.id ?? 'inspection',
          label: endpoint.summary,
          photoIds: input.photoIds,
        };
        // A driver does again only what the restarted app does not show as done.
        while ((await app.load()).length === done)
          await app.add(endpoint, { ...input, at }, envelope).catch(restart);
        if (hasSignal.next().value) await app.flush().catch(restart);
      }
      while (!(await app.flush().catch(restart)));

      const receipts = await app.load();
      expect(receipts.filter(({ sentAt }) => sentAt)).toHaveLength(steps.length);
      for (const { path, reply } of receipts)
        if (path.includes('/stops/')) expect(reply).toMatchObject({ outcome: 'applied' });
      expect(await officeView(hauler, swap)).toMatchObject({
        steps: ['enRoute', 'onSite', 'completed'],
        results: [{ photoIds, netTons: '3.2' }],
        invoices: 1,
      });
      expect(await officeView(hauler, dryRun)).toMatchObject({
        steps: ['enRoute', 'failed'],
        standings: ['accepted'],
      });
      expect((await hauler.admin.call(inspectionsApi.list, {})).items).toHaveLength(++shifts);
      expect((await hauler.driver.call(driverApi.day, {})).shifts.map(({ endedAt }) => endedAt)).toEqual(
        Array(shifts).fill(at),
      );
      expect(device.photos.size).toBe(0);
    }),
    { seed: 4, numRuns: 15, endOnFailure: true },
  );
}, 180_000);
