import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import type { ProblemFile } from '../problem-file';

/** Days on real roads, their scorer and other solvers' costs are kept beside the checkout, never in it. */
export const samplePath = (file: string) =>
  fileURLToPath(new URL(`../../../../../../shared/planner/${file}`, import.meta.url));

export const hasSampleDays = existsSync(samplePath('peers.csv'));

export function sampleDays() {
  if (!hasSampleDays) return [];
  const rows: Record<string, string>[] = parse(readFileSync(samplePath('peers.csv')), { columns: true });
  return rows.map(({ problem, vroom, pyvrp, ortools }) => {
    const path = samplePath(`${problem}.json`);
    const day: ProblemFile = JSON.parse(readFileSync(path, 'utf8'));
    return { name: problem!, path, day, bestPeer: Math.min(+vroom!, +pyvrp!, +ortools!) };
  });
}
