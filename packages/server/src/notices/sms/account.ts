import { pathOf } from '@haulyard/core/contract/client';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { invalid, unavailable } from '@haulyard/core/contract/errors';
import { smsApi, type TwilioKeys } from '@haulyard/core/notices/sms-api';
import { audit } from '../../audit/audit';
import type { Exchange } from '../../http/route';
import type { Work } from '../../runtime/work';
import { smsNumberOf } from './sms-number';
import { isMessagingService, twilioClient, type TwilioFailure } from './twilio';

/** Null also where the token can no longer be read, as after a restore without the server's secret. */
export async function twilioKeys({ db, services }: Work): Promise<TwilioKeys | null> {
  const account = await db.selectFrom('twilioAccounts').selectAll().executeTakeFirst();
  const authToken = account && services.secrets.unseal(account.sealedToken);
  return authToken ? { accountSid: account.accountSid, sender: account.sender, authToken } : null;
}

export function webhookUrl({ services, company }: Work, textId?: string): string {
  return services.publicUrl + pathOf(smsApi.webhook, { companyId: company.id, textId });
}

export async function smsStatus(work: Work): Promise<OutputOf<typeof smsApi.status>> {
  const { optOuts } = await work.db
    .selectFrom('smsOptOuts')
    .select(({ fn }) => fn.countAll<number>().as('optOuts'))
    .executeTakeFirstOrThrow();
  return { account: await twilioKeys(work), webhookUrl: webhookUrl(work), optOuts };
}

export async function connectTwilio({ services, asCaller }: Exchange, keys: TwilioKeys): Promise<void> {
  const client = await twilioClient(services, keys);
  await client.api.v2010
    .accounts(keys.accountSid)
    .fetch()
    .catch(({ status = 0 }: TwilioFailure) => {
      throw [401, 403, 404].includes(status)
        ? invalid('authToken', 'Twilio does not accept this Account SID and auth token.')
        : unavailable("Twilio can't be reached. Try again in a moment.");
    });

  await asCaller((work) => saveTwilioKeys(work, keys));
}

export async function saveTwilioKeys(work: Work, keys: TwilioKeys): Promise<void> {
  const sender = isMessagingService(keys.sender)
    ? keys.sender
    : smsNumberOf(keys.sender, work.company.country);
  if (!sender)
    throw invalid(
      'sender',
      'Enter a Twilio number in your country, or a Messaging Service SID, which starts with MG.',
    );
  const account = {
    accountSid: keys.accountSid,
    sealedToken: work.services.secrets.seal(keys.authToken),
    sender,
  };
  await work.db
    .insertInto('twilioAccounts')
    .values(account)
    .onConflict((clash) => clash.column('companyId').doUpdateSet(account))
    .execute();
  await accountChanged(work, 'Connected Twilio');
}

export async function disconnectTwilio(work: Work): Promise<void> {
  await work.db.deleteFrom('twilioAccounts').execute();
  await accountChanged(work, 'Disconnected Twilio');
}

async function accountChanged(work: Work, summary: string): Promise<void> {
  await audit(work, 'companies', work.company.id, summary);
  work.changed('integrations', undefined, { roles: ['customer'] });
}
