import { formatFor } from '@haulyard/core/company/format';
import { conflict, notFound } from '@haulyard/core/contract/errors';
import type { Board } from '@haulyard/core/dispatch/board';
import { reversed, type RouteChange } from '@haulyard/core/dispatch/moves';
import { changesOf, proposedStops } from '@haulyard/core/planner/proposal';
import { audit } from '../audit/audit';
import { lock } from '../database/locks';
import { readBoard } from '../dispatch/read-board';
import { setRoutes } from '../dispatch/set-routes';
import type { Work } from '../runtime/work';
import { canAccept, canUndo } from './basis';
import { chooseFacilities, setFacilities } from './choose-facilities';
import type { PlanRow } from './tables';

export async function acceptPlan(work: Work, { id }: { id: string }): Promise<void> {
  const { plan, board } = await lockPlan(work, id);
  if (plan.status === 'accepted') return;
  if (plan.status !== 'proposed') throw conflict('This plan has no proposal to accept.');
  if (!canAccept(board, plan))
    throw conflict(
      'The board has changed since this plan was made, so nothing was moved. Plan again.',
      'changed',
    );

  await applyRoutes(work, plan, changesOf(plan.proposal!), 'Accepted a plan');
  const replaced = await chooseFacilities(work, [...proposedStops(plan.proposal!).values()]);
  await work.db.deleteFrom('plans').where('date', '=', plan.date).where('status', '=', 'accepted').execute();
  await work.db
    .updateTable('plans')
    .set({ status: 'accepted', replacedFacilities: JSON.stringify(replaced) })
    .where('id', '=', id)
    .execute();
}

export async function undoPlan(work: Work, { id }: { id: string }): Promise<void> {
  const { plan, board } = await lockPlan(work, id);
  if (plan.status !== 'accepted') throw conflict('This plan has not been accepted.');
  if (!canUndo(board, plan))
    throw conflict("The routes have changed or been started since, so the plan can't be undone.", 'changed');

  await applyRoutes(work, plan, reversed(changesOf(plan.proposal!)), 'Undid the plan');
  await setFacilities(work, plan.replacedFacilities);
  await work.db.deleteFrom('plans').where('id', '=', id).execute();
}

/** The day's orders are locked too, so that no driver starts one between the check and the move. */
async function lockPlan(work: Work, id: string): Promise<{ plan: PlanRow; board: Board }> {
  const { db } = work;
  await lock(work, 'dispatch');
  const plan = await db
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  await db
    .selectFrom('orders')
    .select('id')
    .where('requestedDate', '=', plan.date)
    .forNoKeyUpdate()
    .execute();
  return { plan, board: await readBoard(work, plan.date) };
}

async function applyRoutes(
  work: Work,
  { id, date }: PlanRow,
  routes: RouteChange[],
  deed: string,
): Promise<void> {
  if (routes.length > 0) await setRoutes(work, { date, routes });
  await audit(work, 'plans', id, `${deed} for ${formatFor(work.company).date(date)}`);
  work.changed('plans', id);
}
