import { accountsApi, type Me, type Tokens } from '@haulyard/core/accounts/api';
import { createClient } from '@haulyard/core/contract/client';
import { ApiError, unauthorized } from '@haulyard/core/contract/errors';
import { createStore, useStore } from '../store';
import { cacheStorage } from './cache-storage';
import { noteAnswer, noteSilence } from './connection';
import { readSecret, readServer, watchSecret, writeSecret, writeServer } from './vault';

interface SignedIn {
  tokens: Tokens;
  me: Me;
}

export interface Session extends Partial<SignedIn> {
  restored: boolean;
  /** The server's origin. Empty on a phone until it has been entered. */
  server: string;
}

export const session = createStore<Session>({ restored: false, server: '' });

export function useSession(): Session {
  return useStore(session);
}

/** Names what belongs to one user on one server. */
export function cacheKeyOf({ server, me }: Session): string | undefined {
  return me && `haulyard.cache ${server} ${me.user.id}`;
}

async function stored(): Promise<SignedIn | undefined> {
  try {
    return JSON.parse((await readSecret()) ?? 'null') ?? undefined;
  } catch {
    // A keychain restored from another phone cannot be read, and signing in again replaces it.
    return undefined;
  }
}

async function keep(signedIn: SignedIn | undefined): Promise<void> {
  const before = session.get();
  session.set({ restored: true, server: before.server, ...signedIn });
  await writeSecret(signedIn ? JSON.stringify(signedIn) : null);
  const oldCache = cacheKeyOf(before);
  if (oldCache && oldCache !== cacheKeyOf(session.get())) await cacheStorage.removeItem(oldCache);
}

export async function restoreSession(): Promise<void> {
  const load = async (): Promise<void> =>
    session.set({ restored: true, server: await readServer(), ...(await stored()) });
  await load();
  watchSecret(() => void load());
}

export async function setServer(server: string): Promise<void> {
  await keep(undefined);
  await writeServer(server);
  session.set({ restored: true, server });
}

/** Signs in with the tokens that sign-in, sign-up, an invite or a reset gave. */
export async function startSession(tokens: Tokens): Promise<void> {
  const me = await createClient({ baseUrl: session.get().server, accessToken: tokens.accessToken })(
    accountsApi.me,
    {},
  );
  noteAnswer();
  await keep({ tokens, me });
}

export async function updateMe(me: Me): Promise<void> {
  const { tokens, me: before } = session.get();
  if (tokens && before?.user.id === me.user.id && JSON.stringify(before) !== JSON.stringify(me))
    await keep({ tokens, me });
}

/** Signs out on this device at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const { server, tokens } = session.get();
  if (tokens)
    createClient({ baseUrl: server })(accountsApi.signOut, { refreshToken: tokens.refreshToken }).catch(
      () => {},
    );
  await keep(undefined);
}

let renewal: Promise<Tokens> | undefined;

/** New tokens in place of a refused one. Callers share one request, and only the server's 401 signs out. */
export function renew(refused: string): Promise<Tokens> {
  const { tokens } = session.get();
  if (tokens && tokens.accessToken !== refused) return Promise.resolve(tokens);
  return (renewal ??= refresh().finally(() => (renewal = undefined)));
}

async function refresh(): Promise<Tokens> {
  const { server, tokens, me } = session.get();
  if (!tokens || !me) throw unauthorized();
  try {
    const fresh = await createClient({ baseUrl: server })(accountsApi.refresh, {
      refreshToken: tokens.refreshToken,
    });
    const now = session.get();
    if (now.me?.user.id !== me.user.id) throw unauthorized();
    await keep({ tokens: fresh, me: now.me });
    return fresh;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) noteSilence({ renewing: true });
    else if (session.get().tokens?.refreshToken === tokens.refreshToken) await keep(undefined);
    throw error;
  }
}
