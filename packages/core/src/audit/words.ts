import type { Format } from '../company/format';
import { CalendarDate, Id, Instant } from '../contract/fields';
import { WINDOW_NAMES } from '../orders/window';
import { WEIGHT_UNIT_NAMES } from '../tickets/weight';
import type { Change } from './api';

export interface FieldChange {
  field: string;
  from: unknown;
  to: unknown;
}

const FIELD_NAMES: Record<string, string> = {
  poNumber: 'PO number',
  requiresPo: 'Requires a PO',
  lat: 'Latitude',
  lon: 'Longitude',
};
const AMOUNTS = ['price', 'overagePerTon', 'dailyRent', 'amount', 'creditLimit'];
/** Fields that hold one of the product's own names. Any other text is a person's, and is shown as typed. */
const CHOICES = [
  'role',
  'status',
  'kind',
  'serviceType',
  'gpsSource',
  'window',
  'unit',
  'tonUnit',
  'frequency',
];
const CHOICE_NAMES: Record<string, string> = { ...WINDOW_NAMES, ...WEIGHT_UNIT_NAMES };

/** "billingEmail" gives "Billing email". */
function spelledOut(name: string): string {
  return name
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^./, (first) => first.toUpperCase());
}

function valueInWords(field: string, value: unknown, format: Format): string | null {
  if (value == null || value === '') return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number')
    return AMOUNTS.includes(field) ? format.money(value) : format.number(value, 5);
  if (Array.isArray(value)) {
    const items = value.map((item) => valueInWords(field, item, format));
    return items.includes(null) ? null : items.join(', ') || 'none';
  }
  if (typeof value !== 'string') return (value as { address?: string }).address ?? null;
  if (Id.safeParse(value).success) return null;
  if (CalendarDate.safeParse(value).success) return format.date(value);
  if (Instant.safeParse(value).success) return format.dateTime(value);
  return CHOICES.includes(field) ? (CHOICE_NAMES[value] ?? spelledOut(value)) : value;
}

export function changeInWords({ field, from, to }: FieldChange, format: Format): Change {
  return {
    field: FIELD_NAMES[field] ?? spelledOut(field.replace(/(File)?Id(?=s?$)/, '')),
    from: valueInWords(field, from, format),
    to: valueInWords(field, to, format),
  };
}
