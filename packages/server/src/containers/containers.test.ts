import { containersApi } from '@haulyard/core/containers/api';
import { movesApi } from '@haulyard/core/containers/moves-api';
import { ordersApi } from '@haulyard/core/orders/api';
import { rentalsApi } from '@haulyard/core/rentals/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { readPdf } from '../pdf/testing/read-pdf';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

async function delivered(droppedCode?: string) {
  const hauler = await stockedHauler(server);
  const { call } = hauler.admin;
  const delivery = await hauler.assigned({ serviceType: 'delivery' });
  await call(stopsApi.complete, { id: delivery.id, droppedCode });
  const numbered = async (q: string) => (await call(containersApi.list, { q })).items[0]!;
  const rental = () => call(rentalsApi.get, { id: delivery.rentalId! });
  return { ...hauler, call, numbered, rental };
}

test('after a swap the new container is on the site, the full one on the truck, and the rental goes on', async () => {
  const { call, assigned, order, numbered, rental, site } = await delivered('2017');
  const pickup = await order({ serviceType: 'pickup', requestedDate: '2027-03-09' });
  server.setTime('2027-03-04T15:00:00Z');
  await call(stopsApi.complete, { id: (await assigned()).id, droppedCode: '2041', collectedCode: '2017' });

  const [left, taken] = [await numbered('2041'), await numbered('2017')];
  expect(left).toMatchObject({ status: 'deployed', siteId: site.id });
  expect(taken).toMatchObject({ status: 'inTransit', truckName: 'Truck 1', loaded: true });
  expect(await rental()).toMatchObject({ status: 'active', containerCode: '2041', daysOut: 3 });
  expect(await call(ordersApi.get, { id: pickup.id })).toMatchObject({ containerCode: '2041' });
  expect((await call(movesApi.list, { id: taken.id })).items).toMatchObject([
    { kind: 'collected', site: { id: site.id }, mismatch: null },
    { kind: 'dropped', site: { id: site.id }, mismatch: null },
  ]);
});

test('settling a mistyped number puts the right container on the site, and drops the made-up one', async () => {
  const { call, numbered, rental } = await delivered('2071');
  const [{ id }] = (await call(movesApi.mismatches, {})).items;
  await call(movesApi.settle, { id, actualId: (await numbered('2017')).id });
  expect(await numbered('2017')).toMatchObject({ status: 'deployed' });
  expect(await numbered('2071')).toBeUndefined();
  expect(await rental()).toMatchObject({ containerCode: '2017' });
  await expect(call(movesApi.settle, { id })).rejects.toThrow('already settled');
});

test('the map shows a rental with no known number once, before and after the office supplies it', async () => {
  const { call, numbered, rental, site } = await delivered();
  expect(await call(containersApi.onSites, {})).toMatchObject([
    { held: [{ code: null, rentalId: (await rental()).id }] },
  ]);
  await call(movesApi.correct, { id: (await numbered('2042')).id, status: 'deployed', siteId: site.id });
  expect(await call(containersApi.onSites, {})).toMatchObject([{ id: site.id, held: [{ code: '2042' }] }]);
  expect(await call(containersApi.onSites, { size: 30 })).toEqual([]);
});

test("a container that is out can't be archived, deleted or rented again, and an unused one is deleted", async () => {
  const { call, numbered, site } = await delivered('2017');
  const { id } = await numbered('2017');
  await expect(call(containersApi.update, { id, archived: true })).rejects.toThrow('still out');
  await expect(call(containersApi.remove, { id })).rejects.toMatchObject({ code: 'inUse' });
  const terms = {
    siteId: site.id,
    size: 20,
    material: 'Wood',
    startedOn: '2027-02-20',
    includedDays: 7,
    dailyRent: 0,
  };
  await expect(call(rentalsApi.addExisting, { ...terms, containerId: id })).rejects.toThrow('already out');
  await call(containersApi.remove, { id: (await numbered('2042')).id });
  expect(await numbered('2042')).toBeUndefined();
});

test('a range that overlaps the inventory adds nothing, and labels come six to a page in number order', async () => {
  const { call, numbered } = await delivered();
  await expect(call(containersApi.add, { size: 20, codes: ['2040', '2041'] })).rejects.toThrow(
    'inventory: 2041',
  );
  expect(await numbered('2040')).toBeUndefined();
  await call(containersApi.add, { size: 30, codes: ['R-10', 'R-9', 'R-8', 'R-7', 'R-6', 'R-5', 'R-4'] });
  const pdf = await call(containersApi.labels, { size: 30 });
  const pages = readPdf(new Uint8Array(await pdf.arrayBuffer()));
  expect(pages.map((page) => page.match(/R-\d+/g)!.join(' '))).toEqual(['R-4 R-5 R-6 R-7 R-8 R-9', 'R-10']);
});
