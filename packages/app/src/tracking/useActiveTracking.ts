import type { ApiError } from '@haulyard/core/contract/errors';
import { isStale } from '@haulyard/core/fleet/staleness';
import { type ActiveTracking, trackingApi } from '@haulyard/core/tracking/api';
import { useMemo } from 'react';
import { useApi, useNow } from '../api';
import { newer, useHeardPositions } from '../fleet/usePositions';

export interface LiveTracking {
  data: (ActiveTracking & { stale: boolean })[] | undefined;
  error: ApiError | null;
  refetch: () => unknown;
  now: Date;
}

/** For a customer: their orders that are en route or on site, with the truck moving live. `QueryView` takes it. */
export function useActiveTracking(): LiveTracking {
  const { data, error, refetch } = useApi(
    trackingApi.active,
    {},
    { persist: false, refetchInterval: 60_000 },
  );
  const heard = useHeardPositions();
  const now = useNow(5000);
  const live = useMemo(
    () =>
      data?.map((order) => {
        const latest = heard.get(order.truckId);
        const truck = latest ? newer<NonNullable<ActiveTracking['truck']>>(latest, order.truck) : order.truck;
        const stale = truck !== null && isStale(truck.recordedAt, now);
        return { ...order, truck, stale, eta: stale ? null : order.eta };
      }),
    [data, heard, now],
  );
  return { data: live, error, refetch, now };
}
