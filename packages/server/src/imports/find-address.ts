import type { Point } from '@haulyard/core/contract/fields';
import { termsOf } from '@haulyard/geo/geocoder/words';
import type { Work } from '../runtime/work';

export interface Found {
  pin: Point;
  /** The map has the street, but not the number. */
  isRough: boolean;
}

/** By map and address. */
export type Lookups = Map<string, Found | null>;

/** Equal for "5 Oak Street" and "5 OAK ST.", with a space at each end so that only whole words are found in it. */
export function addressKey(address: string): string {
  return ` ${termsOf(address).join(' ')} `;
}

/**
 * The geocoder forgives typing, since a person picks from its suggestions. Here nobody does, and a near miss would send a
 * truck to the wrong place, so the number, the street and any town that is given must all agree.
 */
export async function findAddress({ services, company }: Work, address: string): Promise<Found | null> {
  const typed = addressKey(address);
  const parts = address.split(',').map(addressKey);
  const agreeing = (await services.maps.geocode(address, company.yard)).filter(({ label, precision }) => {
    const [street, town] = label.split(',').map(addressKey);
    return (
      precision !== 'place' &&
      parts.some((part) => part.startsWith(street!)) &&
      (typed === street || !town || typed.includes(town))
    );
  });
  const houses = agreeing.filter(({ precision }) => precision === 'address');
  const [only, rival] = houses.length > 0 ? houses : agreeing;
  return only && !rival
    ? { pin: { lon: only.center[0], lat: only.center[1] }, isRough: houses.length === 0 }
    : null;
}
