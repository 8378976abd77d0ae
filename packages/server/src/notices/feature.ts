import { noticesApi } from '@haulyard/core/notices/api';
import { smsApi } from '@haulyard/core/notices/sms-api';
import { paged } from '../database/paging';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { confirmOrders } from './confirm-orders';
import { countUnread, listNotices, markRead } from './queries';
import { chooseNotices, recipientsOf } from './recipients';
import { connectTwilio, disconnectTwilio, smsStatus, twilioKeys } from './sms/account';
import { deliverText, sendTestText } from './sms/send-text';
import { takeWebhook } from './sms/webhook';

export const notices: Feature = {
  jobs: [confirmOrders, deliverText],
  routes: [
    route(noticesApi.list, listNotices),
    route(noticesApi.unread, countUnread),
    route(noticesApi.markRead, markRead),
    route(noticesApi.recipients, async (work, { customerId }) => ({
      recipients: await recipientsOf(work, customerId),
      canText: (await twilioKeys(work)) !== null,
    })),
    route(noticesApi.choose, chooseNotices),
    route(smsApi.status, smsStatus),
    openRoute(smsApi.connect, connectTwilio),
    route(smsApi.disconnect, disconnectTwilio),
    route(smsApi.test, sendTestText),
    route(smsApi.texts, ({ db }, page) =>
      paged(db.selectFrom('texts').selectAll(), { by: ['createdAt', 'id'], direction: 'desc' }, page),
    ),
    openRoute(smsApi.webhook, takeWebhook),
  ],
};
