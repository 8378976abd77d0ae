import { fleetApi } from '@haulyard/core/fleet/api';
import { metersBetween } from '@haulyard/core/fleet/fix';
import { ordersApi } from '@haulyard/core/orders/api';
import { connectSource } from '../fleet/testing/sources';
import { inCompany } from '../runtime/work';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { drive, headStart, sampleTrucks, TICK_SECONDS } from './fleet-trucks';
import { seededRandom } from './seed';

const server = serverForFile();

test('a sample truck starts its stop, drives there, is found to have arrived, and completes it', async () => {
  const hauler = await stockedHauler(server);
  const { admin, companyId, site } = hauler;
  const source = await connectSource(hauler, { kind: 'json' });
  await source.link('unit-1', hauler.truck.id);
  const { id } = await hauler.assigned({ serviceType: 'pickup' });
  const [truck] = await inCompany(server.services, companyId, sampleTrucks);
  truck.point = { lat: site.lat, lon: site.lon - 0.005 };

  const random = seededRandom(1);
  do {
    server.setTime(new Date(+server.services.clock.now() + TICK_SECONDS * 1000));
    await source.send(await inCompany(server.services, companyId, (work) => drive(work, random, truck)));
  } while (truck.legs[0]?.kind === 'site');

  const { events } = await admin.call(ordersApi.get, { id });
  expect(events.slice(-3).map(({ to }) => to)).toEqual(['enRoute', 'onSite', 'completed']);
  expect(
    (await admin.call(fleetApi.trail, { truckId: truck.id, date: hauler.today() })).meters,
  ).toBeGreaterThan(400);
});

test('a truck whose next call is at the yard opens the demo well on its way from there', async () => {
  const hauler = await stockedHauler(server);
  await hauler.assigned({ serviceType: 'delivery' });
  const [truck] = await inCompany(server.services, hauler.companyId, sampleTrucks);
  const yard = truck.point;
  const pings = await inCompany(server.services, hauler.companyId, (work) =>
    headStart(work, seededRandom(1), truck),
  );
  expect(metersBetween(yard, pings.at(-1))).toBeGreaterThan(500);
});
