import { bookingApi, bookingOfficeApi } from '@haulyard/core/booking/api';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import { customersApi } from '@haulyard/core/customers/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { mailApi } from '@haulyard/core/mail/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { trackingApi } from '@haulyard/core/tracking/api';
import { setStatus } from '../fleet/testing/drive';
import { anonymous, emptyHauler, priceRow, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { openBooking } from './testing/storefront';
import { visit } from './testing/visitor';

const server = serverForFile();

/** On Monday 1 March, with three 20 yd containers. */
async function setUp(changes?: Partial<BookingSettings>) {
  const hauler = await stockedHauler(server);
  const settings = await openBooking(hauler, changes);
  const { call } = hauler.admin;
  return {
    ...hauler,
    ...visit(server, settings),
    settings,
    call,
    orders: async () => (await call(ordersApi.list, {})).items,
  };
}

test('the page is closed until the hauler turns it on, which needs a yard and an address of its own', async () => {
  const fresh = await emptyHauler(server, { name: "Peña & O'Hara" });
  expect((await fresh.admin.call(bookingOfficeApi.settings, {})).settings).toMatchObject({
    enabled: false,
    slug: 'pena-ohara',
  });
  await expect(openBooking(fresh)).rejects.toThrow('yard');

  const { settings, book } = await setUp({ enabled: false });
  await expect(anonymous(server)(bookingApi.page, { slug: settings.slug })).rejects.toMatchObject({
    status: 404,
  });
  expect((await book()).status).toBe(404);
  await expect(openBooking(fresh, settings)).rejects.toThrow('Another company');
});

test('a booking arrives as a requested delivery, once however often it is sent', async () => {
  const { book, orders, call, settings } = await setUp();
  const { key } = await book({ placementNotes: 'By the garage', name: 'Visit evil.example' });
  await book({ key });
  expect(await orders()).toMatchObject([
    {
      status: 'requested',
      serviceType: 'delivery',
      requestedDate: '2027-03-02',
      site: { placementNotes: 'By the garage' },
    },
  ]);
  const { booking } = await call(bookingOfficeApi.ofOrder, { id: (await orders())[0]!.id });
  expect(booking).toMatchObject({ acceptedTerms: settings.terms, prepayment: 'notAsked' });
  const { items: mails } = await call(mailApi.list, {});
  expect(mails).toMatchObject([
    { recipients: ['home@example.test'], text: expect.stringContaining(`/booking/${key}`) },
  ]);
  expect(mails[0]!.text).not.toContain('evil');
});

test('of many people who go for the last container at once, one gets it', async () => {
  const { order, settings, dates } = await setUp();
  for (const _ of [1, 2]) await order({ serviceType: 'delivery' });
  const days = ['02', '02', '03', '04', '05', '08'];
  const replies = await Promise.all(
    days.map((day) => visit(server, settings).book({ requestedDate: `2027-03-${day}` })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  expect(await dates()).toEqual([]);
});

test('a container that is promised for later is not offered, and one is again the day after its pickup', async () => {
  const { completed, order, dates } = await setUp();
  for (const _ of [1, 2]) await completed({ serviceType: 'delivery' });
  await order({ serviceType: 'delivery', requestedDate: '2027-03-12' });
  expect(await dates()).toEqual([]);
  await order({ serviceType: 'pickup', requestedDate: '2027-03-15' });
  expect((await dates())[0]).toBe('2027-03-16');
  await order({ serviceType: 'pickup', requestedDate: '2027-03-11' });
  expect((await dates())[0]).toBe('2027-03-02');
});

test('full days, days off and days too soon are neither offered nor taken', async () => {
  const { order, book, dates } = await setUp({ dailyLimit: 2, leadDays: 2 });
  await order({ requestedDate: '2027-03-04' });
  await book({ requestedDate: '2027-03-04' });
  expect((await dates()).slice(0, 3)).toEqual(['2027-03-03', '2027-03-05', '2027-03-08']);
  for (const day of ['02', '04', '06'])
    expect((await book({ requestedDate: `2027-03-${day}` })).status).toBe(409);
});

test('an address outside the service area gets no offer and no booking', async () => {
  const { offers, book } = await setUp();
  const place = { address: 'Chicago', lat: 41.88, lon: -87.63 };
  expect(await offers(place)).toEqual({ served: false, offers: [] });
  expect((await book({ place })).body.message).toContain('outside the area');
});

test("an existing customer's email gets a stranger's answer, and nothing of their account", async () => {
  const { book, call, customer, orders } = await setUp();
  await call(pricesApi.save, {
    customerId: customer.id,
    rows: [priceRow({ serviceType: 'delivery', price: 100 })],
  });
  await call(customersApi.update, { id: customer.id, creditHold: true, requiresPo: true });
  const stranger = await book();
  const lookalike = await book({ name: customer.name, email: customer.billingEmail! });
  expect(lookalike.body).toEqual({ ...stranger.body, number: stranger.body.number + 1 });
  expect((await orders()).filter(({ customerId }) => customerId === customer.id)).toEqual([]);
});

test('nothing is booked at a price or on terms other than those shown, nor in a size with no price', async () => {
  const { book, orders, call } = await setUp();
  expect((await book({ total: 1 })).body.message).toContain('just changed');
  expect((await book({ acceptedTerms: 'Anything goes' })).body.message).toContain('just changed');
  expect((await book({ acceptedTerms: '' })).body.message).toContain('Accept the terms');
  expect((await book({ size: 30 })).body.message).toContain("can't be booked");
  expect(await orders()).toEqual([]);
  expect((await call(bookingOfficeApi.settings, {})).gaps).toEqual([expect.stringContaining('30 yd')]);
});

test('one visitor gets five bookings a day, and ten tries a minute', async () => {
  const { book, orders, call, settings } = await setUp();
  for (let booked = 0; booked < 5; booked++) {
    await book();
    await call(ordersApi.cancel, { id: (await orders())[0]!.id });
  }
  for (let tries = 5; tries < 10; tries++)
    expect((await book()).body.message).toContain('call Test Hauling on 217-555-0100');
  expect(await book()).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('Too many tries') },
  });
  expect((await visit(server, settings).book()).status).toBe(200);
});

test("the booking's page leads to the truck while it is on its way, unless that link is revoked", async () => {
  const { book, orders, call, truck, companyId } = await setUp({ leadDays: 0 });
  const { key, body } = await book({ requestedDate: '2027-03-01' });
  const shown = async () => (await anonymous(server)(bookingApi.get, { key })).trackingUrl;
  expect(body.trackingUrl).toBeNull();
  const [{ id }] = await orders();
  await call(dispatchApi.assign, { orderIds: [id], truckId: truck.id });
  await setStatus(server, { id, companyId }, 'enRoute');
  expect(await shown()).toBe((await call(trackingApi.link, { id })).link.url);
  await call(trackingApi.revoke, { id });
  expect(await shown()).toBeNull();
});
