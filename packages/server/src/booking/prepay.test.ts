import { alertsApi } from '@haulyard/core/alerts/api';
import { DEFAULT_BILLING_SETTINGS } from '@haulyard/core/billing/settings';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { bookingApi } from '@haulyard/core/booking/api';
import { companyApi } from '@haulyard/core/company/api';
import { customersApi } from '@haulyard/core/customers/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { paymentsApi } from '@haulyard/core/payments/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { stopsApi } from '@haulyard/core/stops/api';
import fc from 'fast-check';
import { stripeForFile } from '../payments/testing/online';
import { anonymous, priceRow } from '../testing/hauler';
import { openBooking } from './testing/storefront';
import { visit } from './testing/visitor';

const { server, stripe, connected } = stripeForFile();

async function booked(given?: Awaited<ReturnType<typeof connected>>) {
  const hauler = given ?? (await connected());
  const visitor = visit(server, await openBooking(hauler));
  const { key } = await visitor.book({ total: (await visitor.offers()).offers[0]!.total });
  const [order] = (await hauler.call(ordersApi.list, { status: ['requested'] })).items;
  return {
    hauler,
    order: order!,
    pay: () => anonymous(server)(bookingApi.pay, { key }),
    read: () => anonymous(server)(bookingApi.get, { key }),
  };
}

test('whatever the prices, surcharge and tax, a prepayment settles both invoices to the cent', async () => {
  const hauler = await connected();
  const price = fc.integer({ min: 100, max: 99_999 });
  const percent = fc.integer({ min: 0, max: 15_000 }).map((thousandths) => String(thousandths / 1000));
  const settles = fc.asyncProperty(
    price,
    fc.oneof(price, fc.constant(0)),
    percent,
    percent,
    async (delivery, pickup, fuelPercent, taxRate) => {
      await hauler.call(pricesApi.save, {
        rows: [
          priceRow({ serviceType: 'delivery', price: delivery }),
          priceRow({ serviceType: 'pickup', price: pickup }),
        ],
      });
      await hauler.call(companyApi.update, { taxRate });
      await hauler.call(billingSettingsApi.update, { ...DEFAULT_BILLING_SETTINGS, fuelPercent });
      const { order, pay, read } = await booked(hauler);
      stripe.submit((await pay()).url, 'card');
      await stripe.deliver();
      await hauler.call(billingSettingsApi.update, { fuelPercent: '20' });
      await hauler.call(stopsApi.complete, { id: order.id });
      await hauler.completed({ siteId: order.siteId, serviceType: 'pickup', tons: '1' });

      const invoices = await hauler.invoices({ customerId: order.customerId });
      expect(invoices.map(({ status }) => status)).toEqual(pickup ? ['paid', 'paid'] : ['paid']);
      expect([await hauler.balance(order.customerId), (await read()).prepayment]).toEqual([0, 'paid']);
    },
  );
  await fc.assert(settles, { seed: 7, numRuns: 6, endOnFailure: true });
});

test('Pay gives the same page each time, and none once it is paid', async () => {
  const { pay, read } = await booked();
  const { url } = await pay();
  expect(await pay()).toEqual({ url });
  stripe.submit(url, 'card');
  await stripe.deliver();
  await server.runJobs();
  expect(await read()).toMatchObject({ status: 'requested', prepayment: 'paid' });
  await expect(pay()).rejects.toThrow('nothing to pay');
});

test('a second payment page closes the first', async () => {
  const { hauler, order, pay } = await booked();
  const first = await pay();
  await hauler.call(customersApi.update, { id: order.customerId, billingEmail: 'corrected@example.test' });
  const second = await pay();
  expect([first, second].map(({ url }) => stripe.sessionAt(url).status)).toEqual(['expired', 'open']);
});

test('an unpaid booking lets its container go, and its payment page is closed', async () => {
  const { pay, read } = await booked();
  const { url } = await pay();
  await server.runJobs();
  expect([(await read()).status, stripe.sessionAt(url).status]).toEqual(['cancelled', 'expired']);
  await expect(pay()).rejects.toThrow('nothing to pay');
});

test('a booking that is paid at the last moment is kept, though its webhook is still to come', async () => {
  const { pay, read } = await booked();
  stripe.submit((await pay()).url, 'card');
  await server.runJobs();
  expect(await read()).toMatchObject({ status: 'requested', prepayment: 'processing' });
});

test('when a prepaid booking is cancelled, the office is told until it has refunded the money', async () => {
  const { hauler, order, pay } = await booked();
  stripe.submit((await pay()).url, 'card');
  await stripe.deliver();
  await hauler.call(ordersApi.cancel, { id: order.id });
  expect((await hauler.call(alertsApi.list, {})).items).toMatchObject([
    { title: expect.stringContaining('Prepaid booking cancelled') },
  ]);
  const { id, amount } = (await hauler.payments())[0]!;
  await hauler.call(paymentsApi.refund, { id, amount, reason: 'Cancelled' });
  await server.runJobs();
  expect([(await hauler.call(alertsApi.list, {})).items, await hauler.balance(order.customerId)]).toEqual([
    [],
    0,
  ]);
});

test('cancelling a booking closes its payment page', async () => {
  const { hauler, order, pay } = await booked();
  await hauler.call(ordersApi.schedule, { orderIds: [order.id], requestedDate: order.requestedDate });
  await server.runJobs();
  const { url } = await pay();
  await hauler.call(ordersApi.cancel, { id: order.id });
  await server.runJobs();
  expect(stripe.sessionAt(url).status).toBe('expired');
});

test('an unpaid booking that the office has confirmed is kept', async () => {
  const { hauler, order, read } = await booked();
  await hauler.call(ordersApi.schedule, { orderIds: [order.id], requestedDate: order.requestedDate });
  await server.runJobs();
  expect(await read()).toMatchObject({ status: 'scheduled', payable: true });
});
