import { type Format, METERS_PER_MILE } from '@haulyard/core/company/format';

export function speedText(kph: number | null, { usesMiles }: Format): string | null {
  if (kph === null) return null;
  if (kph < 2) return 'Stopped';
  return usesMiles ? `${Math.round((kph * 1000) / METERS_PER_MILE)} mph` : `${Math.round(kph)} km/h`;
}
