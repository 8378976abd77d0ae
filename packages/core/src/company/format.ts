import { ago } from '../calendar/ago';
import { dateIn, daysBetween } from '../calendar/dates';
import { minorDigits, toDecimal } from '../money/money';
import type { CompanyProfile } from './company';

/** Dates, money and distance as the company's country writes them: the same on screen, in mail and in PDFs. */
export interface Format {
  locale: string;
  money(amount: number): string;
  number(value: number | string, maxDigits?: number): string;
  tons(tons: number | string): string;
  /** "Mar 14, 2027", from a calendar date or a moment. */
  date(dateOrMoment: string): string;
  /** "Today", "Tomorrow", "Yesterday" or "Sun, Mar 14", with the year when it is another. */
  day(dateOrMoment: string, today: string): string;
  time(moment: string | Date): string;
  dateTime(moment: string | Date): string;
  distance(meters: number): string;
  /** "1 h 20 min". */
  duration(seconds: number): string;
  /** "just now", "12 min ago", "3 days ago". */
  ago(moment: string | Date, now: Date): string;
  usesMiles: boolean;
}

export type Locale = Pick<CompanyProfile, 'country' | 'timezone' | 'currency'>;

export const METERS_PER_MILE = 1609.344;
const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const formats = new Map<string, Format>();

/** Cached, since Intl's formatters are slow to make. */
export function formatFor({ country, timezone, currency }: Locale): Format {
  const key = `${country} ${timezone} ${currency}`;
  const format = formats.get(key) ?? createFormat({ country, timezone, currency });
  formats.set(key, format);
  return format;
}

function createFormat({ country, timezone, currency }: Locale): Format {
  const locale = `en-${country}`;
  const digits = minorDigits(currency);
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const numbers: Intl.NumberFormat[] = [];
  const fullDate = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const weekday = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const clock = new Intl.DateTimeFormat(locale, { timeZone: timezone, hour: 'numeric', minute: '2-digit' });
  const usesMiles = country === 'US' || country === 'GB';

  const dateOf = (value: string): string => (value.length === 10 ? value : dateIn(timezone, value));
  const date: Format['date'] = (value) => fullDate.format(new Date(dateOf(value)));
  const time: Format['time'] = (moment) => clock.format(new Date(moment));
  const number: Format['number'] = (value, maxDigits = 0) =>
    (numbers[maxDigits] ??= new Intl.NumberFormat(locale, { maximumFractionDigits: maxDigits })).format(
      Number(value),
    );

  return {
    locale,
    usesMiles,
    number,
    date,
    time,
    money: (amount) => money.format(Number(toDecimal(amount, currency))),
    tons: (tons) => `${number(tons, 4)} t`,
    day(value, today) {
      const day = dateOf(value);
      const sameYear = day.slice(0, 4) === today.slice(0, 4);
      return NEARBY_DAYS[daysBetween(today, day)] ?? (sameYear ? weekday.format(new Date(day)) : date(day));
    },
    dateTime: (moment) => `${date(dateIn(timezone, moment))}, ${time(moment)}`,
    distance: (meters) =>
      usesMiles ? `${number(meters / METERS_PER_MILE, 1)} mi` : `${number(meters / 1000, 1)} km`,
    duration,
    ago,
  };
}

function duration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "1 stop", "3 stops". */
export function count(howMany: number, one: string, several = `${one}s`): string {
  return `${howMany} ${howMany === 1 ? one : several}`;
}
