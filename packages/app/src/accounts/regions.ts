import { getAllCountries, getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { data as currencies } from 'currency-codes';
import type { Option } from '../ui';

export const COUNTRIES: Option<string>[] = Object.values(getAllCountries())
  .map(({ id, name }) => ({ value: id, label: name }))
  .sort((a, b) => a.label.localeCompare(b.label));

export const CURRENCIES: Option<string>[] = currencies.map(({ code, currency }) => ({
  value: code,
  label: code,
  detail: currency,
}));

function zonesOf(country: string | null | undefined): string[] {
  return getCountry(country ?? '')?.timezones ?? [];
}

/** Every zone, with `current` and the country's own first. */
export function timezoneOptions(
  country: string | null | undefined,
  current?: string | null,
): Option<string>[] {
  const names = new Set([
    ...(current ? [current] : []),
    ...zonesOf(country),
    ...Object.keys(getAllTimezones()),
  ]);
  return [...names].map((name) => ({ value: name, label: name.replaceAll('_', ' ') }));
}

export interface Region {
  country: string;
  timezone: string;
  currency: string;
}

/** The usual settings of `country`. `timezone` is kept where it is one of that country's. */
export function regionOf(country: string, timezone: string): Region {
  const zones = zonesOf(country);
  const own = getTimezone(timezone)?.countries.some((code) => code === country);
  // In a country with several zones a guess would put "today" silently wrong, so the person chooses.
  return {
    country,
    timezone: own ? timezone : zones.length === 1 ? zones[0]! : '',
    currency: (countryToCurrency as Record<string, string>)[country] ?? '',
  };
}

/** The clock's zone says more of where a device is than its language does. */
export function guessRegion({ timeZone, locale } = new Intl.DateTimeFormat().resolvedOptions()): Region {
  const country = getTimezone(timeZone)?.countries[0] ?? /-([A-Z]{2})\b/.exec(locale)?.[1] ?? 'US';
  return { ...regionOf(country, timeZone), timezone: timeZone };
}
