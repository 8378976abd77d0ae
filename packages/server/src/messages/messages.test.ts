import { randomUUID } from 'node:crypto';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { filesApi } from '@haulyard/core/files/api';
import { type Message, messagesApi, type NewMessage, type ThreadRef } from '@haulyard/core/messages/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import sharp from 'sharp';
import { eventually } from '../testing/eventually';
import { type Person, stockedHauler } from '../testing/hauler';
import { serverForFile, TEST_START } from '../testing/server';
import { listenAs } from '../testing/socket';

const server = serverForFile();
const DISPATCH = { kind: 'dispatch' } as const;
const FORBIDDEN = { status: 403 };

const say = (person: Person, thread: ThreadRef, body: string, more: Partial<NewMessage> = {}) =>
  person.call(messagesApi.send, { id: randomUUID(), ...thread, body, ...more });
const unread = async (person: Person) =>
  (await person.call(messagesApi.unread, {})).map(({ count }) => count);

async function upload({ call }: Person) {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  return (await call(filesApi.uploadImage, { id: randomUUID() }, { body: new Uint8Array(image) })).id;
}

async function setUp() {
  const hauler = await stockedHauler(server);
  const customerId = hauler.customer.id;
  return {
    ...hauler,
    contractor: await hauler.addUser('customer', { customerId }),
    stop: { kind: 'order', orderId: (await hauler.assigned()).id } as const,
    account: { kind: 'customer', customerId } as const,
  };
}

test('each thread reaches its own readers over the socket, and nobody else', async () => {
  const { admin, driver, contractor, stop, account, addUser } = await setUp();
  const people = [admin, driver, await addUser('driver'), contractor];
  const sockets = await Promise.all(people.map((person) => listenAs(server, person)));
  await say(admin, stop, 'stop');
  await say(admin, DISPATCH, 'all');
  await say(admin, account, 'account');
  await say(admin, DISPATCH, 'end');
  const heard = () => sockets.map(({ hints }) => hints.flatMap(({ data }) => (data as Message)?.body ?? []));
  await eventually(() =>
    expect(heard()).toEqual([
      ['stop', 'all', 'account', 'end'],
      ['stop', 'all', 'end'],
      ['all', 'end'],
      ['account'],
    ]),
  );
});

test("customers can't read or write staff chat, even on their own order, nor drivers a customer's thread", async () => {
  const { driver, contractor, stop, account, addUser } = await setUp();
  const outsiders = [
    [contractor, DISPATCH],
    [contractor, stop],
    [driver, account],
    [await addUser('driver'), stop],
  ] as const;
  for (const [person, thread] of outsiders) {
    await expect(person.call(messagesApi.list, thread)).rejects.toMatchObject(FORBIDDEN);
    await expect(say(person, thread, 'Hello')).rejects.toMatchObject(FORBIDDEN);
  }
});

test("a photo can be seen by its thread's readers alone, and can't be sent on to another thread", async () => {
  const { admin, driver, contractor, stop, account } = await setUp();
  const photoId = await upload(admin);
  await say(admin, stop, '', { photoId });
  expect((await driver.call(filesApi.download, { id: photoId })).size).toBeGreaterThan(0);
  await expect(say(admin, account, '', { photoId })).rejects.toThrow('Attach a photo');
  await expect(contractor.call(filesApi.download, { id: photoId })).rejects.toMatchObject(FORBIDDEN);
});

test('a message sent twice is kept once, with the time it was written unless that is in the future', async () => {
  const { admin, driver } = await setUp();
  const offline = { id: randomUUID(), sentAt: '2027-03-01T12:00:00.000Z' };
  await Promise.all([
    say(driver, DISPATCH, 'Flat tire', offline),
    say(driver, DISPATCH, 'Flat tire', offline),
  ]);
  await say(driver, DISPATCH, 'Fixed', { sentAt: '2037-01-01T00:00:00Z' });
  expect((await admin.call(messagesApi.list, DISPATCH)).items).toMatchObject([
    { body: 'Fixed', position: 2, sentAt: TEST_START },
    { body: 'Flat tire', position: 1, sentAt: offline.sentAt },
  ]);
});

test('messages sent at once get positions with no gap or repeat', async () => {
  const { driver } = await setUp();
  const sent = await Promise.all([...'abcdef'].map((body) => say(driver, DISPATCH, body)));
  expect(sent.map(({ position }) => position).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test("unread counts leave out one's own messages, and reading never hides a later one", async () => {
  const { admin, driver, stop } = await setUp();
  for (const body of ['Gate code?', 'Hello?']) await say(driver, stop, body);
  expect([await unread(admin), await unread(driver)]).toEqual([[2], []]);
  for (const position of [99, 1]) await admin.call(messagesApi.markRead, { ...stop, position });
  expect(await unread(admin)).toEqual([]);
  await say(driver, stop, 'Never mind');
  expect(await unread(admin)).toEqual([1]);
});

test("a stop's thread follows it to another truck", async () => {
  const { admin, driver, stop, addUser } = await setUp();
  await say(admin, stop, 'Dog in the yard');
  const truck = await admin.call(trucksApi.create, { name: 'Truck 2' });
  const relief = await addUser('driver', { truckId: truck.id });
  await admin.call(dispatchApi.assign, { orderIds: [stop.orderId], truckId: truck.id });
  expect((await relief.call(messagesApi.threads, {})).items).toMatchObject([
    { last: { body: 'Dog in the yard' } },
  ]);
  expect((await driver.call(messagesApi.threads, {})).items).toEqual([]);
});

test('an empty message, or one over 2,000 characters, is refused', async () => {
  const { admin } = await setUp();
  await expect(say(admin, DISPATCH, '  ')).rejects.toThrow('Write a message');
  await expect(say(admin, DISPATCH, 'x'.repeat(2001))).rejects.toThrow('at most 2000');
});
