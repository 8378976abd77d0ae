import { dispatchApi } from '@haulyard/core/dispatch/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { assignOrders } from './assign-orders';
import { readBoard } from './read-board';
import { routeSheet } from './route-sheet';
import { setDriver } from './set-driver';
import { setRoutes } from './set-routes';
import { traceRoad } from './trace-road';

export const dispatch: Feature = {
  routes: [
    route(dispatchApi.board, (work, { date }) => readBoard(work, date)),
    route(dispatchApi.assign, assignOrders),
    route(dispatchApi.setRoutes, setRoutes),
    route(dispatchApi.setDriver, setDriver),
    route(dispatchApi.routeSheet, routeSheet),
    openRoute(dispatchApi.road, traceRoad),
  ],
};
