import { paymentsApi } from '@haulyard/core/payments/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { getPayment, listPayments } from './queries';
import { recordPayment } from './record-payment';
import { bouncePayment, refundPayment } from './returns';

export const payments: Feature = {
  routes: [
    route(paymentsApi.list, listPayments),
    route(paymentsApi.get, (work, { id }) => getPayment(work, id)),
    route(paymentsApi.record, async (work, input) => getPayment(work, await recordPayment(work, input))),
    route(paymentsApi.refund, (work, input) =>
      refundPayment(work, input).then(() => getPayment(work, input.id)),
    ),
    route(paymentsApi.bounce, (work, input) =>
      bouncePayment(work, input).then(() => getPayment(work, input.id)),
    ),
  ],
};
