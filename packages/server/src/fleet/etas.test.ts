import { companyApi } from '@haulyard/core/company/api';
import { customersApi } from '@haulyard/core/customers/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { fleetMapApi } from '@haulyard/core/fleet/map-api';
import { ordersApi } from '@haulyard/core/orders/api';
import { plannerApi } from '@haulyard/core/planner/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { type Hauler, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { forgetStaleEtas } from './etas';
import { at, northOfSite, pingAt, setStatus } from './testing/drive';

const server = serverForFile();
const MINUTE_MS = 60_000;

async function etaOf({ admin }: Hauler, { id }: { id: string }) {
  await server.runJobs();
  const { etaAt, etaSource } = await admin.call(ordersApi.get, { id });
  return { etaAt, etaSource };
}

test("a later stop's ETA carries the handling, the tipping and the drives before it, and waits for its window", async () => {
  const hauler = await stockedHauler(server);
  await hauler.admin.call(companyApi.update, { handlingMinutes: 10, tippingMinutes: 25 });
  const [first, second, afternoon] = [
    await hauler.assigned(),
    await hauler.assigned(),
    await hauler.assigned({ window: 'pm' }),
  ];
  await setStatus(server, first, 'enRoute');
  await pingAt(server, hauler, '09:00', northOfSite(1500));

  const legs = await hauler.admin.call(fleetMapApi.route, { truckId: hauler.truck.id });
  expect(legs.map(({ kind }) => kind).join()).toBe('site,facility,site,facility,site,facility,yard');
  const { maps } = server.services;
  const drives = await Promise.all([
    maps.route(northOfSite(1500), hauler.site, hauler.truck),
    maps.route(hauler.site, hauler.facility, hauler.truck),
    maps.route(hauler.facility, hauler.site, hauler.truck),
  ]);
  const minutes = drives.reduce((sum, { seconds }) => sum + seconds / 60, 2 * 10 + 25);
  expect(Date.parse((await etaOf(hauler, second)).etaAt)).toBe(
    Date.parse(at('09:00')) + Math.ceil(minutes) * MINUTE_MS,
  );
  expect((await etaOf(hauler, afternoon)).etaAt).toBe(at('12:00'));
  expect(await hauler.admin.call(fleetMapApi.trucks, {})).toMatchObject([
    { driverName: 'Test driver', stop: { status: 'enRoute', customerName: 'Acme Roofing' } },
  ]);
});

test('a site off the map gets the straight-line ETA, renewed at most every 30 s and withdrawn when stale', async () => {
  const hauler = await stockedHauler(server);
  const far = { customerId: hauler.customer.id, address: 'Far Farm', ...northOfSite(39_900) };
  const order = await hauler.assigned({ siteId: (await hauler.admin.call(customersApi.addSite, far)).id });
  await setStatus(server, order, 'enRoute');
  await pingAt(server, hauler, '09:00', northOfSite(0));
  // 39.9 km × 1.3 at 40 km/h.
  expect(await etaOf(hauler, order)).toEqual({ etaAt: at('10:18'), etaSource: 'straightLine' });

  await pingAt(server, hauler, '09:00:29', northOfSite(-1000));
  expect((await etaOf(hauler, order)).etaAt).toBe(at('10:18'));
  await pingAt(server, hauler, '09:00:30', northOfSite(-1000));
  expect((await etaOf(hauler, order)).etaAt).toBe(at('10:21'));

  server.setTime(at('09:10:30'));
  await forgetStaleEtas.run(server.services);
  expect((await etaOf(hauler, order)).etaAt).toBeNull();
});

test("ETAs wait for the working day until the driver begins, and for a facility's opening", async () => {
  const hauler = await stockedHauler(server);
  const { call } = hauler.admin;
  await call(plannerApi.saveSettings, { dayStarts: '10:00', dayEnds: '17:00', hourlyCost: 12_000 });
  const hours = [{ weekday: 1, opens: '11:30', closes: '16:00' }];
  await call(facilitiesApi.update, { id: hauler.facility.id, hours });
  const [first, second] = [
    await hauler.assigned({ serviceType: 'dumpAndReturn' }),
    await hauler.assigned({ serviceType: 'pickup' }),
  ];
  await pingAt(server, hauler, '09:00', northOfSite(0));
  const ahead = () => call(fleetMapApi.route, { truckId: hauler.truck.id });
  expect((await ahead()).slice(0, 2).map(({ eta }) => eta.at)).toEqual([at('10:00'), at('11:30')]);

  await setStatus(server, first, 'enRoute');
  expect((await ahead())[0].eta.at).toBe(at('09:00'));
  await call(stopsApi.complete, { id: first.id });
  expect((await ahead())[0]).toMatchObject({
    order: { id: second.id, sequence: 2 },
    eta: { at: at('09:00') },
  });
});
