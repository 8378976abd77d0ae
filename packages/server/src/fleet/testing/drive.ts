import type { Point } from '@haulyard/core/contract/fields';
import { fleetApi } from '@haulyard/core/fleet/api';
import type { OrderStatus } from '@haulyard/core/orders/lifecycle';
import { moveOrder } from '../../orders/move-order';
import { lockOrder } from '../../orders/queries';
import { inCompany } from '../../runtime/work';
import { type Hauler, QUARRY_ROAD } from '../../testing/hauler';
import type { TestServer } from '../../testing/server';

/** A time in Chicago on the tests' day. */
export const at = (time: string) => new Date(`2027-03-01T${time}-06:00`).toISOString();

export const northOfSite = (meters: number) => ({
  lat: QUARRY_ROAD.lat + meters / 111_320,
  lon: QUARRY_ROAD.lon,
});

/** Sets the clock to `time`, when the driver's phone reports that it is at `point`. */
export function pingAt(server: TestServer, { driver, truck }: Hauler, time: string, point: Point) {
  server.setTime(at(time));
  return driver.call(fleetApi.postPings, { truckId: truck.id, pings: [{ ...point, recordedAt: at(time) }] });
}

export function setStatus(server: TestServer, order: { id: string; companyId: string }, status: OrderStatus) {
  return inCompany(server.services, order.companyId, async (work) =>
    moveOrder(work, await lockOrder(work, order.id), status),
  );
}
