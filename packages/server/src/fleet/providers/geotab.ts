import { orUnreadable } from '@haulyard/core/fleet/api';
import { DeviceId, DeviceName } from '@haulyard/core/fleet/device-id';
import { z } from 'zod';
import type { Message } from '../protocols/message';
import { type Fetch, type Poll, type Poller, ProviderError, replyOf, request, retryAfter } from './provider';

const FIRST_HOST = 'my.geotab.com';
const GEOTAB_HOST = /^([a-z\d-]+\.)+geotab\.com$/i;
const PAGE_SIZE = 5000;
const LOOK_BACK_MS = 10 * 60_000;

interface Credentials {
  database: string;
  userName: string;
  password: string;
}

const Login = z.object({
  credentials: z.object({ database: z.string(), userName: z.string(), sessionId: z.string() }),
  path: z.string(),
});

interface Session {
  host: string;
  credentials: z.infer<typeof Login>['credentials'];
  /** Vehicles' names by id, which the feed leaves out. */
  names: Record<string, string | null | undefined>;
}

interface State {
  session: Session;
  version: string;
}

const Devices = z.array(orUnreadable(z.object({ id: DeviceId, name: DeviceName })));
const LogRecord = z.object({
  device: z.object({ id: DeviceId }),
  dateTime: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  speed: z.number().nullish(),
});
const Feed = z.object({ data: z.array(orUnreadable(LogRecord)), toVersion: z.string() });
const Failure = z.object({
  error: z.object({
    data: z
      .object({ type: z.string().regex(/^\w{1,80}$/) })
      .optional()
      .catch(undefined),
  }),
});

class SignInRefused extends ProviderError {}

async function call<Schema extends z.ZodType>(
  fetch: Fetch,
  host: string,
  method: string,
  params: object,
  result: Schema,
): Promise<z.output<Schema>> {
  const init = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ method, params }),
  };
  const answer = await request(fetch, 'Geotab', `https://${host}/apiv1`, init);
  // A failure comes with HTTP 200.
  const failure = Failure.safeParse(answer.body).data?.error;
  if (!failure)
    return replyOf(
      'Geotab',
      z.object({ result }).transform((reply) => (reply as { result: z.output<Schema> }).result),
      answer,
    );

  const type = failure.data?.type;
  if (type === 'InvalidUserException')
    throw new SignInRefused('Geotab refused the database, user name or password.', { status: 401 });
  if (type === 'OverLimitException')
    throw new ProviderError('Geotab asked us to slow down.', {
      retryAfterSeconds: retryAfter(answer.response),
    });
  throw new ProviderError(`Geotab answered with an error${type ? ` (${type})` : ''}.`);
}

async function signIn(fetch: Fetch, { database, userName, password }: Credentials): Promise<Session> {
  const { credentials, path } = await call(
    fetch,
    FIRST_HOST,
    'Authenticate',
    { database, userName, password },
    Login,
  );
  const host = path === 'ThisServer' ? FIRST_HOST : path;
  if (!GEOTAB_HOST.test(host))
    throw new ProviderError("Geotab named a server that is not one of its own, so we didn't call it.");
  const devices = await call(fetch, host, 'Get', { typeName: 'Device', credentials }, Devices);
  return {
    host,
    credentials,
    names: Object.fromEntries(devices.flatMap((device) => (device ? [[device.id, device.name]] : []))),
  };
}

async function readFeed(
  fetch: Fetch,
  session: Session,
  version: string | undefined,
  now: Date,
): Promise<Poll<State>> {
  const from = version
    ? { fromVersion: version }
    : { search: { fromDate: new Date(now.getTime() - LOOK_BACK_MS).toISOString() } };
  const params = {
    typeName: 'LogRecord',
    resultsLimit: PAGE_SIZE,
    credentials: session.credentials,
    ...from,
  };
  const { data, toVersion } = await call(fetch, session.host, 'GetFeed', params, Feed);
  const messages = data.map(
    (record): Message =>
      record && {
        deviceId: record.device.id,
        deviceName: session.names[record.device.id],
        lat: record.latitude,
        lon: record.longitude,
        speedKph: record.speed,
        at: Date.parse(record.dateTime),
      },
  );
  return { messages, state: { session, version: toVersion }, more: data.length >= PAGE_SIZE };
}

export const pollGeotab: Poller<Credentials, State> = async (fetch, credentials, state, now) => {
  try {
    if (state) return await readFeed(fetch, state.session, state.version, now);
  } catch (error) {
    if (!(error instanceof SignInRefused)) throw error;
  }
  return readFeed(fetch, await signIn(fetch, credentials), state?.version, now);
};
