import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { forbidden } from '@haulyard/core/contract/errors';
import type { smsApi } from '@haulyard/core/notices/sms-api';
import type { Exchange, Sendable } from '../../http/route';
import { inCompany, type Work } from '../../runtime/work';
import { twilioKeys, webhookUrl } from './account';
import { setOptedOut } from './opt-outs';
import { failText, markText } from './send-text';
import { isSignedByTwilio } from './twilio';

const STOP_WORDS = ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'REVOKE', 'OPTOUT'];
const START_WORDS = ['START', 'YES', 'UNSTOP'];

type Fields = Record<string, string | undefined>;

export async function takeWebhook(
  { services, request, bytes }: Exchange,
  { companyId, textId }: ParsedInputOf<typeof smsApi.webhook>,
): Promise<Sendable> {
  const fields = Object.fromEntries(new URLSearchParams(bytes.toString()));
  const signature = String(request.headers['x-twilio-signature']);
  await inCompany(services, companyId, async (work) => {
    const keys = await twilioKeys(work);
    if (!keys || !(await isSignedByTwilio(keys, signature, webhookUrl(work, textId), fields)))
      throw forbidden("This is not signed by the company's Twilio account.");
    await (textId ? takeStatus(work, textId, fields) : takeReply(work, fields));
  });
  // Twilio confirms STOP and START itself, so the answer holds no message.
  return { contentType: 'text/xml', body: '<?xml version="1.0" encoding="UTF-8"?><Response/>' };
}

async function takeStatus(work: Work, textId: string, { MessageStatus, ErrorCode }: Fields): Promise<void> {
  if (MessageStatus === 'delivered') await markText(work, textId, 'delivered');
  if (MessageStatus === 'failed' || MessageStatus === 'undelivered')
    await failText(
      work,
      textId,
      ErrorCode,
      `Not delivered${ErrorCode ? `: Twilio error ${ErrorCode}` : ''}.`,
    );
}

async function takeReply(work: Work, { From, Body = '' }: Fields): Promise<void> {
  const word = Body.trim().toUpperCase();
  if (From && [...STOP_WORDS, ...START_WORDS].includes(word))
    await setOptedOut(work, From, STOP_WORDS.includes(word));
}
