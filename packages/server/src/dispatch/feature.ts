import { dispatchApi } from '@haulyard/core/dispatch/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { assignOrders } from './assign-orders';

export const dispatch: Feature = { routes: [route(dispatchApi.assign, assignOrders)] };
