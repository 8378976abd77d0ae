import { usersApi } from '@haulyard/core/accounts/users-api';
import type { Truck } from '@haulyard/core/trucks/api';
import { toFeetAndInches, toPounds, truckUnits } from '@haulyard/core/trucks/measures';
import { useApi, useFormat, useMe } from '../api';

type Facts = Record<'driver' | 'height' | 'weight' | 'sizes', (truck: Truck) => string>;

/** A truck's facts in words, in the units of the country's road signs. */
export function useTruckFacts(): Facts {
  const format = useFormat();
  const units = truckUnits(useMe().company.country);
  const drivers = useApi(usersApi.drivers, {}).data;
  return {
    driver: ({ driverId }) => drivers?.find(({ id }) => id === driverId)?.name ?? 'No usual driver',
    height({ heightMeters }) {
      const { feet, inches } = toFeetAndInches(heightMeters);
      return units.feet ? `${feet} ft ${inches} in` : `${format.number(heightMeters, 2)} m`;
    },
    weight: ({ weightKg }) =>
      units.pounds ? `${format.number(toPounds(weightKg))} lb` : `${format.number(weightKg)} kg`,
    sizes: ({ sizes }) => (sizes.length > 0 ? `${sizes.join(', ')} yd` : 'Any size'),
  };
}
