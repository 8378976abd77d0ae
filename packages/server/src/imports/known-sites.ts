import { randomUUID } from 'node:crypto';
import { formatFor } from '@haulyard/core/company/format';
import type { Point } from '@haulyard/core/contract/fields';
import type { OrderDetails } from '@haulyard/core/imports/read-orders';
import type { ListedSite } from '@haulyard/core/imports/read-site';
import type { Total } from '@haulyard/core/imports/report';
import type { Row } from '@haulyard/core/imports/row';
import { nameKey } from '@haulyard/core/imports/words';
import { type Selectable, sql } from 'kysely';
import type { Work } from '../runtime/work';
import { addressKey, findAddress, type Found, type Lookups } from './find-address';
import type { ContainerOut } from './place-containers';
import { inBatches, insertAll, type Step } from './plan';
import type { ImportTables } from './tables';

interface Named {
  id: string;
  customerId: string;
  label: string;
  address: string;
}

export interface KnownSite {
  id: string;
  /** For its pin. */
  waits: boolean;
  archived: boolean;
  key: string;
}

interface Held {
  containers: ContainerOut[];
  orders: OrderDetails[];
}

const ANY = '\0';
const numberAndStreet = (key: string): string => key.split(' ', 3).join(' ');

/** Each customer's sites, those that wait for a pin too, with those that an import is about to add. */
export class KnownSites {
  private readonly shelves = new Map<string, KnownSite[]>();
  private readonly pinned: (Named & Point)[] = [];
  private readonly unpinned: Named[] = [];
  private readonly held = new Map<string, Held>();

  private constructor(
    private readonly work: Work,
    private readonly lookups: Lookups,
    readonly waiting: Selectable<ImportTables['waitingSites']>[],
  ) {}

  static async of(work: Work, lookups: Lookups): Promise<KnownSites> {
    const { db } = work;
    const known = new KnownSites(work, lookups, await db.selectFrom('waitingSites').selectAll().execute());
    const sites = await db
      .selectFrom('sites')
      .select(['id', 'customerId', 'label', 'address', 'archived'])
      .orderBy('archived')
      .orderBy('label')
      .execute();
    const spellings = await db.selectFrom('siteSpellings').selectAll().execute();
    const spelled = new Map(spellings.map(({ siteId, address }) => [siteId, address]));
    for (const site of sites) {
      known.shelve(site, false);
      if (spelled.has(site.id)) known.shelve({ ...site, address: spelled.get(site.id)! }, false);
    }
    for (const site of known.waiting) known.shelve(site, true);
    return known;
  }

  async findOrAdd(
    row: Pick<Row<'siteAddress'>, 'note'>,
    customerId: string,
    listed: ListedSite,
  ): Promise<KnownSite & { isNew: boolean }> {
    const site = {
      id: randomUUID(),
      customerId,
      label: listed.label,
      address: listed.address || listed.label,
    };
    const found = (!listed.address && this.shelf(customerId, ANY, site.label)[0]) || this.atAddress(site);
    if (found) return { ...found, isNew: false };
    const { pin, isRough } = listed.pin ? { pin: listed.pin } : { ...(await this.lookUp(site.address)) };
    if (isRough)
      row.note(
        'siteAddress',
        `The map has the street of ${site.address}, but not the number. Check the site's pin.`,
      );
    if (pin) this.pinned.push({ ...site, ...pin });
    else this.unpinned.push(site);
    return { ...this.shelve(site, !pin), isNew: true };
  }

  /** Where to put the work that must wait with a site. */
  heldAt({ id }: KnownSite): Held {
    if (!this.held.has(id)) this.held.set(id, { containers: [], orders: [] });
    return this.held.get(id)!;
  }

  totals(): Total[] {
    const { number } = formatFor(this.work.company);
    const counts = { 'New sites': this.pinned.length, 'Sites that need a pin': this.unpinned.length };
    return Object.entries(counts).flatMap(([label, sites]) =>
      sites > 0 ? { label, value: number(sites) } : [],
    );
  }

  steps(): Step[] {
    const { work } = this;
    const held = [...this.held].map(([id, kept]) => ({ id, ...kept }));
    return [
      ...inBatches(this.pinned, (batch) => insertAll(work, 'sites', batch)),
      ...inBatches(this.unpinned, (batch) => insertAll(work, 'waitingSites', batch)),
      ...inBatches(held, (batch) =>
        sql`
          update waiting_sites site set containers = site.containers || more.containers, orders = site.orders || more.orders
          from json_to_recordset(${JSON.stringify(batch)}) as more (id uuid, containers jsonb, orders jsonb)
          where site.id = more.id`.execute(work.db),
      ),
    ];
  }

  private async lookUp(address: string): Promise<Found | null> {
    const key = `${this.work.services.maps.region().info.id} ${address}`;
    if (!this.lookups.has(key)) this.lookups.set(key, await findAddress(this.work, address));
    return this.lookups.get(key) ?? null;
  }

  /** One list may end an address at the street and another at the ZIP. Two labels at one address are two sites. */
  private atAddress({ customerId, label, address }: Named): KnownSite | undefined {
    const key = addressKey(address);
    const among = (name: string): KnownSite | undefined =>
      this.shelf(customerId, numberAndStreet(key), name).find(
        (site) => site.key.startsWith(key) || key.startsWith(site.key),
      );
    return label ? (among(label) ?? among('')) : (among('') ?? among(ANY));
  }

  private shelf(customerId: string, street: string, label: string): KnownSite[] {
    const name = `${customerId}|${street}|${nameKey(label)}`;
    if (!this.shelves.has(name)) this.shelves.set(name, []);
    return this.shelves.get(name)!;
  }

  private shelve(
    { id, customerId, label, address, archived = false }: Named & { archived?: boolean },
    waits: boolean,
  ): KnownSite {
    const site = { id, waits, archived, key: addressKey(address) };
    for (const name of [label, ANY]) this.shelf(customerId, numberAndStreet(site.key), name).push(site);
    if (label) this.shelf(customerId, ANY, label).push(site);
    return site;
  }
}
