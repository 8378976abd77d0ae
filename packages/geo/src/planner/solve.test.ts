import { readProblem } from './problem-file';
import { afterIterations, solve } from './solve';
import { checkPlan } from './testing/check-plan';
import { optimum } from './testing/optimum';
import { randomDay } from './testing/random-day';
import { hasSampleDays, sampleDays, samplePath } from './testing/sample-days';

const planOf = (day, iterations = 2000, seed = 1) =>
  solve(readProblem(day), { seed, stop: afterIterations(iterations) });

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'small random day %i is planned at its proven optimum',
  async (seed) => {
    const day = randomDay(seed, { jobs: 5 + seed, trucks: 2 });
    const { routes, cost } = planOf(day, 4000);
    expect(checkPlan(readProblem(day), routes)).toEqual({ cost, unplanned: [], late: [] });
    expect(cost).toBe(await optimum(readProblem(day)));
  },
);

test('the same seed gives the same plan', () => {
  const day = randomDay(1, { jobs: 40, trucks: 6 });
  expect(planOf(day, 300, 7)).toEqual(planOf(day, 300, 7));
  expect(planOf(day, 300, 7)).not.toEqual(planOf(day, 300, 8));
});

test('a day that fills 99% of the shifts is planned in full', () => {
  const { unplanned, cost } = planOf(randomDay(6, { jobs: 70, trucks: 6 }), 60_000);
  expect(unplanned).toEqual([]);
  expect(cost / (6 * 36_000)).toBeGreaterThan(0.99);
});

test('a site that cannot be reached does not spoil the plan for the others', () => {
  const day = randomDay(2, { jobs: 20, trucks: 3 });
  const without = planOf({ ...day, jobs: day.jobs.slice(1) }, 4000);
  day.travel.forEach((row, from) => (row[4] = day.travel[4][from] = 9_999_999));
  expect(planOf(day, 4000)).toMatchObject({
    cost: without.cost,
    unplanned: [{ job: 'j1', reason: 'window' }],
  });
});

test('a day with no jobs, or no trucks, has an empty plan', () => {
  expect(planOf(randomDay(1, { jobs: 0, trucks: 2 }))).toEqual({ routes: [], unplanned: [], cost: 0 });
  expect(planOf(randomDay(1, { jobs: 1, trucks: 0 })).unplanned).toEqual([{ job: 'j1', reason: 'noTruck' }]);
});

test.each([
  [(day) => delete day.handling, 'handling: '],
  [(day) => (day.jobs[1].type = 'tow'), 'jobs[1].type: '],
  [(day) => (day.jobs[2].at = 99), 'jobs[2].at: There is no place 99'],
  [(day) => (day.jobs[0].facilities = [1, 50]), 'jobs[0].facilities[1]: There is no place 50'],
  [(day) => (day.jobs[2].id = 'j1'), 'jobs[2].id: "j1" is used twice'],
  [(day) => (day.trucks[0].shift = [9, 1]), 'trucks[0].shift: It ends before it starts'],
  [(day) => day.travel[3].pop(), 'travel[3]: It has 6 times for 7 places'],
  [(day) => (day.travel[1][2] = null), 'travel[1][2]: '],
])('a malformed file names its field (%#)', (spoil, message) => {
  const day = randomDay(1, { jobs: 3, trucks: 1 });
  spoil(day);
  expect(() => readProblem(day)).toThrow(message);
});

(hasSampleDays ? describe : describe.skip)(
  'with the sample days and their scorer (skipped where they are absent)',
  () => {
    test('each plan passes, and costs no more than the best of three other solvers', async () => {
      const { score } = await import(samplePath('score.mjs'));
      for (const { day, bestPeer } of sampleDays()) {
        const plan = planOf(day, 20_000);
        expect(score(day, plan)).toEqual({ cost: plan.cost, unplanned: 0 });
        expect(plan.cost).toBeLessThanOrEqual(bestPeer);
      }
    });

    test('plans for random days pass, slack or overfull', async () => {
      const { score } = await import(samplePath('score.mjs'));
      for (let seed = 1; seed <= 40; seed++) {
        const day = randomDay(seed, { jobs: 2 * seed, trucks: 1 + (seed % 7) });
        const plan = planOf(day, 300);
        expect(score(day, plan)).toEqual({ cost: plan.cost, unplanned: plan.unplanned.length });
      }
    });
  },
);
