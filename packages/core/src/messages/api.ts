import { z } from 'zod';
import { Role, SIGNED_IN, STAFF } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, optionalText, pageInput, pageOf, ref } from '../contract/fields';

export const MAX_MESSAGE_LENGTH = 2000;

/** `dispatch` is all staff; `order` is the office and that order's driver; `customer` is the office and one customer. */
export const ThreadKind = z.enum(['dispatch', 'order', 'customer']);
export type ThreadKind = z.infer<typeof ThreadKind>;

export const ThreadRef = z.object({
  kind: ThreadKind,
  /** In a customer's thread, the order that a message is about. */
  orderId: ref('orders').optional(),
  customerId: ref('customers').optional(),
});
export type ThreadRef = z.infer<typeof ThreadRef>;

/** A thread has the id of its company, order or customer. */
export function threadIdOf({ kind, orderId, customerId }: ThreadRef, companyId: string): string | undefined {
  return { dispatch: companyId, order: orderId, customer: customerId }[kind]?.toLowerCase();
}

export const NewMessage = ThreadRef.extend({
  /** Made up by the sender. Sending it again changes nothing. */
  id: Id,
  body: optionalText(MAX_MESSAGE_LENGTH),
  /** An image that the sender has uploaded with no order. */
  photoId: ref('files').nullish(),
  /** When it was written, which for a phone that was offline is not now. */
  sentAt: Instant.optional(),
}).refine(({ body, photoId }) => body || photoId, { path: ['body'], message: 'Write a message' });
export type NewMessage = z.infer<typeof NewMessage>;

export const Message = z.object({
  id: Id,
  threadId: Id,
  kind: ThreadKind,
  /** Counts from 1 in each thread, in the order of arrival. */
  position: z.int(),
  senderId: Id,
  senderName: z.string(),
  senderRole: Role,
  body: z.string(),
  photoId: Id.nullable(),
  attachmentUrl: z.string().nullable(),
  orderId: Id.nullable(),
  orderNumber: z.int().nullable(),
  sentAt: Instant,
});
export type Message = z.infer<typeof Message>;

const Heading = z.object({ title: z.string(), subtitle: z.string() });
export type Heading = z.infer<typeof Heading>;

export const Thread = Heading.extend({ id: Id, kind: ThreadKind, last: Message });
export type Thread = z.infer<typeof Thread>;

export const Unread = z.object({ threadId: Id, kind: ThreadKind, count: z.int() });
export type Unread = z.infer<typeof Unread>;

export const messagesApi = {
  threads: endpoint({
    method: 'GET',
    path: '/api/threads',
    summary:
      'List threads: the dispatch channel, then the latest first. A driver gets those of their own stops',
    access: STAFF,
    topics: ['messages'],
    input: z.object({ kind: ThreadKind.exclude(['dispatch']).optional(), ...pageInput }),
    output: pageOf(Thread).extend({ lastInDispatch: Message.nullable() }),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/api/messages/unread',
    summary: "Count the caller's unread messages in each thread that was written to in the last 30 days",
    access: SIGNED_IN,
    topics: ['messages'],
    input: Nothing,
    output: z.array(Unread),
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/messages',
    summary: "List a thread's messages, newest first. New ones arrive whole over the WebSocket",
    access: SIGNED_IN,
    input: ThreadRef.extend(pageInput),
    output: pageOf(Message).extend(Heading.shape),
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/messages',
    summary: 'Send a message',
    access: SIGNED_IN,
    input: NewMessage,
    output: Message,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/api/messages/read',
    summary: 'Mark a thread as read up to a position',
    access: SIGNED_IN,
    input: ThreadRef.extend({ position: z.int32().min(1) }),
    output: Nothing,
  }),
};
