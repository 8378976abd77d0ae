import { conflict, invalid } from '@haulyard/core/contract/errors';
import { inboundApi } from '@haulyard/core/fleet/inbound-api';
import { Credentials, isPolled, SOURCE_NAMES } from '@haulyard/core/fleet/sources';
import type { KeyedSource, NewSource } from '@haulyard/core/fleet/sources-api';
import { resolveAlert } from '../../alerts/alerts';
import { audit } from '../../audit/audit';
import { fingerprint, randomToken } from '../../runtime/secrets';
import type { Work } from '../../runtime/work';
import { noteTruckSources } from './devices';
import { pollIn } from './poll';

export async function addSource(work: Work, { name, settings }: NewSource): Promise<KeyedSource> {
  const speedUnit = settings.kind === 'osmand' ? settings.speedUnit : null;
  const source = await work.db
    .insertInto('sources')
    .values({ name, kind: settings.kind, speedUnit, createdAt: work.now })
    .returning(['id', 'kind'])
    .executeTakeFirstOrThrow();
  await audit(work, 'sources', source.id, `Connected ${name}`);
  return setKey(work, source, Credentials.safeParse(settings).data);
}

export async function replaceKey(
  work: Work,
  { id, credentials }: { id: string; credentials?: Credentials },
): Promise<KeyedSource> {
  const source = await work.db
    .selectFrom('sources')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await audit(work, 'sources', id, `Replaced the key of ${source.name}`);
  return setKey(work, source, credentials);
}

/** A system that sends to us gets a key of ours, kept as a fingerprint. A provider's own key is kept sealed. */
async function setKey(
  work: Work,
  { id, kind }: Pick<KeyedSource, 'id' | 'kind'>,
  credentials?: Credentials,
): Promise<KeyedSource> {
  const { secrets, publicUrl, demo } = work.services;
  const update = work.db.updateTable('sources').where('id', '=', id).returningAll();
  work.changed('integrations');
  if (!isPolled(kind)) {
    const key = randomToken(24);
    const source = await update.set({ keyHash: fingerprint(key) }).executeTakeFirstOrThrow();
    return { ...source, key, url: publicUrl + inboundApi[kind].path.replace(':key', key) };
  }

  if (demo)
    throw conflict(`The demo calls no outside service, so it can't connect to ${SOURCE_NAMES[kind]}.`);
  if (credentials?.kind !== kind)
    throw invalid('credentials', `Enter the new key from ${SOURCE_NAMES[kind]}.`);
  const sealedCredentials = secrets.seal(JSON.stringify(credentials));
  const source = await update
    .set({ sealedCredentials, sealedState: null, error: null, errorAt: null })
    .executeTakeFirstOrThrow();
  await pollIn(work, id, 0);
  return { ...source, key: null, url: null };
}

export async function removeSource(work: Work, { id }: { id: string }): Promise<void> {
  const { name } = await work.db
    .deleteFrom('sources')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow();
  await resolveAlert(work, 'gpsRefused', id);
  await audit(work, 'sources', id, `Disconnected ${name}`);
  await noteTruckSources(work);
}
