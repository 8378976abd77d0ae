import { z } from 'zod';
import { ADMIN } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Download, Id, Instant, Nothing, pageInput, pageOf, text } from '../contract/fields';

export const TwilioKeys = z.object({
  accountSid: text(60).regex(/^AC[0-9a-fA-F]{32}$/, 'An Account SID is AC and 32 more characters'),
  authToken: text(100),
  /** One of the account's phone numbers, or a Messaging Service's SID. */
  sender: text(60),
});
export type TwilioKeys = z.infer<typeof TwilioKeys>;

export const TextStatus = z.enum(['queued', 'sending', 'sent', 'delivered', 'failed']);
export type TextStatus = z.infer<typeof TextStatus>;

export const SentText = z.object({
  id: Id,
  phone: z.string(),
  subject: z.string(),
  status: TextStatus,
  error: z.string().nullable(),
  createdAt: Instant,
});
export type SentText = z.infer<typeof SentText>;

export const smsApi = {
  status: endpoint({
    method: 'GET',
    path: '/api/sms',
    summary: 'Get the Twilio account that sends texts',
    access: ADMIN,
    topics: ['integrations'],
    input: Nothing,
    output: z.object({
      account: z.object({ accountSid: z.string(), sender: z.string() }).nullable(),
      /** Where Twilio should post incoming messages. */
      webhookUrl: z.string(),
      optOuts: z.int(),
    }),
  }),
  connect: endpoint({
    method: 'PUT',
    path: '/api/sms',
    summary: 'Send texts through a Twilio account, once Twilio accepts its keys',
    access: ADMIN,
    input: TwilioKeys,
    output: Nothing,
  }),
  disconnect: endpoint({
    method: 'DELETE',
    path: '/api/sms',
    summary: 'Stop sending texts, and forget the keys. Opt-outs are kept',
    access: ADMIN,
    input: Nothing,
    output: Nothing,
  }),
  test: endpoint({
    method: 'POST',
    path: '/api/sms/test',
    summary: 'Send a test text',
    access: ADMIN,
    perMinute: 10,
    input: z.object({ phone: text(40) }),
    output: Nothing,
  }),
  texts: endpoint({
    method: 'GET',
    path: '/api/sms/texts',
    summary: 'List texts and what became of them, newest first',
    access: ADMIN,
    topics: ['mail'],
    input: z.object(pageInput),
    output: pageOf(SentText),
  }),
  webhook: endpoint({
    method: 'POST',
    path: '/api/webhooks/twilio/:companyId',
    summary: "Take Twilio's signed post: an incoming message, or with `textId` that text's status",
    access: 'public',
    upload: { maxBytes: 64 * 1024 },
    input: z.object({ companyId: Id, textId: Id.optional() }),
    output: Download,
  }),
};
