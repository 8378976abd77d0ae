import { z } from 'zod';
import { OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, Instant, Nothing, pageInput, pageOf, ref } from '../contract/fields';

export const MailStatus = z.enum(['queued', 'sent', 'failed', 'notDelivered']);
export type MailStatus = z.infer<typeof MailStatus>;

export const MAIL_STATUS_NAMES: Record<MailStatus, string> = {
  queued: 'Sending',
  sent: 'Sent',
  failed: 'Failed',
  notDelivered: 'Not delivered',
};

export const Mail = z.object({
  id: Id,
  recipients: z.array(z.string()),
  subject: z.string(),
  /** Null for a mail that carries a credential. */
  text: z.string().nullable(),
  status: MailStatus,
  error: z.string().nullable(),
  createdAt: Instant,
  sentAt: Instant.nullable(),
});
export type Mail = z.infer<typeof Mail>;

export const mailApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/mail',
    summary: 'List outgoing mail, newest first, or that about one invoice or order',
    access: OFFICE,
    topics: ['mail'],
    input: z.object({ aboutId: Id.optional(), unsent: z.boolean().optional(), ...pageInput }),
    output: pageOf(Mail).extend({ hasMailServer: z.boolean() }),
  }),
  retry: endpoint({
    method: 'POST',
    path: '/api/mail/:id/retry',
    summary: 'Send a mail that failed or was not delivered',
    access: OFFICE,
    input: z.object({ id: ref('mails') }),
    output: Nothing,
  }),
};
