import type { MailStatus } from '@haulyard/core/mail/api';
import type { Updateable } from 'kysely';
import type { CompanyRecord, Timestamp } from '../database/columns';
import { readFile } from '../files/files';
import { enqueue, type Job } from '../jobs/job';
import { messageOf } from '../runtime/operator-error';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';
import { type Letter, letterAsHtml, letterAsText } from './letter';

export interface MailTables {
  mails: CompanyRecord & {
    recipients: string[];
    subject: string;
    /** The letter as JSON, sealed if it carries a credential. */
    content: string;
    carriesCredential: boolean;
    aboutId: string | null;
    status: MailStatus;
    error: string | null;
    createdAt: Timestamp;
    sentAt: Timestamp | null;
  };
}

export interface NewMail extends Letter {
  to: string[];
  subject: string;
  /** The invoice or order concerned, so that its screen can show what became of the mail. */
  aboutId?: string;
  /** It lets its reader into an account, so the office is never shown it. */
  carriesCredential?: boolean;
}

/** Keeps the mail, and sends it once the transaction commits. With no mail server it stays `notDelivered`. */
export async function sendMail(
  work: Work,
  { to, subject, aboutId, carriesCredential = false, ...letter }: NewMail,
): Promise<{ id: string; status: MailStatus }> {
  const { mailer, secrets } = work.services;
  const mail = await work.db
    .insertInto('mails')
    .values({
      recipients: [...new Set(to)],
      subject,
      aboutId,
      carriesCredential,
      content: carriesCredential ? secrets.seal(JSON.stringify(letter)) : JSON.stringify(letter),
      status: mailer ? 'queued' : 'notDelivered',
      createdAt: work.now,
    })
    .returning(['id', 'status'])
    .executeTakeFirstOrThrow();
  if (mailer) await enqueue(work, deliverMail, { id: mail.id }, { key: mail.id });
  work.changed('mail', mail.id);
  return mail;
}

export function letterIn(
  { secrets }: Services,
  mail: { content: string; carriesCredential: boolean },
): Letter | null {
  return JSON.parse(mail.carriesCredential ? (secrets.unseal(mail.content) ?? 'null') : mail.content);
}

export const deliverMail: Job<{ id: string }> = {
  name: 'deliverMail',
  // The waits between these add up to about a day.
  attempts: 14,
  async run({ services, companyId, lastAttempt }, { id }) {
    const { mail, company } = await inCompany(services, companyId, async ({ db, company }) => ({
      mail: await db.selectFrom('mails').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
      company,
    }));
    if (mail.status !== 'queued') return;
    const record = (outcome: Updateable<MailTables['mails']>): Promise<void> =>
      inCompany(services, companyId, async (work) => {
        await work.db.updateTable('mails').set(outcome).where('id', '=', id).execute();
        work.changed('mail', id);
      });

    const letter = letterIn(services, mail);
    if (!services.mailer) return record({ status: 'notDelivered' });
    if (!letter)
      return record({ status: 'failed', error: "It was stored under another of the server's keys." });
    try {
      const attachments = (letter.attachments ?? []).map(async ({ fileId, filename }) => ({
        filename,
        content: await readFile(services, companyId, fileId),
      }));
      const host = new URL(services.publicUrl).hostname;
      const refused = await services.mailer.send({
        // The same on each try, so that a mailbox can drop a copy sent after a crash.
        messageId: `<${id}@${host}>`,
        from: { name: company.name, address: services.config.mailFrom ?? `no-reply@${host}` },
        replyTo: company.email || undefined,
        to: mail.recipients,
        subject: mail.subject,
        text: letterAsText(letter, company),
        html: letterAsHtml(letter, company),
        attachments: await Promise.all(attachments),
      });
      await record({
        status: 'sent',
        sentAt: services.clock.now(),
        error: refused.length > 0 ? `Refused for ${refused.join(', ')}` : null,
      });
    } catch (error) {
      const forGood = lastAttempt || ((error as { responseCode?: number }).responseCode ?? 0) >= 500;
      await record({ status: forGood ? 'failed' : 'queued', error: messageOf(error) });
      if (!forGood) throw new Error('The mail server did not take a mail');
    }
  },
};
