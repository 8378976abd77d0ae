import { customersApi } from '@haulyard/core/customers/api';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { plannerApi, type PlanRequest } from '@haulyard/core/planner/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { seededRandom } from '@haulyard/geo/seeded-random';
import { type Hauler, stockedHauler } from '../../testing/hauler';
import type { TestServer } from '../../testing/server';

type OrderFields = Parameters<Hauler['order']>[0];

function inTheSampleTown() {
  const random = seededRandom(1);
  return () => ({ lat: 39.79 + 0.02 * random(), lon: -89.66 + 0.03 * random() });
}

/** More trucks, and orders spread over a town. */
export function withTown(hauler: Hauler, somewhere = inTheSampleTown()) {
  const { call } = hauler.admin;
  let sites = 0;
  return {
    ...hauler,
    call,
    somewhere,
    async addTruck(name: string, sizes: number[] = []) {
      const truck = await call(trucksApi.create, { name, sizes });
      await hauler.addUser('driver', { truckId: truck.id });
      return truck;
    },
    async orderAt(fields: OrderFields = {}, point = somewhere()) {
      const site = await call(customersApi.addSite, {
        customerId: hauler.customer.id,
        address: `${++sites} Test St`,
        ...point,
      });
      return (await hauler.order({ ...fields, siteId: site.id })).id;
    },
    assign: (orderIds: string[], truckId = hauler.truck.id) =>
      call(dispatchApi.assign, { orderIds, truckId }),
    board: (date = hauler.today()) => call(dispatchApi.board, { date }),
  };
}

export async function planningHauler(server: TestServer) {
  const hauler = withTown(await stockedHauler(server));
  const current = (date = hauler.today()) => hauler.call(plannerApi.current, { date });
  return {
    ...hauler,
    current,
    async plan({ date = hauler.today(), ...request }: Partial<PlanRequest> = {}) {
      const { id } = await hauler.call(plannerApi.start, { date, ...request });
      await server.runJobs();
      return { id, ...(await current(date)).plan!.proposal! };
    },
    lanes: async () => (await hauler.board()).lanes.map(({ stops }) => stops.map(({ id }) => id)),
  };
}
