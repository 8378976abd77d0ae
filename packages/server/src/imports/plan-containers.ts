import { daysBetween } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import { CONTAINER_STATUS_NAMES } from '@haulyard/core/containers/api';
import { siteName } from '@haulyard/core/customers/site';
import { type ListedContainer, readContainers } from '@haulyard/core/imports/read-containers';
import type { Line, Verdict } from '@haulyard/core/imports/report';
import { type Quote, quoteFrom } from '@haulyard/core/prices/prices';
import { moveContainer } from '../containers/move-container';
import { offeredPricesOfEach } from '../prices/offered-prices';
import { KnownCustomers } from './known-customers';
import { KnownSites } from './known-sites';
import { Offer } from './offer';
import { type NewContainer, placeContainers, type Placement } from './place-containers';
import { inBatches, insertAll, type Planner, type Step } from './plan';

export const planContainers: Planner<'containers'> = async (work, sheet, progress, lookups) => {
  const { db, today } = work;
  const format = formatFor(work.company);
  const customers = await KnownCustomers.of(work);
  const sites = await KnownSites.of(work, lookups);
  const offer = new Offer(work);
  const offeredTo = await offeredPricesOfEach(work);
  const all = await db
    .selectFrom('containers')
    .select(['id', 'code', 'size', 'status', 'movedAt', 'archived'])
    .execute();
  const inventory = new Map(all.map((container) => [container.code, container]));
  const waiting = new Set(sites.waiting.flatMap(({ containers }) => containers.map(({ code }) => code)));

  const atHome: (NewContainer & Pick<ListedContainer, 'status'>)[] = [];
  const out: Placement[] = [];
  const moves: Step[] = [];
  const unpriced = new Set<number>();

  function billedThrough({ row, code, size, rental }: ListedContainer, quote: Quote | null): string | null {
    if (!quote && !unpriced.has(size)) {
      unpriced.add(size);
      row.note(
        'size',
        `A ${size} yd delivery has no price, so those that are out earn no daily rent. To charge it, import prices first.`,
      );
    }
    if (!quote?.dailyRent || daysBetween(rental!.startedOn, today) <= quote.includedDays) return null;
    const where = row.remark('droppedOn', `${code} has been out beyond its included days.`);
    return sheet.ask('pastRent', where, 'owed') === 'billed' ? today : null;
  }

  async function take(container: ListedContainer): Promise<Verdict> {
    const { row, rental, status, ...fields } = container;
    const { code, size } = fields;
    const saved = inventory.get(code);
    if (waiting.has(code) || (saved?.size === size && saved.status === status)) return 'unchanged';
    // Once a container has moved here, the records know better than a list.
    if (saved && (saved.size !== size || saved.movedAt || saved.archived)) {
      const state = saved.archived ? 'archived' : CONTAINER_STATUS_NAMES[saved.status].toLowerCase();
      row.note('code', `Your inventory has ${code} as a ${saved.size} yd, ${state}, which stays.`);
      return 'unchanged';
    }
    offer.size(row, size);

    if (rental) {
      const { customer, site: listedSite, ...stay } = rental;
      if (stay.startedOn > today)
        row.refuse('droppedOn', 'This date is in the future. Import it as a delivery order.');
      const customerId = customers.findOrAdd(row, customer).id;
      const site = await sites.findOrAdd(row, customerId, listedSite);
      const material = offer.material(row, stay.material);
      const quote = quoteFrom(offeredTo(customerId), { serviceType: 'delivery', size, material });
      const details = { ...fields, ...stay, material, billedThrough: billedThrough(container, quote) };
      if (site.waits) {
        sites.heldAt(site).containers.push(details);
        return 'waiting';
      }
      out.push({ ...details, customerId, siteId: site.id });
    } else if (saved)
      moves.push(() => moveContainer(work, saved.id, { kind: 'corrected', status, at: work.now }));
    else atHome.push({ ...fields, status });
    return saved ? 'updated' : 'new';
  }

  const listed = readContainers(sheet);
  const lines: Line[] = [];
  for (const [at, container] of listed.entries()) {
    await progress(at / listed.length);
    const { row, code, size, status, rental } = container;
    const verdict = await take(container);
    const place = rental ? `${rental.customer} · ${siteName(rental.site)}` : CONTAINER_STATUS_NAMES[status];
    const figure = rental ? format.date(rental.startedOn) : '';
    if (row.sound)
      lines.push({ row: row.number, verdict, title: code, detail: `${size} yd · ${place}`, figure });
  }
  return {
    lines,
    totals: sites.totals(),
    steps: [
      ...offer.steps(),
      ...customers.steps(work),
      ...sites.steps(),
      ...inBatches(atHome, (batch) => insertAll(work, 'containers', batch)),
      ...inBatches(out, (batch) => placeContainers(work, batch)),
      ...moves,
    ],
  };
};
