import { conflict, invalid } from '@haulyard/core/contract/errors';
import type { Plan, PlanRequest } from '@haulyard/core/planner/api';
import { lock } from '../database/locks';
import { readBoard } from '../dispatch/read-board';
import { enqueue } from '../jobs/job';
import type { UserWork } from '../runtime/work';
import { canAccept, canUndo } from './basis';
import { openStops } from './day';
import { readDay } from './read-day';
import { runPlan } from './run-plan';
import type { PlanRow } from './tables';

const MAX_STOPS = 1000;
/** Whoever plans today after the working day means the trucks to go out anyway. */
const EVENING_HOURS = 4;
/** A run that has been silent this long went down with its process. */
const SILENCE_MS = 120_000;

export async function startPlan(work: UserWork, request: PlanRequest): Promise<{ id: string }> {
  const { db, actor, today, now } = work;
  if (request.date < today) throw invalid('date', 'That day is over.');
  const day = await readDay(work, await readBoard(work, request.date), request);
  const stops = openStops(day).length;
  if (day.trucks.length === 0) throw conflict('There are no trucks to plan for. Add a truck first.');
  if (stops === 0) throw conflict('There are no stops left to plan.');
  if (stops > MAX_STOPS)
    throw conflict(
      `A plan can hold ${MAX_STOPS} stops, and this one has ${stops}. Plan each truck by itself.`,
    );

  await lock(work, `plan ${actor.id}`);
  await db
    .deleteFrom('plans')
    .where((eb) =>
      eb('date', '<', today).or(
        eb.and({ date: request.date, userId: actor.id }).and('status', '<>', 'accepted'),
      ),
    )
    .execute();
  const overtimeHours = day.endsAt > +now ? request.overtimeHours : EVENING_HOURS;
  const { id } = await db
    .insertInto('plans')
    .values({ ...request, overtimeHours, userId: actor.id, status: 'measuring', updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueue(work, runPlan, { id });
  work.changed('plans', id);
  return { id };
}

export async function currentPlan(
  work: UserWork,
  { date }: { date: string },
): Promise<{ plan: Plan | null; undoableId: string | null }> {
  const plans = await work.db
    .selectFrom('plans')
    .selectAll()
    .where('date', '=', date)
    .where((eb) => eb.or({ userId: work.actor.id, status: 'accepted' }))
    .execute();
  if (plans.length === 0 || date < work.today) return { plan: null, undoableId: null };

  const board = await readBoard(work, date);
  const statusOf = (plan: PlanRow): Plan['status'] => {
    if (plan.status === 'proposed' || plan.status === 'accepted')
      return canAccept(board, plan) ? 'proposed' : 'outdated';
    return +work.now - Date.parse(plan.updatedAt) > SILENCE_MS ? 'failed' : plan.status;
  };
  const own = plans.find(({ status }) => status !== 'accepted');
  const accepted = plans.find(({ status }) => status === 'accepted');
  return {
    plan: own ? { ...own, status: statusOf(own) } : null,
    undoableId: accepted && canUndo(board, accepted) ? accepted.id : null,
  };
}

export async function discardPlan(work: UserWork, { id }: { id: string }): Promise<void> {
  await work.db.deleteFrom('plans').where('id', '=', id).where('status', '<>', 'accepted').execute();
  work.changed('plans', id);
}
