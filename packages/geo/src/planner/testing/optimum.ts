import loadHighs from 'highs';
import type { Problem } from '../problem';
import { checkPlan } from './check-plan';

const YARD = -1;

/**
 * The least cost of doing every job, proved by HiGHS, for trucks that share one shift. `x` is 1 for an arc that is driven,
 * and `t` is when a job starts. The arcs are measured with `checkPlan`, so the solver has no part in them.
 */
export async function optimum(problem: Problem): Promise<number> {
  const { jobs, trucks } = problem;
  const [starts, ends] = trucks[0]!.shift;
  const nodes = [YARD, ...jobs.keys()];
  const arcs = nodes.flatMap((from) =>
    nodes
      .filter((to) => to !== from)
      .map((to) => ({ from, to, x: `x${from + 1}_${to + 1}`, seconds: arc(problem, from, to) })),
  );
  const sum = (some: typeof arcs) => some.map(({ x }) => x).join(' + ');
  const rules = [
    `${sum(arcs.filter(({ from }) => from === YARD))} <= ${trucks.length}`,
    ...jobs.flatMap((_, job) => [
      `${sum(arcs.filter(({ from }) => from === job))} = 1`,
      `${sum(arcs.filter(({ to }) => to === job))} = 1`,
    ]),
    ...arcs.map(({ from, to, x, seconds }) => {
      if (from === YARD) return `t${to} - ${seconds} ${x} >= ${starts}`;
      if (to === YARD) return `t${from} + ${seconds} ${x} <= ${ends}`;
      const gap = jobs[from]!.window[1] - jobs[to]!.window[0];
      return `t${from} - t${to} + ${gap + seconds} ${x} <= ${gap}`;
    }),
  ];
  const model = [
    'Minimize',
    arcs.map(({ x, seconds }) => `${seconds} ${x}`).join(' + '),
    'Subject To',
    ...rules.map((rule, at) => `r${at}: ${rule}`),
    'Bounds',
    ...jobs.map(({ window }, job) => `${window[0]} <= t${job} <= ${window[1]}`),
    'Binary',
    ...arcs.map(({ x }) => x),
    'End',
  ];
  const { Status, ObjectiveValue } = (await (highs ??= loadHighs())).solve(model.join('\n'), {
    mip_rel_gap: 0,
  });
  if (Status !== 'Optimal') throw new Error(`HiGHS answered: ${Status}`);
  return Math.round(ObjectiveValue);
}

let highs: ReturnType<typeof loadHighs> | undefined;

/** From reaching one job to reaching the next: the cost of doing both, less the way to the first and on from the second. */
function arc(problem: Problem, from: number, to: number): number {
  const { jobs, travel, yard, handling, trucks } = problem;
  const stop = (job: number, tip = jobs[job]!.tips[0]) => ({ job: jobs[job]!.id, facility: tip?.at });
  const costOf = (...stops: ReturnType<typeof stop>[]) =>
    checkPlan(problem, [{ truck: trucks[0]!.id, stops }]).cost;
  const wayOut = (job: number) =>
    travel[yard]![jobs[job]!.at]! + (/delivery|swap/.test(jobs[job]!.type) ? handling : 0);
  if (from === YARD) return wayOut(to);
  const firsts = [stop(from), ...jobs[from]!.tips.map((tip) => stop(from, tip))];
  const costs = firsts.map((first) =>
    to === YARD ? costOf(first) : costOf(first, stop(to)) - costOf(stop(to)) + wayOut(to),
  );
  return Math.min(...costs) - wayOut(from);
}
