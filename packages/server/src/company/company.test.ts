import { usersApi } from '@haulyard/core/accounts/users-api';
import { companyApi } from '@haulyard/core/company/api';
import { containersApi } from '@haulyard/core/containers/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { mailApi } from '@haulyard/core/mail/api';
import { pricesApi } from '@haulyard/core/prices/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { emptyHauler, QUARRY_ROAD, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

test('the checklist follows the records, and a flat rate prices its pickup at zero', async () => {
  const { call } = (await emptyHauler(server)).admin;
  const left = async () =>
    Object.entries((await call(companyApi.checklist, {})).done).flatMap(([step, done]) => (done ? [] : step));
  expect(await left()).toEqual(['yard', 'prices', 'truck', 'containers', 'driver']);

  await call(companyApi.update, { yard: QUARRY_ROAD });
  const sizes = [{ size: 20, delivery: 40_000, haul: 35_000, includedTons: '2' }];
  await call(pricesApi.setUp, {
    model: 'flatRate',
    sizes,
    overagePerTon: 6000,
    includedDays: 7,
    dailyRent: 1500,
  });
  expect(await left()).toEqual(['truck', 'containers', 'driver']);
  expect(await call(pricesApi.list, {})).toMatchObject([
    { serviceType: 'delivery', price: 40_000, includedDays: 7 },
    { serviceType: 'dumpAndReturn', price: 35_000 },
    { serviceType: 'pickup', price: 0, includedTons: '2', overagePerTon: 6000 },
    { serviceType: 'swap', price: 35_000 },
  ]);

  await call(trucksApi.create, { name: 'Truck 1' });
  await call(containersApi.add, { size: 20, codes: ['1'] });
  await call(usersApi.invite, { role: 'driver', name: 'Test driver' });
  expect(await left()).toEqual([]);
});

test("a size or material that is out can't be withdrawn", async () => {
  const { admin, completed } = await stockedHauler(server);
  await completed({ serviceType: 'delivery' });
  await expect(admin.call(companyApi.update, { sizes: [30] })).rejects.toThrow("20 yd can't be removed");
  await expect(admin.call(companyApi.update, { materials: ['Wood'] })).rejects.toThrow(
    "Mixed waste can't be removed",
  );
});

test("a truck with stops to do can't be archived, nor a truck or facility with history deleted", async () => {
  const { admin, truck, facility, completed, assigned } = await stockedHauler(server);
  await completed({ tons: '1' });
  await expect(admin.call(trucksApi.remove, { id: truck.id })).rejects.toMatchObject({ code: 'inUse' });
  await expect(admin.call(facilitiesApi.remove, { id: facility.id })).rejects.toMatchObject({
    code: 'inUse',
  });
  await assigned();
  await expect(admin.call(trucksApi.update, { id: truck.id, archived: true })).rejects.toThrow(
    '1 stop to do',
  );
});

test('with no mail server an invite is listed as not delivered, without its text', async () => {
  const { call } = (await emptyHauler(server)).admin;
  await call(usersApi.invite, { role: 'driver', name: 'Test driver', email: 'driver@example.test' });
  await server.runJobs();
  expect(await call(mailApi.list, { unsent: true })).toMatchObject({
    hasMailServer: false,
    items: [{ status: 'notDelivered', text: null }],
  });
});
