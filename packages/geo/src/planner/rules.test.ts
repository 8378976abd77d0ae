import fc from 'fast-check';
import { readProblem } from './problem-file';
import { afterIterations, solve } from './solve';
import { checkPlan } from './testing/check-plan';
import { randomDay } from './testing/random-day';

const planOf = (problem) => solve(problem, { seed: 1, stop: afterIterations(100) });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const exactly = (count, arbitrary) => fc.array(arbitrary, { minLength: count, maxLength: count });

const truckRules = fc.record({
  sizes: maybe(fc.subarray([10, 20, 30, 40], { minLength: 1 })),
  start: maybe(fc.record({ at: fc.nat(4), holds: fc.constantFrom(0, 20, 30) })),
  shift: fc.tuple(fc.nat(24_000), fc.constant(36_000)),
  pins: fc.nat(3),
});
const facilityRules = fc.record({
  fee: maybe(fc.nat(3000)),
  hours: maybe(fc.tuple(fc.nat(12_000), fc.integer({ min: 12_000, max: 36_000 }))),
});
const daysWithRules = fc
  .tuple(
    fc.nat(),
    fc.integer({ min: 1, max: 30 }),
    fc.array(truckRules, { minLength: 1, maxLength: 4 }),
    exactly(3, facilityRules),
  )
  .map(([seed, count, trucks, facilities]) => {
    const day = readProblem(randomDay(seed, { jobs: count, trucks: 0 }));
    return {
      ...day,
      jobs: day.jobs.map((job, at) => ({
        ...job,
        truck: at % 3 === 0 ? 't0' : undefined,
        tips: job.tips.map((tip) => ({ ...tip, ...facilities[tip.at - 1] })),
      })),
      trucks: trucks.map(({ pins, ...truck }, at) => ({
        ...truck,
        id: `t${at}`,
        pinned: day.jobs.slice(3 * at, 3 * at + pins).map(({ id }) => id),
      })),
    };
  });

/** Whether some choice of facilities gets a truck through its pinned jobs alone on time. */
function canKeepItsPins(problem, truck) {
  const routes = truck.pinned.reduce(
    (partial, id) => {
      const { tips } = problem.jobs.find((job) => job.id === id);
      return partial.flatMap((stops) =>
        (tips.length > 0 ? tips : [{}]).map(({ at }) => [...stops, { job: id, facility: at }]),
      );
    },
    [[]],
  );
  return routes.some(
    (stops) => checkPlan({ ...problem, trucks: [truck] }, [{ truck: truck.id, stops }]).late.length === 0,
  );
}

test("plans keep to sizes, pins, materials, hours and each truck's start, and only pins make anything late", () => {
  fc.assert(
    fc.property(daysWithRules, (problem) => {
      const plan = planOf(problem);
      const { cost, unplanned } = checkPlan(problem, plan.routes);
      expect({ cost, unplanned }).toEqual({
        cost: plan.cost,
        unplanned: plan.unplanned.map(({ job }) => job),
      });
      const trucks = problem.trucks.filter((truck) => canKeepItsPins(problem, truck));
      expect(checkPlan({ ...problem, trucks }, plan.routes).late).toEqual([]);
      const excused = problem.trucks.flatMap(({ id, pinned }) => [id, ...pinned]);
      expect(excused).toEqual(expect.arrayContaining(checkPlan(problem, plan.routes).late));
    }),
    { seed: 1, numRuns: 150 },
  );
});

/** The yard, facilities 1 and 2, and sites 3 and 4 lie along one road, at these many seconds from the yard. */
const ROAD = [0, 500, 2000, 300, 700];
const dayOf = (jobs, truck = {}) => ({
  yard: 0,
  handling: 600,
  tipping: 1200,
  travel: ROAD.map((from) => ROAD.map((to) => Math.abs(to - from))),
  trucks: [{ id: 't', shift: [0, 36_000], ...truck }],
  jobs: jobs.map((job, at) => ({
    id: 'abc'[at],
    at: 3,
    type: 'pickup',
    size: 20,
    tips: [{ at: 1 }],
    window: [0, 36_000],
    ...job,
  })),
});
const stopsOf = (problem) =>
  planOf(problem).routes[0].stops.map(({ job, facility }) => job + (facility ?? ''));

test('an emptied container goes on to a delivery of its size', () => {
  expect(stopsOf(dayOf([{ type: 'delivery', at: 4 }, {}]))).toEqual(['b1', 'a']);
});

test('a truck that already holds an empty delivers it first', () => {
  const jobs = [{}, { type: 'delivery', at: 4, size: 30 }];
  expect(stopsOf(dayOf(jobs, { start: { at: 2, holds: 30 } }))).toEqual(['b', 'a1']);
});

test('a load goes further only where the lower fee pays for the drive, and there is time', () => {
  const tips = (fee) => [{ at: 1, fee }, { at: 2 }];
  expect(stopsOf(dayOf([{ tips: tips(2900) }]))).toEqual(['a1']);
  expect(stopsOf(dayOf([{ tips: tips(3100) }]))).toEqual(['a2']);
  expect(stopsOf(dayOf([{ tips: tips(3100) }], { shift: [0, 4000] }))).toEqual(['a1']);
});

test('a load passes a facility that has shut', () => {
  expect(stopsOf(dayOf([{ tips: [{ at: 1, hours: [0, 1000] }, { at: 2 }] }]))).toEqual(['a2']);
});

test('on a full day a job that has a truck keeps its place, though two others would fit in it', () => {
  const jobs = [
    { truck: 't', tips: [{ at: 2 }] },
    { type: 'delivery', size: 30 },
    { type: 'delivery', size: 30 },
  ];
  expect(stopsOf(dayOf(jobs, { shift: [0, 6400] }))).toEqual(['a2']);
});

test.each([
  ['noTruck', [{}], { sizes: [10] }],
  ['noFacility', [{ tips: [] }], {}],
  ['window', [{ window: [0, 200] }], {}],
  ['facilityClosed', [{ tips: [{ at: 1, hours: [0, 1000] }] }], {}],
  ['shift', [{}], { shift: [0, 3000] }],
  ['full', [{}, {}], { shift: [0, 4000] }],
])('a job that is left out has its reason: %s', (reason, jobs, truck) => {
  expect(planOf(dayOf(jobs, truck)).unplanned).toMatchObject([{ reason }]);
});

test('at no extra cost, trucks share the work and jobs stay on the trucks that have them', () => {
  const trucks = ['t', 'u', 'v'].map((id) => ({ id, shift: [0, 36_000] }));
  const jobsByTruck = (jobs) =>
    planOf({ ...dayOf(jobs), trucks }).routes.map(({ stops }) => stops.map(({ job }) => job).join());
  expect(jobsByTruck([{}, {}, {}]).sort()).toEqual(['a', 'b', 'c']);
  expect(jobsByTruck([{ truck: 'v' }, { truck: 't' }, { truck: 'u' }])).toEqual(['b', 'c', 'a']);
});
