import { ordersApi } from '@haulyard/core/orders/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { cancelOrder } from './cancel-order';
import { createOrder } from './create-order';
import { deleteOrder } from './delete-order';
import { listOrders } from './list-orders';
import { getOrder, getOrderDetail } from './queries';
import { quoteOrder } from './quote-order';
import { scheduleOrders } from './schedule-orders';
import { takeOrder } from './take-order';
import { updateOrder } from './update-order';

export const orders: Feature = {
  routes: [
    route(ordersApi.list, listOrders),
    route(ordersApi.get, (work, { id }) => getOrderDetail(work, id)),
    route(ordersApi.quote, quoteOrder),
    route(ordersApi.create, async (work, input) => getOrder(work, (await createOrder(work, input)).id)),
    route(ordersApi.take, async (work, input) => getOrder(work, (await takeOrder(work, input)).id)),
    route(ordersApi.update, async (work, input) => getOrder(work, (await updateOrder(work, input)).id)),
    route(ordersApi.schedule, scheduleOrders),
    route(ordersApi.cancel, cancelOrder),
    route(ordersApi.remove, (work, { id }) => deleteOrder(work, id)),
  ],
};
