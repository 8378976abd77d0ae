import { addDays } from '../calendar/dates';
import { CalendarDate } from '../contract/fields';
import type { Choices } from './choices';

export type DateOrder = NonNullable<Choices['dateOrder']>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const TIME_OF_DAY = /(?:t|,? (?:at )?)\d{1,2}(?::\d\d| ?[ap]m\b).*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const EXCEL_DAY_ZERO = '1899-12-30';

function dateOf(year: string, month: string | number, day: string): string | null {
  const century = year.length !== 2 ? '' : Number(year) < 90 ? '20' : '19';
  const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return CalendarDate.safeParse(date).success ? date : null;
}

/** "March 4, 2026", which nobody can take for another day. */
export function inWords(date: string): string {
  const [year, month, day] = date.split('-').map(Number);
  return `${MONTHS[month! - 1]!.replace(/^./, (first) => first.toUpperCase())} ${day}, ${year}`;
}

/** The calendar date as written, whatever time follows it. Null where the text is no date in this order. */
export function parseDate(text: string, order: DateOrder): string | null {
  if (text.length > 80) return null;
  // A date that lost its format in a spreadsheet is a count of days.
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return parseDate(addDays(EXCEL_DAY_ZERO, parseInt(text)), order);

  const bare = text
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts: string[] = bare.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return null;

  const name = parts.find((part) => /[a-z]/.test(part));
  if (name) {
    const month = name.length < 3 ? 0 : MONTHS.findIndex((whole) => whole.startsWith(name)) + 1;
    const [first = '', last = ''] = parts.filter((part) => part !== name);
    return first.length === 4 ? dateOf(first, month, last) : dateOf(last, month, first);
  }
  const [first, second, third] = parts as [string, string, string];
  if (first.length === 4) return dateOf(first, second, third);
  return order === 'monthFirst' ? dateOf(third, first, second) : dateOf(third, second, first);
}
