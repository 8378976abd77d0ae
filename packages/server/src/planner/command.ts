import { readFile } from 'node:fs/promises';
import type { Problem } from '@haulyard/geo/planner/problem';
import { readProblem } from '@haulyard/geo/planner/problem-file';
import { afterIterations, atTime, solve } from '@haulyard/geo/planner/solve';
import { messageOf, OperatorError } from '../runtime/operator-error';

interface PlanOptions {
  seconds: string;
  seed: string;
  iterations?: string;
}

export async function printPlan(file: string, { seconds, seed, iterations }: PlanOptions): Promise<void> {
  // The clock starts with the process, so reading the file is part of the time.
  const stop = iterations
    ? afterIterations(numberIn('iterations', iterations))
    : atTime(1000 * numberIn('seconds', seconds));
  console.log(JSON.stringify(solve(await problemIn(file), { seed: numberIn('seed', seed), stop })));
}

function numberIn(option: string, text: string): number {
  const value = Number(text);
  if (!Number.isFinite(value) || value < 0)
    throw new OperatorError(`--${option}: "${text}" is not a number from 0 up.`);
  return value;
}

async function problemIn(file: string): Promise<Problem> {
  try {
    return readProblem(JSON.parse(new TextDecoder().decode(await readFile(file))));
  } catch (error) {
    throw new OperatorError(`${file}: ${messageOf(error)}`);
  }
}
