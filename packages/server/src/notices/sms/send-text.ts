import { conflict, invalid } from '@haulyard/core/contract/errors';
import type { TextStatus } from '@haulyard/core/notices/sms-api';
import { enqueue, type Job } from '../../jobs/job';
import { inCompany, type Work } from '../../runtime/work';
import { twilioKeys, webhookUrl } from './account';
import { optedOutAmong, setOptedOut } from './opt-outs';
import { smsNumberOf } from './sms-number';
import { isMessagingService, twilioClient, type TwilioFailure, UNSUBSCRIBED } from './twilio';

const STOPPED = 'This number has replied STOP. It gets texts again once it replies START.';
const UNSURE = 'Twilio did not answer, so it may or may not have gone.';

interface NewTexts {
  /** In E.164. */
  to: string[];
  /** What the office's log shows in place of the body. */
  subject: string;
  body: string;
  validMinutes: number;
}

/** Sends once the transaction commits. Without a Twilio account it does nothing. */
export async function sendTexts(work: Work, { to, subject, body, validMinutes }: NewTexts): Promise<void> {
  if (to.length === 0 || !(await twilioKeys(work))) return;
  const sealedBody = work.services.secrets.seal(`${work.company.name}: ${body}\nReply STOP to opt out.`);
  const expiresAt = new Date(+work.now + validMinutes * 60_000);
  for (const phone of new Set(to)) {
    const text = await work.db
      .insertInto('texts')
      .values({ phone, subject, sealedBody, status: 'queued', createdAt: work.now, expiresAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueue(work, deliverText, text);
  }
}

export async function sendTestText(work: Work, input: { phone: string }): Promise<void> {
  const phone = smsNumberOf(input.phone, work.company.country);
  if (!phone) throw invalid('phone', 'Enter a mobile number in your country.');
  if ((await optedOutAmong(work, [phone])).size > 0) throw invalid('phone', STOPPED);
  if (!(await twilioKeys(work))) throw conflict('Connect Twilio first.');
  await sendTexts(work, { to: [phone], subject: 'Test', body: 'This is a test text.', validMinutes: 10 });
}

const PRECEDED_BY: Record<TextStatus, TextStatus[]> = {
  queued: ['sending'],
  sending: ['queued'],
  sent: ['sending'],
  failed: ['queued', 'sending', 'sent'],
  delivered: ['sending', 'sent', 'failed'],
};

/** Twilio's reports come in any order, even before its answer to the send, so none undoes a later one. */
export async function markText(
  work: Work,
  id: string,
  status: TextStatus,
  error: string | null = null,
): Promise<null> {
  await work.db
    .updateTable('texts')
    .set({ status, error })
    .where('id', '=', id)
    .where('status', 'in', PRECEDED_BY[status])
    .execute();
  work.changed('mail', id);
  return null;
}

/** Claims a queued text and gives the call that sends it, or settles one that should no longer go. */
async function claim(work: Work, id: string): Promise<(() => Promise<unknown>) | null> {
  const { db, services, now } = work;
  const text = await db
    .selectFrom('texts')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (text.status === 'sending') return markText(work, id, 'failed', UNSURE);
  if (text.status !== 'queued') return null;
  const keys = await twilioKeys(work);
  const body = services.secrets.unseal(text.sealedBody);
  const validityPeriod = Math.floor((Date.parse(text.expiresAt) - +now) / 1000);
  if (!keys || !body) return markText(work, id, 'failed', 'Twilio was disconnected.');
  if (validityPeriod < 1) return markText(work, id, 'failed', 'It was out of date before Twilio took it.');
  if ((await optedOutAmong(work, [text.phone])).size > 0) return markText(work, id, 'failed', STOPPED);

  await markText(work, id, 'sending');
  const message = {
    ...(isMessagingService(keys.sender) ? { messagingServiceSid: keys.sender } : { from: keys.sender }),
    // Twilio can report back only to a public address.
    ...(services.config.publicUrl && { statusCallback: webhookUrl(work, id) }),
    to: text.phone,
    body,
    validityPeriod,
  };
  return async () => (await twilioClient(services, keys)).messages.create(message);
}

/** Twilio takes no idempotency key, so a text is tried again only when it surely did not go. */
export const deliverText: Job<{ id: string }> = {
  name: 'deliverText',
  attempts: 8,
  async run({ services, companyId, lastAttempt }, { id }) {
    const send = await inCompany(services, companyId, (work) => claim(work, id));
    if (!send) return;
    const failure = await send().then(
      () => null,
      (error: TwilioFailure) => error,
    );
    const again = failure !== null && !lastAttempt && wasTurnedAway(failure);
    await inCompany(services, companyId, async (work) => {
      if (!failure) return markText(work, id, 'sent');
      if (again) return markText(work, id, 'queued', failure.message);
      return failText(
        work,
        id,
        failure.code,
        failure.status || wasTurnedAway(failure) ? failure.message : UNSURE,
      );
    });
    if (again) throw new Error('Twilio did not take a text');
  },
};

function wasTurnedAway({ status, code }: TwilioFailure): boolean {
  return (
    status === 429 || status === 503 || ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'].includes(String(code))
  );
}

export async function failText(
  work: Work,
  id: string,
  code: TwilioFailure['code'],
  reason: string,
): Promise<void> {
  const stopped = Number(code) === UNSUBSCRIBED;
  await markText(work, id, 'failed', stopped ? STOPPED : reason);
  const text =
    stopped && (await work.db.selectFrom('texts').select('phone').where('id', '=', id).executeTakeFirst());
  if (text) await setOptedOut(work, text.phone, true);
}
