import type { invoicesApi } from '@haulyard/core/billing/api';
import type { Due } from '@haulyard/core/billing/work-charges';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { sum } from '@haulyard/core/money/money';
import { sql } from 'kysely';
import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { rentDue, type RentTerms } from './bill-rent';
import { billingSettings } from './settings';

const linesOn = (...statuses: string[]): ReturnType<typeof sql<number>> => sql<number>`(
  select coalesce(sum(amount), 0)::bigint from invoice_lines
  where rental_id = rentals.id and (select status from invoices where id = invoice_id) in (${sql.join(statuses)})
)`;

const worth = (due: Due | null): number => sum(Object.values(due?.charges ?? {}).map(({ amount }) => amount));

/** Unbilled is what waits in drafts, with the rent that has run up since it was last charged. */
export async function earningsOf(
  work: Work,
  { rentalIds }: { rentalIds: string[] },
): Promise<OutputOf<typeof invoicesApi.earnings>> {
  if (rentalIds.length === 0) return [];
  const { db, today } = work;
  const settings = await billingSettings(work);
  const rentals = await db
    .selectFrom('rentals')
    .leftJoin('billedWork', 'billedWork.subjectId', 'rentals.id')
    .selectAll('rentals')
    .select(['terms', 'due', linesOn('sent', 'paid').as('billed'), linesOn('draft').as('drafted')])
    .where('rentals.id', 'in', rentalIds)
    .execute();
  const orders = new Map(rentals.map(({ id }) => [id, [] as OrderRow[]]));
  for (const order of await db.selectFrom('orders').selectAll().where('rentalId', 'in', rentalIds).execute())
    orders.get(order.rentalId!)?.push(order);

  return rentals.map(({ terms, due, billed, drafted, ...rental }) => {
    const rules = (terms as RentTerms | null) ?? settings;
    const now =
      rental.status === 'active'
        ? rentDue(work, rental, orders.get(rental.id)!, rules, today, due?.charges)
        : due;
    return { rentalId: rental.id, billed, unbilled: drafted + worth(now) - worth(due) };
  });
}
