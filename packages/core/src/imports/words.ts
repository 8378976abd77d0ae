import type { ContainerStatus } from '../containers/api';
import type { ServiceType } from '../orders/service';
import type { Window } from '../orders/window';
import type { WeightUnit } from '../tickets/weight';
import { squash } from './columns';

/** The words that haulers' own lists use for one of ours. */
export interface Vocabulary<Value> {
  meanings: Map<string, Value>;
  /** Completes "Use …". */
  expected: string;
}

function vocabulary<Value extends string>(expected: string, words: Record<Value, string>): Vocabulary<Value> {
  const pairs = Object.entries<string>(words).flatMap(([value, others]) =>
    [value, ...others.split(',')].map((word) => [squash(word), value as Value] as const),
  );
  return { expected, meanings: new Map(pairs) };
}

export const SERVICES = vocabulary<ServiceType>('delivery, swap, pickup or dump and return', {
  delivery: 'deliver, del, drop, drop off, set, spot, place, new',
  swap: 'swap out, exchange, exch, switch, switch out, change out',
  pickup: 'pu, final, final pickup, final pull, remove, removal, collect, collection',
  dumpAndReturn: 'dump & return, d&r, dnr, empty and return, empty & return, e&r, round trip, empty, dump',
});

export const WHEREABOUTS = vocabulary<ContainerStatus>('yard, out, on truck or shop', {
  inYard: 'yard, in the yard, at yard, in, available, in stock, home, idle',
  deployed: 'out, on site, on a site, site, at customer, rented, on rent, in use, delivered, dropped, on job',
  inTransit: 'transit, on truck, on a truck, truck',
  maintenance:
    'shop, in shop, in the shop, in maintenance, repair, in repair, needs repair, damaged, out of service',
});

export const WINDOWS = vocabulary<Window>('AM, PM or any', {
  am: 'morning, early, first thing',
  pm: 'afternoon, late',
  any: 'any time, all day, either, asap, flexible',
});

export const YES_OR_NO = vocabulary('yes or no', {
  yes: 'y, true, t, 1, x, active, exempt',
  no: 'n, false, f, 0, inactive, not active, archived, taxable',
});

/** A bare "ton" is whichever the company means by it. */
export const WEIGHT_UNITS = vocabulary<WeightUnit | 'ton'>('lb, kg, tons or tonnes', {
  lb: 'lbs, pound, pounds',
  kg: 'kgs, kilo, kilos, kilogram, kilograms',
  ton: 't, tn, tns, tons, tonnage',
  shortTon: 'short tons, us tons',
  tonne: 'tonnes, mt, metric ton, metric tons',
});

export const TONS = vocabulary('tons', { ton: 't, tn, tons, tonne, tonnes' });
export const YARDS = vocabulary('yards', {
  yd: 'y, yds, yrd, yard, yards, yd3, cy, cu yd, cubic yard, cubic yards',
});
export const DAYS = vocabulary('days', { day: 'd, days' });

/** Names that differ only in case, spacing or the shape of an apostrophe are one name. */
export function nameKey(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
