import { paymentsApi } from '@haulyard/core/payments/api';
import { onlinePaymentsApi, payLinkApi, providersApi } from '@haulyard/core/payments/online-api';
import { invoicePdf } from '../billing/documents/invoice-pdf';
import { behindPayLink } from '../billing/pay-links';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { takeWebhook } from './apply-events';
import { announcePayment, showPage } from './bundled/page';
import { makeCharge } from './charge-saved-method';
import { closeStalePages } from './close-pages';
import { connectStripe, disconnectStripe, providerStatus } from './connect-stripe';
import { payByLink, payInvoices, readPayLink } from './pay-invoices';
import { getPayment, listPayments } from './queries';
import { recordPayment } from './record-payment';
import { refundPayment, sendRefund } from './refund-payment';
import { bouncePayment } from './returns';
import { forgetMethod, getSavedMethod, openSetupPage, removeMethod, setAutopay } from './saved-methods';
import { settlePayment } from './settle';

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
    openRoute(paymentsApi.settle, settlePayment),

    openRoute(onlinePaymentsApi.start, payInvoices),
    route(onlinePaymentsApi.savedMethod, getSavedMethod),
    openRoute(onlinePaymentsApi.saveMethod, openSetupPage),
    route(onlinePaymentsApi.removeMethod, removeMethod),
    route(onlinePaymentsApi.setAutopay, setAutopay),
    openRoute(payLinkApi.get, readPayLink),
    openRoute(payLinkApi.start, payByLink),
    openRoute(payLinkApi.pdf, async ({ services }, { token }) => {
      const { id, transact } = await behindPayLink(services, token);
      return invoicePdf(transact, id);
    }),

    route(providersApi.status, providerStatus),
    openRoute(providersApi.connectStripe, connectStripe),
    openRoute(providersApi.disconnectStripe, disconnectStripe),
    openRoute(providersApi.webhook, takeWebhook),
    openRoute(providersApi.bundledPage, showPage),
    openRoute(providersApi.announce, announcePayment),
  ],
  jobs: [makeCharge, sendRefund, closeStalePages, forgetMethod],
};
