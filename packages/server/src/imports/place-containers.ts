import { randomUUID } from 'node:crypto';
import { momentAt } from '@haulyard/core/calendar/dates';
import type { ListedContainer, ListedRental } from '@haulyard/core/imports/read-containers';
import { quoteFrom } from '@haulyard/core/prices/prices';
import { rentDue } from '../billing/bill-rent';
import { billingSettings } from '../billing/settings';
import { offeredPricesOfEach } from '../prices/offered-prices';
import type { RentalRow } from '../rentals/tables';
import type { Work } from '../runtime/work';
import { insertAll } from './plan';

export type NewContainer = Pick<ListedContainer, 'code' | 'size' | 'notes'>;

/** A container that was out before Haulyard. */
export interface ContainerOut extends NewContainer, Omit<ListedRental, 'customer' | 'site'> {
  /** The last day whose rent was billed by other means. */
  billedThrough: string | null;
}

export type Placement = ContainerOut & { customerId: string; siteId: string };

/** Puts each on its site and starts its rental. One that has moved in Haulyard meanwhile stays where it is. */
export async function placeContainers(work: Work, placements: Placement[]): Promise<void> {
  const days = [...new Set(placements.map(({ startedOn }) => startedOn))];
  const dawns = new Map(days.map((day) => [day, momentAt(work.company.timezone, day)]));
  const containers = await work.db
    .insertInto('containers')
    .values(
      placements.map(({ code, size, notes, siteId, startedOn }) => ({
        code,
        size,
        notes,
        siteId,
        status: 'deployed',
        movedAt: dawns.get(startedOn),
      })),
    )
    .onConflict((clash) =>
      clash
        .constraint('containers_code_taken')
        .doUpdateSet((eb) => ({
          status: 'deployed',
          siteId: eb.ref('excluded.siteId'),
          movedAt: eb.ref('excluded.movedAt'),
          version: eb('containers.version', '+', 1),
        }))
        .where('containers.movedAt', 'is', null),
    )
    .returning(['id', 'code'])
    .execute();
  const byCode = new Map(placements.map((placement) => [placement.code, placement]));
  const placed = containers.map(({ id, code }) => ({ ...byCode.get(code)!, containerId: id }));

  const offeredTo = await offeredPricesOfEach(
    work,
    placed.map(({ customerId }) => customerId),
  );
  const rentals = placed.map(
    ({ code: _code, notes: _notes, billedThrough: _billed, ...rental }): RentalRow => {
      const prices = offeredTo(rental.customerId).filter(({ size }) => size === rental.size);
      const { includedDays = 0, dailyRent = 0 } =
        quoteFrom(prices, { ...rental, serviceType: 'delivery' }) ?? {};
      const record = {
        id: randomUUID(),
        companyId: work.company.id,
        version: 1,
        createdAt: work.now.toISOString(),
      };
      return { ...record, ...rental, status: 'active', endedOn: null, prices, includedDays, dailyRent };
    },
  );
  await insertAll(work, 'rentals', rentals);
  await insertAll(
    work,
    'containerMoves',
    placed.map(({ containerId, siteId, startedOn }) => ({
      containerId,
      siteId,
      kind: 'corrected',
      status: 'deployed',
      userId: work.actor?.id ?? null,
      at: dawns.get(startedOn)!.toISOString(),
    })),
  );

  // Billing charges only what a rental is worth beyond what it was last found to be worth.
  const { rentEnds, swapRestartsDays } = await billingSettings(work);
  const terms = { rentEnds, swapRestartsDays };
  const billed = rentals.flatMap((rental, at) => {
    const { billedThrough } = placed[at]!;
    return billedThrough
      ? {
          subjectId: rental.id,
          through: billedThrough,
          terms,
          due: rentDue(work, rental, [], terms, billedThrough),
        }
      : [];
  });
  await insertAll(work, 'billedWork', billed);
}
