import type { Format } from '../company/format';

const NUMERIC_UNITS = ['money', 'count', 'percent', 'tons', 'minutes', 'distance', 'co2'] as const;
export type Unit = (typeof NUMERIC_UNITS)[number] | 'text' | 'code' | 'date';

export const isNumeric = (unit: Unit): boolean => NUMERIC_UNITS.some((numeric) => numeric === unit);

export const NOTHING = '—';

export function symbolOf(unit: Unit, { usesMiles }: Format): string | undefined {
  const symbols: Partial<Record<Unit, string>> = {
    percent: '%',
    tons: 't',
    minutes: 'min',
    distance: usesMiles ? 'mi' : 'km',
    co2: 't CO₂e',
  };
  return symbols[unit];
}

const PLACES: Partial<Record<Unit, number>> = { percent: 1, distance: 1, tons: 2, co2: 2 };

/** A value as the screen and the PDF write it, to fixed places so that a column lines up. */
export function written(value: string | number | null | undefined, unit: Unit, format: Format): string {
  if (value === null || value === undefined || value === '') return NOTHING;
  if (typeof value === 'string') return unit === 'date' ? format.date(value) : value;
  if (unit === 'money') return format.money(value);
  const places = PLACES[unit] ?? 0;
  const digits = value.toLocaleString(format.locale, {
    minimumFractionDigits: places,
    maximumFractionDigits: places,
  });
  return unit === 'count' ? digits : `${digits}${unit === 'percent' ? '' : ' '}${symbolOf(unit, format)}`;
}

/** How a figure moved: in points for a rate, and otherwise in percent. Null where there is nothing to compare. */
export function changeOf(
  now: number | null | undefined,
  before: number | null | undefined,
  unit: Unit,
): number | null {
  if (typeof now !== 'number' || typeof before !== 'number') return null;
  if (unit !== 'percent' && before === 0) return now === 0 ? 0 : null;
  const change = unit === 'percent' ? now - before : ((now - before) / Math.abs(before)) * 100;
  return Math.round(change * 10) / 10 + 0;
}
