import { getDistance } from 'geolib';
import type { Point } from '../contract/fields';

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
