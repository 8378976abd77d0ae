import { auditApi } from '@haulyard/core/audit/api';
import { invoicesApi } from '@haulyard/core/billing/api';
import { billingSettingsApi } from '@haulyard/core/billing/settings-api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

const rows = (table, companyId) =>
  server.services.allCompanies.selectFrom(table).selectAll().where('companyId', '=', companyId).execute();

test('a swap leaves one container, takes the other, and the rental goes on', async () => {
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

test('a heavy load is queried, and pounds typed as tons are refused with the likely meaning', async () => {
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

test('a failed stop can be tried again: both attempts show, and the dry-run fee waits for review', async () => {
  const { admin, assigned, truck } = await stockedHauler(server);
  await admin.call(billingSettingsApi.update, { dryRunFee: 15_000 });
  const { id } = await assigned({ serviceType: 'delivery' });
  await admin.call(stopsApi.fail, { id, failReason: 'Locked gate' });
  server.setTime('2027-03-01T15:02:00Z');
  await admin.call(dispatchApi.assign, { orderIds: [id], truckId: truck.id });
  await admin.call(stopsApi.complete, { id });

  expect(await admin.call(ordersApi.get, { id })).toMatchObject({
    status: 'completed',
    results: [{ failReason: 'Locked gate' }, { outcome: 'completed' }],
  });
  const { items } = await admin.call(invoicesApi.list, {});
  expect(Object.fromEntries(items.map(({ status, total }) => [status, total]))).toEqual({
    draft: 15_000,
    sent: 40_000,
  });
});

test('correcting mixed-up numbers puts the inventory and the rental right, and keeps what was said', async () => {
  const { admin, assigned, companyId, site } = await stockedHauler(server);
  await admin.call(stopsApi.complete, {
    id: (await assigned({ serviceType: 'delivery' })).id,
    droppedCode: '2017',
  });
  server.setTime('2027-03-01T17:00:00Z');
  const { id } = await assigned();
  const ticket = { net: '2', unit: 'shortTon' };
  await admin.call(stopsApi.complete, { id, droppedCode: '2017', collectedCode: '2014', ticket });
  const next = await assigned();
  await admin.call(stopsApi.correct, { id, droppedCode: '2041', collectedCode: '2017' });
  expect(await admin.call(ordersApi.get, { id: next.id })).toMatchObject({ containerCode: '2041' });

  const containers = Object.fromEntries((await rows('containers', companyId)).map((one) => [one.code, one]));
  expect(containers).toMatchObject({
    2041: { status: 'deployed', siteId: site.id },
    2017: { status: 'inYard', loaded: false },
    2014: { archived: true },
  });
  expect(await rows('rentals', companyId)).toMatchObject([{ containerId: containers['2041'].id }]);
  expect((await rows('containerMoves', companyId)).filter((move) => move.mismatch)).toEqual([]);
  expect((await admin.call(auditApi.list, { recordId: id })).items[0].changes).toEqual([
    { field: 'Container left', from: '2017', to: '2041' },
    { field: 'Container taken', from: '2014', to: '2017' },
  ]);
});

test('a ticket typed in the office does not silently replace one that has just come in', async () => {
  const { admin, completed } = await stockedHauler(server);
  const { id, ticket } = await completed({ tons: '3.2' });
  const save = (version) =>
    admin.call(stopsApi.saveTicket, { id, version, ticket: { net: '2.3', unit: 'shortTon' } });
  await expect(save(null)).rejects.toMatchObject({ code: 'changed' });
  await save(ticket.version);
  await expect(save(ticket.version)).rejects.toMatchObject({ code: 'changed' });
});

test("correcting a ticket's number keeps the tipping cost of its day", async () => {
  const { admin, completed, companyId, facility } = await stockedHauler(server);
  const charge = (perTon) =>
    admin.call(facilitiesApi.update, {
      id: facility.id,
      rates: [{ material: 'Mixed waste', perTon, minimum: 0 }],
    });
  await charge(5000);
  const { id, ticket } = await completed({ tons: '2' });
  await charge(9000);
  await admin.call(stopsApi.saveTicket, { id, ticket: { ...ticket, number: 'T-7' } });
  expect(await rows('tickets', companyId)).toMatchObject([{ number: 'T-7', cost: 10_000 }]);
});
