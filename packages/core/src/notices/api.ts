import { z } from 'zod';
import { CUSTOMER, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, pageInput, pageOf, ref } from '../contract/fields';
import { Order } from '../orders/api';
import { NoticeGroup, NoticeKind } from './notice';

export const Notice = Order.pick({
  number: true,
  serviceType: true,
  size: true,
  requestedDate: true,
  window: true,
}).extend({
  id: z.int(),
  orderId: Id,
  kind: NoticeKind,
  address: z.string(),
  at: Instant,
  unread: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;

const Groups = z.array(NoticeGroup).max(NoticeGroup.options.length);
export const NoticeChoices = z.object({ mailNotices: Groups, smsNotices: Groups });
export type NoticeChoices = z.infer<typeof NoticeChoices>;

export const Recipient = NoticeChoices.extend({
  /** Null for the customer's own billing address and phone. */
  contactId: Id.nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string(),
  /** In international form. Null where `phone` cannot be texted. */
  smsNumber: z.string().nullable(),
  /** They replied STOP, which only their own START undoes. */
  optedOut: z.boolean(),
});
export type Recipient = z.infer<typeof Recipient>;

export const noticesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/notices',
    summary: 'List what has happened to your orders, newest first',
    access: CUSTOMER,
    topics: ['notices'],
    input: z.object(pageInput),
    output: pageOf(Notice),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/api/notices/unread',
    summary: 'Count your unread notices, up to 100',
    access: CUSTOMER,
    topics: ['notices', 'orders'],
    input: Nothing,
    output: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/api/notices/read',
    summary: 'Mark your notices as read up to one of them',
    access: CUSTOMER,
    input: z.object({ lastId: z.int().min(1) }),
    output: Nothing,
  }),
  recipients: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/notice-recipients',
    summary: 'List which notices go to a customer and to each of their contacts',
    access: OFFICE_OR_CUSTOMER,
    topics: ['customers', 'integrations'],
    input: z.object({ customerId: ref('customers') }),
    output: z.object({ recipients: z.array(Recipient), canText: z.boolean() }),
  }),
  choose: endpoint({
    method: 'PUT',
    path: '/api/customers/:customerId/notice-recipients',
    summary: 'Choose which notices go to a customer or to one of their contacts',
    access: OFFICE_OR_CUSTOMER,
    input: NoticeChoices.extend({ customerId: ref('customers'), contactId: ref('contacts').nullable() }),
    output: Nothing,
  }),
};
