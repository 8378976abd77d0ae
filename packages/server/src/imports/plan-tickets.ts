import { addDays, momentAt } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import { MATCH_WITHIN_DAYS, matchTickets, sameWeight, ticketKey } from '@haulyard/core/imports/match-tickets';
import { type ListedTicket, readTickets } from '@haulyard/core/imports/read-tickets';
import type { Line } from '@haulyard/core/imports/report';
import { toKg, toTons, WEIGHT_UNIT_NAMES } from '@haulyard/core/tickets/weight';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Work } from '../runtime/work';
import type { Planner } from './plan';

type Weighed = Omit<ListedTicket, 'row'>;
type OurTicket = Weighed & { orderId: string; orderNumber: number; facilityId: string | null };

/** Compares a facility's list with our tickets. It changes nothing: a weight is corrected on its order, which bills it. */
export const planTickets: Planner<'tickets'> = async (work, sheet) => {
  const { tonUnit } = work.company;
  const format = formatFor(work.company);
  const theirs = readTickets(sheet, tonUnit);
  const dates = theirs.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to || !sheet.clear) return { lines: [], totals: [], steps: [] };

  const nearby = await ticketsBetween(
    work,
    addDays(from, -MATCH_WITHIN_DAYS),
    addDays(to, MATCH_WITHIN_DAYS + 1),
  );
  const facilities = await work.db.selectFrom('facilities').select(['id', 'name']).execute();
  const facilityId = sheet.settings.facilityId ?? likeliestFacility(theirs, nearby);
  const facility = facilities.find(({ id }) => id === facilityId);
  const ours = nearby.filter((ticket) => !facility || (ticket.facilityId ?? facility.id) === facility.id);
  const pairs = matchTickets(theirs, ours);
  const paired = new Set(pairs.values());
  const unlisted = ours.filter(
    (our) => !paired.has(our) && (!facility || our.facilityId) && our.date >= from && our.date <= to,
  );

  const weight = ({ net, unit }: Weighed): string => `${format.number(net, 4)} ${WEIGHT_UNIT_NAMES[unit]}`;
  const tons = (tickets: Weighed[]): string =>
    format.tons(
      toTons(
        tickets.reduce((kg, { net, unit }) => kg.plus(toKg(net, unit)), Big(0)),
        tonUnit,
      ),
    );
  const firstRows = new Map(theirs.toReversed().map(({ number, row }) => [number, row.number]));

  const lines = theirs.map((their): Line => {
    const our = pairs.get(their);
    const firstRow = firstRows.get(their.number);
    const lacking =
      firstRow === their.row.number ? 'No order has this ticket' : `Listed twice: see row ${firstRow}`;
    return {
      row: their.row.number,
      verdict: !our ? 'missing' : sameWeight(their, our) ? 'matched' : 'differs',
      title: their.number,
      detail: `${format.date(their.date)} · ${our ? `Order ${our.orderNumber} has ${weight(our)}` : lacking}`,
      figure: weight(their),
      orderId: our?.orderId,
    };
  });
  for (const our of unlisted) {
    const detail = `${format.date(our.date)} · Order ${our.orderNumber} has ${weight(our)}`;
    lines.push({
      row: null,
      verdict: 'unlisted',
      title: our.number || 'No number',
      detail,
      figure: '',
      orderId: our.orderId,
    });
  }
  const totals = [
    { label: 'On their list', value: tons(theirs) },
    { label: `Yours at ${facility?.name ?? 'all facilities'}`, value: tons([...paired, ...unlisted]) },
  ];
  return { lines, totals, steps: [] };
};

function ticketsBetween(
  { db, company: { timezone } }: Work,
  from: string,
  before: string,
): Promise<OurTicket[]> {
  return db
    .selectFrom('tickets')
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .select([
      'tickets.number',
      'net',
      'unit',
      'orderId',
      'tickets.facilityId',
      'orders.number as orderNumber',
    ])
    .select(sql<string>`(tipped_at at time zone ${timezone})::date`.as('date'))
    .where('tippedAt', '>=', momentAt(timezone, from).toISOString())
    .where('tippedAt', '<', momentAt(timezone, before).toISOString())
    .orderBy('tippedAt')
    .execute();
}

function likeliestFacility(theirs: Weighed[], ours: OurTicket[]): string | undefined {
  const numbers = new Set(theirs.map(({ number }) => ticketKey(number)));
  const hits = new Map<string, number>();
  for (const { facilityId, number } of ours)
    if (facilityId && numbers.has(ticketKey(number))) hits.set(facilityId, (hits.get(facilityId) ?? 0) + 1);
  return [...hits].sort((a, b) => b[1] - a[1])[0]?.[0];
}
