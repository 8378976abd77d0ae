import type { Container } from '@haulyard/core/containers/api';
import type { Insertable, Updateable } from 'kysely';
import { resolveAlert } from '../alerts/alerts';
import { nextVersion } from '../database/versions';
import type { Work } from '../runtime/work';
import type { ContainerTables } from './tables';

export type Move = Omit<Insertable<ContainerTables['containerMoves']>, 'containerId' | 'at'> & { at: Date };

function placeAfter({
  kind,
  status,
  siteId = null,
  truckId = null,
}: Omit<Move, 'at'>): Updateable<ContainerTables['containers']> {
  return { status, siteId, truckId: status === 'inTransit' ? truckId : null, loaded: kind === 'collected' };
}

/** Adds to the ledger. A move that is reported late takes its place in the history, and leaves the present as it is. */
export async function moveContainer(work: Work, containerId: string, move: Move): Promise<void> {
  await work.db
    .insertInto('containerMoves')
    .values({ userId: work.actor?.id, ...move, containerId })
    .execute();
  const { at } = move;
  await work.db
    .updateTable('containers')
    .set({ ...placeAfter(move), movedAt: at, archived: false, version: nextVersion })
    .where('id', '=', containerId)
    .where((eb) => eb.or([eb('movedAt', 'is', null), eb('movedAt', '<=', at.toISOString())]))
    .execute();
  if (move.kind === 'collected') await resolveAlert(work, 'readyForPickup', containerId);
  work.changed('containers', containerId, { roles: ['driver'] });
}

/** After the ledger is corrected, puts a container where its last move left it, or else in the yard. */
export async function followLedger(work: Work, containerId: string): Promise<void> {
  const last = await work.db
    .selectFrom('containerMoves')
    .selectAll()
    .where('containerId', '=', containerId)
    .orderBy('at', 'desc')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  await work.db
    .updateTable('containers')
    .set({
      ...placeAfter(last ?? { kind: 'corrected', status: 'inYard' }),
      movedAt: last?.at ?? null,
      version: nextVersion,
    })
    .where('id', '=', containerId)
    .execute();
  work.changed('containers', containerId, { roles: ['driver'] });
}

const UNKNOWN_NUMBER = 'This number was not in the inventory.';

/** After a wrong move is taken back: a mistyped number was in the inventory by that move alone. */
export async function forgetIfMistyped(
  { db }: Work,
  { containerId, mismatch }: { containerId: string; mismatch: string | null },
): Promise<void> {
  if (mismatch !== UNKNOWN_NUMBER) return;
  await db
    .updateTable('containers')
    .set({ archived: true })
    .where('id', '=', containerId)
    .where('movedAt', 'is', null)
    .execute();
}

interface Stop {
  id: string;
  siteId: string;
  truckId: string | null;
  size: number;
}

function disagreement(container: Container, kind: 'dropped' | 'collected', stop: Stop): string | null {
  if (container.archived) return 'It had been archived.';
  if (container.size !== stop.size)
    return `It is a ${container.size} yd, and the order was for a ${stop.size} yd.`;
  if (kind === 'collected')
    return container.siteId === stop.siteId ? null : 'The records did not have it on this site.';
  if (container.status === 'deployed') return 'The records had it on a site already.';
  return container.status === 'maintenance' ? 'The records had it in maintenance.' : null;
}

/** The driver saw the container and the records did not, so a number that disagrees is accepted, and flagged. */
export async function moveAtStop(
  work: Work,
  stop: Stop,
  kind: 'dropped' | 'collected',
  code: string,
  at: Date,
): Promise<string> {
  const unknown = await work.db
    .insertInto('containers')
    .values({ code, size: stop.size })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  const container = await work.db
    .selectFrom('containers')
    .selectAll()
    .where('code', '=', code)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const overtaken = container.movedAt !== null && new Date(container.movedAt) > at;
  await moveContainer(work, container.id, {
    kind,
    at,
    orderId: stop.id,
    truckId: stop.truckId,
    ...(kind === 'dropped' ? { status: 'deployed', siteId: stop.siteId } : { status: 'inTransit' }),
    mismatch: unknown ? UNKNOWN_NUMBER : overtaken ? null : disagreement(container, kind, stop),
  });
  return container.id;
}

/** Frees the container that an order collected, unless it has moved on since. */
export async function markTipped(work: Work, orderId: string, at: Date): Promise<void> {
  const collected = await work.db
    .selectFrom('containerMoves as move')
    .innerJoin('containers', (join) =>
      join.onRef('containers.id', '=', 'move.containerId').onRef('containers.movedAt', '=', 'move.at'),
    )
    .select(['containers.id', 'move.at'])
    .where('move.orderId', '=', orderId)
    .where('move.kind', '=', 'collected')
    .where('containers.loaded', '=', true)
    .executeTakeFirst();
  if (!collected) return;
  await moveContainer(work, collected.id, {
    kind: 'tipped',
    status: 'inYard',
    orderId,
    at: new Date(Math.max(+at, Date.parse(collected.at))),
  });
}
