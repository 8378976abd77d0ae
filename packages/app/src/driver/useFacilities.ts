import { driverApi } from '@haulyard/core/driver/api';
import type { Choices, Stop } from '@haulyard/core/driver/day';
import { useApi } from '../api';

export function useFacilities(): Choices['facilities'] {
  return useApi(driverApi.choices, {}).data?.facilities ?? [];
}

/** Where an order's load is meant to be tipped. */
export function useFacilityFor(
  order: Pick<Stop, 'id' | 'facilityId'>,
): Choices['facilities'][number] | undefined {
  const planned = useApi(driverApi.day, {}).data?.legs.find(
    (leg) => leg.orderId === order.id && leg.facilityId,
  );
  return useFacilities().find(({ id }) => id === (order.facilityId ?? planned?.facilityId));
}
