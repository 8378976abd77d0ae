import { Size } from '../company/company';
import { ContainerCode } from '../containers/api';
import { text } from '../contract/fields';
import type { NewOrder } from '../orders/api';
import type { Window } from '../orders/window';
import type { FieldName } from './fields';
import { type ListedSite, readName, readSite } from './read-site';
import type { Row } from './row';
import type { Sheet } from './sheet';
import { SERVICES, WINDOWS, YARDS } from './words';

type OrderRow = Row<FieldName<'orders'>>;

export type OrderDetails = Pick<
  NewOrder,
  'serviceType' | 'size' | 'material' | 'requestedDate' | 'window' | 'poNumber' | 'notes'
> & {
  /** Which of the site's containers it is for. Empty takes the oldest. */
  container: string;
};

export interface ListedOrder extends OrderDetails {
  row: OrderRow;
  customer: string;
  site: ListedSite;
}

export function readOrders(sheet: Sheet<'orders'>): ListedOrder[] {
  return sheet.rows.flatMap((row) => {
    row.require('customer', 'service', 'size', 'date');
    const who = readName(row);
    const order: ListedOrder = {
      row,
      customer: who.name,
      site: (readSite(row, who) ?? row.refuse('siteAddress', 'An order needs a site address.'))!,
      serviceType: row.word('service', SERVICES)!,
      size: row.whole('size', Size, YARDS)!,
      material: row.text('material', text(60)),
      requestedDate: row.date('date')!,
      window: readWindow(row) ?? 'any',
      container: row.text('code', ContainerCode),
      poNumber: row.text('po', text(60)),
      notes: [row.text('notes', text(1900)), hourOf(row) !== null && `Asked for ${row.text('window')}`]
        .filter(Boolean)
        .join('\n'),
    };
    return row.sound ? [order] : [];
  });
}

/** The hour of "9:30", "2 pm" or "14:00". */
function hourOf(row: OrderRow): number | null {
  const [, hour, half] =
    /^([01]?\d|2[0-3])(?=.)(?::\d\d){0,2} ?(?:([ap])\.?m\.?)?$/.exec(row.text('window').toLowerCase()) ?? [];
  if (!hour) return null;
  // Nobody books a container for 2:00 at night.
  return half
    ? (Number(hour) % 12) + (half === 'p' ? 12 : 0)
    : Number(hour) + (/^[1-4]$/.test(hour) ? 12 : 0);
}

function readWindow(row: OrderRow): Window | null {
  const hour = hourOf(row);
  if (hour === null) return row.word('window', WINDOWS);
  return hour < 12 ? 'am' : 'pm';
}
