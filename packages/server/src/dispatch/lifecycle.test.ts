import { dispatchApi } from '@haulyard/core/dispatch/api';
import { allStops, remaining } from '@haulyard/core/dispatch/board';
import { changesFor, reversed, withRoutes } from '@haulyard/core/dispatch/moves';
import { ordersApi } from '@haulyard/core/orders/api';
import { canMove, ON_A_TRUCK, UNASSIGNED } from '@haulyard/core/orders/lifecycle';
import { stopsApi } from '@haulyard/core/stops/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import fc from 'fast-check';
import { moveOrder } from '../orders/move-order';
import { lockOrder } from '../orders/queries';
import { inCompany } from '../runtime/work';
import { stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();

const ORDERS = 7;
const anOrder = fc.nat(ORDERS - 1);
const aStep = fc.record({
  action: fc.constantFrom(...'drag drag drag undo undo start complete fail cancel rebook assign'.split(' ')),
  picked: fc.uniqueArray(anOrder, { minLength: 1, maxLength: 3 }),
  before: anOrder,
  lane: fc.nat(2),
});

const layoutOf = (board) => [board.unassigned, ...board.lanes.map(({ stops }) => stops)].map(remaining);

test('whatever is done in whatever order, no stop is lost or doubled and each history is a lawful chain', async () => {
  const day = async (steps) => {
    const { admin, order, truck, today, companyId } = await stockedHauler(server);
    const { call } = admin;
    const date = today();
    const truckIds = [truck.id, (await call(trucksApi.create, { name: 'Truck 2' })).id, null];
    const ids: string[] = [];
    while (ids.length < ORDERS)
      ids.push((await order({ serviceType: ids.length % 2 ? 'swap' : 'delivery' })).id);
    const read = () => call(dispatchApi.board, { date });

    let board = await read();
    for (const { action, picked, before, lane } of steps) {
      const id = ids[picked[0]];
      const drag = async (undone) => {
        const moving = remaining(allStops(board)).filter((one) => picked.includes(ids.indexOf(one)));
        const routes = changesFor(board, moving, { truckId: truckIds[lane], beforeId: ids[before] });
        if (routes.length === 0) return;
        const { version } = await call(dispatchApi.setRoutes, { date, routes });
        // What the screen shows at the drop is what the server then has.
        expect(await read()).toEqual({ ...withRoutes(withRoutes(board, routes), routes), version });
        if (!undone) return;
        await call(dispatchApi.setRoutes, { date, routes: reversed(routes) });
        expect(layoutOf(await read())).toEqual(layoutOf(board));
      };
      const refusable = {
        start: () =>
          inCompany(server.services, companyId, async (work) =>
            moveOrder(work, await lockOrder(work, id), 'enRoute'),
          ),
        complete: () => call(stopsApi.complete, { id }),
        fail: () => call(stopsApi.fail, { id, failReason: 'Locked gate' }),
        cancel: () => call(ordersApi.cancel, { id }),
        rebook: () => call(ordersApi.schedule, { orderIds: [id], requestedDate: date }),
        assign: () => call(dispatchApi.assign, { orderIds: [id], truckId: truckIds[lane % 2] }),
      }[action];
      await (refusable?.().catch(async (error) => {
        expect(error).toMatchObject({ status: 409 });
        expect(await read()).toEqual(board);
      }) ?? drag(action === 'undo'));
      board = await read();
    }

    const orders = await Promise.all(ids.map((id) => call(ordersApi.get, { id })));
    const live = orders.filter(({ status }) => status !== 'cancelled');
    expect(
      allStops(board)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(live.map(({ id }) => id).sort());
    const places = live
      .filter(({ sequence }) => sequence)
      .map(({ truckId, sequence }) => `${truckId} ${sequence}`);
    expect(new Set(places).size).toBe(places.length);
    for (const { status, truckId, events, results } of orders) {
      if (ON_A_TRUCK.includes(status)) expect(truckId).not.toBeNull();
      if (UNASSIGNED.includes(status)) expect(truckId).toBeNull();
      expect([...events.map(({ from }) => from), status]).toEqual([null, ...events.map(({ to }) => to)]);
      expect(events.slice(1).filter(({ from, to }) => !canMove(from, to))).toEqual([]);
      expect(results.filter(({ outcome }) => outcome === 'completed')).toHaveLength(
        Number(status === 'completed'),
      );
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(aStep, { minLength: 30, maxLength: 30 }), day), {
    seed: 3,
    numRuns: 6,
    endOnFailure: true,
  });
}, 120_000);
