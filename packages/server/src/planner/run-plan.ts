import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Plan } from '@haulyard/geo/planner/problem';
import type { Updateable } from 'kysely';
import { readBoard } from '../dispatch/read-board';
import type { Job, JobRun } from '../jobs/job';
import { workerScript } from '../paths';
import { inCompany } from '../runtime/work';
import { basisOf } from './basis';
import { drivesForAnyPlan } from './drives';
import { makeProposal } from './make-proposal';
import { poseProblem, type Task } from './pose-problem';
import { readDay } from './read-day';
import type { PlannerTables, PlanRow } from './tables';
import { measureTravel } from './travel-times';

class Cancelled extends Error {}

export const runPlan: Job<{ id: string }> = {
  name: 'runPlan',
  attempts: 1,
  async run(context, { id }) {
    try {
      await propose(context, id);
    } catch (error) {
      if (error instanceof Cancelled) return;
      await report(context, id, { status: 'failed' });
      throw error;
    }
  },
};

async function propose(context: JobRun, id: string): Promise<void> {
  const { services, companyId } = context;
  const request = await report(context, id, { status: 'measuring' });
  const { day, basis } = await inCompany(services, companyId, async (work) => {
    const board = await readBoard(work, request.date);
    return { day: await readDay(work, board, request), basis: basisOf(board, request.truckId) };
  });
  const travel = await measureTravel(services, companyId, day.vehicle, drivesForAnyPlan(day), (share) =>
    report(context, id, { progress: share / 2 }),
  );
  const plan = await solveOffThread(poseProblem(day, travel), (share) =>
    report(context, id, { status: 'searching', progress: (1 + share) / 2 }),
  );
  const proposal = JSON.stringify(makeProposal(day, travel, plan));
  await report(context, id, { status: 'proposed', progress: 1, basis, proposal });
}

/** It throws once the plan's row is gone, which is how a cancel reaches whichever process runs it. */
function report(
  { services, companyId }: JobRun,
  id: string,
  news: Updateable<PlannerTables['plans']>,
): Promise<PlanRow> {
  return inCompany(services, companyId, (work) => {
    work.changed('plans', id);
    return work.db
      .updateTable('plans')
      .set({ ...news, updatedAt: work.now })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new Cancelled());
  });
}

async function solveOffThread(task: Task, onProgress: (share: number) => Promise<unknown>): Promise<Plan> {
  await onProgress(0);
  const worker = new Worker(workerScript('planner'), { workerData: task, execArgv: [] });
  const messages = on(worker, 'message');
  try {
    for (;;) {
      const [message] = (await messages.next()).value as [number | Plan];
      if (typeof message !== 'number') return message;
      await onProgress(message);
    }
  } finally {
    void worker.terminate();
  }
}
