import { customersApi } from '@haulyard/core/customers/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { noticesApi } from '@haulyard/core/notices/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { trackingApi } from '@haulyard/core/tracking/api';
import { at, setStatus } from '../fleet/testing/drive';
import { moveOrder } from '../orders/move-order';
import { lockOrder } from '../orders/queries';
import { inCompany } from '../runtime/work';
import { stockedHauler } from '../testing/hauler';
import { type Mailbox, startMailbox } from '../testing/mailbox';
import { serverForFile } from '../testing/server';

let mailbox: Mailbox;
const server = serverForFile(async () => ({ SMTP_URL: (mailbox = await startMailbox()).url }));
afterAll(() => mailbox.stop());

async function setUp() {
  const hauler = await stockedHauler(server);
  const mails = async (address = hauler.customer.billingEmail!) => {
    await server.runJobs();
    return mailbox.sentTo(address).filter(({ subject }) => !/invoice/i.test(subject!));
  };
  const subjects = async (address?: string) => (await mails(address)).map(({ subject }) => subject);
  return { ...hauler, office: hauler.admin.call, customerId: hauler.customer.id, mails, subjects };
}

test('every status reaches the app, and three of them the mailbox', async () => {
  const { addUser, assigned, office, customerId, mails, subjects } = await setUp();
  const contractor = await addUser('customer', { customerId });
  const order = await assigned({ window: 'am' });
  await server.runJobs();
  await setStatus(server, order, 'enRoute');
  await setStatus(server, order, 'onSite');
  await server.runJobs();
  await office(stopsApi.complete, { id: order.id });

  const { items } = await contractor.call(noticesApi.list, {});
  expect(items.map(({ kind }) => kind).reverse()).toEqual([
    'received',
    'confirmed',
    'assigned',
    'onTheWay',
    'arrived',
    'done',
  ]);
  expect(await subjects()).toEqual([
    `Order ${order.number}: Swap 20 yd is confirmed for Mar 1, 2027, in the morning`,
    `Order ${order.number}: Swap 20 yd is on the way`,
    `Order ${order.number}: Swap 20 yd is done`,
  ]);
  const { link } = await office(trackingApi.link, { id: order.id });
  expect((await mails())[1]!.text).toContain(link!.url);
  expect(link!.mail).toMatchObject({ status: 'sent' });
});

test("a day's planning makes one mail for a customer", async () => {
  const { order, office, truck, mails } = await setUp();
  const orders = [await order(), await order(), await order({ requestedDate: '2027-03-02' })];
  for (const { id } of orders) await office(dispatchApi.assign, { orderIds: [id], truckId: truck.id });
  const [mail, ...more] = await mails();
  expect([mail!.subject, more]).toEqual(['3 orders are confirmed', []]);
  for (const { number } of orders) expect(mail!.text).toContain(`Order ${number}: `);
});

test('a change that is undone is never mailed, and one that stands is', async () => {
  const { assigned, office, subjects } = await setUp();
  const { id, number } = await assigned();
  const moveTo = (requestedDate: string) => office(ordersApi.schedule, { orderIds: [id], requestedDate });
  await server.runJobs();
  await moveTo('2027-03-04');
  await office(ordersApi.cancel, { id });
  await moveTo('2027-03-01');
  expect(await subjects()).toHaveLength(1);

  await moveTo('2027-03-05');
  await server.runJobs();
  await office(ordersApi.cancel, { id });
  expect((await subjects()).slice(1)).toEqual([
    `Order ${number}: Swap 20 yd has moved to Mar 5, 2027`,
    `Order ${number}: Swap 20 yd is cancelled`,
  ]);
});

test('a truck that sets off twice is announced once, and again after a failure', async () => {
  const { assigned, office, mails } = await setUp();
  const order = await assigned();
  for (const status of ['enRoute', 'assigned', 'enRoute'] as const) await setStatus(server, order, status);
  await server.runJobs();
  await office(stopsApi.fail, { id: order.id, failReason: 'Gate <b>locked</b>' });
  await server.runJobs();
  await setStatus(server, order, 'enRoute');
  const sent = await mails();
  expect(sent.map(({ subject }) => subject!.split(' yd ')[1])).toEqual([
    'is on the way',
    'could not be done',
    'is on the way',
  ]);
  expect(sent[1]!.text).toMatch(/Gate <b>locked<\/b>[^]*call 217-555-0100/);
  expect(sent[1]!.html).not.toContain('<b>');
});

test('a Start that arrives long after it happened is not mailed', async () => {
  const { assigned, companyId, subjects } = await setUp();
  const { id } = await assigned();
  await inCompany(server.services, companyId, async (work) =>
    moveOrder(work, await lockOrder(work, id), 'enRoute', { at: new Date(at('07:00')) }),
  );
  expect(await subjects()).toEqual([]);
});

test('each contact gets only the notices chosen for them', async () => {
  const { assigned, office, customerId, subjects } = await setUp();
  const email = `foreman-${customerId}@example.test`;
  const foreman = await office(customersApi.addContact, { customerId, name: 'Foreman', email });
  await office(noticesApi.choose, {
    customerId,
    contactId: foreman.id,
    mailNotices: ['onTheWay'],
    smsNotices: [],
  });
  await office(noticesApi.choose, { customerId, contactId: null, mailNotices: ['done'], smsNotices: [] });
  const order = await assigned();
  await server.runJobs();
  await setStatus(server, order, 'enRoute');
  await office(stopsApi.complete, { id: order.id });
  expect(await subjects(email)).toEqual([expect.stringContaining('on the way')]);
  expect(await subjects()).toEqual([expect.stringContaining('is done')]);
});

test('colleagues each have their own unread count, which leaves out what they did themselves', async () => {
  const { addUser, assigned, customerId } = await setUp();
  const [one, other] = [await addUser('customer', { customerId }), await addUser('customer', { customerId })];
  const counts = () =>
    Promise.all([one, other].map(async ({ call }) => (await call(noticesApi.unread, {})).count));
  await one.call(ordersApi.cancel, { id: (await assigned()).id });
  expect(await counts()).toEqual([3, 4]);
  await one.call(noticesApi.markRead, { lastId: 1e12 });
  expect(await counts()).toEqual([0, 4]);
  await assigned();
  expect(await counts()).toEqual([3, 7]);
});
