import { randomUUID } from 'node:crypto';
import { usersApi } from '@haulyard/core/accounts/users-api';
import { invoicesApi } from '@haulyard/core/billing/api';
import { bookingApi } from '@haulyard/core/booking/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import { importsApi } from '@haulyard/core/imports/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { DEMO_USERS } from '../../packages/server/src/demo/people';
import { anonymous, type Person, QUARRY_ROAD, signedIn } from '../../packages/server/src/testing/hauler';

/** A shift, a stop that is still to do, and a collected load that has been invoiced and part paid for. */
async function workADay(admin: Person, driver: Person, customer: Person) {
  const at = new Date().toISOString();
  const { date: requestedDate, trucks } = await driver.call(driverApi.day, {});
  const truckId = trucks.find(({ driverId }) => driverId === driver.id).id;
  const [{ siteId, customerId }] = (await customer.call(ordersApi.list, {})).items;
  const job = { siteId, requestedDate, serviceType: 'swap', size: 20, material: 'Mixed waste' } as const;
  const [open, full, tipped] = await Promise.all(
    [job, job, job].map(async (one) => (await admin.call(ordersApi.create, one)).id),
  );
  await admin.call(dispatchApi.assign, { orderIds: [open, full, tipped], truckId });
  await driver.call(driverApi.startShift, { id: randomUUID(), truckId, at });
  await driver.call(stopCommands.complete, { id: full, at });
  await driver.call(stopCommands.complete, { id: tipped, at, ticket: { net: '3.2', unit: 'shortTon' } });

  const lines = [{ kind: 'other' as const, desc: 'Hauling', qty: '1', unitPrice: 50_000 }];
  const { id: invoice } = await admin.call(invoicesApi.create, { customerId, lines });
  await admin.call(invoicesApi.issue, { id: invoice });
  const cheque = { customerId, amount: 10_000, method: 'cheque' as const, invoices: [{ id: invoice }] };
  const { id: payment } = await admin.call(paymentsApi.record, cheque);
  return { truckId, customerId, open, full, tipped, invoice, payment };
}

async function bookOnline(url: string) {
  const call = anonymous({ url });
  const wish = { key: randomUUID(), slug: 'sample', material: 'Mixed waste' };
  const { offers } = await call(bookingApi.offers, { ...wish, ...QUARRY_ROAD });
  const { size, total, dates } = offers.find((offer) => offer.dates.length > 0);
  await call(bookingApi.book, {
    ...wish,
    size,
    total,
    requestedDate: dates[0],
    place: QUARRY_ROAD,
    name: 'Test Homeowner',
    email: 'home@example.test',
    phone: '217-555-0177',
    acceptedTerms: (await call(bookingApi.page, wish)).terms,
  });
  return wish.key;
}

/** For each screen whose path has a parameter, URLs of real records in the demo. It adds those that the demo lacks. */
export async function sampleUrls(url: string) {
  const [admin, , driver, customer] = await Promise.all(
    DEMO_USERS.map(({ email, password }) => signedIn({ url }, email, password)),
  );
  async function firstOf(list: string) {
    const headers = { authorization: `Bearer ${admin.tokens.accessToken}` };
    const found = await (await fetch(`${url}/api${list}`, { headers })).json();
    return (found.items ?? found)[0].id;
  }
  const booking = await bookOnline(url);
  const { truckId, customerId, open, full, tipped, invoice, payment } = await workADay(
    admin,
    driver,
    customer,
  );
  const links = [
    (await admin.call(invoicesApi.payLink, { id: invoice })).url,
    (await admin.call(usersApi.invite, { role: 'driver', name: 'Test Driver' })).link,
    (await admin.call(usersApi.resetLink, { id: driver.id })).link,
  ];
  const file = { body: new TextEncoder().encode('Name,Address\nTest Builders,120 Quarry Rd\n') };
  const upload = await admin.call(importsApi.upload, { kind: 'customers', fileName: 'customers.csv' }, file);
  return [
    ...links.map((link) => new URL(link).pathname),
    '/book/sample',
    `/booking/${booking}`,
    `/containers/${await firstOf('/containers')}`,
    `/customers/${customerId}`,
    `/facilities/${await firstOf('/facilities')}`,
    `/fleet/${truckId}/replay`,
    `/import/${upload.id}`,
    '/inspect/pre-trip',
    `/inspections/${await firstOf('/inspections')}`,
    `/invoices/${invoice}`,
    `/loads/${full}`,
    `/messages/order/${open}`,
    '/messages/dispatch',
    `/orders/${open}`,
    `/orders/${open}/edit`,
    `/orders/${tipped}`,
    `/payments/${payment}`,
    `/recurring/${await firstOf('/recurring')}`,
    `/rentals/${await firstOf('/rentals')}`,
    ...['', '/complete', '/fail', '/skip'].map((step) => `/stops/${open}${step}`),
    `/trucks/${truckId}`,
  ];
}
