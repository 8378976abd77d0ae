import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readProblem } from '@haulyard/geo/planner/problem-file';
import { checkPlan } from '@haulyard/geo/planner/testing/check-plan';
import { randomDay } from '@haulyard/geo/planner/testing/random-day';
import { haulyard } from '../testing/command';

const day = randomDay(1, { jobs: 20, trucks: 3 });

function plan(text, ...options) {
  const file = join(process.env.TEST_FOLDER, `${randomUUID()}.json`);
  writeFileSync(file, text);
  return haulyard(['plan', file, ...options]);
}

test('the command prints a plan for a problem file, with no database', async () => {
  const { routes, cost } = JSON.parse(
    (await plan(`\uFEFF${JSON.stringify(day)}`, '--iterations', '500')).stdout,
  );
  expect(checkPlan(readProblem(day), routes)).toEqual({ cost, unplanned: [], late: [] });
});

test.each([
  ['yard: There is no place 99', JSON.stringify({ ...day, yard: 99 }), []],
  ['JSON', '{"yard": ', []],
  ['--seconds: "soon"', JSON.stringify(day), ['--seconds', 'soon']],
])('the command names what is wrong: %s', async (message, text, options) => {
  expect(await plan(text, ...options)).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
