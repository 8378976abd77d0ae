import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

const rows = (table, companyId) =>
  server.services.allCompanies.selectFrom(table).selectAll().where('companyId', '=', companyId).execute();

test('W4: a swap leaves one container, takes the other, and the rental goes on', async () => {
  const { admin, assigned, companyId, site, truck } = await stockedHauler(server);
  const delivery = await assigned({ serviceType: 'delivery' });
  await admin.call(stopsApi.complete, { id: delivery.id, droppedCode: '2017' });
  const swap = await assigned();
  await admin.call(stopsApi.complete, { id: swap.id, droppedCode: '2041', collectedCode: '2017' });

  const containers = Object.fromEntries((await rows('containers', companyId)).map((one) => [one.code, one]));
  expect(containers['2041']).toMatchObject({ status: 'deployed', siteId: site.id });
  expect(containers['2017']).toMatchObject({ status: 'inTransit', truckId: truck.id, loaded: true });
  expect(await rows('rentals', companyId)).toMatchObject([
    { id: swap.rentalId, status: 'active', containerId: containers['2041'].id },
  ]);
  expect((await rows('containerMoves', companyId)).filter((move) => move.mismatch)).toEqual([]);
});

test('a ticket that follows the stop gives the weight and frees the container', async () => {
  const { admin, assigned, companyId } = await stockedHauler(server);
  const { id } = await assigned({ serviceType: 'pickup' });
  await admin.call(stopsApi.complete, { id, collectedCode: '2017' });
  expect((await admin.call(ordersApi.get, { id })).results).toMatchObject([
    { awaitsTicket: true, netTons: null },
  ]);

  await admin.call(stopsApi.saveTicket, { id, ticket: { gross: '41260', tare: '34780', unit: 'lb' } });
  expect((await admin.call(ordersApi.get, { id })).results).toMatchObject([
    { awaitsTicket: false, netTons: '3.24' },
  ]);
  expect(await rows('containers', companyId)).toContainEqual(
    expect.objectContaining({ code: '2017', status: 'inYard', loaded: false }),
  );
});

test('M2: a heavy load is queried, and pounds typed as tons are refused with the likely meaning', async () => {
  const { admin, assigned } = await stockedHauler(server);
  const { id } = await assigned();
  const complete = (net, confirmed) =>
    admin.call(stopsApi.complete, { id, ticket: { net, unit: 'shortTon', confirmed } });
  await expect(complete('6480', true)).rejects.toThrow('Did you mean 6480 lb (3.24 tons)?');
  await expect(complete('22', false)).rejects.toMatchObject({ code: 'confirmWeight' });
  await complete('22', true);
  await expect(complete('22', true)).rejects.toThrow('already completed');
});

test('a number that is not in the inventory is accepted and flagged', async () => {
  const { admin, assigned, companyId } = await stockedHauler(server);
  const { id } = await assigned({ serviceType: 'delivery' });
  await admin.call(stopsApi.complete, { id, droppedCode: '9999' });
  expect(await rows('containerMoves', companyId)).toMatchObject([
    { kind: 'dropped', mismatch: 'This number was not in the inventory.' },
  ]);
});
