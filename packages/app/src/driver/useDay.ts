import { driverApi } from '@haulyard/core/driver/api';
import type { Day, DriverTruck, Shift } from '@haulyard/core/driver/day';
import { overlay } from '@haulyard/core/driver/overlay';
import { openShift } from '@haulyard/core/driver/shifts';
import { newerThan } from '@haulyard/core/outbox/command';
import { useMemo } from 'react';
import { useApi, useMe, useNow } from '../api';
import { useCommands } from '../outbox';
import type { Query } from '../ui/QueryView';

export interface OwnDay extends Day {
  /** The one that is open. */
  shift: Shift | undefined;
  /** The shift's, or else the one that the driver has today. */
  truck: DriverTruck | undefined;
}

/** The driver's day as the server last gave it, with whatever they have done since laid over it. */
export function useDay(): Query<OwnDay> {
  const { data, dataUpdatedAt, error, refetch } = useApi(driverApi.day, {});
  const commands = useCommands();
  const userId = useMe().user.id;
  const now = useNow(60_000);
  const own = useMemo(() => {
    if (!data || !commands) return undefined;
    const day = overlay(data, newerThan(dataUpdatedAt, commands));
    const shift = openShift(day.shifts, now);
    const truck = day.trucks.find(({ id, driverId }) => (shift ? id === shift.truckId : driverId === userId));
    return { ...day, shift, truck };
  }, [data, dataUpdatedAt, commands, userId, now]);
  return { data: own, error, refetch };
}
