import type { ServiceType } from '../orders/service';
import { type Depot, loadAfter, routeLegs, type RouteStop } from './legs';

const depot: Depot = {
  yard: { lat: 39.8, lon: -89.64 },
  facilities: [
    { id: 'far', name: 'Far Landfill', lat: 39.9, lon: -89.6, rates: [] },
    { id: 'near', name: 'Near Crusher', lat: 39.81, lon: -89.6, rates: [{ material: 'Concrete' }] },
  ],
  handlingMinutes: 10,
  tippingMinutes: 20,
};

function stop(serviceType: ServiceType, size: number, more: Partial<RouteStop> = {}): RouteStop {
  const site = { lat: 39.81, lon: -89.61, material: 'Wood', facilityId: null };
  return { id: `${serviceType} ${size}`, serviceType, size, status: 'assigned', ...site, ...more };
}

const tasks = (...args: Parameters<typeof routeLegs>) => routeLegs(...args).map((leg) => leg.task);

test('an emptied container goes straight to the next delivery of its size', () => {
  expect(tasks([stop('pickup', 20), stop('delivery', 20)], null, depot)).toEqual([
    'Collect the 20 yd',
    'Tip at Far Landfill',
    'Drop the 20 yd',
    'Back to the yard',
  ]);
});

test('a change of size goes by the yard, and each lift takes its time', () => {
  const legs = routeLegs([stop('swap', 20), stop('swap', 30), stop('dumpAndReturn', 40)], null, depot);
  expect(legs.map((leg) => [leg.task, leg.workSeconds / 60])).toEqual([
    ['Yard: load an empty 20 yd', 10],
    ['Swap the 20 yd', 20],
    ['Tip at Far Landfill', 20],
    ['Yard: leave the empty 20 yd, load an empty 30 yd', 20],
    ['Swap the 30 yd', 20],
    ['Tip at Far Landfill', 20],
    ['Yard: leave the empty 30 yd', 10],
    ['Collect the 40 yd', 10],
    ['Tip at Far Landfill', 20],
    ['Bring the 40 yd back', 10],
    ['Back to the yard', 0],
  ]);
});

test('a load goes where dispatch said, or else to the nearest facility that takes it', () => {
  const tipOf = (more: Partial<RouteStop>) =>
    routeLegs([stop('pickup', 20, more)], null, depot)[1]?.facilityId;
  expect(tipOf({ material: 'Concrete' })).toBe('near');
  expect(tipOf({ material: 'Concrete', facilityId: 'far' })).toBe('far');
});

test('a load that awaits its ticket is tipped first, unless the next stop has been started', () => {
  const load = loadAfter(stop('pickup', 20), true);
  expect(tasks([stop('delivery', 20)], load, depot).slice(0, 2)).toEqual([
    'Tip at Far Landfill',
    'Drop the 20 yd',
  ]);
  expect(tasks([stop('delivery', 30, { status: 'enRoute' })], load, depot)[0]).toBe('Drop the 30 yd');
});

test('with no yard or facilities, the route is its sites', () => {
  expect(tasks([stop('swap', 20)], null, { ...depot, yard: null, facilities: [] })).toEqual([
    'Swap the 20 yd',
  ]);
  expect(tasks([], null, depot)).toEqual([]);
});
