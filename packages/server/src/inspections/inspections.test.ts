import { alertsApi } from '@haulyard/core/alerts/api';
import { driverApi } from '@haulyard/core/driver/api';
import { inspectionsApi } from '@haulyard/core/inspections/api';
import { stockedHauler } from '../testing/hauler';
import { serverForFile, TEST_START } from '../testing/server';

const server = serverForFile();

test('a defect alerts the office and warns the next driver, until the last one is closed', async () => {
  const { admin, driver, truck } = await stockedHauler(server);
  const inspection = { truckId: truck.id, at: TEST_START };
  const alerts = async () => (await admin.call(alertsApi.list, {})).items.map(({ title }) => title);
  const warnings = async () =>
    (await driver.call(driverApi.day, {})).trucks[0]!.openDefects.map(({ part }) => part);

  await driver.call(inspectionsApi.record, {
    ...inspection,
    kind: 'preTrip',
    defects: [],
    safeToDrive: true,
  });
  expect(await alerts()).toEqual([]);

  const { id } = await driver.call(inspectionsApi.record, {
    ...inspection,
    kind: 'postTrip',
    safeToDrive: false,
    defects: [
      { part: 'brakes', note: 'Air leak' },
      { part: 'tarp', note: 'Torn' },
    ],
  });
  const open = await admin.call(inspectionsApi.list, { needsRepair: true });
  expect(open).toMatchObject({ items: [{ id }], openDefects: 2 });
  const [brakes, tarp] = open.items[0]!.defects;

  await admin.call(inspectionsApi.repair, { id: brakes!.id, repair: 'repaired', note: 'New hose' });
  expect([await alerts(), await warnings()]).toEqual([['Truck 1 is not safe to drive'], ['tarp']]);
  await expect(admin.call(inspectionsApi.repair, { id: brakes!.id, repair: 'notNeeded' })).rejects.toThrow(
    'already been closed',
  );

  const closed = await admin.call(inspectionsApi.repair, { id: tarp!.id, repair: 'notNeeded' });
  expect(closed.defects[0]).toMatchObject({ repairNote: 'New hose', repairedByName: admin.name });
  expect([await alerts(), await warnings()]).toEqual([[], []]);
});
