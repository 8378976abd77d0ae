import { unauthorized } from '@haulyard/core/contract/errors';
import { type PushKind, SOURCE_NAMES, type SourceKind, type SpeedUnit } from '@haulyard/core/fleet/sources';
import type { Exchange } from '../../http/route';
import { fingerprint } from '../../runtime/secrets';
import { gathered } from '../pipeline/gather';

export interface Pusher {
  companyId: string;
  id: string;
  kind: SourceKind;
  speedUnit: SpeedUnit | null;
}

/** Requests that come together share a look-up. Nothing is cached, so a revoked key stops working at once. */
const sourceWith = gathered<null, Pusher | undefined>(async ({ allCompanies }, key, requests) => {
  const source = await allCompanies
    .selectFrom('sources')
    .select(['companyId', 'id', 'kind', 'speedUnit'])
    .where('keyHash', '=', fingerprint(key))
    .executeTakeFirst();
  return requests.map(() => source);
});

/** A Bearer token, or the password of Basic authentication. */
function keyIn(authorization = ''): string | undefined {
  const [scheme = '', value = ''] = authorization.split(/ +/);
  if (/^basic$/i.test(scheme)) return Buffer.from(value, 'base64').toString().split(':')[1];
  return /^bearer$/i.test(scheme) ? value : undefined;
}

export async function authenticate(
  { services, request }: Exchange,
  kind: PushKind,
  key = keyIn(request.headers.authorization),
): Promise<Pusher> {
  if (!key) throw unauthorized('Send the key from Integrations in a header, as "Authorization: Bearer KEY".');
  const source = await sourceWith(services, key, null);
  if (!source) throw unauthorized('This key is wrong, or was revoked.');
  if (source.kind !== kind)
    throw unauthorized(`This key is for "${SOURCE_NAMES[source.kind]}", which has another address.`);
  return source;
}
