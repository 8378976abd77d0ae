import { ordersApi } from '@haulyard/core/orders/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { createOrder } from './create-order';
import { listOrders } from './list-orders';
import { getOrder, getOrderDetail } from './queries';

export const orders: Feature = {
  routes: [
    route(ordersApi.list, listOrders),
    route(ordersApi.get, (work, { id }) => getOrderDetail(work, id)),
    route(ordersApi.create, async (work, input) => getOrder(work, (await createOrder(work, input)).id)),
  ],
};
