import { customersApi } from '@haulyard/core/customers/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { inspectionsApi } from '@haulyard/core/inspections/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { plannerApi } from '@haulyard/core/planner/api';
import { orderIdsOf, proposedStops } from '@haulyard/core/planner/proposal';
import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { at, pingAt, setStatus } from '../fleet/testing/drive';
import { QUARRY_ROAD } from '../testing/hauler';
import { serverForFile } from '../testing/server';
import { planningHauler } from './testing/planning';

const server = serverForFile();
const routesOf = ({ routes }) => routes.map(({ proposed }) => orderIdsOf(proposed));
const rate = (perTon, material = 'Mixed waste') => [{ material, perTon, minimum: 0 }];
const STATION = { name: 'Station', kind: 'transferStation', address: 'Quarry Rd', lat: 39.8, lon: -89.645 };

test('in the middle of the day, a plan starts from what each truck is doing and carrying', async () => {
  const hauler = await planningHauler(server);
  const { orderAt, assign, call, companyId } = hauler;
  const second = await hauler.addTruck('Truck 2');
  const [done, underWay] = [
    await orderAt({ serviceType: 'pickup' }),
    await orderAt({ serviceType: 'pickup', size: 30 }),
  ];
  const [small, large] = [
    await orderAt({ serviceType: 'delivery' }, QUARRY_ROAD),
    await orderAt({ serviceType: 'delivery', size: 30 }),
  ];
  await assign([done, large]);
  await assign([small, underWay], second.id);
  await call(stopsApi.complete, {
    id: done,
    ticket: { facilityId: hauler.facility.id, net: '2', unit: 'shortTon' },
  });
  await setStatus(server, { id: underWay, companyId }, 'enRoute');
  await pingAt(server, hauler, '13:00', QUARRY_ROAD);

  const plan = await hauler.plan();
  expect(proposedStops(plan).get(small).arrivesAt).toBe(at('13:00'));
  await call(plannerApi.accept, plan);
  expect(await hauler.lanes()).toEqual([
    [done, small],
    [underWay, large],
  ]);
  expect((await call(ordersApi.get, { id: underWay })).status).toBe('enRoute');
});

test('a truck with no driver, or that is unsafe, loses all but its pinned stops', async () => {
  const { orderAt, assign, call, plan, addTruck, driver, truck, today } = await planningHauler(server);
  const [second] = [await addTruck('Truck 2'), await addTruck('Truck 3')];
  const [one, pinned, other] = [await orderAt(), await orderAt(), await orderAt()];
  await assign([one]);
  await assign([pinned, other], second.id);
  await call(plannerApi.pin, { orderId: pinned, pinned: true });
  await call(dispatchApi.setDriver, { date: today(), truckId: second.id, driverId: null });
  await driver.call(inspectionsApi.record, {
    truckId: truck.id,
    kind: 'preTrip',
    at: at('08:00'),
    defects: [{ part: 'brakes', note: 'Soft' }],
    safeToDrive: false,
  });
  const proposal = await plan();
  expect(routesOf(proposal)).toEqual([[], [pinned], expect.arrayContaining([one, other])]);
  expect(proposal.unusedTrucks).toEqual(['Truck 1 was reported unsafe to drive.', 'Truck 2 has no driver.']);
});

test("one truck's plan holds its own stops alone, whatever happens on the rest of the board", async () => {
  const { orderAt, assign, call, plan, truck, lanes } = await planningHauler(server);
  const [delivery, swap] = [await orderAt({ serviceType: 'delivery' }), await orderAt(), await orderAt()];
  await assign([delivery, swap]);
  const { id } = await plan({ truckId: truck.id });
  await orderAt();
  await call(plannerApi.accept, { id });
  expect(await lanes()).toEqual([[swap, delivery]]);
});

test("a load's facility follows distance, price and hours, unless a dispatcher chose it", async () => {
  const { call, plan, order, facility } = await planningHauler(server);
  const station = await call(facilitiesApi.create, { ...STATION, rates: rate(5000) });
  await call(facilitiesApi.update, { id: facility.id, rates: rate(4990) });
  const { id } = await order();
  const chosen = async () => {
    const proposal = await plan();
    await call(plannerApi.accept, proposal);
    return (await call(ordersApi.get, { id })).facilityId;
  };
  expect(await chosen()).toBe(station.id);
  await call(facilitiesApi.update, { id: station.id, rates: rate(9000) });
  expect(await chosen()).toBe(facility.id);
  await call(facilitiesApi.update, {
    id: facility.id,
    hours: [{ weekday: 1, opens: '06:00', closes: '09:15' }],
  });
  expect(await chosen()).toBe(station.id);
  await call(facilitiesApi.update, { id: facility.id, hours: [], rates: rate(20_000) });
  await call(ordersApi.update, { id, facilityId: facility.id });
  expect(await chosen()).toBe(facility.id);
});

test('what cannot fit is listed with its reason, and overtime makes room', async () => {
  const { call, plan, order, facility, truck, addCustomer } = await planningHauler(server);
  await call(plannerApi.saveSettings, { dayStarts: '07:00', dayEnds: '10:00', hourlyCost: 12_000 });
  await call(trucksApi.update, { id: truck.id, sizes: [20] });
  await call(facilitiesApi.update, { id: facility.id, rates: rate(5000) });
  await call(facilitiesApi.create, {
    ...STATION,
    rates: rate(1000, 'Wood'),
    hours: [{ weekday: 2, opens: '06:00', closes: '16:00' }],
  });
  const held = await addCustomer('Slow Payer');
  for (const fields of [
    { size: 30 },
    { material: 'Soil' },
    { material: 'Wood' },
    {},
    { siteId: held.site.id },
  ])
    await order(fields);
  await call(customersApi.update, { id: held.customer.id, creditHold: true });

  expect((await plan()).leftOut.map(({ reason }) => reason)).toEqual([
    'No truck that is working can carry a 30 yd container.',
    'No facility takes Soil.',
    'Every facility that takes Wood is closed by the time the load would arrive.',
    "There isn't enough of the day left.",
    'The customer is on credit hold.',
  ]);
  expect(routesOf(await plan({ overtimeHours: 1 }))[0]).toHaveLength(1);
});

test('a morning stop that cannot be reached by noon is planned late, and a site off the map is marked', async () => {
  const { plan, orderAt } = await planningHauler(server);
  const far = await orderAt({ serviceType: 'delivery', window: 'am' }, { lat: 40.06, lon: -89.66 });
  const near = await orderAt({ window: 'pm' });
  server.setTime(at('11:30'));
  const proposal = await plan();
  expect(proposal.routes[0].proposed.totals).toMatchObject({ stops: 2, lateStops: 1 });
  expect([far, near].map((id) => proposedStops(proposal).get(id).offMap)).toEqual([true, false]);
  expect(proposal.routes[0].proposed.totals.meters).toBeGreaterThan(2 * 26_000 * 1.3);
});

test("a new order's best spot reuses an emptied container, and says what is wrong when nothing fits", async () => {
  const { call, orderAt, assign, addTruck, lanes, today } = await planningHauler(server);
  const second = await addTruck('Truck 2');
  await addTruck('Truck 3', [20]);
  const [small, large, last] = [
    await orderAt(),
    await orderAt({ serviceType: 'pickup', size: 30 }),
    await orderAt({ serviceType: 'pickup' }),
  ];
  await assign([small]);
  await assign([large, last], second.id);

  const job = {
    serviceType: 'delivery',
    size: 30,
    material: 'Wood',
    requestedDate: today(),
    lat: 39.8,
    lon: -89.64,
  };
  const { spot } = await call(plannerApi.bestSpot, job);
  expect(spot).toMatchObject({ truckName: 'Truck 2', place: 2, beforeId: last, drawback: null });
  server.setTime(at('16:30'));
  expect((await call(plannerApi.bestSpot, { ...job, window: 'am' })).spot.drawback).toMatch(
    /^1 stop would be late\. The truck would not be back until/,
  );

  const orderId = await orderAt(job, QUARRY_ROAD);
  await call(plannerApi.place, { ...spot, orderId });
  expect(await lanes()).toEqual([[small], [large, orderId, last], []]);
});

test("a rental's stops on one day keep their order, though collecting first would save a yard trip", async () => {
  const { plan, order, addTruck } = await planningHauler(server);
  await addTruck('Truck 2');
  const delivery = await order({ serviceType: 'delivery' });
  const swap = await order({ rentalId: delivery.rentalId });
  const pickup = await order({ serviceType: 'pickup', rentalId: delivery.rentalId });
  const stops = [...proposedStops(await plan()).values()].sort((a, b) =>
    a.arrivesAt.localeCompare(b.arrivesAt),
  );
  expect(stops.map(({ orderId }) => orderId)).toEqual([delivery.id, swap.id, pickup.id]);
});

test('a load that no facility takes stays planned once it has a truck, and holds up no other stop', async () => {
  const { call, plan, orderAt, assign, facility, lanes } = await planningHauler(server);
  await call(facilitiesApi.update, { id: facility.id, rates: rate(5000) });
  const soil = [await orderAt({ material: 'Soil' }), await orderAt({ material: 'Soil' })];
  await assign(soil);
  const delivery = await orderAt({ serviceType: 'delivery' });
  const proposal = await plan();
  expect(proposal).toMatchObject({ improves: true, leftOut: [] });
  await call(plannerApi.accept, proposal);
  expect((await lanes())[0].toSorted()).toEqual([...soil, delivery].sort());
});

test('a stop leaves a truck that can no longer carry it, though that saves no time', async () => {
  const { call, plan, orderAt, assign, addTruck, truck } = await planningHauler(server);
  await addTruck('Truck 2');
  const large = await orderAt({ serviceType: 'delivery', size: 30 });
  await assign([large]);
  await call(trucksApi.update, { id: truck.id, sizes: [20] });
  expect(routesOf(await plan())).toEqual([[], [large]]);
});
