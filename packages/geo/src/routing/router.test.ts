import { imported, mapFile } from '../testing/small-map';
import { straightLine } from './straight-line';

const [west, east] = [
  [10, 50],
  [10.03, 50],
];
const road = { highway: 'secondary' };

/** A straight road with a limit in its middle, and a long way round. */
const townWith = (limit) =>
  imported(
    mapFile([
      [road, west, [10.01, 50]],
      [{ ...road, ...limit }, [10.01, 50], [10.02, 50]],
      [road, [10.02, 50], east],
      [road, [10.01, 50], [10.01, 50.01], [10.02, 50.01], [10.02, 50]],
    ]),
  );

test.each([
  { maxheight: '3.5' },
  { maxheight: `12'6"` },
  { maxweight: '12' },
  { maxweight: '15 st' },
  { maxweight: '30000 lbs' },
])('a roll-off truck goes round %j, and a small truck does not', async (limit) => {
  const { router } = await townWith(limit);
  const small = { heightMeters: 3, weightKg: 7000 };
  expect((await router.route(west, east)).meters).toBeGreaterThan(4000);
  expect((await router.route(west, east, small)).meters).toBeLessThan(2200);
  expect((await router.matrix([west], [east]))[0][0].meters).toBeGreaterThan(4000);
  expect((await router.matrix([west], [east], small))[0][0].meters).toBeLessThan(2200);
});

test('P6: a site 30 km outside the map gets the straight-line estimate, never a route to the edge', async () => {
  const { router } = await townWith({});
  const far = [10.45, 50];
  expect(await router.route(west, far)).toEqual(straightLine(west, far));
  expect(await router.matrix([west, far], [east, far])).toMatchObject([
    [{ source: 'road' }, { source: 'straightLine' }],
    [{ source: 'straightLine' }, { meters: 0 }],
  ]);
});

test('the estimate is the distance times 1.3 at 40 km/h', () => {
  const { meters, seconds } = straightLine([0, 0], [0, 1]);
  expect(meters / 1000).toBeCloseTo(111.2 * 1.3, 0);
  expect(seconds / 3600).toBeCloseTo((111.2 * 1.3) / 40, 1);
});
