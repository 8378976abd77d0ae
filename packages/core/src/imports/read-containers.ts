import { Size } from '../company/company';
import { ContainerCode, type ContainerStatus } from '../containers/api';
import { text } from '../contract/fields';
import { squash } from './columns';
import type { FieldName } from './fields';
import { type ListedSite, readName, readSite } from './read-site';
import type { Row } from './row';
import type { Sheet } from './sheet';
import { WHEREABOUTS, YARDS } from './words';

type ContainerRow = Row<FieldName<'containers'>>;

export interface ListedRental {
  customer: string;
  site: ListedSite;
  startedOn: string;
  material: string;
  poNumber: string;
}

export interface ListedContainer {
  row: ContainerRow;
  code: string;
  size: number;
  status: ContainerStatus;
  notes: string;
  /** For one that is out. */
  rental: ListedRental | null;
}

export function readContainers(sheet: Sheet<'containers'>): ListedContainer[] {
  const containers = new Map<string, ListedContainer>();
  for (const row of sheet.rows) {
    row.require('code', 'size');
    const status = readStatus(row);
    const container: ListedContainer = {
      row,
      code: row.text('code', ContainerCode),
      size: row.whole('size', Size, YARDS)!,
      status: status!,
      notes: row.text('notes', text(1000)),
      rental: status === 'deployed' ? readRental(row) : null,
    };
    if (!row.sound) continue;
    if (!container.rental && row.text('customer'))
      row.note('status', `${container.code} isn't out, so it starts no rental for ${row.text('customer')}.`);
    const earlier = containers.get(container.code);
    if (!earlier) containers.set(container.code, container);
    else if (earlier.row.cells.join() !== row.cells.join())
      row.refuse('code', `${container.code} is also in row ${earlier.row.number}. Keep one.`);
  }
  return [...containers.values()];
}

/** Lists with no status write "Yard" or "Shop" as the place, or leave the customer empty. */
function readStatus(row: ContainerRow): ContainerStatus | null {
  if (row.text('status')) return row.word('status', WHEREABOUTS);
  const place = row.text('siteAddress') || row.text('siteName') || row.text('customer');
  return place ? (WHEREABOUTS.meanings.get(squash(place)) ?? 'deployed') : 'inYard';
}

function readRental(row: ContainerRow): ListedRental {
  const who = readName(row);
  const site = readSite(row, who);
  if (!row.text('customer')) row.refuse('customer', 'It is out, so it needs a customer.');
  if (!site) row.refuse('siteAddress', 'It is out, so it needs a site address.');
  if (!row.text('droppedOn')) row.refuse('droppedOn', 'It is out, so it needs a drop date.');
  return {
    customer: who.name,
    site: site!,
    startedOn: row.date('droppedOn')!,
    material: row.text('material', text(60)),
    poNumber: row.text('po', text(60)),
  };
}
