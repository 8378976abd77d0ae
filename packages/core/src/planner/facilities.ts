import { getDistance } from 'geolib';
import { momentAt, weekdayOf } from '../calendar/dates';
import type { Point } from '../contract/fields';
import type { Facility } from '../facilities/api';

/** What a route needs to know of a facility. It holds no prices, so a driver may have it. */
export interface TippingPlace extends Point {
  id: string;
  name: string;
  rates: readonly { material: string }[];
}

export function takes({ rates }: Pick<TippingPlace, 'rates'>, material: string): boolean {
  return rates.length === 0 || rates.some((rate) => rate.material === material);
}

/** Where a load goes: of the facilities that take its material, the one that dispatch chose, or else the nearest. */
export function facilityFor<Place extends TippingPlace>(
  haul: Point & { material: string; facilityId: string | null },
  facilities: readonly Place[],
): Place | undefined {
  const takers = facilities.filter((facility) => takes(facility, haul.material));
  return (
    takers.find(({ id }) => id === haul.facilityId) ??
    takers.sort((a, b) => getDistance(haul, a) - getDistance(haul, b))[0]
  );
}

/** In epoch milliseconds, by facility, where it has hours. One that is shut all day closed long ago. */
export type OpeningHours = Map<string, [opens: number, closes: number]>;

export function hoursOn(
  facilities: readonly Pick<Facility, 'id' | 'hours'>[],
  timezone: string,
  date: string,
): OpeningHours {
  const at = (time: string): number => +momentAt(timezone, date, time);
  const spans: OpeningHours = new Map();
  for (const { id, hours } of facilities.filter((one) => one.hours.length > 0)) {
    const open = hours.find(({ weekday }) => weekday === weekdayOf(date));
    spans.set(id, open ? [at(open.opens), at(open.closes)] : [0, 0]);
  }
  return spans;
}
